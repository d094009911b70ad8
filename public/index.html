<!doctype html>
<html lang="%LANG_ISO_CODE%">
  <head>
    <meta charset="utf-8" />
    <meta
      name="viewport"
      content="width=device-width, initial-scale=1, viewport-fit=cover, interactive-widget=resizes-content"
    />
    <title>%WEB_TITLE%</title>
    <style>
      html,
      body {
        height: 100%;
        overflow: hidden;
        background: #0f0f1a;
        color: #fff;
        color-scheme: dark;
        overscroll-behavior: none;
      }
      #root {
        display: flex;
        height: 100%;
      }
      #placeholder {
        margin: auto;
        padding: 16px;
        font:
          14px system-ui,
          sans-serif;
        text-align: center;
        overflow-wrap: anywhere;
        accent-color: #4361ee;
      }
      #placeholder p {
        color: #a0a0b8;
      }
      #placeholder h2 {
        padding: 16px;
        border: 1px solid #f72585;
        border-radius: 12px;
        background: #252540;
        font-size: 16px;
      }
    </style>
  </head>
  <body>
    <noscript>Ative o JavaScript para usar o Vilacopa.</noscript>
    <div id="root"></div>
  </body>
</html>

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
    </style>
  </head>
  <body>
    <noscript>Ative o JavaScript para usar o Vilacopa.</noscript>
    <div id="root"></div>
  </body>
</html>

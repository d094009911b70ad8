import type { Language } from '@vilacopa/contract/errors';
import type { MailMessage } from './mailer';

const TEXTS = {
  'pt-BR': {
    subject: (code: string) => `${code} é o seu código do Vilacopa`,
    introduction: 'Digite este código no Vilacopa para entrar:',
    validity: (minutes: number) =>
      `Ele vale por ${minutes} minutos. Se você não pediu, pode ignorar este e-mail.`,
  },
  en: {
    subject: (code: string) => `${code} is your Vilacopa code`,
    introduction: 'Enter this code in Vilacopa to sign in:',
    validity: (minutes: number) =>
      `It is valid for ${minutes} minutes. If you did not ask for it, ignore this e-mail.`,
  },
};

export function buildSignInMail(
  to: string,
  code: string,
  lifetimeMinutes: number,
  language: Language,
): MailMessage {
  const { subject, introduction, validity } = TEXTS[language];
  return {
    to,
    subject: subject(code),
    text: `${introduction}\n\n${code}\n\n${validity(lifetimeMinutes)}\n`,
    html: `<!doctype html>
<html lang="${language}">
<body style="margin:0;padding:32px 16px;background:#0f0f1a;font-family:Manrope,Arial,sans-serif">
<div style="max-width:420px;margin:auto;padding:32px;border-radius:12px;border-top:4px solid #4361ee;background:#1a1a2e;color:#ffffff">
<h1 style="margin:0 0 24px;font-size:24px">Vilacopa</h1>
<p style="margin:0;font-size:16px">${introduction}</p>
<p style="margin:16px 0;padding:16px;border-radius:8px;background:#0f0f1a;font-size:36px;font-weight:700;letter-spacing:8px;text-align:center">${code}</p>
<p style="margin:0;font-size:14px;color:#a0a0b8">${validity(lifetimeMinutes)}</p>
</div>
</body>
</html>`,
  };
}

import { DomainError } from '@vilacopa/engine/errors';
import { createTransport } from 'nodemailer';
import { logger } from '../config/logger';
import type { Mailer } from './mailer';

// Below the app's request timeout, so that the user receives the mail error instead of a timeout.
const SMTP_TIMEOUT_MS = 6000;

function isRecipientRejection(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

export function createSmtpMailer(smtpUrl: string, from: string): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({ ...message, from });
      } catch (error) {
        logger.error({ error }, 'SMTP delivery failed');
        throw new DomainError(
          isRecipientRejection(error) ? 'mail_recipient_rejected' : 'mail_unavailable',
        );
      }
    },
  };
}

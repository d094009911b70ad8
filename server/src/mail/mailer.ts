export interface MailMessage {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Rejects with `DomainError` if the message was not accepted for delivery. */
  sendMail(message: MailMessage): Promise<void>;
}

export const MAILER = Symbol('MAILER');

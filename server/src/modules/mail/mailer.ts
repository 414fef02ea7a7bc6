import nodemailer from 'nodemailer';

export interface MailContent {
  subject: string;
  text: string;
  html: string;
}

export interface MailMessage extends MailContent {
  to: string;
}

export interface Mailer {
  /** Resolves once the SMTP server has accepted the message, and rejects otherwise. */
  sendMail(message: MailMessage): Promise<void>;
}

/** `responseCode` is present when the SMTP server replied. */
type SmtpError = Error & { code?: string; responseCode?: number };

/** Below the app's request timeout, so that a silent SMTP server is reported as a 503. */
const SMTP_TIMEOUT_MS = 8_000;

export function createMailer(options: { smtpUrl: string; mailFrom: string }): Mailer {
  const transport = nodemailer.createTransport({
    url: options.smtpUrl,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: options.mailFrom }).catch((error: SmtpError) => {
        // The error is logged, and the SMTP server's reply can quote the recipient.
        throw new Error(`SMTP delivery failed: ${error.code} ${error.responseCode ?? error.message}`);
      });
    },
  };
}

import { createTransport } from 'nodemailer';
import type { Mailer } from './Mailer';

export interface SmtpSettings {
  /** An `smtp://` or `smtps://` URL, with any credentials percent-encoded. */
  url: string;
  from: string;
}

/** Below the app's deadline for a call, so that a stalled server is reported as `mail_failed`. */
const SMTP_TIMEOUT_MS = 8000;

/** `getSettings` is called for each message, because only functions that mail receive `url`. */
export function createSmtpMailer(getSettings: () => SmtpSettings): Mailer {
  return {
    async send({ to, ...content }) {
      const { url, from } = getSettings();
      const transport = createTransport({
        url,
        dnsTimeout: SMTP_TIMEOUT_MS,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
      });
      // An address object is never parsed as a list of recipients.
      await transport.sendMail({ ...content, from, to: { name: '', address: to } });
    },
  };
}

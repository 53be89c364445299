import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer.ts';

// Someone is waiting at the sign-in screen, and nodemailer would wait for minutes.
const TIMEOUT_MS = 8000;

export function smtpMailer(url: string, from: string): Mailer {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send(mail) {
      await transport.sendMail({ ...mail, from });
    },
  };
}

import type { Mail, Mailer } from '../../server/src/ports/mailer.ts';

/** Keeps mail instead of sending it. */
export class Mailbox implements Mailer {
  /** Newest first. */
  readonly sent: Mail[] = [];
  isDown = false;
  onMail?: (mail: Mail) => void;

  send(mail: Mail): Promise<void> {
    if (this.isDown) return Promise.reject(new Error('The mail stand-in is switched off.'));
    this.sent.unshift(mail);
    this.onMail?.(mail);
    return Promise.resolve();
  }

  to(address: string): Mail[] {
    return this.sent.filter(({ to }) => to === address.trim().toLowerCase());
  }

  lastCode(address: string): string {
    return /\d{6}/.exec(this.to(address)[0]?.text ?? '')?.[0] ?? '';
  }
}

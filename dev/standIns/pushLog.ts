import type { Notifier, Push } from '../../server/src/ports/notifier.ts';

/** Records pushes instead of sending them. */
export class PushLog implements Notifier {
  /** Newest first. */
  readonly sent: Push[] = [];
  isDown = false;

  send(pushes: Push[]): ReturnType<Notifier['send']> {
    if (this.isDown) return Promise.reject(new Error('The push stand-in is switched off.'));
    this.sent.unshift(...pushes);
    return Promise.resolve({ deadTokens: [], failures: [], receipts: [] });
  }

  checkReceipts(): ReturnType<Notifier['checkReceipts']> {
    return Promise.resolve({ deadTokens: [], failures: [] });
  }
}

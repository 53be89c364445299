import type { Ports } from '../../server/src/platform/context.ts';
import { Mailbox } from './mailbox.ts';
import { MovableClock } from './movableClock.ts';
import { PushLog } from './pushLog.ts';

export interface StandIns extends Ports {
  clock: MovableClock;
  mailer: Mailbox;
  notifier: PushLog;
}

export const createStandIns = (): StandIns => ({
  clock: new MovableClock(),
  mailer: new Mailbox(),
  notifier: new PushLog(),
});

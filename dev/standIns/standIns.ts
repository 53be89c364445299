import type { Ports } from '../../server/src/platform/context.ts';
import { CannedAnalyzer } from './cannedAnalyzer.ts';
import { Mailbox } from './mailbox.ts';
import { MovableClock } from './movableClock.ts';
import { PushLog } from './pushLog.ts';
import { TestTill } from './testTill.ts';

export interface StandIns extends Ports {
  clock: MovableClock;
  mailer: Mailbox;
  notifier: PushLog;
  analyzer: CannedAnalyzer;
  payments: TestTill;
}

export const createStandIns = (): StandIns => ({
  clock: new MovableClock(),
  mailer: new Mailbox(),
  notifier: new PushLog(),
  analyzer: new CannedAnalyzer(),
  payments: new TestTill(),
});

import { createStore, type StoreApi } from 'zustand/vanilla';
import { TABLES } from '@garage/core/garage/tables';
import type { Garage } from './schema';
import { syncOnce } from './sync';
import { syncStateOf } from './syncState';

const AFTER_OPENING_MS = 500;
const AFTER_EDIT_MS = 400;
const WHILE_IDLE_MS = 30_000;
const FIRST_RETRY_MS = 2000;
const LONGEST_RETRY_MS = 120_000;

export interface SyncStatus {
  isRunning: boolean;
  /** Rows received so far in a pull of several pages. */
  received: number;
  /** Rounds that have failed in a row. */
  failures: number;
}

export interface SyncLoop {
  status: StoreApi<SyncStatus>;
  /** Resolves after a round that began after this call, and rejects if that round fails. */
  syncNow: () => Promise<void>;
  /** Like `syncNow`, for callers that leave failure to the status. */
  syncSoon: () => void;
  stop: () => Promise<void>;
}

/** Syncs shortly after each edit, now and then while idle, and with growing pauses after failures. */
export function startSyncLoop(garage: Garage): SyncLoop {
  const status = createStore<SyncStatus>(() => ({ isRunning: false, received: 0, failures: 0 }));
  let latest: Promise<void> = Promise.resolve();
  let isWaiting = false;
  let isStopped = false;
  let alarm: { at: number; timer: ReturnType<typeof setTimeout> } | undefined;

  function syncIn(ms: number): void {
    const at = garage.now() + ms;
    if (isStopped || (alarm && alarm.at <= at)) return;
    clearTimeout(alarm?.timer);
    alarm = { at, timer: setTimeout(syncSoon, ms) };
  }

  async function round(): Promise<void> {
    isWaiting = false;
    clearTimeout(alarm?.timer);
    alarm = undefined;
    if (isStopped) return;
    status.setState({ isRunning: true });
    try {
      await syncOnce(garage, (received) => status.setState({ received }));
      status.setState({ failures: 0 });
      syncIn(WHILE_IDLE_MS);
      for (const { sendAt } of await garage.db.all('deletions')) syncIn(sendAt - garage.now());
    } catch (error) {
      const { failures } = status.getState();
      status.setState({ failures: failures + 1 });
      syncIn(Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS));
      throw error;
    } finally {
      status.setState({ isRunning: false, received: 0 });
    }
  }

  function syncNow(): Promise<void> {
    if (!isWaiting) latest = latest.then(round, round);
    isWaiting = true;
    return latest;
  }

  const syncSoon = (): void => void syncNow().catch(() => undefined);

  const subscriptions = [
    ...TABLES.map((table) =>
      garage.db.observe(table, (stored) => {
        if (stored.some(({ _status }) => _status !== 'synced')) syncIn(AFTER_EDIT_MS);
      }),
    ),
    garage.db.observe('deletions', (stored) => stored.forEach(({ sendAt }) => syncIn(sendAt - garage.now()))),
  ];
  // A garage with something to show is drawn first.
  void syncStateOf(garage).then(({ cursor }) => syncIn(cursor > 0 ? AFTER_OPENING_MS : 0));

  return {
    status,
    syncNow,
    syncSoon,
    async stop() {
      isStopped = true;
      clearTimeout(alarm?.timer);
      for (const unsubscribe of subscriptions) unsubscribe();
      await latest.catch(() => undefined);
    },
  };
}

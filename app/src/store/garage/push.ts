import { hasCode } from '@garage/core/api/errors';
import { pushChanges, type Change, type PushReply } from '@garage/core/garage/contracts';
import { TABLES } from '@garage/core/garage/tables';
import { setAside } from './attention';
import type { Garage, GarageBatch } from './schema';
import { noteCounter, syncStateOf } from './syncState';
import { sentExcept, unsentFields } from './tracking';

/** Sends each frozen batch, unchanged however often it takes, until the outbox is empty. */
export async function sendOutbox(garage: Garage): Promise<void> {
  const outbox = await garage.db.all('outbox');
  for (const frozen of outbox.sort((a, b) => a.position - b.position)) {
    const changes = JSON.parse(frozen.changes) as Change[];
    const reply = await send(garage, frozen.id, changes);
    await garage.db.write(async (batch) => {
      await settle(garage, batch, changes, reply);
      await noteCounter(garage, batch, reply.counter);
      batch.remove('outbox', frozen.id);
    });
  }
}

async function send(garage: Garage, batchId: string, changes: Change[]): Promise<PushReply> {
  const { seen } = await syncStateOf(garage);
  try {
    return await garage.api.call(pushChanges, { body: { batchId, seen, changes } }, { timeoutMs: 60_000 });
  } catch (error) {
    if (!hasCode(error, 'invalid', 'too_large')) throw error;
    // Sending it again could only fail again, and would block all that follows.
    return { counter: seen, refusals: changes.map(({ table, id }) => ({ table, id, reason: 'invalid' })) };
  }
}

async function settle(garage: Garage, batch: GarageBatch, changes: Change[], { refusals }: PushReply): Promise<void> {
  const reasons = new Map(refusals.map(({ table, id, reason }) => [table + id, reason]));
  for (const table of TABLES) {
    const sent = changes.filter((change) => change.table === table && change.action !== 'delete');
    const rows = await garage.db.byId(
      table,
      sent.map(({ id }) => id),
    );

    for (const { id, action, fields } of sent) {
      const [row, reason] = [rows.get(id), reasons.get(table + id)];
      if (!row) continue;
      // A field that was edited again while the batch travelled stays unsent.
      const editedSince = unsentFields(table, row).filter((name) => row[name] !== fields[name]);
      // After a refused update the server may still have the record, and the next pull repairs it.
      const serverHasIt = !reason || (reason !== 'gone' && action === 'update');
      if (reason) setAside(garage, batch, table, row, reason);
      if (serverHasIt) batch.put(table, sentExcept(row, editedSince));
      else batch.remove(table, id);
    }
  }
}

import { randomUUID } from 'node:crypto';
import { createApiClient } from '@garage/core/api/client';
import { TABLES } from '@garage/core/garage/tables';
import { toAttentionItem } from '../../app/src/store/garage/attention.ts';
import { garageDatabase } from '../../app/src/store/garage/schema.ts';
import { syncOnce } from '../../app/src/store/garage/sync.ts';
import { claimGarage } from '../../app/src/store/garage/syncState.ts';
import { LocalDatabase } from '../../app/src/store/localDatabase.ts';
import { openNodeSql } from '../support/nodeSql.ts';

/** The app's own store and sync, on real SQLite. `network` stands between it and the server. */
export async function startDevice(server, owner, network = (send) => send()) {
  const sql = openNodeSql();
  const disk = new Map();
  const device = {
    owner,
    db: null,
    api: createApiClient({
      baseUrl: server.url,
      token: owner.token,
      fetch: (...request) => network(() => fetch(...request)),
    }),
    files: {
      write: async (name, bytes) => void disk.set(name, bytes),
      read: async (name) => disk.get(name) ?? null,
      remove: async (name) => void disk.delete(name),
      names: async () => [...disk.keys()],
    },
    newId: randomUUID,
    now: Date.now,

    /** Forgets all that was only in memory. */
    async restart() {
      device.db = await LocalDatabase.open(sql, garageDatabase);
      await claimGarage(device, owner.email);
    },
    sync: () => syncOnce(device),
    attention: async () => (await device.db.all('attention')).map(toAttentionItem),
    rows: async () =>
      (
        await Promise.all(TABLES.map(async (table) => (await device.db.all(table)).map((row) => ({ table, row }))))
      ).flat(),
  };
  await device.restart();
  return device;
}

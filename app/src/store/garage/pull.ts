import { pullChanges, type PullPage } from '@garage/core/garage/contracts';
import { fieldsOf, TABLES } from '@garage/core/garage/tables';
import { setAside } from './attention';
import type { Garage, GarageBatch } from './schema';
import { noteCounter, syncStateOf } from './syncState';
import { fileIdOf, sentExcept, unsentFields } from './tracking';

/** Told how many rows have arrived while more are to come. */
export type OnProgress = (received: number) => void;

/** Hands over each page after the cursor, fetching the next one meanwhile. */
export async function eachPage(
  { api }: Garage,
  { cursor, seen }: { cursor: number; seen: number },
  take: (page: PullPage) => Promise<void> | void,
): Promise<void> {
  let page: PullPage | undefined = await api.call(pullChanges, { query: { cursor, seen } });
  while (page) {
    const following: Promise<PullPage> | undefined = page.next
      ? api.call(pullChanges, { query: { cursor, seen: page.head, page: page.next } })
      : undefined;
    // It is awaited below. A failure must not surface while the page before it is still being stored.
    following?.catch(() => undefined);
    await take(page);
    page = await following;
  }
}

/** Stores page by page, so that a long first sync shows as it arrives. Only the last page moves the cursor. */
export async function pull(garage: Garage, onProgress?: OnProgress): Promise<void> {
  const state = await syncStateOf(garage);
  let received = 0;
  await eachPage(garage, state, async (page) => {
    if (page.head === state.cursor) return;
    await garage.db.write(async (batch) => {
      await mergeRows(garage, batch, page);
      await applyTombstones(garage, batch, page);
      await noteCounter(garage, batch, page.head, page.next === null);
    });
    received += Object.values(page.rows).reduce((sum, rows) => sum + rows.length, 0);
    if (page.next) onProgress?.(received);
  });
}

async function mergeRows({ db }: Garage, batch: GarageBatch, page: PullPage): Promise<void> {
  for (const table of TABLES) {
    const rows = page.rows[table] ?? [];
    const held = await db.byId(
      table,
      rows.map(({ id }) => id),
    );
    for (const row of rows) {
      const local = held.get(row.id);
      const unsent = local ? unsentFields(table, local) : [];
      batch.put(table, sentExcept(local ? { ...row, ...fieldsOf(table, local, unsent) } : row, unsent));
    }
  }
}

async function applyTombstones(garage: Garage, batch: GarageBatch, { tombstones }: PullPage): Promise<void> {
  if (tombstones.length === 0) return;
  const { db } = garage;
  const unsentFiles = new Set<string | null>((await db.all('uploads')).map(({ id }) => id));
  for (const table of TABLES) {
    const ids = tombstones.filter((tombstone) => tombstone.table === table).map(({ id }) => id);
    for (const row of (await db.byId(table, ids)).values()) {
      if (row._status !== 'synced' || unsentFiles.has(fileIdOf(row))) setAside(garage, batch, table, row, 'gone');
      batch.remove(table, row.id);
      batch.remove('deletions', row.id);
    }
  }
}

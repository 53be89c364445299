import type { PullPage } from '@garage/core/garage/contracts';
import { fieldNames, TABLES, type AnyRow, type Table } from '@garage/core/garage/tables';
import { setAside } from './attention';
import { eachPage } from './pull';
import type { Garage } from './schema';
import { syncStateOf } from './syncState';
import { fileIdOf, sentExcept } from './tracking';

/** Starts again from what a restored server has. Whatever the device holds beyond that waits in Needs attention. */
export async function adoptRestoredServer(garage: Garage): Promise<void> {
  const { db, files } = garage;
  const pages: PullPage[] = [];
  await eachPage(garage, { cursor: 0, seen: 0 }, (page) => void pages.push(page));
  const head = pages.at(-1)?.head ?? 0;

  await db.write(async (batch) => {
    const heldFiles = new Set(await files.names());
    for (const table of TABLES) {
      const onServer = rowsIn(pages, table);
      for (const local of await db.all(table)) {
        const remote = onServer.get(local.id);
        const differing = fieldNames(table).filter((name) => local[name] !== remote?.[name]);
        if (differing.length > 0) setAside(garage, batch, table, local, 'restored', differing);
        if (!remote) batch.remove(table, local.id);
      }
      for (const row of onServer.values()) {
        batch.put(table, sentExcept(row, []));
        // The backup may have caught a record without its file.
        const fileId = fileIdOf(row);
        if (fileId && heldFiles.has(fileId)) batch.put('uploads', { id: fileId, table, recordId: row.id });
      }
    }
    for (const { id } of await db.all('outbox')) batch.remove('outbox', id);
    batch.put('syncState', { ...(await syncStateOf(garage)), cursor: head, seen: head });
  });
}

function rowsIn(pages: PullPage[], table: Table): Map<string, AnyRow> {
  const rows = new Map<string, AnyRow>();
  for (const page of pages) {
    for (const row of page.rows[table] ?? []) rows.set(row.id, row);
    for (const tombstone of page.tombstones) if (tombstone.table === table) rows.delete(tombstone.id);
  }
  return rows;
}

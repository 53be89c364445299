import { sql, type RawBuilder } from 'kysely';
import { HOUR_MS, instantAfter, type Instant } from '@garage/core/measures/time';
import type { Database } from './database.ts';
import type { Platform } from './platform.ts';

// A file is stored before the row that refers to it, and a large import takes minutes between the two.
const GRACE_MS = HOUR_MS;

/** Removes the stored files that nothing refers to, and the bytes on the volume that have no row. */
export async function removeOrphanedFiles(platform: Platform): Promise<void> {
  const before = instantAfter(platform.clock.now(), -GRACE_MS);
  await removeUnreferenced(platform, before);
  await removeStrays(platform, before);
}

/** Read from the catalog, so that a new feature's files are safe as soon as it has its foreign key. */
async function isUnreferenced(db: Database): Promise<RawBuilder<boolean>> {
  const { rows } = await sql<{ table: string; column: string }>`
    select relname as table, attname as column
    from pg_constraint
    join pg_class on pg_class.oid = conrelid
    join pg_attribute on attrelid = conrelid and attnum = any(conkey)
    where confrelid = 'stored_files'::regclass`.execute(db);
  const conditions = rows.map(
    ({ table, column }) =>
      sql`not exists (select from ${sql.id(table)} where ${sql.id(table, column)} = stored_files.id)`,
  );
  return sql`(${sql.join(conditions, sql` and `)})`;
}

async function removeUnreferenced({ db, files }: Platform, before: Instant): Promise<void> {
  const removed = await db
    .deleteFrom('storedFiles')
    .where('createdAt', '<', before)
    .where(await isUnreferenced(db))
    .returning('id')
    .execute();
  await files.erase(removed.map(({ id }) => id));
}

async function removeStrays({ db, files, log }: Platform, before: Instant): Promise<void> {
  const strays: string[] = [];
  let known = 0;
  for await (const ids of files.idsOnDisk()) {
    const { rows } = await sql<{ id: string }>`
      select id from unnest(${ids}::uuid[]) as found (id)
      where not exists (select from stored_files where stored_files.id = found.id)`.execute(db);
    known += ids.length - rows.length;
    for (const { id } of rows) if (!(await files.isWrittenSince(id, before))) strays.push(id);
  }
  // A server started on an empty or a wrong database must not wipe the volume.
  if (strays.length <= known) await files.erase(strays);
  else
    log.warn({ known, strays: strays.length }, 'Most files on the volume are unknown to this database, and are kept');
}

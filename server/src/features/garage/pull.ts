import { sql, type RawBuilder } from 'kysely';
import { z } from 'zod';
import { errors } from '@garage/core/api/errors';
import { id } from '@garage/core/api/fields';
import { PULL_PAGE_SIZE, type PullPage } from '@garage/core/garage/contracts';
import { TABLES, type AnyRow, type Table } from '@garage/core/garage/tables';
import type { Transaction } from '../../platform/database.ts';
import { sharedLookup } from '../../platform/lookups.ts';
import type { Platform } from '../../platform/platform.ts';
import { inSnapshot } from '../../platform/reading.ts';
import { assertNotRestored, FIRST_HEAD } from './commits.ts';
import { rowColumns, synced } from './tables.ts';

/** A place in the order of changes. The counter alone will not do: a transfer stamps thousands of rows alike. */
type Place = [counter: number, id: string, table: Table];

const place = z.tuple([z.coerce.number().int(), id, z.enum(TABLES)]);
const LAST_ID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

interface PullRequest {
  cursor: number;
  seen: number;
  page?: string;
}

export function puller({ db, pool }: Platform): (ownerId: string, request: PullRequest) => Promise<PullPage> {
  const headOf = sharedLookup<{ id: string; counter: number }>(pool, {
    name: 'read-garage-heads',
    text: 'select owner_id as id, counter from garage_heads where owner_id = any($1)',
  });

  return async (ownerId, { cursor, seen, page }) => {
    const head = (await headOf(ownerId))?.counter ?? FIRST_HEAD;
    if (cursor === head && seen <= head) return { head, rows: {}, tombstones: [], next: null };

    const after = place.safeParse(page?.split('_') ?? [cursor, LAST_ID, 'vehicles']);
    if (!after.success) throw errors.invalid();
    return inSnapshot(db, async (snapshot) => {
      await assertNotRestored(snapshot, ownerId, Math.max(cursor, seen));
      return readPage(snapshot, ownerId, after.data);
    });
  };
}

async function readPage(snapshot: Transaction, ownerId: string, after: Place): Promise<PullPage> {
  const head = await snapshot
    .selectFrom('garageHeads')
    .select('counter')
    .where('ownerId', '=', ownerId)
    .executeTakeFirst();
  const last = await lastPlaceOnPage(snapshot, ownerId, after);
  const isOnPage = (table: RawBuilder<unknown>): RawBuilder<boolean> =>
    last ? sql`${isAfter(ownerId, table, after)} and ${compare(table, '<=', last)}` : isAfter(ownerId, table, after);

  const rows: PullPage['rows'] = {};
  for (const table of TABLES) {
    const query = synced(snapshot).selectFrom(table).select(rowColumns(table));
    const found = await query
      .where(isOnPage(sql.lit(table)))
      .$castTo<AnyRow>()
      .execute();
    if (found.length > 0) rows[table] = found;
  }
  const tombstones = await snapshot
    .selectFrom('tombstones')
    .select(['id', 'tableName as table'])
    .where(isOnPage(sql.ref('tableName')))
    .execute();
  return { head: head?.counter ?? FIRST_HEAD, rows, tombstones, next: last?.join('_') ?? null };
}

/** Undefined when all that is left fits on one page. */
async function lastPlaceOnPage(snapshot: Transaction, ownerId: string, after: Place): Promise<Place | undefined> {
  const placesIn = (source: string, table: RawBuilder<unknown>): RawBuilder<unknown> => sql`(
    select counter, id, ${table}::text as table_name from ${sql.table(source)}
    where ${isAfter(ownerId, table, after)} order by 1, 2, 3 limit ${PULL_PAGE_SIZE})`;
  const sources = [
    ...TABLES.map((table) => placesIn(table, sql.lit(table))),
    placesIn('tombstones', sql.ref('tableName')),
  ];
  const { rows } = await sql<{ counter: number; id: string; tableName: Table }>`
    ${sql.join(sources, sql` union all `)} order by 1, 2, 3 offset ${PULL_PAGE_SIZE - 1} limit 1
  `.execute(snapshot);
  return rows[0] && [rows[0].counter, rows[0].id, rows[0].tableName];
}

const isAfter = (ownerId: string, table: RawBuilder<unknown>, after: Place): RawBuilder<boolean> =>
  sql`owner_id = ${ownerId} and ${compare(table, '>', after)}`;

const compare = (
  table: RawBuilder<unknown>,
  operator: '>' | '<=',
  [counter, rowId, name]: Place,
): RawBuilder<boolean> =>
  sql`(counter, id, ${table}::text) ${sql.raw(operator)} (${counter}::bigint, ${rowId}::uuid, ${name}::text)`;

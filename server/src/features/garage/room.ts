import { sql, type RawBuilder } from 'kysely';
import { GARAGE_LIMITS, garageErrors } from '@garage/core/garage/contracts';
import { fieldNames, TABLES, type AnyRow, type Table } from '@garage/core/garage/tables';
import type { Database } from '../../platform/database.ts';

export async function isGarageFull(db: Database, ownerId: string): Promise<boolean> {
  const sizeOf = (table: Table): RawBuilder<unknown> => sql`
    select ${sql.lit(table === 'vehicles')} as is_vehicles, count(*) as count,
      ${fieldNames(table).includes('notes') ? sql`sum(octet_length(notes))` : sql.lit(0)} as bytes
    from ${sql.table(table)} where owner_id = ${ownerId}`;
  const { rows } = await sql`
    select from (${sql.join(TABLES.map(sizeOf), sql` union all `)}) sizes
    having sum(count) filter (where is_vehicles) >= ${GARAGE_LIMITS.vehicles}
      or sum(count) filter (where not is_vehicles) >= ${GARAGE_LIMITS.records}
      or sum(bytes) >= ${GARAGE_LIMITS.notesBytes}
  `.execute(db);
  return rows.length > 0;
}

export async function assertRoomInGarage(db: Database, ownerId: string): Promise<void> {
  if (await isGarageFull(db, ownerId)) throw garageErrors.garage_full();
}

const notesBytes = ({ notes }: AnyRow): number => Buffer.byteLength(String(notes ?? ''));

export const takesRoom = (before: AnyRow | undefined, after: AnyRow): boolean =>
  !before || notesBytes(after) > notesBytes(before);

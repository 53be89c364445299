import { sql } from 'kysely';
import { TABLES } from '@garage/core/garage/tables';

const GARAGE_TABLES = ['garageHeads', 'garageCommits', 'tombstones', ...TABLES, 'vehicleFiles'];

/** Copies every garage, and returns the function that puts the server back to that moment. */
export async function backUp({ db }) {
  for (const table of GARAGE_TABLES) {
    await sql`drop table if exists ${sql.table(`${table}Backup`)}`.execute(db);
    await sql`create table ${sql.table(`${table}Backup`)} as table ${sql.table(table)}`.execute(db);
  }
  return () =>
    db.transaction().execute(async (trx) => {
      for (const table of GARAGE_TABLES) await trx.deleteFrom(table).execute();
      for (const table of GARAGE_TABLES)
        await sql`insert into ${sql.table(table)} table ${sql.table(`${table}Backup`)}`.execute(trx);
    });
}

import { createHash, randomBytes } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { databaseNameIn, onServerOf, withDatabaseName } from '../../dev/databases.ts';
import { systemClock } from '../../server/src/adapters/systemClock.ts';
import { MIGRATIONS_DIR } from '../../server/src/platform/migrate.ts';
import { closePlatform, openPlatform } from '../../server/src/platform/platform.ts';
import { LOCAL_DATABASE_URL } from '../../server/src/settings.ts';

// Tests never touch this database. They make their own beside it, named after it.
const home = process.env.DATABASE_URL ?? LOCAL_DATABASE_URL;
const prefix = databaseNameIn(home).toLowerCase().replace(/\W/g, '_');

/** A migrated database to copy, made once for each state of the migrations. */
function template() {
  const hash = createHash('sha256');
  for (const file of readdirSync(MIGRATIONS_DIR)) hash.update(file).update(readFileSync(join(MIGRATIONS_DIR, file)));
  const name = `${prefix}_template_${hash.digest('hex').slice(0, 12)}`;

  return onServerOf(home, async (client) => {
    await client.query('select pg_advisory_lock(hashtext($1))', [prefix]);
    const { rows } = await client.query('select datname from pg_database where starts_with(datname, $1)', [
      `${prefix}_template_`,
    ]);
    if (rows.some(({ datname }) => datname === name)) return name;

    for (const { datname } of rows) await client.query(`drop database ${datname} with (force)`);
    const draft = `${prefix}_template_draft`;
    await client.query(`create database ${draft}`);
    await closePlatform(
      await openPlatform({ databaseUrl: withDatabaseName(home, draft), filesDir: '', logLevel: 'silent' }, systemClock),
    );
    await client.query(`alter database ${draft} rename to ${name}`);
    return name;
  });
}

export async function createTestDatabase() {
  const name = `${prefix}_test_${randomBytes(6).toString('hex')}`;
  const source = await template();
  await onServerOf(home, (client) => client.query(`create database ${name} template ${source}`));
  return {
    url: withDatabaseName(home, name),
    drop: () => onServerOf(home, (client) => client.query(`drop database ${name} with (force)`)),
  };
}

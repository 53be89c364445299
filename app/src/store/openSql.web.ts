import type * as Sqlite from 'expo-sqlite';
import { holdStorage } from '../platform/browserTabs';
import type { Sql } from './sql';

const databases = new Map<string, Promise<Sql>>();

/** Imports SQLite only once this tab holds the storage, because its worker takes the files as soon as it loads. */
export const startSql = (): Promise<typeof Sqlite> => holdStorage().then(() => import('expo-sqlite'));

async function open(name: string, triesLeft = 20): Promise<Sql> {
  const { openDatabaseAsync } = await startSql();
  try {
    const database = await openDatabaseAsync(`${name}.db`);
    // No other tab can have it, so SQLite may keep its journal open between writes.
    await database.execAsync('pragma locking_mode = exclusive');
    return database;
  } catch (error) {
    // A closed page's worker lets go of the files a moment after its lock.
    if (triesLeft === 0) throw error;
    await new Promise((resolve) => setTimeout(resolve, 150));
    return open(name, triesLeft - 1);
  }
}

/** Opens each database once, and one at a time: the worker sets itself up during the first. */
export function openSql(name: string): Promise<Sql> {
  const database = databases.get(name) ?? Promise.allSettled(databases.values()).then(() => open(name));
  databases.set(name, database);
  return database;
}

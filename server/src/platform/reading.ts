import { sql, type RawBuilder } from 'kysely';
import type { Database, Transaction } from './database.ts';

/** For `where(column, '=', anyOf(ids))`, which unlike `in` takes any number of ids, or none. */
export const anyOf = (ids: string[]): RawBuilder<string> => sql`any(${ids}::uuid[])`;

/** Reads as of one moment, so that a check of access holds for all that is read after it. */
export const inSnapshot = <T>(db: Database, read: (snapshot: Transaction) => Promise<T>): Promise<T> =>
  db.transaction().setIsolationLevel('repeatable read').execute(read);

import type pg from 'pg';
import type { Clock } from '../ports/clock.ts';
import { openDatabase, openPool, type Database } from './database.ts';
import { FileStore } from './files.ts';
import { Jobs } from './jobs.ts';
import { createLog, type Logger, type LogLevel } from './log.ts';
import { migrate } from './migrate.ts';

/** What the server and the operator's commands both stand on. */
export interface Platform {
  db: Database;
  /** The connections behind `db`, for what Kysely lacks: COPY and prepared statements. */
  pool: pg.Pool;
  clock: Clock;
  jobs: Jobs;
  files: FileStore;
  log: Logger;
}

export interface PlatformSettings {
  databaseUrl: string;
  filesDir: string;
  /** For each user. */
  storageQuotaMb?: number;
  logLevel: LogLevel;
}

export async function openPlatform(
  { databaseUrl, filesDir, storageQuotaMb, logLevel }: PlatformSettings,
  clock: Clock,
): Promise<Platform> {
  await migrate(databaseUrl);
  const log = createLog(logLevel);
  const pool = openPool(databaseUrl, log);
  const jobs = new Jobs(pool, log);
  await jobs.connect();
  return { db: openDatabase(pool), pool, clock, jobs, files: new FileStore(filesDir, clock, storageQuotaMb), log };
}

export async function closePlatform({ jobs, pool }: Platform): Promise<void> {
  await jobs.stop();
  await pool.end();
}

import { sql } from 'kysely';
import type { Output } from '@garage/core/api/endpoint';
import { errors } from '@garage/core/api/errors';
import { CHECKS_PER_PAGE, type Check, type listChecks } from '@garage/core/assistant/contracts';
import type { Database } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { removeUnusedPhotos } from './photos.ts';
import { suggestionsByCheck } from './suggestions.ts';
import type { StoredCheck } from './tables.ts';

async function present(db: Database, rows: StoredCheck[]): Promise<Check[]> {
  const suggestions = await suggestionsByCheck(db, rows);
  return rows.map((row) => ({ ...row, ...row.analysis, suggestions: suggestions.get(row.id) ?? [] }));
}

export async function checkOf(db: Database, userId: string, id: string): Promise<Check> {
  const rows = await db.selectFrom('aiChecks').selectAll().where('userId', '=', userId).where('id', '=', id).execute();
  const [check] = await present(db, rows);
  if (!check) throw errors.not_found();
  return check;
}

export async function pageOfChecks(
  db: Database,
  userId: string,
  olderThan?: string,
): Promise<Output<typeof listChecks>> {
  const isOlder = sql<boolean>`
    (created_at, id) < (select created_at, id from ai_checks where id = ${olderThan} and user_id = ${userId})`;
  const rows = await db
    .selectFrom('aiChecks')
    .selectAll()
    .where('userId', '=', userId)
    .$if(olderThan !== undefined, (query) => query.where(isOlder))
    .orderBy('createdAt', 'desc')
    .orderBy('id', 'desc')
    .limit(CHECKS_PER_PAGE + 1)
    .execute();
  return { checks: await present(db, rows.slice(0, CHECKS_PER_PAGE)), hasOlder: rows.length > CHECKS_PER_PAGE };
}

export async function removeCheck(platform: Platform, userId: string, id: string): Promise<void> {
  const { photoIds } = await platform.db
    .deleteFrom('aiChecks')
    .where('userId', '=', userId)
    .where('id', '=', id)
    .returning('photoIds')
    .executeTakeFirstOrThrow(() => errors.not_found());
  await removeUnusedPhotos(platform, sql`id = any(${photoIds})`);
}

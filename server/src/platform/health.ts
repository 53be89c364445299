import { sql } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { checkHealth } from '@garage/core/api/health';
import type { Api } from './api.ts';
import type { Context } from './context.ts';

export function registerHealth(api: Api, { db }: Context): void {
  api.handle(checkHealth, async () => {
    await sql`select 1`.execute(db).catch(() => Promise.reject(errors.unavailable()));
    return { status: 'ok' as const };
  });
}

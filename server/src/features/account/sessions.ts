import { jwtVerify, SignJWT } from 'jose';
import { sql } from 'kysely';
import { LRUCache } from 'lru-cache';
import { accountErrors, type Profile } from '@garage/core/account/contracts';
import { errors } from '@garage/core/api/errors';
import type { Language } from '@garage/core/measures/languages';
import { DAY_MS, instantAfter, type Instant } from '@garage/core/measures/time';
import type { Authenticate } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { sharedLookup } from '../../platform/lookups.ts';
import { findOrCreateProfile } from './profiles.ts';

/** A session ends after this long without use. */
const SESSION_LIFETIME_MS = 90 * DAY_MS;

const keyOf = ({ settings }: Context): Uint8Array => Uint8Array.from(Buffer.from(settings.secret));

/** Opens a session for an address whose owner has proved it. */
export async function signIn(
  context: Context,
  email: string,
  language: Language,
): Promise<{ token: string; profile: Profile; isNew: boolean }> {
  const { profile, isNew } = await findOrCreateProfile(context, email, language);
  const expiresAt = instantAfter(context.clock.now(), SESSION_LIFETIME_MS);
  // The lock waits for a suspension that is under way, so that no session outlives one.
  const session = await context.db
    .insertInto('sessions')
    .columns(['userId', 'expiresAt'])
    .expression(sql`select id, ${expiresAt} from profiles where id = ${profile.id} and suspended_at is null for share`)
    .returning('id')
    .executeTakeFirstOrThrow(() => accountErrors.account_suspended());
  const token = await new SignJWT({ sid: session.id })
    .setProtectedHeader({ alg: 'HS256' })
    .setSubject(profile.id)
    .sign(keyOf(context));
  return { token, profile, isNew };
}

export function authenticator(context: Context): Authenticate {
  const { db, pool, clock } = context;
  // Only the signature check is remembered. The session row is read every time, so ending it takes effect at once.
  const sessionIds = new LRUCache<string, string>({ max: 10_000 });
  const sessionNamed = sharedLookup<{ id: string; userId: string; expiresAt: Instant }>(pool, {
    name: 'read-sessions',
    text: 'select id, user_id as "userId", expires_at as "expiresAt" from sessions where id = any($1)',
  });

  async function verify(token: string): Promise<string> {
    const { payload } = await jwtVerify<{ sid: string }>(token, keyOf(context), { algorithms: ['HS256'] }).catch(() =>
      Promise.reject(errors.unauthorized()),
    );
    sessionIds.set(token, payload.sid);
    return payload.sid;
  }

  return async (token) => {
    const sessionId = sessionIds.get(token) ?? (await verify(token));
    const [session, now] = [await sessionNamed(sessionId), clock.now()];
    if (!session || session.expiresAt <= now.toISOString()) throw errors.unauthorized();

    if (session.expiresAt < instantAfter(now, SESSION_LIFETIME_MS - DAY_MS)) {
      const expiresAt = instantAfter(now, SESSION_LIFETIME_MS);
      await db.updateTable('sessions').set({ expiresAt }).where('id', '=', sessionId).execute();
    }
    return { sessionId, userId: session.userId };
  };
}

export async function endSession({ db }: Context, sessionId: string): Promise<void> {
  await db.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function forgetExpiredSignIns({ db, clock }: Context): Promise<void> {
  const now = clock.now().toISOString();
  await db.deleteFrom('signInCodes').where('expiresAt', '<=', now).execute();
  await db.deleteFrom('sessions').where('expiresAt', '<=', now).execute();
}

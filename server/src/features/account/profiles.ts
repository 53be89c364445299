import { randomInt } from 'node:crypto';
import { accountErrors, type Person, type Profile } from '@garage/core/account/contracts';
import { errors } from '@garage/core/api/errors';
import type { Language } from '@garage/core/measures/languages';
import { violates, type Database } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import type { Upload } from '../../platform/uploads.ts';

const PERSON = ['id', 'username', 'avatarId'] as const;
const PROFILE = [...PERSON, 'email', 'language'] as const;

/** Says nothing about the address, since other users will see it. */
const suggestUsername = (): string => `driver${randomInt(1_000_000, 10_000_000)}`;

export async function findOrCreateProfile(
  { db, clock }: Platform,
  email: string,
  language: Language,
): Promise<{ profile: Profile; isNew: boolean }> {
  // Goes round again if the suggested username, or the address, was taken meanwhile.
  for (;;) {
    const known = await db.selectFrom('profiles').select(PROFILE).where('email', '=', email).executeTakeFirst();
    if (known) return { profile: known, isNew: false };
    const created = await db
      .insertInto('profiles')
      .values({ email, language, username: suggestUsername(), createdAt: clock.now().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning(PROFILE)
      .executeTakeFirst();
    if (created) return { profile: created, isNew: true };
  }
}

export const profileOf = (db: Database, userId: string): Promise<Profile> =>
  db
    .selectFrom('profiles')
    .select(PROFILE)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => errors.not_found());

export const personNamed = (db: Database, username: string): Promise<Person> =>
  db
    .selectFrom('profiles')
    .select(PERSON)
    .where('username', '=', username)
    .executeTakeFirstOrThrow(() => accountErrors.unknown_username());

export async function changeProfile(
  db: Database,
  userId: string,
  changes: Partial<Pick<Profile, 'username' | 'language' | 'avatarId'>>,
): Promise<Profile> {
  if (Object.keys(changes).length === 0) return profileOf(db, userId);
  try {
    return await db
      .updateTable('profiles')
      .set(changes)
      .where('id', '=', userId)
      .returning(PROFILE)
      .executeTakeFirstOrThrow();
  } catch (error) {
    throw violates(error, 'profiles_username_key') ? accountErrors.username_taken() : error;
  }
}

export async function replaceAvatar({ db, files }: Platform, userId: string, photo: Upload | null): Promise<Profile> {
  const before = await profileOf(db, userId);
  const after = await changeProfile(db, userId, { avatarId: photo && (await files.save(db, userId, photo)) });
  if (before.avatarId) await files.remove(db, [before.avatarId]);
  return after;
}

/** For a name or a photo that an operator found offensive. */
export async function resetNameAndAvatar(platform: Platform, userId: string): Promise<void> {
  await changeProfile(platform.db, userId, { username: suggestUsername() });
  await replaceAvatar(platform, userId, null);
}

/** Throws `not_found` for any stored file that is not someone's avatar. */
export async function assertIsAvatar(db: Database, fileId: string): Promise<void> {
  await db
    .selectFrom('profiles')
    .select('id')
    .where('avatarId', '=', fileId)
    .executeTakeFirstOrThrow(() => errors.not_found());
}

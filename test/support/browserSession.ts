import type { User } from '../../dev/users.ts';

/** A browser's storage as it is after signing in. */
export function signedInStorage(origin: string, { token, id, email, username, language, avatarId }: User) {
  const value = JSON.stringify({ token, profile: { id, email, username, language, avatarId } });
  return { cookies: [], origins: [{ origin, localStorage: [{ name: 'session', value }] }] };
}

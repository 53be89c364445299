import { create } from 'zustand';
import type { Profile } from '@garage/core/account/contracts';
import { readSecret, removeSecret, writeSecret } from './secrets';

export interface Session {
  /** Null once the server has refused it. The garage stays usable until the user signs in again. */
  token: string | null;
  profile: Profile;
}

const SECRET_NAME = 'session';

export const useSession = create<Session | null>(() => JSON.parse(readSecret(SECRET_NAME) ?? 'null') as Session | null);

export function keepSession(session: Session): void {
  writeSecret(SECRET_NAME, JSON.stringify(session));
  useSession.setState(session, true);
}

export function keepProfile(profile: Profile): void {
  const session = useSession.getState();
  if (session?.profile.id === profile.id) keepSession({ ...session, profile });
}

export function expireToken(token: string): void {
  const session = useSession.getState();
  if (session?.token === token) keepSession({ ...session, token: null });
}

export async function forgetSession(): Promise<void> {
  await removeSecret(SECRET_NAME);
  useSession.setState(null, true);
}

/** The signed-in user, for screens behind the sign-in. */
export function useProfile(): Profile {
  const profile = useSession((session) => session?.profile);
  if (!profile) throw new Error('This screen needs a signed-in user.');
  return profile;
}

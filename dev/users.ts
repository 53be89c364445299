import { updateProfile, type Profile } from '@garage/core/account/contracts';
import { createApiClient, type ApiClient } from '@garage/core/api/client';
import { signIn } from '../server/src/features/account/sessions.ts';
import type { Context } from '../server/src/platform/context.ts';

export interface RunningServer {
  context: Context;
  url: string;
}

/** Someone who is signed in, and calls the API as the app would. */
export interface User extends Profile, ApiClient {
  token: string;
}

/** Opens a session without the mailed code, for samples, tests and benchmarks. */
export async function signInAs(
  { context, url }: RunningServer,
  username: string,
  email = `${username}@example.com`,
): Promise<User> {
  const { token, profile, isNew } = await signIn(context, email, 'en');
  const client = createApiClient({ baseUrl: url, token, fetch });
  return { ...(isNew ? await client.call(updateProfile, { body: { username } }) : profile), ...client, token };
}

import { createApiClient, type ApiClient } from '@garage/core/api/client';
import { openDirectChat } from '@garage/core/community/people';
import { registerPushToken } from '@garage/core/notifications/contracts';
import { addVehicle } from '../../dev/records.ts';
import { signIn } from '../../server/src/features/account/sessions.ts';
import type { Deployment } from './deployment.ts';

export interface Driver {
  personId: string;
  token: string;
  /** Talks to the next process, from the driver's own network address. */
  client: (token?: string) => ApiClient;
  vehicleId: string;
  roomId: string;
  cursor: number;
  /** The newest message that was tried. It may be stored though no answer came, and then takes the earlier one's push. */
  lastTried: string;
  /** What the server has acknowledged. */
  saved: { records: string[]; files: string[]; messages: string[]; sessions: string[] };
  /** The records that came back by pulls, and the messages that reached the chat. */
  received: Set<string>;
}

async function addDriver({ backstage, nextUrl }: Deployment, number: number) {
  const { token, profile } = await signIn(backstage.context, `driver${number}@example.com`, 'en');
  const forward: typeof fetch = (request, options) => {
    (request as Request).headers.set('x-forwarded-for', `2001:db8:${number.toString(16)}::1`);
    return fetch(request, options);
  };
  const client = (session = token) => createApiClient({ baseUrl: nextUrl(), token: session, fetch: forward });
  await client().call(registerPushToken, { body: { token: `phone-${number}` } });
  return { personId: profile.id, token, client, vehicleId: await addVehicle(client()) };
}

/** Two drivers who each have a car and a phone, and chat with each other. */
export async function addPair(deployment: Deployment, number: number): Promise<Driver[]> {
  const [one, other] = await Promise.all([addDriver(deployment, 2 * number), addDriver(deployment, 2 * number + 1)]);
  const { roomId } = await one.client().call(openDirectChat, { params: { personId: other.personId } });
  return [one, other].map((driver) => ({
    ...driver,
    roomId,
    cursor: 0,
    lastTried: '',
    saved: { records: [], files: [], messages: [], sessions: [] },
    received: new Set(),
  }));
}

import { randomUUID } from 'node:crypto';
import { optInToHelp, requestHelp, setHelpRadius } from '@garage/core/help/contracts';
import type { Position } from '@garage/core/measures/geo';
import { getInbox } from '@garage/core/notifications/contracts';
import type { User } from '../../dev/users.ts';
import type { TestServer } from './server.ts';

const KM_PER_DEGREE = 111.195;
export const northOf = ({ lat, lng }: Position, km: number) => ({ lat: lat + km / KM_PER_DEGREE, lng });

let spots = 0;
/** Out of reach of every spot before it, so that tests on one server do not meet. */
export const lonelySpot = () => ({ lat: 41.71234, lng: 0.78765 + 2 * spots++ });

export async function helperAt(server: TestServer, position: Position, radiusKm?: number) {
  const helper = await server.signUp();
  await helper.call(optInToHelp, { body: position });
  if (radiusKm) await helper.call(setHelpRadius, { body: { radiusKm } });
  return helper;
}

export const askForHelp = (user: User, spot: Position, more = {}) =>
  user.call(requestHelp, { body: { id: randomUUID(), type: 'battery', ...spot, ...more } });

/** The input of any call about this request. */
export const about = ({ id }: { id: string }) => ({ params: { requestId: id } });

export const noticesOf = async (user: User) => (await user.call(getInbox)).map(({ title }) => title);

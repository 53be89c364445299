import { getProfile } from '@garage/core/account/contracts';
import { inChunksOf } from '@garage/core/api/chunks';
import { isWhole, pull } from './actions.ts';
import type { Deployment } from './deployment.ts';
import type { Driver } from './drivers.ts';

async function lossesOf(driver: Driver) {
  const { saved, received, client } = driver;
  await pull(driver);
  const lost = saved.records.filter((id) => !received.has(id)).map((id) => `record ${id}`);
  for (const id of saved.files) if (!(await isWhole(driver, id).catch(() => false))) lost.push(`file ${id}`);
  for (const { call } of saved.sessions.map(client)) await call(getProfile).catch(() => lost.push('a session'));
  return lost;
}

/** The acknowledged records, files and sessions that the server does not give back. */
export async function findLost(pairs: Driver[][]) {
  const lost: string[] = [];
  for (const some of inChunksOf(20, pairs.flat())) lost.push(...(await Promise.all(some.map(lossesOf))).flat());
  return lost;
}

/** The acknowledged messages that have not reached both drivers, and each driver's last one if it was not pushed. */
export const findUndelivered = ({ pushed }: Deployment, pairs: Driver[][]) =>
  pairs.flatMap((pair) =>
    pair.flatMap(({ saved: { messages }, lastTried }) => [
      ...messages.filter((id) => !pair.every(({ received }) => received.has(id))).map((id) => `message ${id}`),
      ...messages.slice(-1).flatMap((id) => (pushed.has(id) || pushed.has(lastTried) ? [] : `push ${id}`)),
    ]),
  );

import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { inChunksOf } from '@garage/core/api/chunks';
import { seededRandom } from '../../dev/random.ts';
import { placeProviders } from '../support/placeProviders.ts';
import { ACTIONS, inTbilisi, type ActionName } from './actions.ts';
import type { Deployment } from './deployment.ts';
import { addPair, type Driver } from './drivers.ts';
import { listen } from './listening.ts';

export interface LoadShape {
  drivers: number;
  providers: number;
  /** The mean pause between one driver's actions. */
  pauseMs: number;
  /** Each action is drawn from these, so a name that stands twice comes twice as often. */
  mix: ActionName[];
  photo: Uint8Array<ArrayBuffer>;
}

export interface Attempt {
  action: ActionName;
  /** `ok`, or the error's code. */
  outcome: string;
  startedAt: number;
  ms: number;
}

/** Drivers who use the app until they are stopped. */
export async function startLoad(deployment: Deployment, { drivers, providers, pauseMs, mix, photo }: LoadShape) {
  await placeProviders(deployment.backstage.db, Array.from({ length: providers }, inTbilisi));
  const pairs: Driver[][] = [];
  for (const numbers of inChunksOf(10, [...Array(drivers / 2).keys()])) {
    pairs.push(...(await Promise.all(numbers.map((number) => addPair(deployment, number)))));
  }

  const attempts: Attempt[] = [];
  const latest = new Map<Driver, Promise<string>>();
  const hangUps: (() => void)[] = [];
  const random = seededRandom(1);
  const ending = new AbortController();
  setMaxListeners(drivers, ending.signal);
  const pause = (ms: number) => sleep(ms, undefined, { signal: ending.signal }).catch(() => undefined);

  async function drive(driver: Driver) {
    const unfinished = new Map<ActionName, () => Promise<unknown>>();
    await pause(random() * pauseMs);
    hangUps.push(listen(deployment, driver));
    while (!ending.signal.aborted) {
      const action = mix[Math.floor(random() * mix.length)] ?? 'pull';
      const attempt = unfinished.get(action) ?? ACTIONS[action](driver, { ...deployment, photo });
      const startedAt = performance.now();
      const ended = attempt().then(
        () => 'ok',
        (error: NodeJS.ErrnoException) => error.code ?? error.message,
      );
      latest.set(driver, ended);
      const outcome = await ended;
      attempts.push({ action, outcome, startedAt, ms: performance.now() - startedAt });
      if (outcome === 'ok') unfinished.delete(action);
      else unfinished.set(action, attempt);
      await pause(2 * random() * pauseMs);
    }
  }
  const driving = Promise.all(pairs.flat().map(drive));

  return {
    pairs,
    attempts,
    /** Waits for the actions that are under way. */
    settle: () => Promise.all(latest.values()),
    /** Begins no more actions. The sockets stay open. */
    async rest() {
      ending.abort();
      await driving;
    },
    hangUp: () => hangUps.forEach((hangUp) => hangUp()),
  };
}

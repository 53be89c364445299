import { randomUUID } from 'node:crypto';
import { listEvents, setRsvp } from '@garage/core/community/events/contracts';
import { optInToHelp } from '@garage/core/help/contracts';
import { DEFAULT_RADIUS_KM } from '@garage/core/help/rules';
import { DAY_MS, instantAfter } from '@garage/core/measures/time';
import { hourFrom } from '../../server/src/features/help/broadcast.ts';
import { awardPoints } from '../../server/src/features/help/points.ts';
import type { Demo } from './demo.ts';

const CENTRAL_TBILISI = { lat: 41.7, lng: 44.8 };

const PAST_HELP = [
  { daysAgo: 4, type: 'battery', note: 'I left the lights on (sample)' },
  { daysAgo: 23, type: 'tyre', note: 'I have a spare, but no jack (sample)' },
  { daysAgo: 71, type: 'fuel', note: 'Five litres of petrol would do (sample)' },
] as const;

export async function loadHelpSamples(demo: Demo): Promise<void> {
  await demo.friend.call(optInToHelp, { body: CENTRAL_TBILISI });
  await addPastHelp(demo);
  await addRsvps(demo);
}

// The API cannot date a request in the past.
function addPastHelp({ context: { db, clock }, owner, friend }: Demo): Promise<void> {
  const shared = {
    requesterId: friend.id,
    helperId: owner.id,
    ...CENTRAL_TBILISI,
    radiusKm: DEFAULT_RADIUS_KM,
    reached: 1,
  };
  return db.transaction().execute(async (trx) => {
    for (const { daysAgo, ...problem } of PAST_HELP) {
      const then = instantAfter(clock.now(), -daysAgo * DAY_MS);
      const times = { createdAt: then, ...hourFrom(then), endedAt: then };
      const request = await trx
        .insertInto('helpRequests')
        .values({ id: randomUUID(), outcome: 'resolved', ...shared, ...problem, ...times })
        .returningAll()
        .executeTakeFirstOrThrow();
      await awardPoints(trx, request, owner.id, then);
    }
  });
}

async function addRsvps({ owner, friend, provider }: Demo): Promise<void> {
  const events = await owner.call(listEvents, { query: {} });
  for (const [index, { id }] of events.entries()) {
    for (const guest of [owner, provider, friend].slice(index % 4)) {
      await guest.call(setRsvp, { params: { pinId: id }, body: { isGoing: true } });
    }
  }
}

import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS, instantAfter } from '@garage/core/measures/time';
import { createPin, type NewPin } from '@garage/core/pins/contracts';
import type { Demo } from './demo.ts';

interface Sample extends Pick<NewPin, 'kind' | 'title' | 'note' | 'lat' | 'lng'> {
  by: 'owner' | 'friend' | 'provider';
  /** Days from today, the hour in Tbilisi, and how many hours it lasts. */
  when?: [days: number, hour: number, hours: number];
}

// prettier-ignore
const SAMPLES: Sample[] = [
  { by: 'friend', kind: 'community', title: 'Deep pothole in the right lane', note: 'Just after the bridge. It is hard to see in the rain.', lat: 41.7262, lng: 44.7718 },
  { by: 'owner', kind: 'community', title: 'Free air pump', note: 'Behind the car wash, open all night.', lat: 41.7052, lng: 44.8046 },
  { by: 'friend', kind: 'community', title: 'Chains needed above Gudauri', note: 'Packed snow up to the pass.', lat: 42.4931, lng: 44.4612 },
  { by: 'friend', kind: 'meetup', title: 'Hybrid owners’ coffee', note: 'Bring your battery readings and compare them.', lat: 41.7009, lng: 44.7549, when: [2, 11, 3] },
  { by: 'owner', kind: 'meetup', title: 'Convoy to Kazbegi', note: 'We leave on the hour. Winter tyres only.', lat: 41.7868, lng: 44.7701, when: [5, 8, 10] },
  { by: 'provider', kind: 'event', title: 'Free winter check', note: 'Battery, tyres, lights and coolant, while you wait.', lat: 41.7389, lng: 44.7992, when: [3, 10, 7] },
  { by: 'friend', kind: 'event', title: 'Track day in Rustavi', note: 'Open pit lane. Helmets can be borrowed.', lat: 41.5687, lng: 44.9494, when: [9, 10, 8] },
  { by: 'friend', kind: 'event', title: 'Classic cars on the boulevard', note: '', lat: 41.6469, lng: 41.6301, when: [16, 12, 6] },
];

const TBILISI_OFFSET_HOURS = 4;

export async function loadPinSamples(demo: Demo): Promise<void> {
  const midnight = new Date(demo.context.clock.now().setUTCHours(-TBILISI_OFFSET_HOURS, 0, 0, 0));
  for (const { by, when, title, ...sample } of SAMPLES) {
    const [days, hour, hours] = when ?? [0, 0, 0];
    const startsAt = instantAfter(midnight, days * DAY_MS + hour * HOUR_MS);
    const times = when && { startsAt, endsAt: instantAfter(startsAt, hours * HOUR_MS) };
    await demo[by].call(createPin, { body: { ...sample, ...times, id: randomUUID(), title: `${title} (sample)` } });
  }
}

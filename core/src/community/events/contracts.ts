import { z } from 'zod';
import { person } from '../../account/contracts.ts';
import { endpoint } from '../../api/endpoint.ts';
import { id, instant } from '../../api/fields.ts';
import { positionQuery } from '../../measures/geo.ts';
import { pin } from '../../pins/contracts.ts';

export const EVENT_LIMITS = { nearbyKm: 100, listed: 200, guestsListed: 100 } as const;

/** An event or a meetup: a pin with a start, and with people who are going. */
const gathering = pin.extend({ startsAt: instant, going: z.int(), isGoing: z.boolean() });
export type Gathering = z.infer<typeof gathering>;

const params = z.object({ pinId: id });

export const listEvents = endpoint({
  method: 'GET',
  path: '/events',
  summary: `List your events and meetups, and others within ${EVENT_LIMITS.nearbyKm} km (anywhere, without a position), soonest first`,
  query: positionQuery.partial(),
  response: z.array(gathering),
});

export const getEvent = endpoint({
  method: 'GET',
  path: '/events/:pinId',
  summary: `Read an event or a meetup, with the first ${EVENT_LIMITS.guestsListed} who are going`,
  params,
  response: gathering.extend({ guests: z.array(person) }),
});

export const setRsvp = endpoint({
  method: 'PUT',
  path: '/events/:pinId/rsvp',
  summary: 'Say whether you are going',
  params,
  body: z.object({ isGoing: z.boolean() }),
});

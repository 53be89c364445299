import { z } from 'zod';
import { person } from '../account/contracts.ts';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, instant, requiredText, text } from '../api/fields.ts';
import { position } from '../measures/geo.ts';

export const PIN_KINDS = ['community', 'event', 'meetup'] as const;
export const pinKind = z.enum(PIN_KINDS);
export type PinKind = z.infer<typeof pinKind>;

export const PINS_A_DAY = 30;

export const pin = position.extend({
  id,
  kind: pinKind,
  title: z.string(),
  note: z.string(),
  author: person,
  /** Null for a community pin. */
  startsAt: instant.nullable(),
  /** For an event or a meetup, its end. */
  expiresAt: instant,
  createdAt: instant,
});
export type Pin = z.infer<typeof pin>;

const newPin = position.extend({
  id,
  kind: pinKind,
  title: requiredText(100),
  note: text(2000).default(''),
  /** An event or a meetup needs both times; a community pin ignores them. */
  startsAt: instant.nullable().default(null),
  endsAt: instant.nullable().default(null),
});
export type NewPin = z.infer<typeof newPin>;

export const pinErrors = defineErrors({
  times_missing: [400, 'An event or a meetup needs a start and an end.'],
  ends_before_start: [400, 'The end must come after the start.'],
  already_over: [400, 'The end has already passed.'],
  lasts_too_long: [400, 'An event or a meetup lasts at most 30 days.'],
  starts_too_late: [400, 'An event or a meetup starts within a year.'],
});

const params = z.object({ pinId: id });

export const createPin = endpoint({
  method: 'POST',
  path: '/pins',
  summary: `Put a community pin, an event or a meetup on the map (at most ${PINS_A_DAY} a day)`,
  body: newPin,
  response: pin,
});

export const getPin = endpoint({
  method: 'GET',
  path: '/pins/:pinId',
  summary: 'Read a pin that has not expired',
  params,
  response: pin,
});

export const deletePin = endpoint({ method: 'DELETE', path: '/pins/:pinId', summary: 'Remove your own pin', params });

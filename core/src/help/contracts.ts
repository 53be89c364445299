import { z } from 'zod';
import { person } from '../account/contracts.ts';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, instant, text } from '../api/fields.ts';
import { position } from '../measures/geo.ts';
import { MAX_RADIUS_KM, REQUESTS_A_DAY } from './rules.ts';

export const HELP_TYPES = ['battery', 'tyre', 'fuel', 'tow', 'other'] as const;
export const HELP_LIMITS = { note: 300, pushes: 100, listed: 50, pointsHistory: 500 } as const;

const helpType = z.enum(HELP_TYPES);
export type HelpType = z.infer<typeof helpType>;

const helpStatus = z.enum(['open', 'accepted', 'resolved', 'cancelled', 'expired']);
export type HelpStatus = z.infer<typeof helpStatus>;

/** A request as one user may see it. Nothing in it tells where a helper is. */
const helpRequest = z.object({
  id,
  /** A `neighbour` is in reach of it. A `former_helper` withdrew or was replaced. */
  role: z.enum(['requester', 'helper', 'neighbour', 'former_helper']),
  status: helpStatus,
  type: helpType,
  note: z.string(),
  area: position,
  radiusKm: z.int(),
  /** When it was sent, or last reopened. */
  openedAt: instant,
  expiresAt: instant,
  endedAt: instant.nullable(),
  /** For the requester: how many drivers were told. */
  reached: z.int().nullable(),
  /** Once it is accepted, the requester and the helper see each other. */
  partner: person.nullable(),
  /** What helping earns, or earned, this user. */
  points: z.int(),
});
export type HelpRequest = z.infer<typeof helpRequest>;

const helpSettings = z.object({
  optedIn: z.boolean(),
  radiusKm: z.int().min(1).max(MAX_RADIUS_KM),
  /** Whether the server has an area recent enough for requests to reach. */
  isReachable: z.boolean(),
});
export type HelpSettings = z.infer<typeof helpSettings>;

/** `nextAt` is set when none is left. */
const helpAllowance = z.object({ left: z.int(), nextAt: instant.nullable() });
export type HelpAllowance = z.infer<typeof helpAllowance>;

export const helpErrors = defineErrors({
  help_limit: [429, `You can send ${REQUESTS_A_DAY} help requests in 24 hours.`],
  help_taken: [409, 'Another driver is already helping.'],
  help_ended: [409, 'This request has ended.'],
  help_not_accepted: [409, 'Nobody has accepted this request.'],
  help_own_request: [409, 'You cannot accept your own request.'],
  help_stood_down: [409, 'You were already this request’s helper.'],
});

export const getHelpSettings = endpoint({
  method: 'GET',
  path: '/help/settings',
  summary: 'Read whether you help other drivers, and your radius',
  response: helpSettings,
});

export const setHelpRadius = endpoint({
  method: 'PUT',
  path: '/help/radius',
  summary: 'Set how far your requests reach, and from how far you hear of others',
  body: helpSettings.pick({ radiusKm: true }),
});

export const optInToHelp = endpoint({
  method: 'PUT',
  path: '/help/opt-in',
  summary: 'Hear of requests around this position, which is rounded to 0.01°',
  body: position,
});

export const optOutOfHelp = endpoint({
  method: 'DELETE',
  path: '/help/opt-in',
  summary: 'Stop hearing of requests, and erase your position',
});

export const moveHelper = endpoint({
  method: 'PUT',
  path: '/help/position',
  summary: 'Renew your rounded position; ignored unless you have opted in',
  body: position,
});

export const listHelpRequests = endpoint({
  method: 'GET',
  path: '/help/requests',
  summary: `List up to ${HELP_LIMITS.listed} requests that you sent or accepted, and as many open ones in reach`,
  response: z.object({ mine: z.array(helpRequest), nearby: z.array(helpRequest), allowance: helpAllowance }),
});

export const requestHelp = endpoint({
  method: 'POST',
  path: '/help/requests',
  summary: 'Ask the drivers around this position, which is rounded to 0.01°, for help',
  body: position.extend({ id, type: helpType, note: text(HELP_LIMITS.note).default('') }),
  response: helpRequest,
});

const onRequest = { params: z.object({ requestId: id }), response: helpRequest };

export const getHelpRequest = endpoint({
  method: 'GET',
  path: '/help/requests/:requestId',
  summary: 'Read a request that is yours or that reached you',
  ...onRequest,
});

export const acceptHelpRequest = endpoint({
  method: 'POST',
  path: '/help/requests/:requestId/accept',
  summary: 'Become the one helper of a request, and open its chat',
  ...onRequest,
});

export const withdrawHelp = endpoint({
  method: 'POST',
  path: '/help/requests/:requestId/withdraw',
  summary: 'Stop being the helper, which reopens the request',
  ...onRequest,
});

export const reopenHelpRequest = endpoint({
  method: 'POST',
  path: '/help/requests/:requestId/reopen',
  summary: "Look for another helper, without using the day's allowance",
  ...onRequest,
});

export const widenHelpRequest = endpoint({
  method: 'POST',
  path: '/help/requests/:requestId/widen',
  summary: `Let your open request reach ${MAX_RADIUS_KM} km`,
  ...onRequest,
});

export const cancelHelpRequest = endpoint({
  method: 'POST',
  path: '/help/requests/:requestId/cancel',
  summary: 'Cancel your request',
  ...onRequest,
});

export const resolveHelpRequest = endpoint({
  method: 'POST',
  path: '/help/requests/:requestId/resolve',
  summary: 'Mark an accepted request resolved, which gives its helper points',
  ...onRequest,
});

export const getPoints = endpoint({
  method: 'GET',
  path: '/points',
  summary: `Read your points balance and its newest ${HELP_LIMITS.pointsHistory} entries`,
  response: z.object({
    balance: z.int(),
    timesHelped: z.int(),
    history: z.array(z.object({ id, amount: z.int(), reason: helpType, createdAt: instant })),
  }),
});

import { getEvent, listEvents, setRsvp } from '@garage/core/community/events/contracts';
import type { Api } from '../../../platform/api.ts';
import type { Context } from '../../../platform/context.ts';
import { attend, eventWithGuests, stayAway, upcomingEvents } from './events.ts';
import { remindGuests } from './notices.ts';

export function registerEvents(api: Api, context: Context): void {
  api.handle(listEvents, ({ userId, query }) => upcomingEvents(context, userId, query));
  api.handle(getEvent, ({ userId, params }) => eventWithGuests(context, userId, params.pinId));
  api.handle(setRsvp, ({ userId, params, body }) => (body.isGoing ? attend : stayAway)(context, userId, params.pinId));

  context.jobs.every('*/5 * * * *', 'remind-guests', () => remindGuests(context));
}

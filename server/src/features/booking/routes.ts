import * as contracts from '@garage/core/booking/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { agendaOf } from './agenda.ts';
import { answerVisit } from './answers.ts';
import { appointmentsOf, rate } from './appointments.ts';
import { book, slotsFor } from './booking.ts';
import { cancelAtMemberlessListings, cancelOwnVisit, closeLapsedVisits } from './cancellation.ts';

export function registerBooking(api: Api, context: Context): void {
  api.handle(contracts.getSlots, ({ userId, params, query }) => slotsFor(context, userId, { ...params, ...query }));
  api.handle(contracts.bookVisit, ({ userId, body }) => book(context, userId, body));
  api.handle(contracts.getAppointments, ({ userId }) => appointmentsOf(context, userId));
  api.handle(contracts.cancelVisit, ({ userId, params }) => cancelOwnVisit(context, userId, params.appointmentId));
  api.handle(contracts.rateVisit, ({ userId, params, body }) =>
    rate(context, userId, params.appointmentId, body.stars),
  );

  api.handle(contracts.getAgenda, ({ userId, params, query }) =>
    agendaOf(context, userId, params.providerId, query.day),
  );
  api.handle(contracts.confirmVisit, ({ userId, params }) =>
    answerVisit(context, userId, params.appointmentId, { status: 'confirmed' }),
  );
  api.handle(contracts.declineVisit, ({ userId, params, body }) =>
    answerVisit(context, userId, params.appointmentId, { status: 'declined', declineReason: body.reason }),
  );
  api.handle(contracts.completeVisit, ({ userId, params, body }) =>
    answerVisit(context, userId, params.appointmentId, { status: 'completed', work: body }),
  );

  context.jobs.every('*/5 * * * *', 'close-lapsed-visits', async () => {
    await context.db.transaction().execute((trx) => closeLapsedVisits(context, trx));
    await context.db.transaction().execute((trx) => cancelAtMemberlessListings(context, trx));
  });
}

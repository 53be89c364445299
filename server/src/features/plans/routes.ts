import * as contracts from '@garage/core/plans/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { openCheckout, settleCheckout, settleOpenCheckouts } from './checkouts.ts';
import { standingOf } from './plus.ts';

export function registerPlans(api: Api, context: Context): void {
  const { db, clock, jobs, payments } = context;

  api.handle(contracts.getPlan, async ({ userId }) => ({
    ...(await standingOf(db, userId, clock.now())),
    offer: payments && { providerName: payments.name, price: payments.price },
  }));
  api.handle(contracts.startCheckout, ({ userId, body }) => openCheckout(context, userId, body.id));
  api.handle(contracts.getCheckout, ({ userId, params }) => settleCheckout(context, userId, params.checkoutId));

  jobs.every('*/5 * * * *', 'settle-open-checkouts', () => settleOpenCheckouts(context));
}

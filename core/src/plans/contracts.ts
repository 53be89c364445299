import { z } from 'zod';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, instant } from '../api/fields.ts';
import { currency, minorUnits } from '../measures/money.ts';

export const plan = z.enum(['free', 'plus']);
export type Plan = z.infer<typeof plan>;

export const MONTHLY_CHECKS: Record<Plan, number> = { free: 10, plus: 200 };

/** What one payment buys. */
export const PLUS_DAYS = 30;

const standing = z.object({ plan, plusUntil: instant.nullable() });
export type Standing = z.infer<typeof standing>;

const offer = z.object({ providerName: z.string(), price: z.object({ minor: minorUnits, currency }) });
export type Offer = z.infer<typeof offer>;

const checkout = z.object({
  id,
  status: z.enum(['pending', 'approved', 'declined']),
  /** The provider's page on which the user pays, if it has one. */
  url: z.string().nullable(),
});
export type Checkout = z.infer<typeof checkout>;

export const planErrors = defineErrors({
  payments_not_configured: [503, 'This server takes no payments.'],
  payments_failed: [503, 'The payment service did not answer. Try again shortly.'],
});

export const getPlan = endpoint({
  method: 'GET',
  path: '/plan',
  summary: 'Read your plan, and what Plus costs if this server takes payments',
  response: standing.extend({ offer: offer.nullable() }),
});

export const startCheckout = endpoint({
  method: 'POST',
  path: '/checkouts',
  summary: `Start paying for ${PLUS_DAYS} days of Plus`,
  body: z.object({ id, plan: z.literal('plus') }),
  response: checkout,
});

export const getCheckout = endpoint({
  method: 'GET',
  path: '/checkouts/:checkoutId',
  summary: 'Read how a checkout ended, according to the payment provider',
  params: z.object({ checkoutId: id }),
  response: checkout,
});

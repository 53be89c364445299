import { errors } from '@garage/core/api/errors';
import { DAY_MS, HOUR_MS, instantAfter } from '@garage/core/measures/time';
import { planErrors, PLUS_DAYS, type Checkout } from '@garage/core/plans/contracts';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Context } from '../../platform/context.ts';
import type { PaymentProvider } from '../../ports/paymentProvider.ts';
import { extendPlus } from './plus.ts';

const CHECKOUTS: Cap = { name: 'checkouts', limit: 20, windowMs: HOUR_MS };
const FOLLOWED_MS = 3 * DAY_MS;

async function askProvider<Answer>(
  { payments, log }: Context,
  ask: (provider: PaymentProvider) => Promise<Answer>,
): Promise<Answer> {
  if (!payments) throw planErrors.payments_not_configured();
  try {
    return await ask(payments);
  } catch (err) {
    log.warn({ err }, 'The payment provider failed');
    throw planErrors.payments_failed();
  }
}

export async function openCheckout(context: Context, userId: string, id: string): Promise<Checkout> {
  const { db, clock, settings } = context;
  if (!(await db.selectFrom('checkouts').select('id').where('id', '=', id).executeTakeFirst())) {
    await spend(context, CHECKOUTS, userId);
    const order = { checkoutId: id, returnUrl: `${settings.publicUrl}/plus/checkout?checkoutId=${id}` };
    const { reference, url } = await askProvider(context, (provider) => provider.startCheckout('plus', order));
    await db
      .insertInto('checkouts')
      .values({ id, userId, reference, url, status: 'pending', createdAt: clock.now().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  return settleCheckout(context, userId, id);
}

/** Takes the provider's word on a checkout. However often it is asked, an approval extends Plus once. */
export async function settleCheckout(context: Context, userId: string, id: string): Promise<Checkout> {
  const { db, clock } = context;
  const checkout = await db
    .selectFrom('checkouts')
    .selectAll()
    .where('id', '=', id)
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow(() => errors.not_found());
  if (checkout.status !== 'pending') return checkout;

  const status = await askProvider(context, (provider) => provider.getStatus(checkout.reference));
  if (status === 'pending') return checkout;
  await db.transaction().execute(async (trx) => {
    const { numUpdatedRows } = await trx
      .updateTable('checkouts')
      .set({ status })
      .where('id', '=', id)
      .where('status', '=', 'pending')
      .executeTakeFirst();
    if (numUpdatedRows > 0 && status === 'approved') await extendPlus(trx, userId, PLUS_DAYS, clock.now());
  });
  return { ...checkout, status };
}

/** Someone who paid and never came back to the app gets Plus all the same. */
export async function settleOpenCheckouts(context: Context): Promise<void> {
  const open = await context.db
    .selectFrom('checkouts')
    .select(['id', 'userId'])
    .where('status', '=', 'pending')
    .where('createdAt', '>', instantAfter(context.clock.now(), -FOLLOWED_MS))
    .execute();
  for (const { id, userId } of open) {
    await settleCheckout(context, userId, id).catch((err: unknown) =>
      context.log.warn({ err }, 'A checkout is left for the next round'),
    );
  }
}

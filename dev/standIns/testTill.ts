import type { Checkout } from '@garage/core/plans/contracts';
import type { PaymentProvider } from '../../server/src/ports/paymentProvider.ts';

export const TILL_BEHAVIOURS = ['approve', 'decline', 'wait'] as const;
type Behaviour = (typeof TILL_BEHAVIOURS)[number];

const STATUSES: Record<Behaviour, Checkout['status']> = { approve: 'approved', decline: 'declined', wait: 'pending' };

/** Approves or declines on demand. No money moves. */
export class TestTill implements PaymentProvider {
  readonly name = 'Test till (no money moves)';
  readonly price = { minor: 990, currency: 'GEL' };
  behaviour: Behaviour = 'approve';

  startCheckout(_plan: 'plus', { checkoutId }: { checkoutId: string }): ReturnType<PaymentProvider['startCheckout']> {
    return Promise.resolve({ reference: `test-${checkoutId}`, url: null });
  }

  getStatus(): Promise<Checkout['status']> {
    return Promise.resolve(STATUSES[this.behaviour]);
  }
}

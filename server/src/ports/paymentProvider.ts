import type { Money } from '@garage/core/measures/money';
import type { Checkout } from '@garage/core/plans/contracts';

interface Order {
  /** The same on a retry: use it as the provider's idempotency key. */
  checkoutId: string;
  /** Where the provider's page sends the user afterwards. */
  returnUrl: string;
}

/** See docs/ai.md for what an adapter must do. */
export interface PaymentProvider {
  /** Shown at checkout. */
  readonly name: string;
  /** What one period of Plus costs. */
  readonly price: Money;
  startCheckout(plan: 'plus', order: Order): Promise<{ reference: string; url: string | null }>;
  getStatus(reference: string): Promise<Checkout['status']>;
}

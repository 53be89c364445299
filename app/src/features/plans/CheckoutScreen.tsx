import { useLingui } from '@lingui/react/macro';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { getPlan } from '@garage/core/plans/contracts';
import { useApiQuery } from '../../platform/queries';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { CheckoutOutcome } from './CheckoutOutcome';
import { Order } from './Order';
import { PLAN_TEXTS } from './texts';

/** A started checkout is named in the address, which is where a provider's page sends the user back to. */
export function CheckoutScreen(): ReactNode {
  const { t } = useLingui();
  const { checkoutId } = useLocalSearchParams<{ checkoutId?: string }>();
  const standing = useApiQuery(getPlan, {});
  return (
    <Screen title={t`Checkout`} back="/plus">
      {checkoutId ? (
        <CheckoutOutcome checkoutId={checkoutId} onRetry={() => router.setParams({ checkoutId: undefined })} />
      ) : (
        <Loaded query={standing}>
          {({ offer }) =>
            offer ? (
              <Order offer={offer} onStarted={(id) => router.setParams({ checkoutId: id })} />
            ) : (
              <Notice tone="neutral" text={t(PLAN_TEXTS.payments_not_configured)} />
            )
          }
        </Loaded>
      )}
    </Screen>
  );
}

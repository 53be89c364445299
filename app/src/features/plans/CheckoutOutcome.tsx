import { useLingui } from '@lingui/react/macro';
import { useQuery } from '@tanstack/react-query';
import { router } from 'expo-router';
import BadgeCheck from 'lucide-react-native/icons/badge-check';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { ReactNode } from 'react';
import { Linking, View } from 'react-native';
import { getCheckout, MONTHLY_CHECKS } from '@garage/core/plans/contracts';
import { api } from '../../platform/api';
import { queryKeyOf } from '../../platform/queries';
import { EmptyState, Loaded } from '../../ui/states';
import { PLAN_TEXTS } from './texts';

const POLL_MS = 2000;

export function CheckoutOutcome({ checkoutId, onRetry }: { checkoutId: string; onRetry: () => void }): ReactNode {
  const { t } = useLingui();
  const input = { params: { checkoutId } };
  const checkout = useQuery({
    queryKey: queryKeyOf(getCheckout, input),
    queryFn: () => api.call(getCheckout, input),
    refetchInterval: ({ state }) => state.data?.status === 'pending' && POLL_MS,
  });
  const checks = MONTHLY_CHECKS.plus;

  return (
    <Loaded query={checkout} texts={PLAN_TEXTS}>
      {({ status, url }) =>
        status === 'approved' ? (
          <EmptyState
            icon={BadgeCheck}
            tone="success"
            title={t`You have Plus`}
            text={t`The payment went through. You can now run ${checks} AI checks a month.`}
            action={{ label: t`Go to the assistant`, onPress: () => router.dismissTo('/assistant') }}
          />
        ) : status === 'declined' ? (
          <View role="alert">
            <EmptyState
              icon={CreditCard}
              tone="danger"
              title={t`The payment was declined`}
              text={t`You were not charged, and your plan has not changed.`}
              action={{ label: t`Try again`, onPress: onRetry }}
            />
          </View>
        ) : (
          <EmptyState
            icon={Hourglass}
            title={t`Waiting for your payment`}
            text={t`Plus starts as soon as the payment service confirms it, even if you leave this screen.`}
            action={url ? { label: t`Open the payment page`, onPress: () => Linking.openURL(url) } : undefined}
          />
        )
      }
    </Loaded>
  );
}

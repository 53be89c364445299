import { useLingui } from '@lingui/react/macro';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { day } from '@garage/core/measures/days';
import { getPlan, PLUS_DAYS } from '@garage/core/plans/contracts';
import { useApiQuery } from '../../platform/queries';
import { Button } from '../../ui/Button';
import { format } from '../../ui/format';
import { Columns } from '../../ui/layout';
import { Notice } from '../../ui/Notice';
import { Screen } from '../../ui/Screen';
import { Loaded } from '../../ui/states';
import { PlanCard } from './PlanCard';
import { PLAN_TEXTS, planText } from './texts';

/** `resetsOn` is in the address when the user came here by running out of checks. */
export function PaywallScreen(): ReactNode {
  const { t } = useLingui();
  const standing = useApiQuery(getPlan, {});
  const resetsOn = day.safeParse(useLocalSearchParams().resetsOn).data;
  const resetDay = resetsOn && format.day(resetsOn);
  const offer = standing.data?.offer;
  const price = offer && format.money(offer.price.minor, offer.price.currency);

  return (
    <Screen
      title="Plus"
      back="/assistant"
      footer={offer && <Button label={standing.data?.plusUntil ? t`Extend Plus` : t`Get Plus`} href="/plus/checkout" />}
    >
      <Loaded query={standing}>
        {({ plan, plusUntil }) => (
          <>
            {plan === 'free' && resetDay ? (
              <Notice
                tone="warning"
                title={t`You have used this month's free checks`}
                text={t`You get new ones on ${resetDay}.`}
              />
            ) : null}
            {plusUntil ? <Notice tone="success" text={planText(plusUntil)} /> : null}
            {!offer && <Notice tone="neutral" text={t(PLAN_TEXTS.payments_not_configured)} />}
            <Columns stackOnPhone>
              <PlanCard
                plan="plus"
                isCurrent={plan === 'plus'}
                price={price ? t`${price} for ${PLUS_DAYS} days` : undefined}
                points={[t`Symptoms and damage photos, for all your cars`, t`Paid once. It never renews by itself`]}
              />
              <PlanCard
                plan="free"
                isCurrent={plan === 'free'}
                price={price ? t`No charge` : undefined}
                points={[
                  t`The whole garage, the map, SOS and the community`,
                  t`Your past results and their suggestions`,
                ]}
              />
            </Columns>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

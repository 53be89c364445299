import { useLingui } from '@lingui/react/macro';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import { MONTHLY_CHECKS, PLUS_DAYS, startCheckout, type Offer } from '@garage/core/plans/contracts';
import { newId } from '../../platform/ids';
import { useApiMutation } from '../../platform/queries';
import { Button } from '../../ui/Button';
import { format } from '../../ui/format';
import { RowGroup } from '../../ui/layout';
import { ListRow } from '../../ui/ListRow';
import { ErrorNotice } from '../../ui/states';
import { Text } from '../../ui/Text';
import { PLAN_TEXTS } from './texts';

export function Order({ offer, onStarted }: { offer: Offer; onStarted: (checkoutId: string) => void }): ReactNode {
  const { t } = useLingui();
  const [id] = useState(newId);
  const start = useApiMutation(startCheckout);
  const price = format.money(offer.price.minor, offer.price.currency);
  const checks = MONTHLY_CHECKS.plus;
  return (
    <>
      <RowGroup>
        <ListRow
          icon={Sparkles}
          title={t`${PLUS_DAYS} days of Plus`}
          subtitle={t`${checks} AI checks a month`}
          value={<Text variant="figure">{price}</Text>}
        />
        <ListRow icon={CreditCard} tone="neutral" title={t`Payment service`} subtitle={offer.providerName} />
      </RowGroup>
      <Text variant="caption" color="muted">
        {t`This is a single payment. If you have Plus already, the days are added to its end.`}
      </Text>
      <ErrorNotice error={start.error} texts={PLAN_TEXTS} />
      <Button
        label={t`Pay ${price}`}
        busy={start.isPending}
        onPress={() => start.mutate({ body: { id, plan: 'plus' } }, { onSuccess: () => onStarted(id) })}
      />
    </>
  );
}

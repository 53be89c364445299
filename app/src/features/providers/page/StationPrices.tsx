import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { DEFAULT_CURRENCY } from '@garage/core/measures/money';
import { getStationPrices } from '@garage/core/providers/contracts';
import { useApiQuery } from '../../../platform/queries';
import { format } from '../../../ui/format';
import { RowGroup, Section } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Loaded } from '../../../ui/states';
import { Text } from '../../../ui/Text';
import { GRADE_LABELS, priceAgeText } from '../texts';

export function StationPrices({ providerId }: { providerId: string }): ReactNode {
  const { t } = useLingui();
  const query = useApiQuery(getStationPrices, { params: { providerId } });
  return (
    <Section title={t`Fuel prices`}>
      <Loaded query={query}>
        {(prices) => (
          <RowGroup>
            {prices.map((price) => (
              <ListRow
                key={price.grade}
                title={t(GRADE_LABELS[price.grade])}
                subtitle={priceAgeText(price)}
                value={<Text variant="figure">{format.money(price.priceMinor, DEFAULT_CURRENCY)}</Text>}
              />
            ))}
            <ListRow
              title={t`Compare stations near you`}
              subtitle={prices.length === 0 ? t`This station's prices are not known.` : undefined}
              href="/fuel-prices"
            />
          </RowGroup>
        )}
      </Loaded>
    </Section>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { DEFAULT_CURRENCY } from '@garage/core/measures/money';
import type { PricedStation } from '@garage/core/providers/fuelPrices';
import { format, joined } from '../../../ui/format';
import { Card, Columns, RowGroup, Stack } from '../../../ui/layout';
import { ListRow } from '../../../ui/ListRow';
import { Stat } from '../../../ui/Stat';
import { Text } from '../../../ui/Text';
import { providerName } from '../kinds';
import { SampleMark } from '../sources';
import { priceAgeText } from '../texts';

const lari = (minor: number): string => format.money(minor, DEFAULT_CURRENCY);

export function StationList({ stations }: { stations: PricedStation[] }): ReactNode {
  const { t } = useLingui();
  const prices = stations.map(({ priceMinor }) => priceMinor);
  const lowest = Math.min(...prices);
  const unit = stations[0]?.grade === 'cng' ? t`per m³` : t`per litre`;
  return (
    <>
      <Card>
        <Columns>
          <Stat label={t`Lowest nearby`} value={lari(lowest)} unit={unit} />
          <Stat label={t`Highest nearby`} value={lari(Math.max(...prices))} unit={unit} />
        </Columns>
      </Card>
      <RowGroup>
        {stations.map((station) => (
          <ListRow
            key={station.id}
            title={providerName(station)}
            subtitle={joined(format.metres(station.distanceM), station.address)}
            value={
              <Stack gap="none" align="flex-end">
                <Text variant="figure" color={station.priceMinor === lowest ? 'accent' : 'text'}>
                  {lari(station.priceMinor)}
                </Text>
                <SampleMark source={station.source} />
              </Stack>
            }
            href={`/providers/${station.id}`}
          >
            <Text variant="caption" color="muted">
              {priceAgeText(station)}
            </Text>
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { VehiclePreview } from '@garage/core/imports/preview';
import type { Money } from '@garage/core/measures/money';
import { convertConsumption, fromLitres } from '@garage/core/measures/units';
import { format } from '../../ui/format';
import { Card, Divider, Row, Section, Stack } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { Destination } from './Destination';
import { FigureLine } from './FigureLine';
import type { Review } from './useReview';

const totalsText = (totals: Money[]): string =>
  totals.map(({ minor, currency }) => format.money(minor, currency)).join(' + ');

/** What the file holds for one vehicle, in figures that its owner can hold against the old app's. */
export function FoundVehicle({ review, found }: { review: Review; found: VehiclePreview }): ReactNode {
  const { t } = useLingui();
  const {
    firstDate,
    lastDate,
    lowestOdometerKm,
    highestOdometerKm,
    distanceUnit,
    volumeUnit,
    litres,
    averageLPer100Km,
  } = found;
  const volumeName = { l: t`L`, us_gal: t`US gal`, uk_gal: t`UK gal` }[volumeUnit];
  const consumptionName = found.consumptionUnit === 'l_100km' ? t`L/100 km` : t`mpg`;
  const counts = [
    [t`Fill-ups`, found.fills],
    [t({ message: 'Services', context: 'service records' }), found.services],
    [t`Costs`, found.costs],
    [t`Other records`, found.otherRecords],
  ] as const;
  const lines = [
    [t`Fill-up dates`, firstDate && lastDate && `${format.day(firstDate)} – ${format.day(lastDate)}`],
    [
      t`Odometer`,
      lowestOdometerKm !== null &&
        highestOdometerKm !== null &&
        `${format.odometer(lowestOdometerKm, distanceUnit)} – ${format.odometer(highestOdometerKm, distanceUnit)}`,
    ],
    [t`Fuel bought`, litres > 0 && `${format.number(fromLitres(litres, volumeUnit), 0, 2)} ${volumeName}`],
    [
      t`Average consumption`,
      averageLPer100Km !== null &&
        `${format.number(convertConsumption(averageLPer100Km, found.consumptionUnit), 1)} ${consumptionName}`,
    ],
    [t`Spent on fuel`, totalsText(found.fuelSpent)],
    [t`Spent on service`, totalsText(found.servicesSpent)],
    [t`Other costs`, totalsText(found.costsSpent)],
  ] as const;

  return (
    <Section title={found.name || t`What the file holds`}>
      <Card gap="lg">
        <Row wrap gap="xxl">
          {counts.map(
            ([label, count]) => count > 0 && <Stat key={label} label={label} value={format.number(count)} large />,
          )}
        </Row>
        <Stack gap="sm">
          {lines.map(([label, value]) => (value ? <FigureLine key={label} label={label} value={value} /> : null))}
        </Stack>
        <Divider />
        <Destination review={review} found={found} />
      </Card>
    </Section>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { inChunksOf } from '@garage/core/api/chunks';
import { averagePer100Km } from '@garage/core/garage/consumption';
import type { Spending } from '@garage/core/garage/ledger';
import { vehicleName, type Vehicle } from '@garage/core/garage/tables';
import { averagePrice, type FuelUse } from '@garage/core/imports/compare/runningCosts';
import { KM_PER } from '@garage/core/measures/units';
import { Badge } from '../../../ui/Badge';
import { format, joined } from '../../../ui/format';
import { Card, Columns, Divider, Row, Stack } from '../../../ui/layout';
import { Stat } from '../../../ui/Stat';
import { Text } from '../../../ui/Text';
import { useIsDesktop } from '../../../ui/theme';
import { fuelUnitsOf } from '../../garage/fuelUnits';
import { FUEL_LABELS } from '../../garage/labels';
import { FigureLine } from '../FigureLine';
import { CategoryCosts } from './CategoryCosts';
import type { Compared, Comparison } from './comparison';

const spendingIn = (currency: string, { spending }: Compared): Spending | undefined =>
  spending.find((each) => each.currency === currency);

export function CostCards({ vehicles, currency }: Comparison): ReactNode {
  const columns = useIsDesktop() ? (vehicles.length % 3 === 0 ? 3 : 2) : 1;
  const rates = vehicles.map((compared) => (spendingIn(currency, compared)?.minor ?? NaN) / compared.km);
  const known = rates.filter(Number.isFinite);
  // With money spent in other currencies too, no vehicle is known to be the cheapest.
  const isComplete = vehicles.every(({ spending }) => spending.every((each) => each.currency === currency));
  const cheapest = isComplete && known.length > 1 ? vehicles[rates.indexOf(Math.min(...known))] : undefined;

  return inChunksOf(columns, vehicles).map((row, index) => (
    <Row key={index} gap="lg" align="stretch">
      {row.map((compared) => (
        <CostCard
          key={compared.vehicle.id}
          compared={compared}
          currency={currency}
          isCheapest={compared === cheapest}
        />
      ))}
    </Row>
  ));
}

function CostCard({
  compared,
  currency,
  isCheapest,
}: {
  compared: Compared;
  currency: string;
  isCheapest: boolean;
}): ReactNode {
  const { t } = useLingui();
  const { vehicle, km, months, fuels } = compared;
  const spending = spendingIn(currency, compared);
  const elsewhere = compared.spending
    .filter((each) => each !== spending)
    .map((each) => format.money(each.minor, each.currency));
  const distance = km / KM_PER[vehicle.distanceUnit];
  const unit = format.distanceUnit(vehicle.distanceUnit);

  return (
    <Card grow role="group" aria-label={vehicleName(vehicle)}>
      <Row wrap justify="space-between" gap="xs">
        <Text variant="heading" role="heading" aria-level={2}>
          {vehicleName(vehicle)}
        </Text>
        {isCheapest && <Badge tone="success" label={t`Cheapest per ${unit}`} />}
      </Row>
      {spending ? (
        <>
          <Columns>
            <Stat
              large
              label={t`Cost per ${unit}`}
              value={distance > 0 ? format.money(spending.minor / distance, currency, 2) : '–'}
            />
            <Stat large label={t`Cost per month`} value={format.money(spending.minor / months, currency, 0)} />
          </Columns>
          <CategoryCosts spending={spending} distance={distance} unit={unit} months={months} />
        </>
      ) : (
        <Text color="muted">{t`No costs in ${currency} in this period.`}</Text>
      )}
      <Divider />
      <Stack gap="sm">
        <FigureLine label={t`Distance`} value={format.odometer(km, vehicle.distanceUnit)} />
        {spending && <FigureLine label={t`Total spent`} value={format.money(spending.minor, currency)} />}
        {elsewhere.length > 0 && <FigureLine label={t`Not counted here`} value={elsewhere.join(' + ')} />}
        {fuels.map((use) => (
          <FuelLine key={use.fuel} vehicle={vehicle} use={use} currency={currency} />
        ))}
      </Stack>
    </Card>
  );
}

function FuelLine({
  vehicle,
  use: { fuel, logs, stretches },
  currency,
}: {
  vehicle: Vehicle;
  use: FuelUse;
  currency: string;
}): ReactNode {
  const { t } = useLingui();
  const { consumption, consumptionUnit, stored, quantityUnit } = fuelUnitsOf(vehicle, fuel);
  const price = averagePrice(logs, currency);
  const value = joined(
    stretches.length > 0 && `${format.number(consumption(averagePer100Km(stretches)), 1)} ${consumptionUnit}`,
    price !== null && `${format.money(price * stored(1), currency)}/${quantityUnit}`,
  );
  return value ? <FigureLine label={t(FUEL_LABELS[fuel])} value={value} /> : null;
}

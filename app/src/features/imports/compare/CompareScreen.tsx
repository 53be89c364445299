import { useLingui } from '@lingui/react/macro';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useMemo, useState, type ReactNode } from 'react';
import { vehicleName, type VehicleRecords } from '@garage/core/garage/tables';
import { runningCosts } from '@garage/core/imports/compare/runningCosts';
import { DEFAULT_CURRENCY } from '@garage/core/measures/money';
import { ChipChecks, ChipChoice } from '../../../ui/Chip';
import { Row, Stack } from '../../../ui/layout';
import { Notice } from '../../../ui/Notice';
import { Screen } from '../../../ui/Screen';
import { EmptyState } from '../../../ui/states';
import { figures } from '../../garage/figures';
import { useVehicles } from '../../garage/GarageProvider';
import type { Compared } from './comparison';
import { CostCards } from './CostCards';
import { FuelCharts } from './FuelCharts';
import { usePeriodChoice } from './usePeriodChoice';

const METRIC = { distanceUnit: 'km', volumeUnit: 'l', consumptionUnit: 'l_100km' } as const;

export function CompareScreen(): ReactNode {
  const { t } = useLingui();
  const garage = useVehicles();
  return (
    <Screen title={t`Compare vehicles`} back="/profile" width="wide">
      {garage.length > 0 ? (
        <SideBySide garage={garage} />
      ) : (
        <EmptyState
          icon={ChartColumn}
          title={t`Nothing to compare yet`}
          text={t`Add your vehicles and their costs to see which is the cheapest to run.`}
          action={{ label: t`Add vehicle`, href: '/vehicles/new' }}
        />
      )}
    </Screen>
  );
}

function SideBySide({ garage }: { garage: VehicleRecords[] }): ReactNode {
  const { t } = useLingui();
  const [hidden, setHidden] = useState<string[]>([]);
  const [chosenCurrency, setChosenCurrency] = useState<string>();
  const { from, to, periodChoice } = usePeriodChoice();
  const allExcept = (ids: string[]): string[] =>
    garage.map(({ vehicle }) => vehicle.id).filter((id) => !ids.includes(id));

  const vehicles = useMemo(() => {
    const shown = garage.filter(({ vehicle }) => !hidden.includes(vehicle.id));
    const units = new Set(
      shown.map(({ vehicle }) => vehicle.distanceUnit + vehicle.volumeUnit + vehicle.consumptionUnit),
    );
    return shown.map((records): Compared => ({
      vehicle: { ...records.vehicle, ...(units.size > 1 && METRIC) },
      ...runningCosts(records, figures.ledger(records), figures.fuel(records), { from, to }),
    }));
  }, [garage, hidden, from, to]);

  const mostUsedFirst = vehicles.flatMap(({ spending }) => spending).sort((a, b) => b.count - a.count);
  const currencies = [...new Set(mostUsedFirst.map((spending) => spending.currency))];
  const currency = currencies.find((code) => code === chosenCurrency) ?? currencies[0] ?? DEFAULT_CURRENCY;

  return (
    <>
      <Stack gap="xs">
        {periodChoice}
        <Row wrap gap="none" justify="space-between">
          <ChipChecks
            label={t`Vehicles`}
            options={garage.map(({ vehicle }) => ({ value: vehicle.id, label: vehicleName(vehicle) }))}
            value={allExcept(hidden)}
            onChange={(shown) => setHidden(allExcept(shown))}
          />
          {currencies.length > 1 && (
            <ChipChoice
              label={t`Currency`}
              options={currencies.map((value) => ({ value, label: value }))}
              value={currency}
              onChange={setChosenCurrency}
            />
          )}
        </Row>
      </Stack>
      {vehicles.length === 0 && <Notice text={t`Choose the vehicles to compare.`} />}
      <CostCards vehicles={vehicles} currency={currency} />
      <FuelCharts vehicles={vehicles} currency={currency} />
    </>
  );
}

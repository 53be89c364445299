import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { consumptionOverTime } from '@garage/core/garage/consumptionOverTime';
import { vehicleName } from '@garage/core/garage/tables';
import { priceOverTime } from '@garage/core/imports/compare/runningCosts';
import { currencySymbol } from '@garage/core/measures/format';
import { toMajor } from '@garage/core/measures/money';
import { LineChart, type Point } from '../../../ui/charts/LineChart';
import { joined } from '../../../ui/format';
import { Card, Columns, Section } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { fuelUnitsOf } from '../../garage/fuelUnits';
import { FUEL_LABELS } from '../../garage/labels';
import type { Comparison } from './comparison';

/** A line for each fuel of each vehicle. Litres, cubic metres and kilowatt-hours never share an axis. */
export function FuelCharts({ vehicles, currency }: Comparison): ReactNode {
  const { t } = useLingui();
  const lines = vehicles.flatMap(({ vehicle, fuels }) =>
    fuels.map((use) => ({
      ...use,
      ...fuelUnitsOf(vehicle, use.fuel),
      name: joined(vehicleName(vehicle), t(FUEL_LABELS[use.fuel])),
    })),
  );
  const consumptionUnits = new Map(lines.map(({ quantityUnit, consumptionUnit }) => [quantityUnit, consumptionUnit]));

  return [...consumptionUnits].map(([quantityUnit, consumptionUnit]) => {
    const alike = lines.filter((line) => line.quantityUnit === quantityUnit);
    return (
      <Columns key={quantityUnit} stackOnPhone>
        <ChartCard
          title={t`Consumption over time`}
          unit={consumptionUnit}
          series={alike.map(({ name, stretches, consumption }) => ({
            name,
            points: consumptionOverTime(stretches).map((point) => ({ ...point, value: consumption(point.per100Km) })),
          }))}
        />
        <ChartCard
          title={t`Fuel price over time`}
          unit={`${currencySymbol(currency)}/${quantityUnit}`}
          series={alike.map(({ name, logs, stored }) => ({
            name,
            points: priceOverTime(logs, currency).map(({ day, minor }) => ({
              day,
              value: toMajor(minor, currency) * stored(1),
            })),
          }))}
        />
      </Columns>
    );
  });
}

function ChartCard({
  title,
  unit,
  series,
}: {
  title: string;
  unit: string;
  series: { name: string; points: Point[] }[];
}): ReactNode {
  const { t } = useLingui();
  return (
    <Section title={title}>
      <Card>
        {series.some(({ points }) => points.length > 0) ? (
          <LineChart label={title} unit={unit} height={200} series={series} />
        ) : (
          <Text color="muted">{t`This period has too few fill-ups for a chart.`}</Text>
        )}
      </Card>
    </Section>
  );
}

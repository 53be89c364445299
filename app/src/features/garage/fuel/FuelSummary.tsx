import { useLingui } from '@lingui/react/macro';
import { useMemo, useState, type ReactNode } from 'react';
import type { FuelHistory } from '@garage/core/garage/consumption';
import { consumptionOverTime } from '@garage/core/garage/consumptionOverTime';
import type { Fuel } from '@garage/core/garage/fuels';
import type { Vehicle } from '@garage/core/garage/tables';
import { LineChart } from '../../../ui/charts/LineChart';
import { ChipChoice } from '../../../ui/Chip';
import { format } from '../../../ui/format';
import { Card, Row } from '../../../ui/layout';
import { optionsOf } from '../../../ui/options';
import { Stat } from '../../../ui/Stat';
import { Text } from '../../../ui/Text';
import { fuelUnitsOf } from '../fuelUnits';
import { FUEL_LABELS } from '../labels';
import { AverageConsumption } from './AverageConsumption';

export function FuelSummary({
  vehicle,
  history: { summaries, entries },
}: {
  vehicle: Vehicle;
  history: FuelHistory;
}): ReactNode {
  const { t } = useLingui();
  const [chosen, setChosen] = useState<Fuel>();
  const summary = summaries.find(({ fuel }) => fuel === chosen) ?? summaries[0];
  const points = useMemo(() => consumptionOverTime(summary?.stretches ?? []), [summary]);
  if (!summary) return null;
  const { consumption, consumptionUnit } = fuelUnitsOf(vehicle, summary.fuel);

  return (
    <Card gap="sm">
      {summaries.length > 1 && (
        <ChipChoice
          label={t`Fuel`}
          options={optionsOf(
            FUEL_LABELS,
            summaries.map(({ fuel }) => fuel),
          )}
          value={summary.fuel}
          onChange={setChosen}
        />
      )}
      <Row justify="space-between" align="flex-start">
        <AverageConsumption vehicle={vehicle} summary={summary} large />
        <Stat
          label={t`Fill-ups`}
          value={format.number(entries.filter(({ log }) => log.fuel === summary.fuel).length)}
        />
      </Row>
      {points.length > 1 && (
        <LineChart
          label={t`Consumption over time`}
          unit={consumptionUnit}
          height={150}
          series={[{ name: '', points: points.map((point) => ({ ...point, value: consumption(point.per100Km) })) }]}
        />
      )}
      {points.length === 0 && (
        <Text variant="caption" color="muted">{t`Consumption shows after two full tanks in a row.`}</Text>
      )}
    </Card>
  );
}

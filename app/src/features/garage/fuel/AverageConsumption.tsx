import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { FuelSummary } from '@garage/core/garage/consumption';
import type { Vehicle } from '@garage/core/garage/tables';
import { format } from '../../../ui/format';
import { Stat } from '../../../ui/Stat';
import { fuelUnitsOf } from '../fuelUnits';

export function AverageConsumption({
  vehicle,
  summary,
  large,
}: {
  vehicle: Vehicle;
  summary?: FuelSummary;
  large?: boolean;
}): ReactNode {
  const { t } = useLingui();
  const label = t`Average consumption`;
  if (!summary?.averagePer100Km) return <Stat label={label} value="—" large={large} />;
  const { consumption, consumptionUnit } = fuelUnitsOf(vehicle, summary.fuel);
  return (
    <Stat
      label={label}
      value={format.number(consumption(summary.averagePer100Km), 1)}
      unit={consumptionUnit}
      large={large}
    />
  );
}

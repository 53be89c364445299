import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { fromKm, type DistanceUnit } from '@garage/core/measures/units';
import { format } from '../../../ui/format';
import { Stat } from '../../../ui/Stat';

export function OdometerStat({ km, unit }: { km: number | null; unit: DistanceUnit }): ReactNode {
  const { t } = useLingui();
  if (km === null) return <Stat label={t`Odometer`} value="—" />;
  return <Stat label={t`Odometer`} value={format.number(fromKm(km, unit))} unit={format.distanceUnit(unit)} />;
}

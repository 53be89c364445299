import { t } from '@lingui/core/macro';
import type { Fuel } from '@garage/core/garage/fuels';
import { odometerConflict } from '@garage/core/garage/odometer';
import type { VehicleRecords } from '@garage/core/garage/tables';
import type { Day } from '@garage/core/measures/days';
import { today } from '../../../platform/today';
import { format } from '../../../ui/format';
import { figures } from '../figures';

interface Logged {
  date: Day;
  odometerKm: number | null;
  fuel?: Fuel;
}

type Complaints = { fail(name: 'date' | 'odometerKm', text: string): void };

/** A form's check that a dated reading fits among the vehicle's others. The complaint names the one in the way. */
export const odometerRule =
  (id: string, records: VehicleRecords) =>
  ({ date, odometerKm: km, fuel }: Logged, fields: Complaints, changed: string[]): void => {
    // A flagged reading that came by import or sync does not stop its price or notes being corrected.
    if (!changed.some((name) => ['date', 'odometerKm', 'fuel'].includes(name))) return;
    if (date > today()) return fields.fail('date', t`This date is in the future.`);

    const conflict = km === null ? null : odometerConflict({ id, date, km, fuel }, records, today());
    if (!conflict) return;
    const reading = format.odometer(conflict.reading.km, records.vehicle.distanceUnit);
    const day = format.day(conflict.reading.date);
    const source = { fuel: t`fill-up`, service: t`service`, vehicle: t`typed on the vehicle` }[conflict.reading.source];
    fields.fail(
      'odometerKm',
      conflict.mustBe === 'above'
        ? t`The reading must be above ${reading} (${source}, ${day}).`
        : t`The reading must be below ${reading} (${source}, ${day}).`,
    );
  };

export function lastReadingHint(records: VehicleRecords): string | undefined {
  const km = figures.odometer(records);
  if (km === null) return undefined;
  const reading = format.odometer(km, records.vehicle.distanceUnit);
  return t`Last reading: ${reading}`;
}

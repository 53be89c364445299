import { odometerOf } from '@garage/core/garage/odometer';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { compareDays } from '@garage/core/measures/days';
import type { VehicleSummary } from '../../ports/aiAnalyzer.ts';

const RECENT_JOBS = 10;

/** All that a model is told about a car. Fields are picked by name, so that a new one never leaves by accident. */
export function vehicleSummary(records: VehicleRecords): VehicleSummary {
  const { make, model, year, fuelType } = records.vehicle;
  const recentService = records.serviceRecords
    .toSorted((a, b) => compareDays(b.date, a.date))
    .slice(0, RECENT_JOBS)
    .map(({ date, odometerKm, title }) => ({ date, odometerKm, title }));
  return { make, model, year, fuelType, odometerKm: odometerOf(records), recentService };
}

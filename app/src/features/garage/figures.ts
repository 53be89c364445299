import { fuelHistory } from '@garage/core/garage/consumption';
import { recordedDistanceKm } from '@garage/core/garage/distance';
import { costLedger, spendingByCurrency } from '@garage/core/garage/ledger';
import { odometerOf } from '@garage/core/garage/odometer';
import { dueItems } from '@garage/core/garage/reminders';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { DEFAULT_CURRENCY } from '@garage/core/measures/money';

function once<Result, Extra extends [] | [string]>(
  compute: (records: VehicleRecords, ...extra: Extra) => Result,
): (records: VehicleRecords, ...extra: Extra) => Result {
  const results = new WeakMap<VehicleRecords, { key: string | undefined; result: Result }>();
  return (records, ...extra) => {
    const known = results.get(records);
    if (known && known.key === extra[0]) return known.result;
    const result = compute(records, ...extra);
    results.set(records, { key: extra[0], result });
    return result;
  };
}

const fuel = once(fuelHistory);
const ledger = once(costLedger);

/** What is derived from a vehicle's records, worked out once per change and shared by every screen. */
export const figures = {
  odometer: once(odometerOf),
  fuel,
  due: once(dueItems),
  distanceKm: once((records) => recordedDistanceKm(records, fuel(records))),
  ledger,
  spending: once((records) => spendingByCurrency(ledger(records))),
  /** The currency that a new record starts with. */
  lastCurrency: (records: VehicleRecords): string => ledger(records)[0]?.currency ?? DEFAULT_CURRENCY,
};

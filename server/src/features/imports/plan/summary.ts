import { fuelHistory, type FuelHistory } from '@garage/core/garage/consumption';
import { isLiquid } from '@garage/core/garage/fuels';
import type { OdometerRecords } from '@garage/core/garage/odometer';
import type { ChildTable, Row, Vehicle } from '@garage/core/garage/tables';
import type { VehiclePreview } from '@garage/core/imports/preview';
import type { Money } from '@garage/core/measures/money';
import { roundTo } from '@garage/core/measures/units';
import type { DraftVehicle } from '../reading/drafts.ts';
import { newVehicleFields } from './newVehicle.ts';
import type { Target } from './targets.ts';

/** A file's vehicle as the garage's own rules see it. */
export interface History extends OdometerRecords, FuelHistory {}

const rowsOf = <T extends ChildTable>({ records }: DraftVehicle, table: T): Row<T>[] =>
  records.filter((record) => record.table === table).map(({ row }) => row as unknown as Row<T>);

export function historyOf(draft: DraftVehicle): History {
  const records = {
    vehicle: newVehicleFields(draft) as Vehicle,
    fuelLogs: rowsOf(draft, 'fuelLogs'),
    serviceRecords: rowsOf(draft, 'serviceRecords'),
  };
  return { ...records, ...fuelHistory(records) };
}

function spentOn(rows: { costMinor: number | null; currency: string }[]): Money[] {
  const priced = rows.filter(({ costMinor }) => costMinor !== null);
  return [...Map.groupBy(priced, ({ currency }) => currency)].map(([currency, paid]) => ({
    currency,
    minor: paid.reduce((sum, { costMinor }) => sum + (costMinor ?? 0), 0),
  }));
}

export function summaryOf({ draft, existing, fresh }: Target, history: History): VehiclePreview {
  const { vehicle, fuelLogs, serviceRecords, entries, summaries } = history;
  const { key, name, facts, records } = draft;
  const costs = rowsOf(draft, 'costs');
  const readings = Float64Array.from(fuelLogs.flatMap(({ odometerKm }) => odometerKm ?? [])).sort();
  const average = summaries.find(({ fuel }) => isLiquid(fuel))?.averagePer100Km;
  return {
    key,
    name,
    make: facts.make ?? '',
    model: facts.model ?? '',
    year: facts.year ?? null,
    into: existing?.id ?? null,
    newRecords: fresh.length,
    distanceUnit: vehicle.distanceUnit,
    volumeUnit: vehicle.volumeUnit,
    consumptionUnit: vehicle.consumptionUnit,
    fills: fuelLogs.length,
    partialFills: fuelLogs.filter(({ fullTank }) => !fullTank).length,
    litres: roundTo(
      fuelLogs.reduce((sum, { fuel, quantity }) => sum + (isLiquid(fuel) ? quantity : 0), 0),
      3,
    ),
    firstDate: entries[0]?.log.date ?? null,
    lastDate: entries.at(-1)?.log.date ?? null,
    lowestOdometerKm: readings[0] ?? null,
    highestOdometerKm: readings.at(-1) ?? null,
    averageLPer100Km: average ? roundTo(average, 3) : null,
    fuelSpent: spentOn(fuelLogs),
    services: serviceRecords.length,
    servicesSpent: spentOn(serviceRecords),
    costs: costs.length,
    costsSpent: spentOn(costs),
    otherRecords: records.length - fuelLogs.length - serviceRecords.length - costs.length,
  };
}

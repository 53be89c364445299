import { costLedger, spendingByCurrency } from '../garage/ledger.ts';
import { odometerOf } from '../garage/odometer.ts';
import type { Row, VehicleRecords } from '../garage/tables.ts';
import { compareDays } from '../measures/days.ts';
import { localDayOf } from '../measures/localTime.ts';
import type { Money } from '../measures/money.ts';
import { traceOdometer } from './odometerTrace.ts';
import type { Disclosure, Dossier, VehiclePast } from './schemas.ts';
import { timelineOf } from './timeline.ts';

export const IN_FULL: Disclosure = { showsNotes: true, showsCosts: true };

/** The one dossier behind the screen, the PDF and the public link. What is not disclosed is not in it. */
export function compileDossier(records: VehicleRecords, past: VehiclePast | undefined, shown: Disclosure): Dossier {
  const { vehicle, serviceRecords, fuelLogs } = records;
  const entries = timelineOf(records, past?.ownerChanges ?? [], shown);
  return {
    vehicle,
    odometerKm: odometerOf(records),
    odometer: traceOdometer(records, past?.withdrawnReadings ?? []),
    recordedSince: vehicle.receivedAt && localDayOf(vehicle.receivedAt),
    identityChanges: past?.identityChanges ?? [],
    counts: {
      services: serviceRecords.length,
      confirmed: entries.filter(({ source }) => source === 'workshop').length,
      fillUps: fuelLogs.length,
      edited: entries.filter(({ editedOn }) => editedOn).length,
      uncheckedReadings: past?.uncheckedReadings ?? 0,
      owners: past ? past.ownerChanges.length + 1 : null,
      removed: past?.removedEntries ?? null,
    },
    upkeep: shown.showsCosts ? upkeepOf(records) : [],
    entries,
  };
}

function upkeepOf(records: VehicleRecords): Money[] {
  const items = costLedger(records).filter(({ category }) => category === 'service' || category === 'parts');
  return spendingByCurrency(items).map(({ minor, currency }) => ({ minor, currency }));
}

/** The newest resale details of the present owner. The price and words of whoever sold to them are not their offer. */
export function currentResale(
  { resaleEntries }: VehicleRecords,
  past: VehiclePast | undefined,
): Row<'resaleEntries'> | undefined {
  const writtenAt = ({ editedAt, receivedAt }: Row<'resaleEntries'>): string => editedAt ?? receivedAt ?? 'unsent';
  return resaleEntries
    .filter((entry) => writtenAt(entry) >= (past?.ownerChanges.at(-1) ?? ''))
    .sort((a, b) => compareDays(a.date, b.date) || compareDays(writtenAt(a), writtenAt(b)))
    .at(-1);
}

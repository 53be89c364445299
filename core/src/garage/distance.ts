import { fuelHistory, type FuelEntry, type FuelHistory, type Stretch } from './consumption.ts';
import { outOfOrderReadings, readingsOf, type OdometerRecords, type Reading } from './odometer.ts';

/** The readings that distance is measured between. */
export function soundReadings(records: OdometerRecords): Reading[] {
  const readings = readingsOf(records);
  const flagged = outOfOrderReadings(readings);
  // A reading typed on the vehicle can start the records, but adds no distance after them: nothing was logged for it.
  return readings.filter(({ id, source }, index) => (source === 'vehicle' ? index === 0 : !flagged.has(id)));
}

export type Driving = Pick<Stretch, 'from' | 'to' | 'km'>;

/** The driving that has no costs on record. With two fuels, a gap in one was driven on the other. */
export const unrecordedStretches = ({ entries, summaries }: FuelHistory): Driving[] =>
  summaries.length > 1
    ? []
    : [...entries.flatMap(({ stretch }) => (stretch?.isGap ? stretch : [])), ...markedAsMissed(entries)];

/** From the last reading before each missed fill-up to the first one after it. */
function markedAsMissed(entries: FuelEntry[]): Driving[] {
  const missed: Driving[] = [];
  let last: Pick<Reading, 'date' | 'km'> | undefined;
  let isMissed = false;
  for (const { log, flag } of entries) {
    const { date, odometerKm: km } = log;
    isMissed ||= log.missedPrevious && flag !== 'duplicate';
    if (km === null || flag) continue;
    if (isMissed && last) missed.push({ from: last.date, to: date, km: km - last.km });
    last = { date, km };
    isMissed = false;
  }
  return missed;
}

/** The distance that the records cover, which is what their costs are spread over. */
export function recordedDistanceKm(records: OdometerRecords, history: FuelHistory = fuelHistory(records)): number {
  const readings = soundReadings(records);
  const driven = (readings.at(-1)?.km ?? 0) - (readings[0]?.km ?? 0);
  return unrecordedStretches(history).reduce((km, gap) => km - gap.km, driven);
}

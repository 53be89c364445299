import { readingsOf, type OdometerRecords } from '../garage/odometer.ts';
import type { DatedReading, OdometerTrace } from './schemas.ts';

const MOST_POINTS = 200;

/** The odometer over time, with all that a buyer should ask about. */
export function traceOdometer(records: OdometerRecords, withdrawn: OdometerTrace['withdrawn']): OdometerTrace {
  const readings = readingsOf(records)
    // The reading typed on the vehicle is only a floor, and often a round guess, so it is never a fall.
    .filter(({ source, km }, index, all) => source !== 'vehicle' || km >= (all[index - 1]?.km ?? 0))
    .map(({ date, km }) => ({ date, km }));
  const falls = readings.flatMap((reading, index) => {
    const fromKm = readings[index - 1]?.km ?? 0;
    return reading.km < fromKm ? { ...reading, fromKm } : [];
  });
  return { readings: thinned(readings), falls, withdrawn: higherThanRecorded(withdrawn, readings) };
}

/** Keeps the first and last readings, and both ends of every fall. */
function thinned(readings: DatedReading[]): DatedReading[] {
  const step = Math.ceil(readings.length / MOST_POINTS);
  return readings.filter(
    ({ km }, index) =>
      index % step === 0 || km < (readings[index - 1]?.km ?? 0) || km > (readings[index + 1]?.km ?? -1),
  );
}

/** A withdrawn reading hides nothing if the next one on record, or else the last, is as high. Both lists go by date. */
function higherThanRecorded<T extends DatedReading>(withdrawn: T[], readings: DatedReading[]): T[] {
  let next = 0;
  return withdrawn.filter(({ date, km }) => {
    while (next < readings.length - 1 && (readings[next]?.date ?? '') <= date) next += 1;
    return km > (readings[next]?.km ?? 0);
  });
}

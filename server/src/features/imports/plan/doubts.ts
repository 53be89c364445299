import { outOfOrderReadings, readingsOf } from '@garage/core/garage/odometer';
import type { FuelLog } from '@garage/core/garage/tables';
import { addDays, type Day } from '@garage/core/measures/days';
import { median } from '@garage/core/measures/median';
import type { Reading } from '../reading/reading.ts';
import type { History } from './summary.ts';
import type { Target } from './targets.ts';

const ODD_PRICE_FACTOR = 5;

/** Points out the new rows that can be read, but look wrong beside the others. They are imported as written. */
export function noteDoubts(reading: Reading, { draft, fresh, existing }: Target, history: History, today: Day): void {
  const { i18n } = reading;
  const idsOf = (entries: History['entries']): Set<string> => new Set(entries.map(({ log }) => log.id));
  const duplicates = idsOf(history.entries.filter(({ flag }) => flag === 'duplicate'));
  const gaps = idsOf(history.entries.filter(({ stretch }) => stretch?.isGap));
  const outOfOrder = outOfOrderReadings(readingsOf(history));
  const oddlyPriced = oddlyPricedFills(history.fuelLogs);
  // The owner's calendar may be a day ahead of the server's.
  const tomorrow = addDays(today, 1);
  const hasOtherCngUnit = existing && (draft.facts.cngUnit ?? existing.cngUnit) !== existing.cngUnit;

  for (const { row, place } of fresh) {
    const { id, date, fuel } = row;
    if (duplicates.has(id))
      reading.doubt(place, i18n._('The same fill-up is in the file twice. It is kept, and marked as a duplicate.'));
    if (outOfOrder.has(id))
      reading.doubt(
        place,
        i18n._('The odometer does not fit between the readings before and after it. It is left out of consumption.'),
      );
    if (gaps.has(id))
      reading.doubt(
        place,
        i18n._('Fill-ups seem to be missing before this one. That stretch is left out of the average.'),
      );
    if (oddlyPriced.has(id))
      reading.doubt(
        place,
        i18n._('The price is far from that of the other fill-ups. Check the quantity and the cost.'),
      );
    if (typeof date === 'string' && date > tomorrow)
      reading.doubt(place, i18n._('The date {date} is in the future.', { date }));
    if (fuel === 'cng' && hasOtherCngUnit)
      reading.doubt(
        place,
        i18n._('The file and the vehicle measure CNG in different units. The quantity is not converted.'),
      );
  }
}

/** Catches a lost decimal mark, and a quantity swapped with its price. */
function oddlyPricedFills(logs: FuelLog[]): Set<string> {
  const priceOf = ({ costMinor, quantity }: FuelLog): number => (costMinor ?? 0) / quantity;
  const alike = Map.groupBy(logs.filter(priceOf), ({ fuel, currency }) => fuel + currency);
  const odd = [...alike.values()].flatMap((fills) => {
    const usual = median(fills.map(priceOf));
    return fills.filter((fill) => Math.max(priceOf(fill) / usual, usual / priceOf(fill)) > ODD_PRICE_FACTOR);
  });
  return new Set(odd.map(({ id }) => id));
}

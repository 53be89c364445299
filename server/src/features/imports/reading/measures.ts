import { isLiquid, type Fuel } from '@garage/core/garage/fuels';
import { median } from '@garage/core/measures/median';
import { toKm, toLitres, type VolumeUnit } from '@garage/core/measures/units';
import { numbersIn, type Amount } from '../cells/amounts.ts';
import { unitsIn, type Measure } from '../cells/units.ts';
import { fuelNamed } from '../cells/words.ts';
import type { Entry } from './entry.ts';
import type { Mapping } from './mapping.ts';
import { shortened } from './row.ts';

const FUEL_SOLD_BY: Partial<Record<Measure, Fuel>> = { kg: 'cng', m3: 'cng', kwh: 'electricity' };
const LARGEST_USUAL_GALLONS = 25;

/** A reading of 0 is how apps write that there is none. */
export function odometerKmOf({ row, mapping, vehicle }: Entry): number | null {
  const { i18n, reading } = row;
  const amount = row.amount(mapping.at('odometer'));
  if (!amount?.asThousands) return null;
  if (amount.units.measure ?? amount.units.currency) row.refuse(mapping.at('odometer'));

  const { stated, likely } = mapping.facts;
  const unit =
    amount.units.distance ??
    mapping.headerUnits('odometer').distance ??
    stated?.distance ??
    reading.answer('distance', () => ({
      message: i18n._('Are the odometer readings in kilometres or in miles?'),
      assumed:
        vehicle.facts.distanceUnit ??
        likely?.distance ??
        (mapping.headerUnits('quantity').measure?.endsWith('gal') ? 'mi' : 'km'),
    }));
  vehicle.facts.distanceUnit ??= unit;
  return toKm(amount.asThousands, unit);
}

/** The unit of a quantity: from its own cell, its row or its header, in that order. */
export function measureOf({ row, mapping, nth }: Entry, quantity: Amount | null): Measure | undefined {
  if (quantity?.units.currency ?? quantity?.units.distance) row.refuse(mapping.at('quantity', nth));
  const written = mapping.text(row, 'quantityUnit', nth);
  const ofRow = written ? (unitsIn(written).measure ?? row.refuse(mapping.at('quantityUnit', nth))) : undefined;
  return (
    quantity?.units.measure ??
    ofRow ??
    mapping.headerUnits('quantity', nth).measure ??
    mapping.headerUnits('unitPrice', nth).measure
  );
}

export function volumeUnitOf({ row, mapping, vehicle }: Entry, measure: Measure | undefined): VolumeUnit {
  const { i18n, reading } = row;
  if (measure === 'l' || measure === 'us_gal' || measure === 'uk_gal') return measure;
  return reading.answer('volume', () => {
    const usualFill = median(numbersIn(mapping.grid.column(mapping.at('quantity'))));
    const seemsGallons =
      measure === 'gal' || (vehicle.facts.distanceUnit === 'mi' && usualFill < LARGEST_USUAL_GALLONS);
    return {
      assumed: mapping.facts.likely?.volume ?? (seemsGallons ? 'us_gal' : 'l'),
      message:
        measure === 'gal'
          ? i18n._('The file says gallons. Are they US gallons, UK gallons, or really litres?')
          : i18n._('Is the fuel measured in litres or in gallons?'),
    };
  });
}

/** Litres of a liquid. CNG and electricity stay as written. */
export function storedQuantity(entry: Entry, quantity: number, measure: Measure | undefined, fuel: Fuel): number {
  const { row, mapping, nth, vehicle } = entry;
  const { i18n } = row;
  if (!isLiquid(fuel)) {
    if (measure === 'kg' || measure === 'm3') vehicle.facts.cngUnit ??= measure;
    return quantity;
  }
  if (measure && FUEL_SOLD_BY[measure]) {
    row.doubts.push(
      i18n._(
        '“{value}” in the column “{column}” is read as a volume, since the fuel is a liquid.',
        row.quote(mapping.at('quantity', nth)),
      ),
    );
  }
  const unit = volumeUnitOf(entry, measure);
  vehicle.facts.volumeUnit ??= unit;
  return toLitres(quantity, unit);
}

export function fuelOf(entry: Entry, measure: Measure | undefined): Fuel | 'additive' {
  const { row, mapping, nth } = entry;
  const name = mapping.text(row, 'fuel', nth);
  const inHeader = (): Fuel | 'additive' | undefined =>
    fuelNamed(mapping.grid.header[mapping.at('quantity', nth)] ?? '');
  return (
    fuelNamed(name) ??
    (name ? undefined : (fuelNamed(mapping.text(row, 'category')) ?? fuelNamed(mapping.text(row, 'title')))) ??
    mapping.once(`fuel ${nth}`, inHeader) ??
    (measure && FUEL_SOLD_BY[measure]) ??
    askedFuel(entry, name)
  );
}

function askedFuel({ row, mapping }: Entry, written: string): Fuel {
  const { i18n, reading } = row;
  const name = shortened(written);
  // One answer serves every name that we do not know, so only the first of them goes without saying.
  if (mapping.once('asked fuel', () => name.toLowerCase()) !== name.toLowerCase()) {
    row.doubts.push(i18n._('The row names no fuel that we know, so it takes the fuel that you choose.'));
  }
  return reading.answer('fuel', () => ({
    message: name
      ? i18n._('Which fuel is “{name}”?', { name })
      : i18n._('Which fuel was bought, where the file does not say?'),
    assumed: /газ|გაზ|აირი/i.test(name) ? 'lpg' : (fuelOfOtherRows(mapping) ?? mapping.facts.likely?.fuel ?? 'petrol'),
  }));
}

const fuelOfOtherRows = (mapping: Mapping): Fuel | undefined =>
  mapping.grid
    .column(mapping.at('fuel'))
    .values()
    .map(fuelNamed)
    .find((fuel) => fuel !== undefined && fuel !== 'additive');

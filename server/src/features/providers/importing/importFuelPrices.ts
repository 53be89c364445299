import { inChunksOf } from '@garage/core/api/chunks';
import { brandKeyOf } from '@garage/core/providers/searchText';
import type { Tables, Transaction } from '../../../platform/database.ts';
import type { Platform } from '../../../platform/platform.ts';
import { importedId } from './entry.ts';
import { readPriceFile, type PriceRow } from './priceFile.ts';
import { atomically, countBy, type ImportOptions, type ImportReport } from './report.ts';

type Price = Tables['fuelPrices'];
type Target = Pick<Price, 'stationId' | 'brandKey'>;

const keyOf = ({ stationId, brandKey, grade }: Price): string => `${stationId}/${brandKey}/${grade}`;

/** Sets the prices of brands and single stations. An older price never replaces a newer one. */
export function importFuelPrices(
  { db, clock }: Platform,
  content: string,
  options: ImportOptions = {},
): Promise<ImportReport> {
  const { rows, skipped } = readPriceFile(content, clock.now());
  return atomically(db, options, async (trx) => {
    const targetOf = await loadTargets(trx);
    const newest = new Map<string, { row: string; price: Price }>();
    for (const read of rows.toSorted((a, b) => b.updatedAt.localeCompare(a.updatedAt))) {
      const { row, grade, priceMinor, updatedAt } = read;
      const target = targetOf(read);
      const price = target && { ...target, grade, priceMinor, updatedAt };
      if (!price) skipped.push({ row, reason: unknownTarget(read) });
      else if (newest.has(keyOf(price)))
        skipped.push({ row, reason: `Also priced on ${newest.get(keyOf(price))?.row}` });
      else newest.set(keyOf(price), { row, price });
    }

    const written = await writeUnlessOlder(
      trx,
      [...newest.values()].map(({ price }) => price),
    );
    for (const price of written) newest.delete(keyOf(price));
    for (const { row } of newest.values()) skipped.push({ row, reason: 'A newer price is stored' });
    return { counts: countBy(written, ({ grade }) => grade), skipped };
  });
}

const unknownTarget = ({ station, brand }: PriceRow): string =>
  station || brand
    ? `No fuel station has the ${station ? 'id' : 'brand'} ${JSON.stringify(station || brand)}`
    : 'Names neither a brand nor a station';

async function loadTargets(trx: Transaction): Promise<(row: PriceRow) => Target | undefined> {
  const stations = await trx
    .selectFrom('providers')
    .select(['id', 'brandKey'])
    .where('kind', '=', 'fuel')
    .where('isListed', '=', true)
    .execute();
  const ids = new Set(stations.map(({ id }) => id));
  const brands = new Set(stations.map(({ brandKey }) => brandKey).filter(Boolean));
  return ({ station, brand }) => {
    if (!station) return brands.has(brandKeyOf(brand)) ? { stationId: null, brandKey: brandKeyOf(brand) } : undefined;
    const stationId = [station.toLowerCase(), importedId(station)].find((id) => ids.has(id));
    return stationId ? { stationId, brandKey: null } : undefined;
  };
}

async function writeUnlessOlder(trx: Transaction, prices: Price[]): Promise<Price[]> {
  const written = [];
  for (const chunk of inChunksOf(1000, prices)) {
    const query = trx
      .insertInto('fuelPrices')
      .values(chunk)
      .onConflict((conflict) =>
        conflict
          .columns(['stationId', 'brandKey', 'grade'])
          .doUpdateSet((eb) => ({ priceMinor: eb.ref('excluded.priceMinor'), updatedAt: eb.ref('excluded.updatedAt') }))
          .whereRef('fuelPrices.updatedAt', '<=', 'excluded.updatedAt'),
      );
    written.push(...(await query.returningAll().execute()));
  }
  return written;
}

import { sql, type SelectQueryBuilder } from 'kysely';
import type { Position } from '@garage/core/measures/geo';
import { FUEL_GRADES, type FuelGrade, type PricedStation } from '@garage/core/providers/fuelPrices';
import type { Database, Tables } from '../../platform/database.ts';
import { isWithin } from '../../platform/nearby.ts';
import { loadBorderCheck } from './border.ts';
import { selectNearest, summaryOf } from './queries.ts';

const STATIONS_COMPARED = 30;
const FURTHEST_M = 50_000;

type Price = Pick<PricedStation, 'grade' | 'priceMinor' | 'updatedAt' | 'isChainPrice'>;

// Of a station's own price and its chain's, the newer counts.
const currentPrices = sql<Price>`(
  select distinct on (grade) grade, price_minor, updated_at, station_id is null as is_chain_price
  from fuel_prices
  where station_id = providers.id or fuel_prices.brand_key = providers.brand_key
  order by grade, updated_at desc, station_id
)`;

const selectPrices = (
  db: Database,
  from: Position,
): SelectQueryBuilder<Tables & { price: Price }, 'providers' | 'price', PricedStation> =>
  selectNearest(db, from)
    .crossJoinLateral(currentPrices.as('price'))
    .select(['grade', 'priceMinor', 'updatedAt', 'isChainPrice'])
    .where('kind', '=', 'fuel');

export async function pricesAround(
  db: Database,
  from: Position,
  grade: FuelGrade,
): Promise<{ isInGeorgia: boolean; stations: PricedStation[] }> {
  const isInGeorgia = await loadBorderCheck();
  if (!isInGeorgia(from)) return { isInGeorgia: false, stations: [] };
  const nearest = await selectPrices(db, from)
    .where('grade', '=', grade)
    .where(isWithin(FURTHEST_M, from))
    .limit(STATIONS_COMPARED)
    .execute();
  // A chain's prices end at the border. The sort is stable, so of two equal prices the nearer leads.
  return { isInGeorgia: true, stations: nearest.filter(isInGeorgia).sort((a, b) => a.priceMinor - b.priceMinor) };
}

export async function pricesAt(db: Database, stationId: string): Promise<Price[]> {
  const [station, isInGeorgia] = await Promise.all([summaryOf(db, stationId), loadBorderCheck()]);
  const prices = await selectPrices(db, station).where('id', '=', stationId).execute();
  return prices.filter(isInGeorgia).sort((a, b) => FUEL_GRADES.indexOf(a.grade) - FUEL_GRADES.indexOf(b.grade));
}

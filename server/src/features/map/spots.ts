import { sql, type RawBuilder } from 'kysely';
import { gridOver, markersOf, type Tally } from '@garage/core/map/clustering';
import { NEARBY_SPOTS, type Cluster, type Spot } from '@garage/core/map/contracts';
import type { Bounds } from '@garage/core/map/mercator';
import { distanceBetween, type Position } from '@garage/core/measures/geo';
import { roundTo } from '@garage/core/measures/units';
import { PROVIDER_KINDS, type ProviderKind } from '@garage/core/providers/listing';
import { nearestTo } from '../../platform/nearby.ts';
import type { Platform } from '../../platform/platform.ts';
import { anyOf } from '../../platform/reading.ts';
import { notBlocked } from '../people/blocks.ts';
import { livePins } from '../pins/pins.ts';
import { nearestProviders, selectSummaries } from '../providers/queries.ts';
import { tallyProviders, tallyRows } from './tallies.ts';

/** Who looks at the map, and for what. */
interface Filter {
  userId: string;
  kinds: string[];
}

const providerKindsIn = ({ kinds }: Filter): ProviderKind[] => PROVIDER_KINDS.filter((kind) => kinds.includes(kind));

const isPinShown = ({ userId, kinds }: Filter, now: Date): RawBuilder<boolean> =>
  sql`kind = any(${kinds}) and expires_at > ${now} and ${notBlocked(userId, sql.ref('pins.authorId'))}`;

export async function spotsInArea(
  { db, clock }: Platform,
  filter: Filter,
  bounds: Bounds,
  zoom: number,
): Promise<{ spots: Spot[]; clusters: Cluster[] }> {
  const now = clock.now();
  const grid = gridOver(bounds, zoom);
  const parts = [
    tallyRows('pins', isPinShown(filter, now), grid),
    ...providerKindsIn(filter).map((kind) => tallyProviders(kind, grid)),
  ];
  const { rows } = await sql<Tally>`${sql.join(parts, sql` union all `)}`.execute(db);

  const tallies = markersOf(rows, zoom);
  const ids = anyOf(tallies.flatMap(({ id }) => id ?? []));
  const spots = await Promise.all([
    selectSummaries(db).where('id', '=', ids).execute(),
    livePins(db, now).where('pins.id', '=', ids).execute(),
  ]);
  return { spots: spots.flat(), clusters: tallies.filter(({ count }) => count > 1).map(toTheMetre) };
}

const toTheMetre = ({ lat, lng, ...cluster }: Cluster): Cluster => ({
  ...cluster,
  lat: roundTo(lat, 5),
  lng: roundTo(lng, 5),
});

export async function spotsNear({ db, clock }: Platform, filter: Filter, from: Position): Promise<Spot[]> {
  const now = clock.now();
  const spots = await Promise.all([
    nearestProviders(db, from, providerKindsIn(filter), NEARBY_SPOTS),
    livePins(db, now).where(isPinShown(filter, now)).orderBy(nearestTo(from)).limit(NEARBY_SPOTS).execute(),
  ]);
  return spots
    .flat()
    .sort((a, b) => distanceBetween(from, a) - distanceBetween(from, b))
    .slice(0, NEARBY_SPOTS);
}

import { sql, type RawBuilder } from 'kysely';
import { EARTH_RADIUS_M, type Position } from '@garage/core/measures/geo';

// A table of places has `lat`, `lng`, and this column under a GiST index:
//   place cube generated always as (earth_point(lat, lng)) stored
// Ordering by degrees instead would pick the wrong neighbours, since a degree of longitude is shorter.

const pointAt = ({ lat, lng }: Position): RawBuilder<unknown> => sql`earth_point(${lat}, ${lng})`;

/** For `orderBy`. It walks the index outward, so a `limit` stops it early. */
export const nearestTo = (position: Position, column = 'place'): RawBuilder<number> =>
  sql`${sql.ref(column)} <-> ${pointAt(position)}`;

const EARTH_RADIUS = sql.lit(EARTH_RADIUS_M);

/** The same distance as `distanceBetween` gives. */
export const metresFrom = (position: Position, column = 'place'): RawBuilder<number> =>
  sql`2 * ${EARTH_RADIUS} * asin(least(1, (${nearestTo(position, column)}) / (2 * ${EARTH_RADIUS})))`;

export const isWithin = (metres: number, position: Position, column = 'place'): RawBuilder<boolean> =>
  sql`(${sql.ref(column)} <@ cube_enlarge(${pointAt(position)}, ${metres}, 3) and ${metresFrom(position, column)} <= ${metres})`;

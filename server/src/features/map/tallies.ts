import { sql, type RawBuilder } from 'kysely';
import type { Grid, Tally } from '@garage/core/map/clustering';
import { unproject } from '@garage/core/map/mercator';
import { distanceBetween, type Position } from '@garage/core/measures/geo';
import type { ProviderKind } from '@garage/core/providers/listing';
import { isWithin } from '../../platform/nearby.ts';

// The levels at which triggers keep `provider_cells`.
const COUNTED_LEVELS = [10, 13, 16];

/** A circle around the grid, which an index of places can answer. */
function isAround({ level, first, last }: Grid): RawBuilder<boolean> {
  const at = (x: number, y: number): Position => unproject({ x: x / 2 ** level, y: y / 2 ** level });
  const middle = at((first.x + last.x + 1) / 2, (first.y + last.y + 1) / 2);
  const corners = [at(first.x, first.y), at(first.x, last.y + 1)];
  return isWithin(Math.max(...corners.map((corner) => distanceBetween(middle, corner))), middle);
}

/** Counts a table's rows by cell and kind. */
export function tallyRows(table: 'providers' | 'pins', condition: RawBuilder<boolean>, grid: Grid): RawBuilder<Tally> {
  const { level, first, last } = grid;
  return sql`
    select kind, count(*) as count, avg(lat) as lat, avg(lng) as lng, case when count(*) = 1 then min(id::text) end as id
    from ${sql.table(table)}
    where ${condition} and ${isAround(grid)}
      and grid_x(lng, ${level}) between ${first.x} and ${last.x}
      and grid_y(lat, ${level}) between ${first.y} and ${last.y}
    group by kind, grid_x(lng, ${level}), grid_y(lat, ${level})`;
}

/** Adds up the counts that are kept ready. Only a view of a few streets reads the providers themselves. */
export function tallyProviders(kind: ProviderKind, grid: Grid): RawBuilder<Tally> {
  const { level, first, last } = grid;
  const counted = COUNTED_LEVELS.find((candidate) => candidate >= level);
  const isShown = sql<boolean>`kind = ${kind} and is_listed`;
  if (!counted) return tallyRows('providers', isShown, grid);

  const scale = 2 ** (counted - level);
  return sql`
    select *, case when count = 1 then (
      select id::text from providers where ${isShown} order by place <-> earth_point(cell.lat, cell.lng) limit 1
    ) end as id
    from (
      select kind, sum(count) as count, sum(lat_sum) / sum(count) as lat, sum(lng_sum) / sum(count) as lng
      from provider_cells
      where level = ${counted} and kind = ${kind} and count > 0
        and x >= ${first.x * scale} and x < ${(last.x + 1) * scale}
        and y >= ${first.y * scale} and y < ${(last.y + 1) * scale}
      group by kind, x / ${scale}, y / ${scale}
    ) as cell`;
}

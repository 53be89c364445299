-- The map's grid: at a level, the Web Mercator square is 2 ^ level cells across.
create function grid_x(lng double precision, level integer) returns integer
language sql immutable parallel safe
return floor((lng / 360 + 0.5) * (1 << level));

create function grid_y(lat double precision, level integer) returns integer
language sql immutable parallel safe
return floor((0.5 - asinh(tan(radians(greatest(-85.05, least(85.05, lat))))) / (2 * pi())) * (1 << level));

-- Providers counted by cell, so that a wide map costs the same however many there are.
create table provider_cells (
  level integer not null,
  kind text not null,
  x integer not null,
  y integer not null,
  count integer not null,
  lat_sum double precision not null,
  lng_sum double precision not null,
  primary key (level, kind, x, y)
) with (fillfactor = 70);

create type provider_move as (kind text, lat double precision, lng double precision, change integer);

create function recount_provider_cells() returns trigger language plpgsql as $$
declare
  moves provider_move[];
begin
  if tg_op = 'TRUNCATE' then
    truncate provider_cells;
  end if;
  if tg_op in ('INSERT', 'UPDATE') then
    moves := array(select (kind, lat, lng, 1)::provider_move from new_rows);
  end if;
  if tg_op in ('DELETE', 'UPDATE') then
    moves := moves || array(select (kind, lat, lng, -1)::provider_move from old_rows);
  end if;

  insert into provider_cells as cell
  select level, kind, grid_x(lng, level), grid_y(lat, level), sum(change), sum(lat * change), sum(lng * change)
  -- An edit that moves nothing cancels out, and locks no cell.
  from (select kind, lat, lng, sum(change) as change from unnest(moves) group by 1, 2, 3 having sum(change) <> 0) as net
  cross join unnest(array[10, 13, 16]) as level
  group by 1, 2, 3, 4
  order by 1, 2, 3, 4
  on conflict (level, kind, x, y) do update
  set count = cell.count + excluded.count,
    lat_sum = cell.lat_sum + excluded.lat_sum,
    lng_sum = cell.lng_sum + excluded.lng_sum;
  return null;
end $$;

create trigger count_added after insert on providers
referencing new table as new_rows execute function recount_provider_cells();
create trigger count_moved after update on providers
referencing old table as old_rows new table as new_rows execute function recount_provider_cells();
create trigger count_removed after delete on providers
referencing old table as old_rows execute function recount_provider_cells();
create trigger count_emptied after truncate on providers execute function recount_provider_cells();

-- A removed listing keeps its row: past visits name it, and an import must not bring it back.
alter table providers add column is_listed boolean not null default true;
create index on providers (id) where not is_listed;

-- The map counts only what is listed.
create or replace function recount_provider_cells() returns trigger language plpgsql as $$
declare
  moves provider_move[];
begin
  if tg_op = 'TRUNCATE' then
    truncate provider_cells;
  end if;
  if tg_op in ('INSERT', 'UPDATE') then
    moves := array(select (kind, lat, lng, 1)::provider_move from new_rows where is_listed);
  end if;
  if tg_op in ('DELETE', 'UPDATE') then
    moves := moves || array(select (kind, lat, lng, -1)::provider_move from old_rows where is_listed);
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

-- Every row is public. A listing that a user proposes waits in listing_claims until it is approved.
create table providers (
  id uuid primary key,
  source text not null,
  kind text not null,
  name text not null,
  name_ka text not null,
  address text not null,
  phone text not null,
  lat double precision not null,
  lng double precision not null,
  place cube generated always as (earth_point(lat, lng)) stored,
  hours jsonb,
  search text not null,
  brand_key text not null default '',
  bays integer not null default 1,
  slot_step_min integer not null default 30,
  rating_sum integer not null default 0,
  rating_count integer not null default 0,
  rating double precision generated always as (rating_sum::double precision / nullif(rating_count, 0)) stored
);
-- One for each kind, so that the walk to the nearest tow truck passes no workshops.
create index on providers using gist (place) where kind = 'workshop';
create index on providers using gist (place) where kind = 'towing';
create index on providers using gist (place) where kind = 'roadside';
create index on providers using gist (place) where kind = 'fuel';
create index on providers using gin (search gin_trgm_ops);

create table provider_members (
  provider_id uuid not null references providers on delete cascade,
  user_id uuid not null references profiles on delete cascade,
  primary key (provider_id, user_id)
);
create index on provider_members (user_id);

create table listing_claims (
  id uuid primary key,
  user_id uuid not null references profiles on delete cascade,
  provider_id uuid references providers on delete cascade,
  new_listing jsonb,
  evidence text not null,
  status text not null,
  reason text not null default '',
  created_at timestamptz not null,
  check (num_nonnulls(provider_id, new_listing) = 1)
);
create index on listing_claims (user_id);
create index on listing_claims (provider_id);
create unique index one_pending_claim on listing_claims (provider_id, user_id) where status = 'pending';

create table catalog_items (
  id uuid primary key,
  provider_id uuid not null references providers on delete cascade,
  name text not null,
  price_from_minor bigint not null,
  currency text not null,
  duration_min integer not null
);
create index on catalog_items (provider_id);

-- The price at one station, or at every station of a brand.
create table fuel_prices (
  station_id uuid references providers on delete cascade,
  brand_key text check (brand_key <> ''),
  grade text not null,
  price_minor integer not null,
  updated_at timestamptz not null,
  check (num_nonnulls(station_id, brand_key) = 1),
  unique nulls not distinct (station_id, brand_key, grade)
);
create index on fuel_prices (brand_key, grade);

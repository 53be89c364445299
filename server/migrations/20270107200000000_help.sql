-- A user's help settings. The position is rounded to 0.01°, and exists only while they are opted in.
create table helpers (
  user_id uuid primary key references profiles on delete cascade,
  opted_in boolean not null,
  radius_km integer not null,
  lat double precision,
  lng double precision,
  place cube generated always as (earth_point(lat, lng)) stored,
  located_at timestamptz,
  check (opted_in or lat is null)
);
create index on helpers using gist (place) where place is not null;
create index on helpers (located_at) where located_at is not null;

-- Without an outcome, a request is accepted if it has a helper, and otherwise open until it expires.
create table help_requests (
  id uuid primary key,
  requester_id uuid not null references profiles on delete cascade,
  helper_id uuid references profiles on delete set null check (helper_id <> requester_id),
  type text not null,
  note text not null,
  lat double precision not null,
  lng double precision not null,
  place cube generated always as (earth_point(lat, lng)) stored,
  radius_km integer not null,
  reached integer not null default 0,
  outcome text check (outcome in ('resolved', 'cancelled', 'expired')),
  created_at timestamptz not null,
  opened_at timestamptz not null,
  expires_at timestamptz not null,
  ended_at timestamptz
);
create index on help_requests (requester_id, created_at);
create index on help_requests (helper_id) where helper_id is not null;
create index on help_requests using gist (place) where outcome is null and helper_id is null;
create index on help_requests (expires_at) where outcome is null and helper_id is null;

-- Who was told of a request. One who stood down was its helper once, and cannot accept it again.
create table help_recipients (
  request_id uuid not null references help_requests on delete cascade,
  user_id uuid not null references profiles on delete cascade,
  stood_down boolean not null default false,
  primary key (request_id, user_id)
);
create index on help_recipients (user_id);

create table points_entries (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references profiles on delete cascade,
  amount integer not null,
  reason text not null,
  -- Points are given once per request, and outlive the requester's account.
  request_id uuid unique references help_requests on delete set null,
  created_at timestamptz not null
);
create index on points_entries (user_id, created_at desc);

-- A request's chat goes with it.
alter table chat_rooms add column help_request_id uuid references help_requests on delete cascade
  generated always as (substring(id from '^help\.(.+)$')::uuid) stored;
create index on chat_rooms (help_request_id) where help_request_id is not null;

-- Matching leaves suspended accounts out.
create index on profiles (id) where suspended_at is not null;

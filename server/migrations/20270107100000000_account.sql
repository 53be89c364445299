create extension if not exists citext;
create extension if not exists cube;
create extension if not exists btree_gist;
create extension if not exists pg_trgm;

-- A position as a point in space, in metres. earthdistance's ll_to_earth would do, but it looks its helpers up by
-- the search path, which pg_restore empties, so a column generated from it cannot be restored.
create function earth_point(lat double precision, lng double precision) returns cube
language sql immutable strict parallel safe
return cube(array[6371008.8 * cosd(lat) * cosd(lng), 6371008.8 * cosd(lat) * sind(lng), 6371008.8 * sind(lat)]);

create table rate_limits (
  key text primary key,
  used integer not null,
  resets_at timestamptz not null
);

create table profiles (
  id uuid primary key default gen_random_uuid(),
  email citext not null unique,
  username citext not null unique,
  language text not null,
  avatar_id uuid,
  created_at timestamptz not null
);

create table stored_files (
  id uuid primary key,
  owner_id uuid not null references profiles on delete cascade,
  content_type text not null,
  bytes integer not null,
  -- Its owner has deleted it, so it is outside their quota while it waits for the sweep.
  is_released boolean not null default false,
  created_at timestamptz not null
);
create index on stored_files (owner_id) include (bytes, is_released);

alter table profiles add foreign key (avatar_id) references stored_files on delete set null;
create index on profiles (avatar_id) where avatar_id is not null;

create table sign_in_codes (
  email citext primary key,
  hash bytea not null,
  attempts integer not null,
  expires_at timestamptz not null
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references profiles on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);

create table pins (
  id uuid primary key,
  author_id uuid not null references profiles on delete cascade,
  kind text not null check (kind in ('community', 'event', 'meetup')),
  title text not null,
  note text not null,
  lat double precision not null,
  lng double precision not null,
  place cube generated always as (earth_point(lat, lng)) stored,
  starts_at timestamptz check (starts_at < expires_at),
  -- For an event or a meetup, its end.
  expires_at timestamptz not null,
  created_at timestamptz not null,
  check ((kind = 'community') = (starts_at is null))
);
create index on pins (author_id);
create index on pins (expires_at);
create index on pins using gist (place);

-- A user is on Plus while this row's end lies ahead.
create table plus_periods (
  user_id uuid primary key references profiles on delete cascade,
  ends_at timestamptz not null
);

create table checkouts (
  id uuid primary key,
  user_id uuid not null references profiles on delete cascade,
  reference text not null unique,
  url text,
  status text not null check (status in ('pending', 'approved', 'declined')),
  created_at timestamptz not null
);
create index on checkouts (user_id);
create index on checkouts (created_at) where status = 'pending';

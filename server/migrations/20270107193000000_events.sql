create table rsvps (
  pin_id uuid not null references pins on delete cascade,
  user_id uuid not null references profiles on delete cascade,
  reminded boolean not null default false,
  created_at timestamptz not null,
  primary key (pin_id, user_id)
);
create index on rsvps (user_id);

create index on pins (starts_at) where starts_at is not null;

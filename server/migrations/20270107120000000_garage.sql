-- docs/sync.md explains heads, commits and tombstones.
create table garage_heads (
  owner_id uuid primary key references profiles on delete cascade,
  counter bigint not null
);

create table garage_commits (
  owner_id uuid not null references profiles on delete cascade,
  counter bigint not null,
  batch_id uuid,
  refusals jsonb,
  primary key (owner_id, counter),
  unique (owner_id, batch_id)
);

create table tombstones (
  id uuid not null,
  table_name text not null,
  owner_id uuid not null references profiles on delete cascade,
  counter bigint not null,
  primary key (id, table_name, owner_id)
);
create index on tombstones (owner_id, counter, id);

-- The columns and indexes that every synced table starts with.
create temporary table synced (
  id uuid primary key,
  owner_id uuid not null,
  counter bigint not null,
  received_at timestamptz not null,
  edited_at timestamptz,
  origin text not null
);
create index on synced (owner_id, counter, id);

create temporary table synced_child (like synced including all, vehicle_id uuid not null);
create index on synced_child (vehicle_id);

create table vehicles (
  like synced including all,
  make text not null,
  model text not null,
  year integer not null,
  vin text not null,
  chassis_number text not null,
  plate text not null,
  fuel_type text not null,
  typed_odometer_km integer,
  typed_odometer_on date,
  photo_id uuid,
  distance_unit text not null,
  volume_unit text not null,
  consumption_unit text not null,
  cng_unit text not null,
  foreign key (owner_id) references profiles on delete cascade,
  unique (id, owner_id)
);

-- Each key on (vehicle, owner) is deferred, so that a transfer can move parent and children in turn.
create table fuel_logs (
  like synced_child including all,
  date date not null,
  odometer_km integer,
  fuel text not null,
  quantity double precision not null,
  cost_minor bigint,
  currency text not null,
  full_tank boolean not null,
  missed_previous boolean not null,
  notes text not null,
  foreign key (vehicle_id, owner_id) references vehicles (id, owner_id) on delete cascade initially deferred
);

create table service_records (
  like synced_child including all,
  date date not null,
  odometer_km integer,
  title text not null,
  workshop text not null,
  cost_minor bigint,
  currency text not null,
  notes text not null,
  foreign key (vehicle_id, owner_id) references vehicles (id, owner_id) on delete cascade initially deferred
);

create table parts (
  like synced_child including all,
  name text not null,
  part_number text not null,
  installed_on date,
  cost_minor bigint,
  currency text not null,
  source text not null,
  notes text not null,
  foreign key (vehicle_id, owner_id) references vehicles (id, owner_id) on delete cascade initially deferred
);

create table costs (
  like synced_child including all,
  date date not null,
  category text not null,
  title text not null,
  cost_minor bigint not null,
  currency text not null,
  notes text not null,
  foreign key (vehicle_id, owner_id) references vehicles (id, owner_id) on delete cascade initially deferred
);

create table reminders (
  like synced_child including all,
  title text not null,
  due_date date,
  due_odometer_km integer,
  repeat_months integer,
  repeat_km integer,
  status text not null,
  snoozed_until date,
  done_on date,
  done_odometer_km integer,
  foreign key (vehicle_id, owner_id) references vehicles (id, owner_id) on delete cascade initially deferred
);

create table documents (
  like synced_child including all,
  type text not null,
  title text not null,
  file_id uuid not null,
  file_kind text not null,
  expires_on date,
  foreign key (vehicle_id, owner_id) references vehicles (id, owner_id) on delete cascade initially deferred
);
create index on documents (file_id);

create table modifications (
  like synced_child including all,
  date date not null,
  title text not null,
  cost_minor bigint,
  currency text not null,
  notes text not null,
  foreign key (vehicle_id, owner_id) references vehicles (id, owner_id) on delete cascade initially deferred
);

create table resale_entries (
  like synced_child including all,
  date date not null,
  asking_price_minor bigint,
  currency text not null,
  condition text not null,
  notes text not null,
  foreign key (vehicle_id, owner_id) references vehicles (id, owner_id) on delete cascade initially deferred
);

drop table synced, synced_child;

-- The id is made on the device. Access follows from the vehicle's current owner.
create table vehicle_files (
  id uuid primary key,
  vehicle_id uuid not null references vehicles on delete cascade,
  stored_file_id uuid not null unique references stored_files on delete cascade
);
create index on vehicle_files (vehicle_id);

-- A trigger, because files also go when their vehicle is deleted.
create function release_stored_file() returns trigger language plpgsql as $$
begin
  update stored_files set is_released = true where id = old.stored_file_id;
  return null;
end
$$;
create trigger release_stored_file after delete on vehicle_files for each row execute function release_stored_file();

-- What an owner took back, which a vehicle's history has to own up to: a deleted record or a replaced reading.
create table retractions (
  vehicle_id uuid not null references vehicles on delete cascade,
  table_name text not null,
  record_id uuid not null,
  kind text not null,
  date date,
  odometer_km integer,
  stood_since timestamptz not null,
  retracted_at timestamptz not null
);
create index on retractions (vehicle_id);
create index on retractions (record_id);

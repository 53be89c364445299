create table ai_usage (
  user_id uuid not null references profiles on delete cascade,
  month text not null,
  used integer not null,
  primary key (user_id, month)
);

-- Holds a place in the allowance while the model works.
create table ai_reservations (
  check_id uuid primary key,
  user_id uuid not null references profiles on delete cascade,
  expires_at timestamptz not null
);
create index on ai_reservations (user_id);

create table ai_checks (
  id uuid primary key,
  user_id uuid not null references profiles on delete cascade,
  -- No foreign key: a result stays the asker's when the car is deleted or handed on.
  vehicle_id uuid not null,
  vehicle_name text not null,
  mode text not null check (mode in ('symptom', 'damage')),
  description text not null,
  photo_ids uuid[] not null,
  analysis jsonb not null,
  complaints jsonb,
  is_canned boolean not null,
  created_at timestamptz not null
);
create index on ai_checks (user_id, created_at, id);

create table ai_photos (
  id uuid primary key,
  user_id uuid not null references profiles on delete cascade,
  file_id uuid not null references stored_files on delete cascade,
  created_at timestamptz not null
);
create index on ai_photos (user_id);
create index on ai_photos (file_id);

create table complaints (
  odi_number bigint not null,
  make_key text not null,
  model_key text not null,
  year integer,
  components text[] not null,
  summary text not null,
  is_sample boolean not null,
  words tsvector not null generated always as (to_tsvector('english', summary)) stored
);
create index on complaints (make_key, year, model_key);
create index on complaints (odi_number);

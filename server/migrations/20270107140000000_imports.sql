-- An undone import keeps its row, so that a late retry of its request adds nothing.
create table imports (
  id uuid primary key,
  owner_id uuid not null references profiles on delete cascade,
  file_name text not null,
  format text not null,
  records integer not null,
  imported_at timestamptz not null
);
create index on imports (owner_id, imported_at);

-- The rows that an import added, many to a batch. Each id has the fingerprint that its row arrived with.
create table import_batches (
  import_id uuid not null references imports on delete cascade,
  vehicle_id uuid not null references vehicles on delete cascade,
  table_name text not null,
  ids uuid[] not null,
  fingerprints text[] not null
);
create index on import_batches (import_id);
create index on import_batches (vehicle_id);

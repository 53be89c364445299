-- A revoked share keeps its row, so that a late retry of the invitation cannot bring it back.
create table garage_shares (
  id uuid primary key,
  owner_id uuid not null references profiles on delete cascade,
  viewer_id uuid not null references profiles on delete cascade,
  created_at timestamptz not null,
  revoked_at timestamptz,
  check (owner_id <> viewer_id)
);
create unique index on garage_shares (viewer_id, owner_id) where revoked_at is null;
create index on garage_shares (owner_id);
create index on garage_shares (viewer_id);

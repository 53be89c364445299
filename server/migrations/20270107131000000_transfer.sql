create table transfers (
  id uuid primary key,
  vehicle_id uuid not null references vehicles on delete cascade,
  -- Copied at the offer, so that neither side reads a vehicle that is not theirs.
  vehicle_name text not null,
  plate text not null,
  sender_id uuid not null references profiles on delete cascade,
  recipient_id uuid not null references profiles on delete cascade,
  status text not null,
  expires_at timestamptz not null,
  check (sender_id <> recipient_id)
);
create unique index one_pending_transfer on transfers (vehicle_id) where status = 'pending';
create index on transfers (vehicle_id);
create index on transfers (sender_id, expires_at);
create index on transfers (recipient_id, expires_at);

-- Names nobody, so a vehicle keeps its history when an earlier owner's account goes.
create table owner_changes (
  vehicle_id uuid not null references vehicles on delete cascade,
  changed_at timestamptz not null
);
create index on owner_changes (vehicle_id);

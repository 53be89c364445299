-- The service and the vehicle are copied in, so that a visit reads the same after either is changed or gone.
create table appointments (
  id uuid primary key,
  provider_id uuid not null references providers,
  user_id uuid references profiles on delete set null,
  vehicle_id uuid references vehicles on delete set null,
  vehicle_name text not null,
  plate text not null,
  distance_unit text not null,
  service_name text not null,
  price_from_minor bigint not null,
  currency text not null,
  note text not null,
  bay integer not null,
  slot_start timestamptz not null,
  slot_end timestamptz not null,
  status text not null,
  decline_reason text not null default '',
  stars integer check (stars between 1 and 5),
  created_at timestamptz not null,
  constraint one_visit_per_bay
    exclude using gist (provider_id with =, bay with =, tstzrange(slot_start, slot_end) with &&)
    where (status in ('requested', 'confirmed'))
);
create index on appointments (provider_id, slot_start);
create index on appointments (user_id, slot_start);
create index on appointments (vehicle_id);

-- When an account goes, the workshop keeps the visit but nothing that tells whose it was.
create function forget_customer() returns trigger language plpgsql as $$
begin
  new.plate := '';
  new.note := '';
  new.decline_reason := '';
  return new;
end
$$;
create trigger forget_customer before update of user_id on appointments
for each row when (new.user_id is null) execute function forget_customer();

create table public_links (
  vehicle_id uuid primary key references vehicles on delete cascade,
  token text not null unique,
  shows_notes boolean not null,
  shows_costs boolean not null
);

alter table profiles add column suspended_at timestamptz;

create table communities (
  id uuid primary key,
  name text not null,
  description text not null,
  -- Kept by follow_memberships, so that Discover can sort by it.
  member_count integer not null default 0,
  created_at timestamptz not null
);
create index on communities (member_count desc, id);
create index on communities using gin (name gin_trgm_ops, description gin_trgm_ops);

create table memberships (
  community_id uuid not null references communities on delete cascade,
  user_id uuid not null references profiles on delete cascade,
  role text not null check (role in ('member', 'admin')),
  joined_at timestamptz not null,
  primary key (community_id, user_id)
);
create index on memberships (user_id);

-- A trigger, because members also go when their account is deleted. A community whose last admin goes passes to its
-- longest member, and one whose last member goes is deleted.
create function follow_memberships() returns trigger language plpgsql as $$
declare
  remaining integer;
begin
  if tg_op = 'INSERT' then
    update communities set member_count = member_count + 1 where id = new.community_id;
    return null;
  end if;
  update communities set member_count = member_count - 1 where id = old.community_id returning member_count into remaining;
  if remaining = 0 then
    delete from communities where id = old.community_id;
  elsif not exists (select from memberships where community_id = old.community_id and role = 'admin') then
    update memberships set role = 'admin'
    where community_id = old.community_id
      and user_id = (select user_id from memberships where community_id = old.community_id order by joined_at, user_id limit 1);
  end if;
  return null;
end
$$;
create trigger follow_memberships after insert or delete on memberships for each row execute function follow_memberships();

-- Those whom an admin removed. Otherwise they would simply join again.
create table community_bans (
  community_id uuid not null references communities on delete cascade,
  user_id uuid not null references profiles on delete cascade,
  primary key (community_id, user_id)
);
create index on community_bans (user_id);

-- A room goes with whatever its id names.
alter table chat_rooms
  add column community_id uuid references communities on delete cascade
    generated always as (substring(id from '^community\.(.+)$')::uuid) stored,
  add column first_user_id uuid references profiles on delete cascade
    generated always as (substring(id from '^dm\.(.+)_')::uuid) stored,
  add column second_user_id uuid references profiles on delete cascade
    generated always as (substring(id from '^dm\..+_(.+)$')::uuid) stored;
create index on chat_rooms (community_id) where community_id is not null;
create index on chat_rooms (first_user_id) where first_user_id is not null;
create index on chat_rooms (second_user_id) where second_user_id is not null;

create table friendships (
  requester_id uuid not null references profiles on delete cascade,
  addressee_id uuid not null references profiles on delete cascade,
  status text not null check (status in ('pending', 'accepted')),
  primary key (requester_id, addressee_id),
  check (requester_id <> addressee_id)
);
create index on friendships (addressee_id);
create unique index one_friendship_a_pair on friendships (least(requester_id, addressee_id), greatest(requester_id, addressee_id));

create table reports (
  id uuid primary key,
  -- Short enough for an operator to type.
  number integer generated always as identity unique,
  reporter_id uuid not null references profiles on delete cascade,
  kind text not null check (kind in ('message', 'pin', 'profile')),
  subject_id uuid not null,
  author_id uuid not null references profiles on delete cascade,
  -- What it said when it was reported, since its author can remove it.
  excerpt text not null,
  reason text not null,
  note text not null,
  created_at timestamptz not null,
  outcome text check (outcome in ('dismissed', 'removed')),
  settled_at timestamptz
);
create unique index one_open_report on reports (subject_id, kind, reporter_id) where outcome is null;
create index on reports (reporter_id);
create index on reports (author_id);

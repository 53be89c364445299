create table chat_rooms (
  -- The kind and its subject: community.{id}, dm.{a}_{b} or help.{requestId}.
  id text primary key,
  -- Raising it locks the row until the message commits, which gives everyone one order.
  last_seq integer not null default 0,
  -- Set while a job waits to tell those who are not looking.
  push_queued_at timestamptz
);

create table room_members (
  room_id text not null references chat_rooms on delete cascade,
  user_id uuid not null references profiles on delete cascade,
  -- The member sees only the messages after this one.
  hidden_seq integer not null,
  read_seq integer not null,
  pushed_seq integer not null default 0,
  joined_at timestamptz not null,
  primary key (room_id, user_id)
);
create index on room_members (user_id);

create table messages (
  id uuid primary key,
  room_id text not null references chat_rooms on delete cascade,
  seq integer not null,
  sender_id uuid not null references profiles on delete cascade,
  text text not null,
  location jsonb,
  is_removed boolean not null default false,
  sent_at timestamptz not null,
  unique (room_id, seq)
);
create index on messages (sender_id);

create table blocks (
  blocker_id uuid not null references profiles on delete cascade,
  blocked_id uuid not null references profiles on delete cascade,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index on blocks (blocked_id);

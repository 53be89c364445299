create table notifications (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references profiles on delete cascade,
  -- Whoever the text names or quotes: it goes with their account.
  actor_id uuid references profiles on delete cascade,
  topic text not null,
  title text not null,
  body text not null,
  route text not null,
  collapse_key text,
  read boolean not null default false,
  created_at timestamptz not null,
  unique (user_id, collapse_key)
);
create index on notifications (user_id, created_at desc);
create index on notifications (actor_id) where actor_id is not null;

create table muted_topics (
  user_id uuid not null references profiles on delete cascade,
  topic text not null,
  primary key (user_id, topic)
);

-- A token lives as long as the session that registered it.
create table push_tokens (
  token text primary key,
  session_id uuid not null references sessions on delete cascade
);
create index on push_tokens (session_id);

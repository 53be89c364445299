-- Chat asks this where a sender has blocked a reader. A function, so that it costs the other messages nothing.
create function moderates(member uuid, room text) returns boolean
language sql stable parallel safe
return exists (
  select from chat_rooms join memberships using (community_id)
  where chat_rooms.id = room and user_id = member and role = 'admin'
);

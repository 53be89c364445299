import { directRoomIdOf, partsOfRoom } from '@garage/core/chat/rooms';
import type { RoomKind } from '../chat/rooms.ts';

export const communityRooms: RoomKind = {
  async describe(db, viewerId, communityIds) {
    const communities = await db
      .selectFrom('communities')
      .innerJoin('memberships', 'communityId', 'id')
      .select(['id', 'name', 'role'])
      .where('id', 'in', communityIds)
      .where('userId', '=', viewerId)
      .execute();
    return communities.map(({ id, name, role }) => ({
      subject: id,
      title: name,
      person: null,
      route: `/communities/${id}`,
      isModerator: role === 'admin',
    }));
  },
};

export const directRooms: RoomKind = {
  async describe(db, viewerId, pairs) {
    const otherIds = pairs.flatMap((pair) => pair.split('_')).filter((id) => id !== viewerId);
    const others = await db
      .selectFrom('profiles')
      .select(['id', 'username', 'avatarId'])
      .where('id', 'in', otherIds)
      .execute();
    return others.map((person) => ({
      subject: partsOfRoom(directRoomIdOf(viewerId, person.id)).subject,
      title: person.username,
      person,
      route: `/people/${person.username}`,
    }));
  },
};

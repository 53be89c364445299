import { translatorFor } from '../../platform/translation.ts';
import { profileOf } from '../account/profiles.ts';
import type { RoomKind } from '../chat/rooms.ts';
import { partnerOf } from './reads.ts';

export const helpRooms: RoomKind = {
  async describe(db, viewerId, requestIds) {
    const i18n = translatorFor((await profileOf(db, viewerId)).language);
    const requests = await db
      .selectFrom('helpRequests')
      .select(['id', partnerOf(viewerId).as('person')])
      .where('id', 'in', requestIds)
      .execute();
    return requests.map(({ id, person }) => ({
      subject: id,
      title: person ? i18n._('Help: {username}', { username: person.username }) : i18n._('Help request'),
      person,
      route: `/help/${id}`,
    }));
  },
};

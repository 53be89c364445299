import { accountErrors } from '@garage/core/account/contracts';
import * as communities from '@garage/core/community/communities';
import * as people from '@garage/core/community/people';
import { sendReport } from '@garage/core/community/reports';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { personNamed } from '../account/profiles.ts';
import { block, unblock, type BlockHooks } from './blocking.ts';
import {
  communitiesInCommon,
  communitiesOf,
  communityFor,
  discover,
  editCommunity,
  foundCommunity,
} from './communities.ts';
import { contactSeenBy, contactsOf } from './contacts.ts';
import { openChatWith } from './directChats.ts';
import { acceptRequest, askToBeFriends, endFriendship } from './friends.ts';
import { changeRole, expel, liftBan, membersSeenBy } from './members.ts';
import { join, leave, type Place } from './memberships.ts';
import { fileReport } from './reports.ts';

export function registerCommunity(api: Api, context: Context, hooks: BlockHooks): void {
  registerCommunities(api, context);
  registerPeople(api, context, hooks);
  api.handle(sendReport, ({ userId, body }) => fileReport(context, userId, body));
}

const placeOf = ({ userId, params }: { userId: string; params: { communityId: string } }): Place => ({
  userId,
  communityId: params.communityId,
});

function registerCommunities(api: Api, context: Context): void {
  const { db } = context;
  api.handle(communities.listMyCommunities, ({ userId }) => communitiesOf(db, userId));
  api.handle(communities.discoverCommunities, ({ userId, query }) => discover(db, userId, query.search));
  api.handle(communities.createCommunity, ({ userId, body: { id, ...details } }) =>
    foundCommunity(context, { userId, communityId: id }, details),
  );
  api.handle(communities.getCommunity, (call) => communityFor(db, placeOf(call)));
  api.handle(communities.updateCommunity, (call) => editCommunity(db, placeOf(call), call.body));
  api.handle(communities.joinCommunity, (call) => join(context, placeOf(call)));
  api.handle(communities.leaveCommunity, (call) => leave(db, placeOf(call)));

  api.handle(communities.listMembers, (call) => membersSeenBy(db, placeOf(call)));
  api.handle(communities.setMemberRole, (call) => changeRole(db, placeOf(call), call.params.memberId, call.body.role));
  api.handle(communities.removeMember, (call) => expel(db, placeOf(call), call.params.memberId));
  api.handle(communities.allowBack, (call) => liftBan(db, placeOf(call), call.params.memberId));
}

function registerPeople(api: Api, context: Context, hooks: BlockHooks): void {
  const { db } = context;
  api.handle(people.listContacts, ({ userId }) => contactsOf(db, userId));
  api.handle(people.getPerson, async ({ userId, params }) => {
    const contact = await contactSeenBy(db, userId, await personNamed(db, params.username));
    if (!contact) throw accountErrors.unknown_username();
    return { ...contact, sharedCommunities: await communitiesInCommon(db, userId, contact.id) };
  });

  api.handle(people.requestFriend, ({ userId, body }) => askToBeFriends(context, userId, body.username));
  api.handle(people.acceptFriend, ({ userId, params }) => acceptRequest(context, userId, params.personId));
  api.handle(people.removeFriend, ({ userId, params }) => endFriendship(db, userId, params.personId));
  api.handle(people.openDirectChat, async ({ userId, params }) => ({
    roomId: await openChatWith(context, userId, params.personId),
  }));
  api.handle(people.blockPerson, ({ userId, params }) => block(context, userId, params.personId, hooks));
  api.handle(people.unblockPerson, ({ userId, params }) => unblock(context, userId, params.personId));
}

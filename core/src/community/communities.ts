import { z } from 'zod';
import { person } from '../account/contracts.ts';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, requiredText, text } from '../api/fields.ts';

export const MAX_MEMBERS = 5000;
export const MAX_COMMUNITIES_JOINED = 100;
export const DISCOVERED_AT_ONCE = 50;
export const MAX_COMMUNITY_NAME = 60;

export const communityErrors = defineErrors({
  removed_from_community: [403, 'An admin removed you from this community.'],
  community_full: [409, `A community has at most ${MAX_MEMBERS} members.`],
  too_many_communities: [409, `You can be in at most ${MAX_COMMUNITIES_JOINED} communities.`],
  last_admin: [409, 'A community needs an admin. Make someone else one first.'],
});

const role = z.enum(['member', 'admin']);
export type Role = z.infer<typeof role>;

export const communityDetails = z.object({ name: requiredText(MAX_COMMUNITY_NAME), description: text(500) });
export type CommunityDetails = z.infer<typeof communityDetails>;

const community = z.object({
  id,
  name: z.string(),
  description: z.string(),
  memberCount: z.int(),
  /** The viewer's, or null if they are not a member. */
  role: role.nullable(),
});
export type Community = z.infer<typeof community>;

/** Admins also see those who were removed. */
const member = person.extend({ role: z.enum([...role.options, 'removed']) });
export type Member = z.infer<typeof member>;

const ofCommunity = z.object({ communityId: id });
const ofMember = ofCommunity.extend({ memberId: id });

export const listMyCommunities = endpoint({
  method: 'GET',
  path: '/communities',
  summary: 'List the communities that you are in',
  response: z.array(community),
});

export const discoverCommunities = endpoint({
  method: 'GET',
  path: '/communities/discover',
  summary: `List the ${DISCOVERED_AT_ONCE} largest communities that match a search or, without one, that you are not in`,
  query: z.object({ search: text(MAX_COMMUNITY_NAME).default('') }),
  response: z.array(community),
});

export const createCommunity = endpoint({
  method: 'POST',
  path: '/communities',
  summary: 'Create a community, with you as its admin',
  body: communityDetails.extend({ id }),
  response: community,
});

export const getCommunity = endpoint({
  method: 'GET',
  path: '/communities/:communityId',
  summary: 'Read a community',
  params: ofCommunity,
  response: community,
});

export const updateCommunity = endpoint({
  method: 'PUT',
  path: '/communities/:communityId',
  summary: 'As an admin, change the name and description',
  params: ofCommunity,
  body: communityDetails,
});

export const joinCommunity = endpoint({
  method: 'PUT',
  path: '/communities/:communityId/membership',
  summary: 'Join a community and its chat',
  params: ofCommunity,
});

export const leaveCommunity = endpoint({
  method: 'DELETE',
  path: '/communities/:communityId/membership',
  summary: 'Leave a community and its chat',
  params: ofCommunity,
});

export const listMembers = endpoint({
  method: 'GET',
  path: '/communities/:communityId/members',
  summary: 'As a member, list the members, admins first',
  params: ofCommunity,
  response: z.array(member),
});

export const setMemberRole = endpoint({
  method: 'PUT',
  path: '/communities/:communityId/members/:memberId',
  summary: 'As an admin, make a member an admin, or the reverse',
  params: ofMember,
  body: z.object({ role }),
});

export const removeMember = endpoint({
  method: 'DELETE',
  path: '/communities/:communityId/members/:memberId',
  summary: 'As an admin, remove a member, who then cannot join again',
  params: ofMember,
});

export const allowBack = endpoint({
  method: 'DELETE',
  path: '/communities/:communityId/removed/:memberId',
  summary: 'As an admin, let a removed member join again',
  params: ofMember,
});

import { msg, plural } from '@lingui/core/macro';
import type { communityErrors } from '@garage/core/community/communities';
import type { peopleErrors } from '@garage/core/community/people';
import type { ErrorTexts } from '../../ui/errorText';
import { accountTexts } from '../account/texts';

export const communityTexts: ErrorTexts<typeof communityErrors & typeof peopleErrors> = {
  ...accountTexts,
  removed_from_community: msg`An admin removed you from this community. Only an admin can let you back in.`,
  community_full: msg`This community is full. Try again when someone has left.`,
  too_many_communities: msg`You are in too many communities. Leave one first.`,
  last_admin: msg`A community needs an admin. Make someone else one first.`,
  yourself: msg`That is your own account.`,
  blocked_by_you: msg`You have blocked this person. Unblock them first.`,
};

export const memberCountText = (count: number): string => plural(count, { one: '# member', other: '# members' });

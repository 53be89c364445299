import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import type { Relation } from '@garage/core/community/people';
import type { Tone } from '../../../ui/theme';

export const RELATIONS: Record<Relation, { label: MessageDescriptor; tone: Tone }> = {
  self: { label: msg`This is you`, tone: 'neutral' },
  stranger: { label: msg`Not a friend yet`, tone: 'neutral' },
  asking_me: { label: msg`Friend request`, tone: 'accent' },
  asked_by_me: { label: msg`Request sent`, tone: 'neutral' },
  friend: { label: msg`Friend`, tone: 'success' },
  blocked: { label: msg`Blocked`, tone: 'warning' },
};

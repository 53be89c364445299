import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { PinKind } from '@garage/core/pins/contracts';
import type { IconType } from '../../ui/Icon';

export const PIN_LABELS: Record<PinKind, MessageDescriptor> = {
  community: msg`Community pin`,
  event: msg`Event`,
  meetup: msg`Meetup`,
};

export const PIN_HINTS: Record<PinKind, MessageDescriptor> = {
  community: msg`A warning or a tip for other drivers. It stays for 7 days.`,
  event: msg`A show, a race or an open day. It stays until it ends.`,
  meetup: msg`Drivers getting together. It stays until it ends.`,
};

export const PIN_ICONS: Record<PinKind, IconType> = {
  community: MessageCircle,
  event: CalendarDays,
  meetup: UsersRound,
};

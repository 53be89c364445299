import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import CarFront from 'lucide-react-native/icons/car-front';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Download from 'lucide-react-native/icons/download';
import MapIcon from 'lucide-react-native/icons/map';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Upload from 'lucide-react-native/icons/upload';
import UsersRound from 'lucide-react-native/icons/users-round';
import type { ComponentType } from 'react';
import { UnreadTotal } from '../features/chat/UnreadBadge';
import type { IconType } from '../ui/Icon';

export interface Destination {
  href: string;
  label: MessageDescriptor;
  icon: IconType;
  /** The first segments of other addresses that belong under it. */
  covers?: string[];
  /** Counts what waits there. */
  badge?: ComponentType;
}

export const MAIN_TABS: Destination[] = [
  {
    href: '/',
    label: msg`Garage`,
    icon: CarFront,
    covers: ['vehicles', 'attention', 'inbox', 'sharing', 'shared', 'parking'],
  },
  { href: '/map', label: msg`Map`, icon: MapIcon, covers: ['providers', 'fuel-prices', 'pins', 'sos'] },
  { href: '/assistant', label: msg`Assistant`, icon: Sparkles, covers: ['plus'] },
  {
    href: '/community',
    label: msg`Community`,
    icon: UsersRound,
    covers: ['chat', 'communities', 'people', 'events', 'help', 'report'],
    badge: UnreadTotal,
  },
  { href: '/profile', label: msg`Profile`, icon: CircleUserRound, covers: ['business'] },
];

/** A desktop has room for these beside the main tabs. On a phone they are listed in Profile. */
export const TOOLS: Destination[] = [
  { href: '/appointments', label: msg`Appointments`, icon: CalendarCheck },
  { href: '/compare', label: msg`Compare vehicles`, icon: ChartColumn },
  { href: '/import', label: msg`Import records`, icon: Upload },
  { href: '/export', label: msg`Export records`, icon: Download },
];

export function isCurrent({ href, covers = [] }: Destination, pathname: string): boolean {
  const [, segment = ''] = pathname.split('/');
  return href === `/${segment}` || covers.includes(segment);
}

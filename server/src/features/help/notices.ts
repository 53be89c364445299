import type { I18n } from '@lingui/core';
import type { Person } from '@garage/core/account/contracts';
import type { HelpType } from '@garage/core/help/contracts';
import { REQUEST_LIFE_MS } from '@garage/core/help/rules';
import type { Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { notify, type Notice } from '../notifications/notify.ts';
import type { StoredRequest } from './tables.ts';

export type News = Pick<Notice, 'compose' | 'actorId'>;

/** A request has one entry in each inbox, which holds its latest news. */
export const tell = (
  platform: Platform,
  trx: Transaction,
  requestId: string,
  to: string[],
  news: News,
): Promise<void> =>
  notify(platform, trx, {
    ...news,
    to,
    topic: 'help',
    route: `/help/${requestId}`,
    collapseKey: `help-request.${requestId}`,
    ttlSeconds: REQUEST_LIFE_MS / 1000,
  });

const HEADLINES: Record<HelpType, (i18n: I18n) => string> = {
  battery: (i18n) => i18n._('A driver nearby has a flat battery'),
  tyre: (i18n) => i18n._('A driver nearby has a flat tyre'),
  fuel: (i18n) => i18n._('A driver nearby is out of fuel'),
  tow: (i18n) => i18n._('A driver nearby needs a tow'),
  other: (i18n) => i18n._('A driver nearby needs help'),
};

export const news = {
  needed: ({ type, note, requesterId }: StoredRequest): News => ({
    actorId: requesterId,
    compose: (i18n) => ({ title: HEADLINES[type](i18n), body: note || i18n._('Can you help?') }),
  }),
  accepted: ({ id, username }: Person): News => ({
    actorId: id,
    compose: (i18n) => ({
      title: i18n._('@{username} will help you', { username }),
      body: i18n._('Share your exact location, so that they can find you.'),
    }),
  }),
  taken: (): News => ({
    compose: (i18n) => ({
      title: i18n._('Another driver is helping'),
      body: i18n._('The request near you has been answered. Thank you.'),
    }),
  }),
  withdrawn: (): News => ({
    compose: (i18n) => ({
      title: i18n._('Your helper cannot come'),
      body: i18n._('Open your request to see what happens next.'),
    }),
  }),
  replaced: (): News => ({
    compose: (i18n) => ({
      title: i18n._('The driver is looking for other help'),
      body: i18n._('You do not need to go. Thank you.'),
    }),
  }),
  cancelled: (): News => ({
    compose: (i18n) => ({
      title: i18n._('The help request was cancelled'),
      body: i18n._('You do not need to go. Thank you.'),
    }),
  }),
  resolvedByHelper: (): News => ({
    compose: (i18n) => ({
      title: i18n._('Your request was marked resolved'),
      body: i18n._('If you still need help, open it and say so.'),
    }),
  }),
  thanked: (points: number): News => ({
    compose: (i18n) => ({
      title: i18n._('Thank you for helping'),
      body:
        points > 0
          ? i18n._('{points, plural, one {You earned # point.} other {You earned # points.}}', { points })
          : i18n._('The driver is back on the road.'),
    }),
  }),
  expired: (): News => ({
    compose: (i18n) => ({
      title: i18n._('Your help request has expired'),
      body: i18n._('Nobody could come. Ask again, or call for towing.'),
    }),
  }),
};

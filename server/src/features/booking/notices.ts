import type { I18n } from '@lingui/core';
import type { AppointmentStatus } from '@garage/core/booking/rules';
import { localDayOf, localTimeOf } from '@garage/core/measures/localTime';
import { nameIn } from '@garage/core/providers/listing';
import type { Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { notify } from '../notifications/notify.ts';
import { membersOf } from '../providers/members.ts';
import { summaryOf } from '../providers/queries.ts';
import type { Visit } from './tables.ts';

const TITLES: Record<AppointmentStatus, (i18n: I18n) => string> = {
  requested: (i18n) => i18n._('New booking request'),
  confirmed: (i18n) => i18n._('Your visit is confirmed'),
  completed: (i18n) => i18n._('Your visit is complete. How was it?'),
  cancelled: (i18n) => i18n._('A visit was cancelled'),
  declined: (i18n) => i18n._('Your visit was declined'),
};

function whatAndWhen({ locale }: I18n, { serviceName, slotStart }: Visit): string {
  const day = new Date(localDayOf(slotStart)).toLocaleDateString(locale, {
    day: 'numeric',
    month: 'long',
    timeZone: 'UTC',
  });
  return `${serviceName} · ${day}, ${localTimeOf(slotStart)}`;
}

/** Tells the customer the visit's new status. */
export async function tellCustomer(platform: Platform, trx: Transaction, visit: Visit): Promise<void> {
  if (!visit.userId) return;
  const provider = await summaryOf(trx, visit.providerId);
  await notify(platform, trx, {
    to: [visit.userId],
    topic: 'appointments',
    route: visit.status === 'confirmed' ? '/appointments' : '/appointments?tab=past',
    compose: (i18n) => ({
      title: TITLES[visit.status](i18n),
      body: [nameIn(i18n.locale, provider), whatAndWhen(i18n, visit), visit.declineReason].filter(Boolean).join(' · '),
    }),
  });
}

/** Tells the listing's members the visit's new status. */
export async function tellProvider(platform: Platform, trx: Transaction, visit: Visit): Promise<void> {
  await notify(platform, trx, {
    to: await membersOf(trx, visit.providerId),
    topic: 'appointments',
    route: `/business/${visit.providerId}?day=${localDayOf(visit.slotStart)}`,
    compose: (i18n) => ({
      title: TITLES[visit.status](i18n),
      body: `${visit.vehicleName} · ${whatAndWhen(i18n, visit)}`,
    }),
  });
}

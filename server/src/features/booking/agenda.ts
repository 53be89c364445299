import type { Output } from '@garage/core/api/endpoint';
import type { getAgenda } from '@garage/core/booking/contracts';
import { OPEN_STATUSES } from '@garage/core/booking/rules';
import type { Day } from '@garage/core/measures/days';
import { localDayOf, localMoment } from '@garage/core/measures/localTime';
import { DAY_MS, instantAfter } from '@garage/core/measures/time';
import type { Platform } from '../../platform/platform.ts';
import { assertMember } from '../providers/members.ts';
import { asOf } from './visits.ts';

export async function agendaOf(
  { db, clock }: Platform,
  userId: string,
  providerId: string,
  day: Day = localDayOf(clock.now()),
): Promise<Output<typeof getAgenda>> {
  await assertMember(db, userId, providerId);
  const [now, midnight] = [clock.now(), new Date(localMoment(day))];
  const stored = await db
    .selectFrom('appointments')
    .leftJoin('profiles', 'profiles.id', 'userId')
    .selectAll('appointments')
    .select('username as customer')
    .where('providerId', '=', providerId)
    .where((eb) =>
      eb('status', 'in', OPEN_STATUSES).or(
        eb.between('slotStart', midnight.toISOString(), instantAfter(midnight, DAY_MS)),
      ),
    )
    .orderBy('slotStart')
    .orderBy('appointments.createdAt')
    .execute();

  const entries = stored.map((visit) => asOf(now, visit));
  const confirmedByDay = Map.groupBy(
    entries.filter(({ status }) => status === 'confirmed'),
    ({ slotStart }) => localDayOf(slotStart),
  );
  return {
    day,
    visits: entries.filter(({ status, slotStart }) => status !== 'requested' && localDayOf(slotStart) === day),
    requests: entries.filter(({ status }) => status === 'requested'),
    busyDays: [...confirmedByDay].map(([busyDay, { length }]) => ({ day: busyDay, count: length })),
  };
}

import type { Selectable } from 'kysely';
import type { ReportSubject } from '@garage/core/community/reports';
import type { Tables } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { resetNameAndAvatar } from '../account/profiles.ts';
import { announcer } from '../chat/announcements.ts';
import { eraseMessage } from '../chat/removal.ts';
import { removePin } from '../pins/pins.ts';
import { tellGuestsOfCancellation } from './events/notices.ts';

export type Report = Selectable<Tables['reports']> & { reporter: string; author: string; avatarId: string | null };
export type Outcome = NonNullable<Report['outcome']>;

/** Oldest first. */
export const listReports = ({ db }: Platform, { settled }: { settled: boolean }): Promise<Report[]> =>
  db
    .selectFrom('reports')
    .innerJoin('profiles as reporter', 'reporter.id', 'reporterId')
    .innerJoin('profiles as author', 'author.id', 'authorId')
    .selectAll('reports')
    .select(['reporter.username as reporter', 'author.username as author', 'author.avatarId'])
    .where('outcome', settled ? 'is not' : 'is', null)
    .orderBy('number')
    .execute();

/** Settles a report, and with it every other open one about the same thing. Gives how many that was. */
export async function settleReport(platform: Platform, number: number, outcome: Outcome): Promise<number> {
  const { db, clock } = platform;
  const subject = await db
    .selectFrom('reports')
    .select(['kind', 'subjectId'])
    .where('number', '=', number)
    .where('outcome', 'is', null)
    .executeTakeFirstOrThrow(() => new Error(`No open report has the number ${number}.`));

  if (outcome === 'removed') await remove(platform, subject);
  const { numUpdatedRows } = await db
    .updateTable('reports')
    .set({ outcome, settledAt: clock.now().toISOString() })
    .where((eb) => eb.and(subject))
    .where('outcome', 'is', null)
    .executeTakeFirst();
  return Number(numUpdatedRows);
}

function remove(platform: Platform, { kind, subjectId }: ReportSubject): Promise<unknown> {
  switch (kind) {
    case 'message':
      return eraseMessage(platform.db, announcer(platform.pool), subjectId);
    case 'pin':
      return removePin(platform, subjectId, { beforeRemoval: tellGuestsOfCancellation });
    case 'profile':
      return resetNameAndAvatar(platform, subjectId);
  }
}

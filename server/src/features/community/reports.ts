import { errors } from '@garage/core/api/errors';
import { peopleErrors } from '@garage/core/community/people';
import type { NewReport, ReportSubject } from '@garage/core/community/reports';
import { DAY_MS } from '@garage/core/measures/time';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Platform } from '../../platform/platform.ts';
import { profileOf } from '../account/profiles.ts';
import { messageSeenBy } from '../chat/history.ts';
import { livePin } from '../pins/pins.ts';

const REPORTS: Cap = { name: 'reports', limit: 30, windowMs: DAY_MS };

/** Reporting the same thing again, while the first report is open, adds nothing. */
export async function fileReport(platform: Platform, reporterId: string, report: NewReport): Promise<void> {
  const { db, clock } = platform;
  const evidence = await evidenceOf(platform, reporterId, report);
  if (evidence.authorId === reporterId) throw peopleErrors.yourself();
  await db.transaction().execute(async (trx) => {
    const created = await trx
      .insertInto('reports')
      .values({ ...report, ...evidence, reporterId, createdAt: clock.now().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) return spend({ db: trx, clock }, REPORTS, reporterId);

    const earlier = await trx.selectFrom('reports').select('reporterId').where('id', '=', report.id).executeTakeFirst();
    if (earlier && earlier.reporterId !== reporterId) throw errors.not_found();
  });
}

/** Throws `not_found` for what the reporter cannot see. */
async function evidenceOf(
  { db, clock }: Platform,
  reporterId: string,
  { kind, subjectId }: ReportSubject,
): Promise<{ authorId: string; excerpt: string }> {
  switch (kind) {
    case 'message': {
      const { sender, text, isRemoved } = await messageSeenBy(db, reporterId, subjectId);
      if (isRemoved) throw errors.not_found();
      return { authorId: sender.id, excerpt: text };
    }
    case 'pin': {
      const { author, title, note } = await livePin(db, clock.now(), subjectId);
      return { authorId: author.id, excerpt: `${title}\n${note}`.trim() };
    }
    case 'profile': {
      const { id, username } = await profileOf(db, subjectId);
      return { authorId: id, excerpt: username };
    }
  }
}

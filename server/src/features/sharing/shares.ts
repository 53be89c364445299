import { errors } from '@garage/core/api/errors';
import { DAY_MS } from '@garage/core/measures/time';
import { sharingErrors, type Share } from '@garage/core/sharing/contracts';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Database, Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { profileOf } from '../account/profiles.ts';
import { notify } from '../notifications/notify.ts';
import { personFoundBy } from '../people/blocks.ts';
import { personIn } from '../people/persons.ts';

// Each share sends a push that cannot be switched off.
const SHARES: Cap = { name: 'shares', limit: 30, windowMs: DAY_MS };

export const sharesOf = (db: Database, ownerId: string): Promise<Share[]> =>
  db
    .selectFrom('garageShares')
    .select(['id', 'createdAt', personIn('garageShares.viewerId').as('viewer')])
    .where('ownerId', '=', ownerId)
    .where('revokedAt', 'is', null)
    .orderBy('createdAt', 'desc')
    .execute();

export async function shareGarage(
  platform: Platform,
  ownerId: string,
  { id, username }: { id: string; username: string },
): Promise<void> {
  const { db, clock } = platform;
  const { id: viewerId } = await personFoundBy(db, ownerId, username);
  if (viewerId === ownerId) throw sharingErrors.share_with_self();

  await db.transaction().execute(async (trx) => {
    const created = await trx
      .insertInto('garageShares')
      .values({ id, ownerId, viewerId, createdAt: clock.now().toISOString() })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (created) {
      await spend({ db: trx, clock }, SHARES, ownerId);
      return tellViewer(platform, trx, ownerId, viewerId);
    }
    const known = await trx.selectFrom('garageShares').selectAll().where('id', '=', id).executeTakeFirst();
    if (!known) throw sharingErrors.already_shared();
    if (known.ownerId !== ownerId || known.viewerId !== viewerId) throw errors.not_found();
  });
}

async function tellViewer(platform: Platform, trx: Transaction, ownerId: string, viewerId: string): Promise<void> {
  const { username } = await profileOf(trx, ownerId);
  await notify(platform, trx, {
    to: [viewerId],
    topic: 'account',
    route: '/',
    actorId: ownerId,
    collapseKey: `share:${ownerId}`,
    compose: (i18n) => ({
      title: i18n._('A garage was shared with you'),
      body: i18n._('You can now see the vehicles of @{username}, under your own.', { username }),
    }),
  });
}

/** Either side may end a share. */
export async function endShare({ db, clock }: Platform, userId: string, shareId: string): Promise<void> {
  await db
    .updateTable('garageShares')
    .set((eb) => ({ revokedAt: eb.fn.coalesce('revokedAt', eb.val(clock.now().toISOString())) }))
    .where('id', '=', shareId)
    .where((eb) => eb.or({ ownerId: userId, viewerId: userId }))
    .returning('id')
    .executeTakeFirstOrThrow(() => errors.not_found());
}

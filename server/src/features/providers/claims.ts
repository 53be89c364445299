import { randomUUID } from 'node:crypto';
import type { Selectable } from 'kysely';
import { errors } from '@garage/core/api/errors';
import { DAY_MS } from '@garage/core/measures/time';
import { providerErrors, type Claim, type ClaimFields } from '@garage/core/providers/contracts';
import type { ListingFields, ProviderSummary } from '@garage/core/providers/listing';
import { spend } from '../../platform/caps.ts';
import type { Database, Tables, Transaction } from '../../platform/database.ts';
import type { Platform } from '../../platform/platform.ts';
import { notify } from '../notifications/notify.ts';
import { derivedColumns, lockListing } from './listings.ts';
import { membersOf } from './members.ts';
import { summaryOf } from './queries.ts';

const CLAIMS = { name: 'listing-claims', limit: 20, windowMs: DAY_MS };

type StoredClaim = Selectable<Tables['listingClaims']>;
type Subject = Pick<StoredClaim, 'providerId' | 'newListing'>;

/** The listing that a claim is for, or the one that it proposes. */
export const subjectOf = async (db: Database, claim: Subject): Promise<ListingFields | ProviderSummary> =>
  claim.newListing ?? summaryOf(db, claim.providerId ?? '');

export const fileClaim = ({ db, clock }: Platform, userId: string, claim: ClaimFields & Subject): Promise<void> =>
  db.transaction().execute(async (trx) => {
    const { id, providerId, newListing } = claim;
    if (providerId) await lockListing(trx, providerId);
    const isFiled = await trx
      .insertInto('listingClaims')
      .values({
        ...claim,
        userId,
        newListing: newListing && JSON.stringify(newListing),
        status: 'pending',
        createdAt: clock.now().toISOString(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!isFiled) return assertIsRetry(trx, userId, id);
    if (providerId && (await membersOf(trx, providerId)).includes(userId)) throw providerErrors.already_claimed();
    await spend({ db: trx, clock }, CLAIMS, userId);
  });

async function assertIsRetry(trx: Transaction, userId: string, claimId: string): Promise<void> {
  const earlier = await trx
    .selectFrom('listingClaims')
    .select('userId')
    .where('id', '=', claimId)
    .executeTakeFirstOrThrow(() => providerErrors.already_claimed());
  if (earlier.userId !== userId) throw errors.not_found();
}

export async function unapprovedClaimsOf(db: Database, userId: string): Promise<Claim[]> {
  const stored = await db
    .selectFrom('listingClaims')
    .selectAll()
    .where('userId', '=', userId)
    .where('status', '<>', 'approved')
    .orderBy('createdAt', 'desc')
    .execute();
  const claims = [];
  for (const claim of stored) claims.push({ ...(await subjectOf(db, claim)), ...claim });
  return claims;
}

const decide = (trx: Transaction, claimId: string, verdict: Pick<Claim, 'status' | 'reason'>): Promise<StoredClaim> =>
  trx
    .updateTable('listingClaims')
    .set(verdict)
    .where('id', '=', claimId)
    .where('status', '=', 'pending')
    .returningAll()
    .executeTakeFirstOrThrow(() => new Error(`No claim with the id ${claimId} is waiting.`));

/** Makes the claimant a member, of a new listing if they proposed one. Returns the listing's id. */
export const approveClaim = (platform: Platform, claimId: string): Promise<string> =>
  platform.db.transaction().execute(async (trx) => {
    const { userId, newListing, ...claim } = await decide(trx, claimId, { status: 'approved', reason: '' });
    const providerId = claim.providerId ?? randomUUID();
    if (newListing) {
      await trx
        .insertInto('providers')
        .values({ ...newListing, ...derivedColumns(newListing), id: providerId, source: 'user' })
        .execute();
    }
    await trx.insertInto('providerMembers').values({ providerId, userId }).execute();
    await notify(platform, trx, {
      to: [userId],
      topic: 'account',
      route: '/business',
      compose: (i18n) => ({
        title: i18n._('Your listing is approved'),
        body: i18n._('Check its hours and services, so that drivers can book visits.'),
      }),
    });
    return providerId;
  });

export const rejectClaim = (platform: Platform, claimId: string, reason: string): Promise<void> =>
  platform.db.transaction().execute(async (trx) => {
    const { userId } = await decide(trx, claimId, { status: 'rejected', reason });
    await notify(platform, trx, {
      to: [userId],
      topic: 'account',
      route: '/business',
      compose: (i18n) => ({ title: i18n._('Your listing was not approved'), body: reason }),
    });
  });

import { randomBytes } from 'node:crypto';
import { errors } from '@garage/core/api/errors';
import type { PublicLink } from '@garage/core/dossier/contracts';
import type { Disclosure } from '@garage/core/dossier/schemas';
import type { Vehicle } from '@garage/core/garage/tables';
import type { Context } from '../../platform/context.ts';
import type { Transaction } from '../../platform/database.ts';
import { beginCommits } from '../garage/commits.ts';
import { ownedVehicle } from '../garage/reads.ts';
import type { OnTransfer } from '../transfer/answers.ts';
import type { StoredLink } from './tables.ts';

const TOKEN_BYTES = 16;

const toPublicLink = ({ settings }: Context, { token, showsNotes, showsCosts }: StoredLink): PublicLink => ({
  url: new URL(`/d/${token}`, settings.publicUrl).href,
  showsNotes,
  showsCosts,
});

/** The caller has checked who owns the vehicle. */
export async function publicLinkOf(context: Context, trx: Transaction, vehicleId: string): Promise<PublicLink | null> {
  const link = await trx.selectFrom('publicLinks').selectAll().where('vehicleId', '=', vehicleId).executeTakeFirst();
  return link ? toPublicLink(context, link) : null;
}

export async function publishedVehicle(
  snapshot: Transaction,
  token: string,
): Promise<{ vehicle: Vehicle; shown: Disclosure }> {
  const { ownerId, vehicleId, ...shown } = await snapshot
    .selectFrom('publicLinks')
    .innerJoin('vehicles', 'vehicles.id', 'publicLinks.vehicleId')
    .select(['ownerId', 'vehicleId', 'showsNotes', 'showsCosts'])
    .where('token', '=', token)
    .executeTakeFirstOrThrow(() => errors.not_found());
  return { vehicle: await ownedVehicle(snapshot, ownerId, vehicleId), shown };
}

/** Holds the garage's lock meanwhile, so that no link of a seller's can slip past the transfer that revokes it. */
const asOwner = <T>(
  { db, clock }: Context,
  ownerId: string,
  vehicleId: string,
  change: (trx: Transaction) => Promise<T>,
): Promise<T> =>
  db.transaction().execute(async (trx) => {
    await beginCommits(trx, [ownerId], clock.now());
    await ownedVehicle(trx, ownerId, vehicleId);
    return change(trx);
  });

/** A link that exists keeps its address, since that may be on paper by now. */
export const publishDossier = (
  context: Context,
  ownerId: string,
  vehicleId: string,
  shown: Disclosure,
): Promise<PublicLink> =>
  asOwner(context, ownerId, vehicleId, async (trx) => {
    const link = await trx
      .insertInto('publicLinks')
      .values({ vehicleId, token: randomBytes(TOKEN_BYTES).toString('hex'), ...shown })
      .onConflict((conflict) => conflict.column('vehicleId').doUpdateSet(shown))
      .returningAll()
      .executeTakeFirstOrThrow();
    return toPublicLink(context, link);
  });

export const revokePublicLink: OnTransfer = async (_context, trx, vehicleId) => {
  await trx.deleteFrom('publicLinks').where('vehicleId', '=', vehicleId).execute();
};

export const unpublishDossier = (context: Context, ownerId: string, vehicleId: string): Promise<void> =>
  asOwner(context, ownerId, vehicleId, (trx) => revokePublicLink(context, trx, vehicleId));

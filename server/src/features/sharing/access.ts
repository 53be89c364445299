import type { Person } from '@garage/core/account/contracts';
import { errors } from '@garage/core/api/errors';
import type { Vehicle } from '@garage/core/garage/tables';
import type { Transaction } from '../../platform/database.ts';
import { ownedVehicle } from '../garage/reads.ts';
import type { MayViewGarage } from '../garage/vehicleFiles.ts';
import { personIn } from '../people/persons.ts';

export const mayViewGarage: MayViewGarage = async (db, userId, ownerId) => {
  if (userId === ownerId) return true;
  const share = await db
    .selectFrom('garageShares')
    .select('id')
    .where('viewerId', '=', userId)
    .where('ownerId', '=', ownerId)
    .where('revokedAt', 'is', null)
    .executeTakeFirst();
  return share !== undefined;
};

/** Throws `not_found` unless the user is the vehicle's present owner, or one of that owner's viewers. */
export async function viewableVehicle(
  snapshot: Transaction,
  userId: string,
  vehicleId: string,
): Promise<{ owner: Person; vehicle: Vehicle }> {
  const found = await snapshot
    .selectFrom('vehicles')
    .select(personIn('vehicles.ownerId').as('owner'))
    .where('id', '=', vehicleId)
    .executeTakeFirst();
  if (!found || !(await mayViewGarage(snapshot, userId, found.owner.id))) throw errors.not_found();
  return { owner: found.owner, vehicle: await ownedVehicle(snapshot, found.owner.id, vehicleId) };
}

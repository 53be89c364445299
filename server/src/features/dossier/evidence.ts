import type { VehiclePast } from '@garage/core/dossier/schemas';
import type { Vehicle, VehicleRecords } from '@garage/core/garage/tables';
import type { Database } from '../../platform/database.ts';
import { recordsOf } from '../garage/reads.ts';
import { pastOf } from './past.ts';

/** All that a dossier is compiled from. */
export interface Evidence {
  records: VehicleRecords;
  past: VehiclePast;
  storedPhotoId: string | undefined;
}

/** The caller has checked who may see the vehicle. */
export const evidenceOf = async (db: Database, vehicle: Vehicle): Promise<Evidence> => ({
  records: await recordsOf(db, vehicle),
  past: await pastOf(db, vehicle.id),
  storedPhotoId: await storedPhotoOf(db, vehicle),
});

/** A device may write any id as the photo's, so only an image that is stored with this vehicle counts. */
export async function storedPhotoOf(db: Database, { id, photoId }: Vehicle): Promise<string | undefined> {
  if (!photoId) return undefined;
  const photo = await db
    .selectFrom('vehicleFiles')
    .innerJoin('storedFiles', 'storedFiles.id', 'vehicleFiles.storedFileId')
    .select('storedFileId')
    .where('vehicleFiles.id', '=', photoId)
    .where('vehicleId', '=', id)
    .where('contentType', '=', 'image/jpeg')
    .executeTakeFirst();
  return photo?.storedFileId;
}

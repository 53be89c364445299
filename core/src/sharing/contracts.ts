import { z } from 'zod';
import { person, username } from '../account/contracts.ts';
import { endpoint } from '../api/endpoint.ts';
import { defineErrors } from '../api/errors.ts';
import { id, instant } from '../api/fields.ts';
import { recordSchemas } from '../garage/records.ts';
import { perChildTable, rowSchema, type VehicleRecords } from '../garage/tables.ts';

const share = z.object({ id, viewer: person, createdAt: instant });
export type Share = z.infer<typeof share>;

/** Enough to list a vehicle. Its records are fetched only when it is opened. */
const listedVehicle = recordSchemas.vehicles
  .pick({ make: true, model: true, year: true, plate: true, photoId: true, distanceUnit: true })
  .extend({ id, odometerKm: z.int().nullable() });

const sharedGarage = z.object({ shareId: id, owner: person, vehicles: z.array(listedVehicle) });
export type SharedGarage = z.infer<typeof sharedGarage>;

const vehicleRecords = z.object({
  vehicle: rowSchema('vehicles'),
  ...perChildTable((table) => z.array(rowSchema(table))),
}) as unknown as z.ZodType<VehicleRecords>;

export const sharingErrors = defineErrors({
  share_with_self: [400, 'You cannot share a garage with yourself.'],
  already_shared: [409, 'Your garage is already shared with that user.'],
});

export const listShares = endpoint({
  method: 'GET',
  path: '/shares',
  summary: 'List who may read your garage',
  response: z.array(share),
});

export const shareGarage = endpoint({
  method: 'POST',
  path: '/shares',
  summary: 'Let a user read your garage',
  body: z.object({ id, username }),
});

export const endShare = endpoint({
  method: 'DELETE',
  path: '/shares/:shareId',
  summary: 'Revoke a share of your garage, or leave a garage that was shared with you',
  params: z.object({ shareId: id }),
});

export const listSharedGarages = endpoint({
  method: 'GET',
  path: '/shared-garages',
  summary: 'List the garages that are shared with you',
  response: z.array(sharedGarage),
});

export const getSharedVehicle = endpoint({
  method: 'GET',
  path: '/shared-vehicles/:vehicleId',
  summary: 'Read a vehicle of a shared garage, with all its records',
  params: z.object({ vehicleId: id }),
  response: z.object({ owner: person, records: vehicleRecords }),
});

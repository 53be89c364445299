import { randomUUID } from 'node:crypto';
import { bookVisit } from '@garage/core/booking/contracts';
import { proposeListing, saveService } from '@garage/core/providers/contracts';
import { ALL_DAY, everyDay } from '@garage/core/providers/hours';
import type { ListingFields } from '@garage/core/providers/listing';
import { addVehicle } from '../../dev/records.ts';
import { approveClaim } from '../../server/src/features/providers/claims.ts';
import type { TestServer } from './server.ts';

export const TBILISI = { lat: 41.7151, lng: 44.8271 };

export const LISTING: ListingFields = {
  kind: 'workshop',
  name: 'Didube Motors',
  nameKa: '',
  address: 'Tbilisi',
  phone: '+44 20 7946 0001',
  ...TBILISI,
  hours: everyDay([ALL_DAY]),
  bays: 1,
  slotStepMin: 15,
};

export const OIL_CHANGE = { name: 'Oil change', priceFromMinor: 9000, currency: 'GEL', durationMin: 60 };

/** An approved listing with one member and one service. */
export async function openWorkshop(server: TestServer, fields: Partial<ListingFields> = {}, service = OIL_CHANGE) {
  const member = await server.signUp();
  const [id, serviceId] = [randomUUID(), randomUUID()];
  await member.call(proposeListing, { body: { ...LISTING, ...fields, id, evidence: 'It is mine.' } });
  const providerId = await approveClaim(server.context, id);
  await member.call(saveService, { params: { providerId, serviceId }, body: service });
  return { member, providerId, serviceId };
}

/** An owner with a car, who can `book` and gets the appointment's route parameters back. */
export async function newCustomer(server: TestServer, vehicle = {}) {
  const user = await server.signUp();
  const vehicleId = await addVehicle(user, { plate: 'AA-001-AA', ...vehicle });
  async function book({ providerId, serviceId }, slotStart: string, more = {}) {
    const body = { id: randomUUID(), providerId, serviceId, vehicleId, slotStart, ...more };
    await user.call(bookVisit, { body });
    return { appointmentId: body.id };
  }
  return { ...user, vehicleId, book };
}

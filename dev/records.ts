import { randomUUID } from 'node:crypto';
import { inChunksOf } from '@garage/core/api/chunks';
import type { ApiClient } from '@garage/core/api/client';
import { PUSH_BATCH_SIZE, pushChanges, type Change } from '@garage/core/garage/contracts';
import { OPEN_REMINDER } from '@garage/core/garage/reminders';
import type { Fields, Table } from '@garage/core/garage/tables';

const date = '2026-01-15';
const priced = { costMinor: 10_000, currency: 'GEL', notes: '' };

const DEFAULTS: { [T in Table]: Omit<Fields<T>, 'vehicleId' | 'fileId'> } = {
  vehicles: {
    make: 'Toyota',
    model: 'Camry',
    year: 2015,
    vin: '',
    chassisNumber: '',
    plate: '',
    fuelType: 'petrol',
    typedOdometerKm: null,
    typedOdometerOn: null,
    photoId: null,
    distanceUnit: 'km',
    volumeUnit: 'l',
    consumptionUnit: 'l_100km',
    cngUnit: 'm3',
  },
  fuelLogs: {
    date,
    odometerKm: 10_000,
    fuel: 'petrol',
    quantity: 40,
    fullTank: true,
    missedPrevious: false,
    ...priced,
  },
  serviceRecords: { date, odometerKm: null, title: 'Oil change', workshop: '', ...priced },
  parts: { name: 'Brake pads', partNumber: '', installedOn: null, source: 'manual', ...priced },
  costs: { date, category: 'other', title: '', ...priced },
  reminders: {
    title: 'Inspection',
    dueDate: date,
    dueOdometerKm: null,
    repeatMonths: null,
    repeatKm: null,
    ...OPEN_REMINDER,
  },
  documents: { type: 'insurance', title: '', fileKind: 'photo', expiresOn: null },
  modifications: { date, title: 'Tow bar', ...priced },
  resaleEntries: { date, askingPriceMinor: 2_500_000, currency: 'GEL', condition: 'good', notes: '' },
};

/** A change that creates a record, with plausible values for whatever is not given. */
export const newRecord = <T extends Table>(
  table: T,
  fields: Partial<Fields<T>> = {},
  id: string = randomUUID(),
): Change => ({
  table,
  id,
  action: 'create',
  fields: { ...DEFAULTS[table], ...(table === 'documents' && { fileId: randomUUID() }), ...fields },
});

/** Pushes changes as a device would, and throws if any is refused. */
export async function pushAll({ call }: ApiClient, changes: Change[]): Promise<void> {
  for (const batch of inChunksOf(PUSH_BATCH_SIZE, changes)) {
    const { refusals } = await call(pushChanges, { body: { batchId: randomUUID(), changes: batch } });
    if (refusals.length > 0) throw new Error(`The server refused ${JSON.stringify(refusals[0])}`);
  }
}

type Children = { [T in Exclude<Table, 'vehicles'>]?: Partial<Fields<T>>[] };

/** Puts a vehicle and its records on the server, and returns the vehicle's id. */
export async function addVehicle(
  owner: ApiClient,
  fields: Partial<Fields<'vehicles'>> = {},
  children: Children = {},
): Promise<string> {
  const vehicle = newRecord('vehicles', fields);
  const records = Object.entries(children).flatMap(([table, list]) =>
    list.map((child) => newRecord(table as keyof Children, { ...child, vehicleId: vehicle.id })),
  );
  await pushAll(owner, [vehicle, ...records]);
  return vehicle.id;
}

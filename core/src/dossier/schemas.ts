import { z } from 'zod';
import { instant } from '../api/fields.ts';
import { COST_CATEGORIES, recordSchemas } from '../garage/records.ts';
import { day } from '../measures/days.ts';
import { currency } from '../measures/money.ts';

const money = z.object({ minor: z.number(), currency });
const reading = z.object({ date: day, km: z.int() });
export type DatedReading = z.infer<typeof reading>;
const withdrawnReading = reading.extend({ withdrawnOn: day });

/** What only the server knows of a vehicle, because no record says it any more. It names nobody. */
export const vehiclePast = z.object({
  /** Oldest first. */
  ownerChanges: z.array(instant),
  /** The days on which a VIN or chassis number was changed or cleared after standing for a week, oldest first. */
  identityChanges: z.array(day),
  removedEntries: z.int(),
  /** Readings that were deleted or replaced after standing for a week, by date. Of very many, the highest. */
  withdrawnReadings: z.array(withdrawnReading),
  /** How many more of them there are. */
  uncheckedReadings: z.int(),
});
export type VehiclePast = z.infer<typeof vehiclePast>;

/** What a dossier tells beyond the work that was done. */
export const disclosure = z.object({ showsNotes: z.boolean(), showsCosts: z.boolean() });
export type Disclosure = z.infer<typeof disclosure>;

const entry = z.object({
  /** Its place in the timeline. Records' ids stay out of what a stranger may read. */
  position: z.int(),
  kind: z.enum(['service', 'part', 'modification', 'cost', 'added', 'transfer']),
  date: day,
  title: z.string(),
  /** The workshop, or the part number. */
  detail: z.string(),
  category: z.enum(COST_CATEGORIES).nullable(),
  odometerKm: z.int().nullable(),
  cost: money.nullable(),
  notes: z.string(),
  source: z.enum(['owner', 'previous_owner', 'import', 'workshop', 'workshop_edited', 'server', 'unsent']),
  receivedOn: day.nullable(),
  editedOn: day.nullable(),
});
export type DossierEntry = z.infer<typeof entry>;

const odometerTrace = z.object({
  /** Oldest first, and thinned out when there are more than a chart can show. */
  readings: z.array(reading),
  falls: z.array(reading.extend({ fromKm: z.int() })),
  /** Those that were higher than the remaining records allow. */
  withdrawn: z.array(withdrawnReading),
});
export type OdometerTrace = z.infer<typeof odometerTrace>;

export const dossier = z.object({
  vehicle: recordSchemas.vehicles.pick({
    make: true,
    model: true,
    year: true,
    vin: true,
    chassisNumber: true,
    plate: true,
    fuelType: true,
    distanceUnit: true,
  }),
  odometerKm: z.int().nullable(),
  odometer: odometerTrace,
  /** When the server first heard of the vehicle. */
  recordedSince: day.nullable(),
  identityChanges: vehiclePast.shape.identityChanges,
  counts: z.object({
    services: z.int(),
    confirmed: z.int(),
    fillUps: z.int(),
    edited: z.int(),
    /** Withdrawn readings that were too many to hold against the remaining records. */
    uncheckedReadings: z.int(),
    /** These two are null on a device that has yet to learn the vehicle's past. */
    owners: z.int().nullable(),
    removed: z.int().nullable(),
  }),
  /** Spent on service and parts, in each currency. */
  upkeep: z.array(money),
  /** Newest first. */
  entries: z.array(entry),
});
export type Dossier = z.infer<typeof dossier>;

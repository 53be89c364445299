import type { Generated, Selectable } from 'kysely';
import type { AppointmentStatus } from '@garage/core/booking/rules';
import type { Instant } from '@garage/core/measures/time';
import type { DistanceUnit } from '@garage/core/measures/units';

interface AppointmentsTable {
  id: string;
  providerId: string;
  userId: string | null;
  vehicleId: string | null;
  vehicleName: string;
  plate: string;
  distanceUnit: DistanceUnit;
  serviceName: string;
  priceFromMinor: number;
  currency: string;
  note: string;
  bay: number;
  slotStart: Instant;
  slotEnd: Instant;
  /** As last written. `statusAt` gives the one that counts. */
  status: AppointmentStatus;
  declineReason: Generated<string>;
  stars: number | null;
  createdAt: Instant;
}

export type Visit = Selectable<AppointmentsTable>;

declare module '../../platform/database.ts' {
  interface Tables {
    appointments: AppointmentsTable;
  }
}

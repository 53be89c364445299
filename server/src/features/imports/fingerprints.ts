import { hash } from 'node:crypto';
import type { ChildTable, Fields, FieldValue } from '@garage/core/garage/tables';
import { roundTo } from '@garage/core/measures/units';

/** Two records of a vehicle that agree in these are the same event, whether typed or imported. */
export const IDENTIFYING_FIELDS: { [T in ChildTable]: (keyof Fields<T>)[] } = {
  fuelLogs: ['date', 'odometerKm', 'quantity'],
  serviceRecords: ['date', 'title', 'costMinor'],
  parts: ['name', 'partNumber', 'installedOn'],
  costs: ['date', 'category', 'title', 'costMinor'],
  reminders: ['title', 'dueDate', 'dueOdometerKm'],
  documents: ['type', 'title', 'fileKind', 'expiresOn'],
  modifications: ['date', 'title'],
  resaleEntries: ['date', 'askingPriceMinor'],
};

/** Fingerprints are stored with each import, so changing how they are made needs a migration. */
export function fingerprintOf(table: ChildTable, fields: Record<string, FieldValue>): string {
  const values = IDENTIFYING_FIELDS[table].map((name) => {
    const value = fields[name];
    return typeof value === 'number' ? roundTo(value, 2) : value;
  });
  return hash('sha256', JSON.stringify([table, values]).toLowerCase(), 'base64url').slice(0, 12);
}

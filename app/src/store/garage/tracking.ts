import { fieldNames, type AnyRow, type Table } from '@garage/core/garage/tables';
import type { TrackedRow } from './schema';

/** The fields of a record that the server has not confirmed. */
export const unsentFields = (table: Table, row: TrackedRow): string[] =>
  row._status === 'created' ? fieldNames(table) : row._changed.split(',').filter(Boolean);

/** A record that the server has, apart from these fields. */
export const sentExcept = (row: AnyRow, unsent: string[]): TrackedRow => ({
  ...row,
  _status: unsent.length > 0 ? 'updated' : 'synced',
  _changed: unsent.join(),
});

/** The record after the owner has set these fields. */
export function edited(table: Table, before: TrackedRow | undefined, fields: AnyRow): TrackedRow {
  if (!before || before._status === 'created') return { ...before, ...fields, _status: 'created', _changed: '' };
  const changed = Object.keys(fields).filter((name) => fields[name] !== before[name]);
  return sentExcept({ ...before, ...fields }, [...new Set([...unsentFields(table, before), ...changed])]);
}

/** The field by which a table's records name their file. */
export const FILE_FIELDS: Partial<Record<Table, string>> = { vehicles: 'photoId', documents: 'fileId' };

export const fileIdOf = (row: AnyRow): string | null => (row.fileId ?? row.photoId ?? null) as string | null;

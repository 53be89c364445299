import { fieldsOf, type AnyRow, type Fields, type Table } from '@garage/core/garage/tables';
import type { Bytes } from '../../platform/files/types';
import type { Garage, GarageBatch } from './schema';
import { edited, fileIdOf, sentExcept } from './tracking';

export interface Edit<T extends Table = Table> {
  table: T;
  id: string;
  fields: Fields<T>;
  /** Only these fields are set, so that another device's edits to the rest stand. A new record has none. */
  changed?: string[];
  /** The content of the file that the fields name, when it is new. */
  file?: Bytes;
}

export async function applyEdit(
  { db, files }: Garage,
  batch: GarageBatch,
  { table, id, fields, changed, file }: Edit,
): Promise<void> {
  const typed: AnyRow = { ...fields, id };
  const before = await db.find(table, id);
  const set = fieldsOf(table, typed, changed);
  if (before || !changed) batch.put(table, edited(table, before, { ...set, id }));
  // The record left while its form was open. Sent as a new one, its stale fields would undo later edits if it returned.
  else if (changed.length > 0) batch.put(table, sentExcept({ ...fieldsOf(table, typed), id }, Object.keys(set)));

  const fileId = fileIdOf(typed);
  if (file && fileId) {
    await files.write(fileId, file);
    batch.put('uploads', { id: fileId, table, recordId: id });
  }
}

/** Stores the edits on the device, all or none. The network is not involved. */
export const saveRecords = (garage: Garage, ...edits: Edit[]): Promise<void> =>
  garage.db.write(async (batch) => {
    for (const edit of edits) await applyEdit(garage, batch, edit);
  });

/** Hides the record now. The server is told once `undoMs` have passed. */
export const deleteRecord = ({ db, now }: Garage, table: Table, id: string, undoMs = 0): Promise<void> =>
  db.write((batch) => batch.put('deletions', { id, table, sendAt: now() + undoMs }));

export const undoDelete = ({ db }: Garage, id: string): Promise<void> =>
  db.write((batch) => batch.remove('deletions', id));

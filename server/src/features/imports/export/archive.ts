import { createReadStream } from 'node:fs';
import { finished, type Readable } from 'node:stream';
import yazl from 'yazl';
import { TABLES, vehicleName, type Vehicle } from '@garage/core/garage/tables';
import { CSV_NAMES, type Separator } from '@garage/core/imports/export/contracts';
import type { Database, Transaction } from '../../../platform/database.ts';
import type { FileStore } from '../../../platform/files.ts';
import { anyOf } from '../../../platform/reading.ts';
import { csvOf } from './csv.ts';

interface Enclosure {
  id: string;
  storedFileId: string;
  path: string;
}

const safeName = (text: string): string =>
  [...text.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()].slice(0, 40).join('').trim();

/** A ZIP archive of one CSV file for each kind of record, with the photos and documents in a folder for each vehicle. */
export async function archiveOf(
  snapshot: Transaction,
  files: FileStore,
  vehicles: Vehicle[],
  separator: Separator,
): Promise<Readable> {
  const enclosures = await enclosuresOf(snapshot, vehicles);
  const exported = { vehicles, separator, filePaths: new Map(enclosures.map(({ id, path }) => [id, path])) };
  const tables = [];
  for (const table of TABLES) tables.push({ name: CSV_NAMES[table], csv: await csvOf(snapshot, table, exported) });

  const zip = new yazl.ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error: Error) => output.destroy(error));
  for (const { name, csv } of tables) zip.addBuffer(csv, name);
  for (const { path, storedFileId } of enclosures) {
    zip.addReadStreamLazy(path, { compress: false }, (take) => {
      const content = createReadStream(files.pathOf(storedFileId)).on('error', (error) => output.destroy(error));
      // A download that is given up must not leave its file open.
      const release = finished(output, () => content.destroy());
      take(null, content.on('close', release));
    });
  }
  zip.end();
  return output;
}

/** The photos and documents that are in use, each with its path in the archive. */
async function enclosuresOf(db: Database, vehicles: Vehicle[]): Promise<Enclosure[]> {
  const stored = await db
    .selectFrom('vehicleFiles')
    .innerJoin('storedFiles', 'storedFiles.id', 'vehicleFiles.storedFileId')
    .select(['vehicleFiles.id', 'vehicleId', 'storedFileId', 'contentType'])
    .where('vehicleId', '=', anyOf(vehicles.map(({ id }) => id)))
    .execute();
  const filesOf = Map.groupBy(stored, ({ vehicleId }) => vehicleId);

  const enclosures: Enclosure[] = [];
  for (const vehicle of vehicles) {
    const documents = await db
      .selectFrom('documents')
      .select(['fileId', 'title', 'type'])
      .where('vehicleId', '=', vehicle.id)
      .execute();
    const names = new Map([
      [vehicle.photoId, 'photo'],
      ...documents.map(({ fileId, title, type }) => [fileId, safeName(title) || type] as const),
    ]);
    for (const { id, storedFileId, contentType } of filesOf.get(vehicle.id) ?? []) {
      if (!names.has(id)) continue;
      const extension = contentType === 'application/pdf' ? 'pdf' : 'jpg';
      const path = `files/${safeName(vehicleName(vehicle))}/${enclosures.length + 1} ${names.get(id)}.${extension}`;
      enclosures.push({ id, storedFileId, path });
    }
  }
  return enclosures;
}

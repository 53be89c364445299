import { createReadStream } from 'node:fs';
import { finished, type Readable } from 'node:stream';
import yazl from 'yazl';
import { TABLES, vehicleName, type VehicleRecords } from '@garage/core/garage/tables';
import { CSV_NAMES, type Separator } from '@garage/core/imports/export/contracts';
import type { Platform } from '../../../platform/platform.ts';
import { anyOf } from '../../garage/reads.ts';
import { csvOf } from './csv.ts';

const safeName = (text: string): string =>
  [...text.replace(/[^\p{L}\p{N}]+/gu, ' ').trim()].slice(0, 40).join('').trim();

/** A ZIP archive of one CSV file for each kind of record, with the photos and documents in a folder for each vehicle. */
export async function archiveOf(
  { db, files }: Platform,
  garage: VehicleRecords[],
  separator: Separator,
): Promise<Readable> {
  const stored = await db
    .selectFrom('vehicleFiles')
    .innerJoin('storedFiles', 'storedFiles.id', 'vehicleFiles.storedFileId')
    .select(['vehicleFiles.id', 'vehicleId', 'storedFileId', 'contentType'])
    .where('vehicleId', '=', anyOf(garage.map(({ vehicle }) => vehicle.id)))
    .execute();
  const filesOf = Map.groupBy(stored, ({ vehicleId }) => vehicleId);

  const zip = new yazl.ZipFile();
  const output = zip.outputStream as Readable;
  zip.on('error', (error: Error) => output.destroy(error));

  const filePaths = new Map<string, string>();
  for (const { vehicle, documents } of garage) {
    const names = new Map([
      [vehicle.photoId, 'photo'],
      ...documents.map(({ fileId, title, type }) => [fileId, safeName(title) || type] as const),
    ]);
    for (const { id, storedFileId, contentType } of filesOf.get(vehicle.id) ?? []) {
      if (!names.has(id)) continue;
      const extension = contentType === 'application/pdf' ? 'pdf' : 'jpg';
      const path = `files/${safeName(vehicleName(vehicle))}/${filePaths.size + 1} ${names.get(id)}.${extension}`;
      filePaths.set(id, path);
      zip.addReadStreamLazy(path, { compress: false }, (take) => {
        const content = createReadStream(files.pathOf(storedFileId)).on('error', (error) => output.destroy(error));
        // A download that is given up must not leave its file open.
        const release = finished(output, () => content.destroy());
        take(null, content.on('close', release));
      });
    }
  }
  for (const table of TABLES) zip.addReadStream(csvOf(table, { garage, separator, filePaths }), CSV_NAMES[table]);
  zip.end();
  return output;
}

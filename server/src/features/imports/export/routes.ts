import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import type { Vehicle } from '@garage/core/garage/tables';
import { CSV_NAMES, exportArchive, exportTable } from '@garage/core/imports/export/contracts';
import { HOUR_MS } from '@garage/core/measures/time';
import type { Api } from '../../../platform/api.ts';
import { spend, type Cap } from '../../../platform/caps.ts';
import type { Database } from '../../../platform/database.ts';
import type { Platform } from '../../../platform/platform.ts';
import { inSnapshot } from '../../../platform/reading.ts';
import { ownedVehicle, vehiclesOf } from '../../garage/reads.ts';
import { archiveOf } from './archive.ts';
import { csvOf } from './csv.ts';

const EXPORTS: Cap = { name: 'exports', limit: 300, windowMs: HOUR_MS };

export function registerExport(api: Api, { db, files, clock }: Platform): void {
  api.handle(exportArchive, async ({ userId, query: { vehicleId, separator }, reply }) => {
    await spend({ db, clock }, EXPORTS, userId);
    const archive = await inSnapshot(db, async (snapshot) =>
      archiveOf(snapshot, files, await oneOrAll(snapshot, userId, vehicleId), separator),
    );
    await sendDownload(reply, 'garage.zip', 'application/zip', archive);
  });

  api.handle(exportTable, async ({ userId, params: { table }, query: { vehicleId, separator }, reply }) => {
    await spend({ db, clock }, EXPORTS, userId);
    const csv = await inSnapshot(db, async (snapshot) => {
      const vehicles = await oneOrAll(snapshot, userId, vehicleId);
      return csvOf(snapshot, table, { vehicles, separator, filePaths: new Map() });
    });
    await sendDownload(reply, CSV_NAMES[table], 'text/csv; charset=utf-8', csv);
  });
}

const oneOrAll = async (db: Database, ownerId: string, vehicleId: string | undefined): Promise<Vehicle[]> =>
  vehicleId ? [await ownedVehicle(db, ownerId, vehicleId)] : vehiclesOf(db, ownerId);

async function sendDownload(
  reply: FastifyReply,
  name: string,
  type: string,
  content: Readable | Buffer,
): Promise<void> {
  await reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(content);
}

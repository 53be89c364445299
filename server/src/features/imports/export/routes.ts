import type { Readable } from 'node:stream';
import type { FastifyReply } from 'fastify';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { CSV_NAMES, exportArchive, exportTable } from '@garage/core/imports/export/contracts';
import type { Api } from '../../../platform/api.ts';
import type { Database } from '../../../platform/database.ts';
import type { Platform } from '../../../platform/platform.ts';
import { ownedVehicle, recordsOf, vehiclesOf } from '../../garage/reads.ts';
import { archiveOf } from './archive.ts';
import { csvOf } from './csv.ts';

export function registerExport(api: Api, platform: Platform): void {
  api.handle(exportArchive, async ({ userId, query: { vehicleId, separator }, reply }) => {
    const garage = await garageOf(platform.db, userId, vehicleId);
    await sendDownload(reply, 'garage.zip', 'application/zip', await archiveOf(platform, garage, separator));
  });

  api.handle(exportTable, async ({ userId, params: { table }, query: { vehicleId, separator }, reply }) => {
    const garage = await garageOf(platform.db, userId, vehicleId);
    const csv = csvOf(table, { garage, separator, filePaths: new Map() });
    await sendDownload(reply, CSV_NAMES[table], 'text/csv; charset=utf-8', csv);
  });
}

/** One vehicle or all of them, as they stood at one moment. */
const garageOf = (db: Database, ownerId: string, vehicleId: string | undefined): Promise<VehicleRecords[]> =>
  db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (snapshot) => {
      const vehicles = vehicleId
        ? [await ownedVehicle(snapshot, ownerId, vehicleId)]
        : await vehiclesOf(snapshot, ownerId);
      const garage = [];
      for (const vehicle of vehicles) garage.push(await recordsOf(snapshot, vehicle));
      return garage;
    });

async function sendDownload(reply: FastifyReply, name: string, type: string, content: Readable): Promise<void> {
  await reply.type(type).header('content-disposition', `attachment; filename="${name}"`).send(content);
}

import { MAX_FILE_BYTES } from '@garage/core/api/uploads';
import * as contracts from '@garage/core/garage/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { uploadedBytes } from '../../platform/uploads.ts';
import { puller } from './pull.ts';
import { applyBatch } from './push.ts';
import { readableFile, releaseAbandonedFiles, storeVehicleFile, type MayViewGarage } from './vehicleFiles.ts';

export function registerGarage(api: Api, context: Context, { mayViewGarage }: { mayViewGarage: MayViewGarage }): void {
  const { db, files, jobs } = context;

  const pullPage = puller(context);
  api.handle(contracts.pullChanges, ({ userId, query }) => pullPage(userId, query));
  api.handle(contracts.pushChanges, ({ userId, body }) => applyBatch(context, userId, body), {
    bodyLimit: contracts.MAX_PUSH_BYTES,
  });

  api.handle(
    contracts.uploadFile,
    ({ userId, params, request }) => storeVehicleFile(context, userId, params, uploadedBytes(request)),
    { bodyLimit: MAX_FILE_BYTES },
  );
  api.handle(contracts.downloadFile, async ({ userId, params, query, reply }) =>
    files.send(db, reply, await readableFile(db, userId, params.fileId, mayViewGarage), query.size),
  );

  jobs.every('37 3 * * *', 'release-abandoned-files', () => releaseAbandonedFiles(context));
}

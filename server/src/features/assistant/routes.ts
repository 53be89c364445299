import { MAX_FILE_BYTES } from '@garage/core/api/uploads';
import * as contracts from '@garage/core/assistant/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { uploadedBytes } from '../../platform/uploads.ts';
import { allowanceOf } from './allowance.ts';
import { photoFileOf, removeAbandonedPhotos, storePhoto } from './photos.ts';
import { checkOf, pageOfChecks, removeCheck } from './results.ts';
import { runCheck } from './runCheck.ts';

export function registerAssistant(api: Api, context: Context): void {
  const { db, clock, files, jobs, analyzer } = context;

  api.handle(contracts.getAllowance, async ({ userId }) => ({
    ...(await allowanceOf(db, userId, clock.now())),
    isConfigured: analyzer !== null,
  }));

  api.handle(contracts.runCheck, ({ userId, body }) => runCheck(context, userId, body));
  api.handle(contracts.listChecks, ({ userId, query }) => pageOfChecks(db, userId, query.olderThan));
  api.handle(contracts.getCheck, ({ userId, params }) => checkOf(db, userId, params.checkId));
  api.handle(contracts.deleteCheck, ({ userId, params }) => removeCheck(context, userId, params.checkId));

  api.handle(
    contracts.uploadDamagePhoto,
    ({ userId, params, request }) => storePhoto(context, userId, params.photoId, uploadedBytes(request)),
    { bodyLimit: MAX_FILE_BYTES },
  );
  api.handle(contracts.downloadDamagePhoto, async ({ userId, params, reply }) =>
    files.send(db, reply, await photoFileOf(db, userId, params.photoId), 'full'),
  );

  jobs.every('47 3 * * *', 'remove-abandoned-damage-photos', () => removeAbandonedPhotos(context));
}

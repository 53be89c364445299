import * as contracts from '@garage/core/imports/contracts';
import type { Api } from '../../platform/api.ts';
import type { Context } from '../../platform/context.ts';
import { registerExport } from './export/routes.ts';
import { latestImports, undoImport } from './history.ts';
import { importFile } from './importFile.ts';
import { previewFile } from './planning.ts';
import { receiveUpload } from './upload.ts';

export function registerImports(api: Api, context: Context): void {
  api.handle(contracts.previewImport, async ({ userId, request }) => {
    await using upload = await receiveUpload(context, userId, request);
    return await previewFile(context, userId, upload);
  });
  api.handle(contracts.runImport, async ({ userId, params, request }) => {
    await using upload = await receiveUpload(context, userId, request);
    return await importFile(context, userId, params.importId, upload);
  });
  api.handle(contracts.listImports, ({ userId }) => latestImports(context.db, userId));
  api.handle(contracts.undoImport, ({ userId, params }) => undoImport(context, userId, params.importId));
  registerExport(api, context);
}

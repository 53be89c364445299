import type { FastifyReply } from 'fastify';
import { errors } from '@garage/core/api/errors';
import * as contracts from '@garage/core/dossier/contracts';
import { compileDossier } from '@garage/core/dossier/dossier';
import { MINUTE_MS } from '@garage/core/measures/time';
import type { Api } from '../../platform/api.ts';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Context } from '../../platform/context.ts';
import { inSnapshot } from '../../platform/reading.ts';
import { clientOf } from '../../platform/requestLimits.ts';
import { ownedVehicle } from '../garage/reads.ts';
import { viewableVehicle } from '../sharing/access.ts';
import { evidenceOf, storedPhotoOf } from './evidence.ts';
import { pastOf } from './past.ts';
import { printDossier, printSaleSheet } from './printing.ts';
import { publicLinkOf, publishDossier, publishedVehicle, unpublishDossier } from './publicLinks.ts';

const PUBLIC_READS: Cap = { name: 'public-dossiers', limit: 120, windowMs: MINUTE_MS };

const sendPdf = (reply: FastifyReply, pdf: Uint8Array): FastifyReply =>
  reply.type('application/pdf').send(Buffer.from(pdf));

export function registerDossier(api: Api, context: Context): void {
  const { db, files } = context;

  api.handle(contracts.getVehiclePast, ({ userId, params: { vehicleId } }) =>
    inSnapshot(db, async (snapshot) => {
      await viewableVehicle(snapshot, userId, vehicleId);
      return pastOf(snapshot, vehicleId);
    }),
  );
  api.handle(contracts.downloadDossier, async ({ userId, params, query: { language, notes, costs }, reply }) => {
    const shown = { showsNotes: notes === 'show', showsCosts: costs === 'show' };
    await sendPdf(reply, await printDossier(context, { ...params, userId, language }, shown));
  });
  api.handle(contracts.downloadSaleSheet, async ({ userId, params, query, reply }) => {
    await sendPdf(reply, await printSaleSheet(context, { ...params, ...query, userId }));
  });

  api.handle(contracts.getPublicLink, ({ userId, params: { vehicleId } }) =>
    inSnapshot(db, async (snapshot) => {
      await ownedVehicle(snapshot, userId, vehicleId);
      return { link: await publicLinkOf(context, snapshot, vehicleId) };
    }),
  );
  api.handle(contracts.publishDossier, ({ userId, params, body }) =>
    publishDossier(context, userId, params.vehicleId, body),
  );
  api.handle(contracts.unpublishDossier, ({ userId, params }) => unpublishDossier(context, userId, params.vehicleId));

  api.handle(contracts.getPublicDossier, async ({ params, request }) => {
    await spend(context, PUBLIC_READS, clientOf(request));
    return inSnapshot(db, async (snapshot) => {
      const { vehicle, shown } = await publishedVehicle(snapshot, params.token);
      const { records, past, storedPhotoId } = await evidenceOf(snapshot, vehicle);
      return { ...compileDossier(records, past, shown), hasPhoto: storedPhotoId !== undefined };
    });
  });
  api.handle(contracts.downloadPublicPhoto, async ({ params, reply }) => {
    const storedPhotoId = await inSnapshot(db, async (snapshot) =>
      storedPhotoOf(snapshot, (await publishedVehicle(snapshot, params.token)).vehicle),
    );
    if (!storedPhotoId) throw errors.not_found();
    await files.send(db, reply, storedPhotoId, 'thumbnail');
  });
}

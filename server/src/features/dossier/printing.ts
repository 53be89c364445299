import { dossierErrors } from '@garage/core/dossier/contracts';
import type { Disclosure } from '@garage/core/dossier/schemas';
import type { VehicleRecords } from '@garage/core/garage/tables';
import type { Language } from '@garage/core/measures/languages';
import { localDayOf } from '@garage/core/measures/localTime';
import { MINUTE_MS } from '@garage/core/measures/time';
import { spend, type Cap } from '../../platform/caps.ts';
import type { Context } from '../../platform/context.ts';
import { inSnapshot } from '../../platform/reading.ts';
import { inWorker } from '../../platform/workers.ts';
import { ownedVehicle } from '../garage/reads.ts';
import { viewableVehicle } from '../sharing/access.ts';
import { evidenceOf } from './evidence.ts';
import type drawDossier from './pdf/drawDossier.ts';
import type drawSaleSheet from './pdf/drawSaleSheet.ts';
import { publicLinkOf } from './publicLinks.ts';

// All users' PDFs are drawn on one thread, in turn.
const PDFS: Cap = { name: 'pdfs', limit: 30, windowMs: 10 * MINUTE_MS };
const MOST_PRINTED = { entries: 10_000, charactersOfNotes: 1_000_000 };

function assertPrintable({ serviceRecords, parts, modifications, costs }: VehicleRecords, shown: Disclosure): void {
  const entries = [...serviceRecords, ...parts, ...modifications, ...(shown.showsCosts ? costs : [])];
  const characters = shown.showsNotes ? entries.reduce((sum, { notes }) => sum + notes.length, 0) : 0;
  if (entries.length > MOST_PRINTED.entries || characters > MOST_PRINTED.charactersOfNotes) {
    throw dossierErrors.dossier_too_long();
  }
}

interface Order {
  userId: string;
  vehicleId: string;
  language: Language;
}

export async function printDossier(
  context: Context,
  { userId, vehicleId, language }: Order,
  shown: Disclosure,
): Promise<Uint8Array> {
  const { db, files, clock } = context;
  await spend(context, PDFS, userId);
  const { storedPhotoId, ...evidence } = await inSnapshot(db, async (snapshot) =>
    evidenceOf(snapshot, (await viewableVehicle(snapshot, userId, vehicleId)).vehicle),
  );
  assertPrintable(evidence.records, shown);
  return inWorker<typeof drawDossier>(new URL('pdf/drawDossier.ts', import.meta.url), {
    ...evidence,
    shown,
    language,
    today: localDayOf(clock.now()),
    photoPath: storedPhotoId && files.pathOf(storedPhotoId, 'thumbnail'),
  });
}

export async function printSaleSheet(context: Context, { userId, vehicleId, language }: Order): Promise<Uint8Array> {
  const { db, files } = context;
  await spend(context, PDFS, userId);
  const { storedPhotoId, ...evidence } = await inSnapshot(db, async (snapshot) => {
    const vehicle = await ownedVehicle(snapshot, userId, vehicleId);
    const link = await publicLinkOf(context, snapshot, vehicleId);
    if (!link) throw dossierErrors.no_public_link();
    return { ...(await evidenceOf(snapshot, vehicle)), url: link.url };
  });
  return inWorker<typeof drawSaleSheet>(new URL('pdf/drawSaleSheet.ts', import.meta.url), {
    ...evidence,
    language,
    photoPath: storedPhotoId && files.pathOf(storedPhotoId),
  });
}

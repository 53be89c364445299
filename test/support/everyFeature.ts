import { randomUUID } from 'node:crypto';
import { uploadAvatar } from '@garage/core/account/contracts';
import { uploadDamagePhoto } from '@garage/core/assistant/contracts';
import { removeMember } from '@garage/core/community/communities';
import { blockPerson } from '@garage/core/community/people';
import { sendReport } from '@garage/core/community/reports';
import { publishDossier } from '@garage/core/dossier/contracts';
import { TABLES } from '@garage/core/garage/tables';
import { acceptHelpRequest, optInToHelp, requestHelp } from '@garage/core/help/contracts';
import { registerPushToken, updateNotificationSettings } from '@garage/core/notifications/contracts';
import { startCheckout } from '@garage/core/plans/contracts';
import { addCommunity, say } from '../../dev/conversations.ts';
import { addVehicle, newRecord, pushAll } from '../../dev/records.ts';
import { DEMO_ACCOUNTS } from '../../dev/samples/accounts.ts';
import { loadSamples } from '../../dev/samples/loadSamples.ts';
import { signInAs, type User } from '../../dev/users.ts';
import { extendPlus } from '../../server/src/features/plans/plus.ts';
import { addDocument } from './documents.ts';
import { photo } from './files.ts';
import { offer, sell, share } from './handovers.ts';
import { importOf, USUAL_ANSWERS } from './imports.ts';
import type { TestServer } from './server.ts';
import { TBILISI } from './workshop.ts';

/** Stands in whatever the owner writes here that should go with their account. */
export const OWN_WORDS = 'words-of-the-owner';

async function helpEachOther(requester: User, helper: User, note = '') {
  await helper.call(optInToHelp, { body: TBILISI });
  const { id } = await requester.call(requestHelp, { body: { id: randomUUID(), type: 'tyre', note, ...TBILISI } });
  await helper.call(acceptHelpRequest, { params: { requestId: id } });
  return id;
}

/** The samples, and whatever else it takes for their owner to have used every feature. */
export async function fillEveryFeature(server: TestServer) {
  await loadSamples(server);
  const [owner, friend, provider] = await Promise.all(
    Object.values(DEMO_ACCOUNTS).map(({ username, email }) => signInAs(server, username, email)),
  );
  const [buyer, rival] = [await server.signUp(), await server.signUp()];

  await owner.call(uploadAvatar, {}, { upload: await photo() });
  await owner.call(registerPushToken, { body: { token: `ExponentPushToken[${OWN_WORDS}]` } });
  await owner.call(updateNotificationSettings, { body: { topic: 'events', enabled: false } });

  const oneOfEach = Object.fromEntries(TABLES.filter((table) => table !== 'vehicles').map((table) => [table, [{}]]));
  const vehicleId = await addVehicle(owner, { model: OWN_WORDS }, oneOfEach);
  const typo = newRecord('fuelLogs', { vehicleId });
  await pushAll(owner, [typo]);
  await pushAll(owner, [{ ...typo, action: 'delete' }]);
  await addDocument(owner, vehicleId);
  await owner.call(publishDossier, { params: { vehicleId }, body: {} });
  await importOf(owner, 'Date,Odometer,Litres\n2026-01-15,1000,40', USUAL_ANSWERS);
  await share(owner, buyer);
  await offer(owner, buyer, vehicleId);

  const soldId = await addVehicle(owner, {}, { fuelLogs: [{}] });
  const sold = { vehicleId: soldId, fileId: (await addDocument(owner, soldId)).fileId };
  await sell(owner, buyer, soldId);

  const club = await addCommunity(owner, [buyer, friend]);
  const message = await say(owner, club.roomId, OWN_WORDS);
  const report = (by, kind, subjectId, note = '') =>
    by.call(sendReport, { body: { id: randomUUID(), reason: 'spam', kind, subjectId, note } });
  await report(buyer, 'message', message.id);
  await report(owner, 'profile', rival.id, OWN_WORDS);
  const { communityId } = await addCommunity(rival, [owner]);
  await rival.call(removeMember, { params: { communityId, memberId: owner.id } });
  await owner.call(blockPerson, { params: { personId: rival.id } });

  await helpEachOther(owner, friend, OWN_WORDS);
  const promisedHelpId = await helpEachOther(buyer, owner);
  await say(owner, `help.${promisedHelpId}`, OWN_WORDS);

  await owner.call(startCheckout, { body: { id: randomUUID(), plan: 'plus' } });
  await extendPlus(server.db, owner.id, 30, server.clock.now());
  await owner.call(uploadDamagePhoto, { params: { photoId: randomUUID() } }, { upload: await photo() });
  await server.context.jobs.drain();
  return { owner, friend, provider, buyer, sold, club, promisedHelpId };
}

/** Each row as text, by table. The tables come from the catalog, so a new one counts. */
export async function everyRow({ context: { pool } }: Pick<TestServer, 'context'>) {
  const { rows: tables } = await pool.query(`
    select format('%I.%I', schemaname, tablename) as name from pg_tables
    where schemaname not in ('pg_catalog', 'information_schema') order by 1`);
  const contents: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(`select to_json(found)::text as text from ${name} as found order by 1`);
    contents[name] = rows.map(({ text }) => text);
  }
  return contents;
}

import { randomUUID } from 'node:crypto';
import { requestCode, uploadAvatar } from '@garage/core/account/contracts';
import { runCheck, uploadDamagePhoto } from '@garage/core/assistant/contracts';
import { bookVisit, completeVisit, confirmVisit, rateVisit } from '@garage/core/booking/contracts';
import { removeMember } from '@garage/core/community/communities';
import { setRsvp } from '@garage/core/community/events/contracts';
import { acceptFriend, blockPerson, requestFriend } from '@garage/core/community/people';
import { sendReport } from '@garage/core/community/reports';
import { publishDossier } from '@garage/core/dossier/contracts';
import { pushChanges, uploadFile } from '@garage/core/garage/contracts';
import { CHILD_TABLES, perChildTable } from '@garage/core/garage/tables';
import { acceptHelpRequest, optInToHelp, resolveHelpRequest } from '@garage/core/help/contracts';
import { DAY_MS, HOUR_MS, instantAfter } from '@garage/core/measures/time';
import { getInbox, registerPushToken, updateNotificationSettings } from '@garage/core/notifications/contracts';
import { createPin } from '@garage/core/pins/contracts';
import { startCheckout } from '@garage/core/plans/contracts';
import { claimListing } from '@garage/core/providers/contracts';
import { addCommunity, addDirectChat, say } from '../../dev/conversations.ts';
import { addVehicle, newRecord, pushAll } from '../../dev/records.ts';
import { approveClaim } from '../../server/src/features/providers/claims.ts';
import { addDocument } from './documents.ts';
import { photo } from './files.ts';
import { offer, sell, share } from './handovers.ts';
import { about, askForHelp, lonelySpot } from './help.ts';
import { importOf, USUAL_ANSWERS } from './imports.ts';
import type { TestServer } from './server.ts';
import { openWorkshop } from './workshop.ts';

/** Stands in whatever the user writes that should go with their account. */
export const OWN_WORDS = 'words-of-the-user';
export const FUEL_LOG = 'Date,Odometer,Litres,Total\n2026-02-03,14200,38.5,120\n2026-02-17,14750,35.75,110\n';
export const WORK_DONE = { title: 'Oil change', odometerKm: 20_000, costMinor: 9000, currency: 'GEL', notes: 'Done' };

/** A user with something in every feature, the three people they deal with, and the id of each thing. */
export async function sceneWithEverything(server: TestServer) {
  const [user, friend, neighbour, pest] = await Promise.all(Array.from({ length: 4 }, () => server.signUp()));
  const inTwoDays = `${instantAfter(server.clock.now(), 2 * DAY_MS).slice(0, 10)}T10:00:00Z`;
  const cast = { server, user, friend, neighbour, pest, inTwoDays, spot: lonelySpot(), picture: await photo(60, 40) };

  const ids: Record<string, string> = {};
  for (const fill of [account, garage, handovers, visits, talk, help, assistant]) {
    Object.assign(ids, await fill(cast, ids));
  }
  ids.notificationId = (await user.call(getInbox)).at(-1).id;
  return { ...cast, ids };
}

export type Scene = Awaited<ReturnType<typeof sceneWithEverything>>;

/** Makes a call that creates something, and returns the id that it was given. */
async function create({ call }, contract, body, params = {}) {
  const id = randomUUID();
  await call(contract, { params, body: { ...body, id } });
  return id;
}

async function garage({ user, picture }) {
  const [fileId, batchId] = [randomUUID(), randomUUID()];
  const vehicleId = await addVehicle(user, { photoId: fileId, plate: OWN_WORDS });
  await user.call(uploadFile, { params: { vehicleId, fileId } }, { upload: picture });
  const recordIds = perChildTable(() => randomUUID());
  const changes = CHILD_TABLES.map((table) => newRecord(table, { vehicleId, fileId }, recordIds[table]));
  await user.call(pushChanges, { body: { batchId, changes } });

  const typo = newRecord('fuelLogs', { vehicleId });
  await pushAll(user, [typo, { ...typo, action: 'delete' }]);
  const { id: importId } = await importOf(user, FUEL_LOG, USUAL_ANSWERS);
  return { ...recordIds, vehicleId, fileId, batchId, importId };
}

async function handovers({ user, friend }, { vehicleId }) {
  const offerOf = async (seller, buyer) =>
    (await offer(seller, buyer, await addVehicle(seller, seller === user ? { model: OWN_WORDS } : {}))).params
      .transferId;
  const soldVehicleId = await addVehicle(user, {}, { fuelLogs: [{}] });
  const { fileId: soldFileId } = await addDocument(user, soldVehicleId);
  await sell(user, friend, soldVehicleId);
  await share(friend, user);
  const { url } = await user.call(publishDossier, { params: { vehicleId }, body: {} });
  return {
    soldVehicleId,
    soldFileId,
    shareId: (await share(user, friend)).params.shareId,
    transferId: await offerOf(friend, user),
    secondTransferId: await offerOf(friend, user),
    sentTransferId: await offerOf(user, friend),
    token: url.split('/').at(-1),
  };
}

/** The user is a customer of one workshop, and a member of another where the friend books. */
async function visits({ server, user, friend, inTwoDays }, { vehicleId, soldVehicleId }) {
  const [visited, own] = [await openWorkshop(server, { bays: 50 }), await openWorkshop(server, { bays: 50 })];
  const claim = ({ providerId }) => create(user, claimListing, { evidence: OWN_WORDS }, { providerId });
  const book = (customer, { providerId, serviceId }, car) =>
    create(customer, bookVisit, {
      providerId,
      serviceId,
      vehicleId: car,
      slotStart: inTwoDays,
      note: customer === user ? OWN_WORDS : 'It rattles.',
    });
  await approveClaim(server.context, await claim(own));

  const params = { appointmentId: await book(user, visited, vehicleId) };
  await visited.member.call(confirmVisit, { params });
  await visited.member.call(completeVisit, { params, body: WORK_DONE });
  await user.call(rateVisit, { params, body: { stars: 5 } });
  return {
    providerId: own.providerId,
    serviceId: own.serviceId,
    visitedProviderId: visited.providerId,
    visitedServiceId: visited.serviceId,
    mechanicId: visited.member.id,
    claimId: await claim(visited),
    appointmentId: await book(friend, own, soldVehicleId),
    secondAppointmentId: await book(friend, own, soldVehicleId),
    bookedAppointmentId: await book(user, visited, vehicleId),
    completedAppointmentId: params.appointmentId,
  };
}

async function talk({ user, friend, neighbour, pest, spot, inTwoDays }) {
  const { communityId, roomId } = await addCommunity(user, [friend, neighbour, pest]);
  const spam = await say(pest, roomId, 'Cheap tyres');
  const reportId = await create(user, sendReport, {
    kind: 'message',
    subjectId: spam.id,
    reason: 'spam',
    note: OWN_WORDS,
  });
  const rivals = await addCommunity(pest, [user]);
  await pest.call(removeMember, { params: { communityId: rivals.communityId, memberId: user.id } });
  await user.call(removeMember, { params: { communityId, memberId: pest.id } });
  await user.call(blockPerson, { params: { personId: pest.id } });

  for (const { call } of [friend, neighbour]) await call(requestFriend, { body: { username: user.username } });
  await user.call(acceptFriend, { params: { personId: friend.id } });
  await say(user, await addDirectChat(user, friend), spot);

  const times = { startsAt: inTwoDays, endsAt: instantAfter(inTwoDays, HOUR_MS) };
  const pinId = await create(user, createPin, { kind: 'meetup', title: OWN_WORDS, ...spot, ...times });
  for (const { call } of [user, friend]) await call(setRsvp, { params: { pinId }, body: { isGoing: true } });

  const [message, reply] = [await say(user, roomId, OWN_WORDS), await say(friend, roomId, 'Pardon?')];
  await create(friend, sendReport, { kind: 'message', subjectId: message.id, reason: 'other' });
  return { communityId, roomId, pinId, reportId, messageId: message.id, replyId: reply.id };
}

async function help({ user, friend, neighbour, spot }) {
  for (const { call } of [user, friend, neighbour]) await call(optInToHelp, { body: spot });
  const helped = about(await askForHelp(friend, spot));
  await user.call(acceptHelpRequest, helped);
  await user.call(resolveHelpRequest, helped);

  const promised = await askForHelp(friend, spot);
  await user.call(acceptHelpRequest, about(promised));
  await say(user, `help.${promised.id}`, OWN_WORDS);

  const sent = await askForHelp(user, spot, { note: OWN_WORDS });
  await friend.call(acceptHelpRequest, about(sent));
  return { requestId: (await askForHelp(neighbour, spot)).id, sentRequestId: sent.id, promisedRequestId: promised.id };
}

async function assistant({ user, picture }, { vehicleId }) {
  const photoId = randomUUID();
  await user.call(uploadDamagePhoto, { params: { photoId } }, { upload: picture });
  return {
    photoId,
    checkId: await create(user, runCheck, { vehicleId, mode: 'damage', description: OWN_WORDS, photoIds: [photoId] }),
    checkoutId: await create(user, startCheckout, { plan: 'plus' }),
  };
}

async function account({ user, friend, picture }) {
  for (const { call, email } of [user, friend]) await call(requestCode, { body: { email } });
  await user.call(registerPushToken, { body: { token: `ExponentPushToken[${OWN_WORDS}-${user.id}]` } });
  await user.call(updateNotificationSettings, { body: { topic: 'events', enabled: false } });
  const { avatarId } = await user.call(uploadAvatar, {}, { upload: picture });
  return { avatarId };
}

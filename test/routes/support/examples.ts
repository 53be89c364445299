import { randomUUID } from 'node:crypto';
import { CHILD_TABLES } from '@garage/core/garage/tables';
import { HOUR_MS, instantAfter } from '@garage/core/measures/time';
import { newRecord } from '../../../dev/records.ts';
import { USUAL_ANSWERS } from '../../support/imports.ts';
import { FUEL_LOG, WORK_DONE, type Scene } from '../../support/scene.ts';
import { LISTING, OIL_CHANGE, TBILISI } from '../../support/workshop.ts';

/**
 * What the scene's user sends to each route, with every field filled, in an order in which all succeed. A GET with no
 * query needs no entry, and a path parameter that is left out takes the scene's id of that name. `fresh` stands where
 * the device makes an id, and is given an id of that kind which is taken.
 */
export function examplesFor(scene: Scene, fresh: (taken: string) => string = () => randomUUID()) {
  const { server, user, friend, neighbour, pest, ids, spot, inTwoDays, picture } = scene;
  const { vehicleId, fileId } = ids;
  const { email, username } = user;
  const [language, note, kinds] = ['en', 'A note', 'workshop,meetup'];
  const visited = { providerId: ids.visitedProviderId };
  const community = { name: 'Drivers', description: note };
  const options = {
    ...USUAL_ANSWERS,
    columns: [{ table: 0, column: 3, role: 'total' }],
    vehicles: [{ ...USUAL_ANSWERS.vehicles[0], into: vehicleId }],
  };
  const changes = [
    newRecord('vehicles', {}, fresh(vehicleId)),
    ...CHILD_TABLES.map((table) =>
      newRecord(table, { vehicleId, ...(table === 'documents' && { fileId }) }, fresh(ids[table])),
    ),
    { table: 'vehicles', id: vehicleId, action: 'update', fields: { photoId: fileId } },
    { table: 'parts', id: ids.parts, action: 'update', fields: { vehicleId, notes: note } },
    { table: 'costs', id: ids.costs, action: 'delete' },
  ];
  const times = { startsAt: inTwoDays, endsAt: instantAfter(inTwoDays, HOUR_MS) };

  return {
    'GET /sync': { query: { cursor: 0, seen: 0, page: `0_${vehicleId}_vehicles` } },
    'GET /files/{fileId}': { query: { size: 'thumbnail' } },
    'GET /vehicles/{vehicleId}/dossier.pdf': { query: { language, notes: 'show', costs: 'show' } },
    'GET /vehicles/{vehicleId}/sale-sheet.pdf': { query: { language } },
    'GET /exports/archive': { query: { vehicleId, separator: 'comma' } },
    'GET /exports/tables/{table}': { params: { table: 'fuelLogs' }, query: { vehicleId, separator: 'comma' } },
    'GET /providers': { query: { ...TBILISI, kind: 'workshop', search: 'Didube', limit: 5 } },
    'GET /fuel-prices': { query: { ...TBILISI, grade: 'regular' } },
    'GET /providers/{providerId}/slots': {
      params: visited,
      query: { serviceId: ids.visitedServiceId, day: inTwoDays.slice(0, 10) },
    },
    'GET /business/{providerId}/agenda': { query: { day: inTwoDays.slice(0, 10) } },
    'GET /chat/rooms/{roomId}/messages': { query: { before: 10 } },
    'GET /communities/discover': { query: { search: 'Drivers' } },
    'GET /people/{username}': { params: { username: friend.username } },
    'GET /events': { query: spot },
    'GET /assistant/checks': { query: { olderThan: ids.checkId } },
    'GET /map/area': { query: { west: -180, south: -90, east: 180, north: 90, zoom: 2, kinds } },
    'GET /map/nearby': { query: { ...spot, kinds } },
    'GET /map/search': { query: { ...spot, text: 'Didube' } },
    'GET /map/rescuers': { query: spot },

    'POST /auth/code': { body: { email, language } },
    'POST /auth/verify': { body: { email: friend.email, language, code: server.mailer.lastCode(friend.email) } },
    'POST /auth/sign-out': {},
    'PATCH /profile': { body: { username, language } },
    'PUT /profile/avatar': { bytes: picture },
    'DELETE /profile/avatar': {},
    'POST /notifications/read': { body: { ids: [ids.notificationId] } },
    'PATCH /notifications/settings': { body: { topic: 'chats', enabled: false } },
    'PUT /notifications/push-token': { body: { token: 'ExponentPushToken[example]' } },

    'POST /sync': { body: { batchId: fresh(ids.batchId), seen: 0, changes } },
    'PUT /vehicles/{vehicleId}/files/{fileId}': { params: { fileId: fresh(fileId) }, bytes: picture },
    'POST /imports/preview': { file: FUEL_LOG, options },
    'PUT /imports/{importId}': { params: { importId: fresh(ids.importId) }, file: FUEL_LOG, options },
    'DELETE /imports/{importId}': {},

    'POST /shares': { body: { id: fresh(ids.shareId), username: neighbour.username } },
    'DELETE /shares/{shareId}': {},
    'POST /transfers': { body: { id: fresh(ids.sentTransferId), vehicleId, username: friend.username } },
    'POST /transfers/{transferId}/accept': {},
    'POST /transfers/{transferId}/decline': { params: { transferId: ids.secondTransferId } },
    'POST /transfers/{transferId}/cancel': { params: { transferId: ids.sentTransferId } },
    'DELETE /vehicles/{vehicleId}/public-link': {},
    'PUT /vehicles/{vehicleId}/public-link': { body: { showsNotes: true, showsCosts: true } },

    'POST /appointments': {
      body: {
        ...visited,
        id: fresh(ids.bookedAppointmentId),
        serviceId: ids.visitedServiceId,
        vehicleId,
        slotStart: inTwoDays,
        note,
      },
    },
    'POST /appointments/{appointmentId}/cancel': { params: { appointmentId: ids.bookedAppointmentId } },
    'PUT /appointments/{appointmentId}/rating': {
      params: { appointmentId: ids.completedAppointmentId },
      body: { stars: 4 },
    },
    'POST /appointments/{appointmentId}/confirm': {},
    'POST /appointments/{appointmentId}/complete': { body: WORK_DONE },
    'POST /appointments/{appointmentId}/decline': {
      params: { appointmentId: ids.secondAppointmentId },
      body: { reason: note },
    },
    'DELETE /business/claims/{claimId}': {},
    'POST /providers/{providerId}/claims': { params: visited, body: { id: fresh(ids.claimId), evidence: note } },
    'POST /business/claims': { body: { ...LISTING, id: fresh(ids.claimId), evidence: note } },
    'PUT /business/{providerId}': { body: LISTING },
    'PUT /business/{providerId}/catalog/{serviceId}': { params: { serviceId: fresh(ids.serviceId) }, body: OIL_CHANGE },
    'DELETE /business/{providerId}/catalog/{serviceId}': {},

    'POST /pins': { body: { id: fresh(ids.pinId), kind: 'meetup', title: 'Drive', note, ...spot, ...times } },
    'PUT /events/{pinId}/rsvp': { body: { isGoing: true } },
    'DELETE /pins/{pinId}': {},
    'POST /chat/rooms/{roomId}/messages': { body: { id: fresh(ids.messageId), text: note, location: spot } },
    'PUT /chat/rooms/{roomId}/read': { body: { seq: 3 } },
    'DELETE /chat/messages/{messageId}': {},
    'POST /reports': {
      body: { id: fresh(ids.reportId), kind: 'message', subjectId: ids.replyId, reason: 'spam', note },
    },

    'POST /communities': { body: { ...community, id: fresh(ids.communityId) } },
    'PUT /communities/{communityId}': { body: community },
    'PUT /communities/{communityId}/members/{memberId}': { params: { memberId: friend.id }, body: { role: 'admin' } },
    'DELETE /communities/{communityId}/members/{memberId}': { params: { memberId: friend.id } },
    'DELETE /communities/{communityId}/removed/{memberId}': { params: { memberId: pest.id } },
    'PUT /communities/{communityId}/membership': {},
    'DELETE /communities/{communityId}/membership': {},
    'PUT /friends/{personId}': { params: { personId: neighbour.id } },
    'DELETE /friends/{personId}': { params: { personId: friend.id } },
    'POST /friends': { body: { username: friend.username } },
    'PUT /direct-chats/{personId}': { params: { personId: neighbour.id } },
    'DELETE /blocks/{personId}': { params: { personId: pest.id } },
    'PUT /blocks/{personId}': { params: { personId: pest.id } },

    'POST /help/requests': { body: { id: fresh(ids.sentRequestId), type: 'tyre', note, ...spot } },
    'POST /help/requests/{requestId}/accept': {},
    'POST /help/requests/{requestId}/withdraw': {},
    'POST /help/requests/{requestId}/resolve': { params: { requestId: ids.sentRequestId } },
    'POST /help/requests/{requestId}/reopen': { params: { requestId: ids.sentRequestId } },
    'POST /help/requests/{requestId}/widen': { params: { requestId: ids.sentRequestId } },
    'POST /help/requests/{requestId}/cancel': { params: { requestId: ids.sentRequestId } },
    'PUT /help/radius': { body: { radiusKm: 20 } },
    'PUT /help/position': { body: spot },
    'DELETE /help/opt-in': {},
    'PUT /help/opt-in': { body: spot },

    'POST /checkouts': { body: { id: fresh(ids.checkoutId), plan: 'plus' } },
    'PUT /assistant/photos/{photoId}': { params: { photoId: fresh(ids.photoId) }, bytes: picture },
    'POST /assistant/checks': {
      body: { id: fresh(ids.checkId), vehicleId, mode: 'damage', description: note, photoIds: [ids.photoId], language },
    },
    'DELETE /assistant/checks/{checkId}': {},

    'POST /profile/deletion': { body: { code: server.mailer.lastCode(email) } },
  };
}

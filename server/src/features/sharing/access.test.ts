import { randomUUID } from 'node:crypto';
import { errors } from '@garage/core/api/errors';
import * as dossier from '@garage/core/dossier/contracts';
import * as garage from '@garage/core/garage/contracts';
import { endShare, getSharedVehicle, listSharedGarages } from '@garage/core/sharing/contracts';
import { offerTransfer } from '@garage/core/transfer/contracts';
import { newRecord, pushAll } from '../../../../dev/records.ts';
import { photo } from '../../../../test/support/files.ts';
import { sell, share } from '../../../../test/support/handovers.ts';
import { outcomeOf, serverForTests } from '../../../../test/support/jestServer.ts';

const server = serverForTests();
// The owner comes last, so that the others try while there is still something to find.
const ROLES = ['viewer', 'revoked_viewer', 'former_owner', 'former_viewer', 'stranger', 'owner'];
const [OWNER, READERS] = [['owner'], ['owner', 'viewer']];
const cast = {};

const vehicle = newRecord('vehicles');
const vehicleId = vehicle.id;
const document = newRecord('documents', { vehicleId });
const params = { vehicleId, fileId: document.fields.fileId };

beforeAll(async () => {
  for (const role of [...ROLES, 'buyer']) cast[role] = await server.signUp(role);
  await pushAll(cast.former_owner, [vehicle, document]);
  await cast.former_owner.call(garage.uploadFile, { params }, { upload: await photo() });
  await share(cast.former_owner, cast.former_viewer);
  await sell(cast.former_owner, cast.owner, vehicleId);
  await share(cast.owner, cast.viewer);
  await cast.owner.call(endShare, await share(cast.owner, cast.revoked_viewer));
  // A share reaches neither back to the owner's garage, nor on through a viewer's.
  await share(cast.stranger, cast.owner);
  await share(cast.viewer, cast.stranger);
});

const asking = (input?) => (user, contract) => user.download(contract, { params, ...input });
const uploading = async (user, contract) =>
  user.call(contract, { params: { vehicleId, fileId: randomUUID() } }, { upload: await photo() });

async function listing(user, contract) {
  const { tombstones, ...answer } = await user.call(contract, { query: {} });
  // A former owner's tombstone holds the id alone.
  expect(tombstones ?? []).toHaveLength(user === cast.former_owner && tombstones ? 2 : 0);
  if (!JSON.stringify(answer).includes(vehicleId)) throw errors.not_found();
}

const pushing = (change) => async (user, contract) => {
  const { refusals } = await user.call(contract, { body: { batchId: randomUUID(), changes: [change] } });
  if (refusals.length > 0) throw refusals[0].reason.endsWith('gone') ? errors.not_found() : errors.invalid();
};

const TABLE = [
  ['pull it', OWNER, garage.pullChanges, listing],
  ['see it among shared garages', ['viewer'], listSharedGarages, listing],
  ['read its records', READERS, getSharedVehicle, asking()],
  ['download its file', READERS, garage.downloadFile, asking()],
  ['download a thumbnail', READERS, garage.downloadFile, asking({ query: { size: 'thumbnail' } })],
  ['upload a file', OWNER, garage.uploadFile, uploading],
  ['read its past', READERS, dossier.getVehiclePast, asking()],
  ['download its dossier', READERS, dossier.downloadDossier, asking()],
  ['publish its dossier', OWNER, dossier.publishDossier, asking({ body: {} })],
  ['read its public link', OWNER, dossier.getPublicLink, asking()],
  ['download its for-sale sheet', OWNER, dossier.downloadSaleSheet, asking()],
  ['revoke its public link', OWNER, dossier.unpublishDossier, asking()],
  ['offer it', OWNER, offerTransfer, asking({ body: { id: randomUUID(), vehicleId, username: 'buyer' } })],
  ['add a record', OWNER, garage.pushChanges, pushing(newRecord('costs', { vehicleId }))],
  ['create it anew', OWNER, garage.pushChanges, pushing(vehicle)],
  ['edit it', OWNER, garage.pushChanges, pushing({ ...vehicle, action: 'update', fields: { plate: 'X' } })],
  ['edit a record', OWNER, garage.pushChanges, pushing({ ...document, action: 'update', fields: { title: 'X' } })],
  ['delete a record', OWNER, garage.pushChanges, pushing({ ...document, action: 'delete' })],
  ['delete it', OWNER, garage.pushChanges, pushing({ ...vehicle, action: 'delete' })],
];

test.each(TABLE)(
  'who may %s: %j; to everyone else the vehicle does not exist',
  async (_, allowed, contract, attempt) => {
    const outcomes = {};
    for (const role of ROLES) outcomes[role] = await outcomeOf(attempt(cast[role], contract));
    expect(outcomes).toEqual(
      Object.fromEntries(ROLES.map((role) => [role, allowed.includes(role) ? 'ok' : 'not_found'])),
    );
  },
);

test('the table tries every garage, file and dossier route that needs a session', () => {
  const routes = Object.values({ ...garage, ...dossier }).filter((value) => value.path && !value.public);
  expect(TABLE.map(([, , contract]) => contract.summary)).toEqual(
    expect.arrayContaining(routes.map(({ summary }) => summary)),
  );
});

import { listChecks } from '@garage/core/assistant/contracts';
import { listEvents } from '@garage/core/community/events/contracts';
import { publishDossier } from '@garage/core/dossier/contracts';
import { getProvider } from '@garage/core/providers/contracts';
import { localDayOf } from '@garage/core/measures/localTime';
import { addCommunity, say } from '../../../dev/conversations.ts';
import { DEMO_ACCOUNTS } from '../../../dev/samples/accounts.ts';
import { loadSamples } from '../../../dev/samples/loadSamples.ts';
import { signInAs } from '../../../dev/users.ts';
import { vehiclesOf } from '../../../server/src/features/garage/reads.ts';
import { askForHelp } from '../../support/help.ts';
import type { TestServer } from '../../support/server.ts';
import { phone } from './phone.ts';

/** Loads the samples, and gives their users and something real for each parameter of a route. */
export async function samplesForRoutes(server: TestServer) {
  await loadSamples(server);
  const [owner, friend, provider] = await Promise.all(
    ['owner', 'friend', 'provider'].map((role) =>
      signInAs(server, DEMO_ACCOUNTS[role].username, DEMO_ACCOUNTS[role].email),
    ),
  );
  const [check] = (await owner.call(listChecks, { query: {} })).checks;
  const [event] = await owner.call(listEvents, { query: {} });
  const [sharedVehicle] = await vehiclesOf(server.db, friend.id);
  const visit = await server.db
    .selectFrom('appointments')
    .selectAll()
    .where('status', '=', 'confirmed')
    .executeTakeFirstOrThrow();
  const { catalog } = await owner.call(getProvider, { params: { providerId: visit.providerId } });
  const link = await owner.call(publishDossier, { params: { vehicleId: check.vehicleId }, body: {} });
  const { communityId, roomId } = await addCommunity(owner, [friend]);
  await say(friend, roomId, 'Hello');

  const values = {
    vehicleId: check.vehicleId,
    sharedVehicleId: sharedVehicle.id,
    token: link.url.split('/').at(-1),
    checkId: check.id,
    providerId: visit.providerId,
    serviceId: catalog[0].id,
    appointmentId: visit.id,
    day: localDayOf(new Date(visit.slotStart)),
    pinId: event.id,
    communityId,
    roomId,
    username: friend.username,
    requestId: (await askForHelp(friend, phone.position)).id,
  };
  return { owner, friend, provider, values };
}

import { randomUUID } from 'node:crypto';
import { odometerOf } from '@garage/core/garage/odometer';
import { getInbox } from '@garage/core/notifications/contracts';
import { endShare, getSharedVehicle, listSharedGarages, listShares } from '@garage/core/sharing/contracts';
import { addVehicle } from '../../../../dev/records.ts';
import { share } from '../../../../test/support/handovers.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';

const server = serverForTests();
const users = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));

test("a viewer is told, and lists each vehicle with the odometer that its records give, but not the owner's email", async () => {
  const [owner, viewer] = await users(2);
  const typed = { typedOdometerKm: 700, typedOdometerOn: '2026-01-01' };
  await addVehicle(owner, typed, { fuelLogs: [{ odometerKm: 900 }], serviceRecords: [{ odometerKm: 800 }] });
  await addVehicle(owner, typed, { serviceRecords: [{ odometerKm: 800 }] });
  await addVehicle(owner, typed);
  await addVehicle(owner);
  await share(owner, { username: ` @${viewer.username.toUpperCase()}` });

  const [garage] = await viewer.call(listSharedGarages);
  expect(garage.vehicles).toHaveLength(4);
  for (const { id, odometerKm } of garage.vehicles) {
    const shared = await viewer.call(getSharedVehicle, { params: { vehicleId: id } });
    expect(odometerKm).toBe(odometerOf(shared.records));
    expect(JSON.stringify([garage, shared])).not.toContain(owner.email);
  }
  expect(await viewer.call(getInbox)).toMatchObject([{ body: expect.stringContaining(owner.username) }]);
  expect(await owner.call(listSharedGarages)).toEqual([]);
});

test('an unknown username, oneself and a repeat each get their own refusal', async () => {
  const [owner, viewer] = await users(2);
  expect(await outcomeOf(share(owner, { username: 'nobody' }))).toBe('unknown_username');
  expect(await outcomeOf(share(owner, owner))).toBe('share_with_self');
  expect(await race(5, () => share(owner, viewer))).toEqual({ ok: 1, already_shared: 4 });
});

test('a retry shares once, and does not bring back a share that was revoked meanwhile', async () => {
  const [owner, viewer] = await users(2);
  const shareId = randomUUID();
  expect(await race(3, () => share(owner, viewer, shareId))).toEqual({ ok: 3 });
  expect(await owner.call(listShares)).toMatchObject([{ id: shareId, viewer: { id: viewer.id } }]);

  await owner.call(endShare, { params: { shareId } });
  await share(owner, viewer, shareId);
  expect(await viewer.call(listSharedGarages)).toEqual([]);
  await share(owner, viewer);
  expect(await viewer.call(listSharedGarages)).toHaveLength(1);
});

test('the viewer may leave, and nobody else can end or reuse a share', async () => {
  const [owner, viewer, stranger] = await users(3);
  const shared = await share(owner, viewer);
  expect(await outcomeOf(stranger.call(endShare, shared))).toBe('not_found');
  expect(await outcomeOf(share(stranger, viewer, shared.params.shareId))).toBe('not_found');

  await viewer.call(endShare, shared);
  expect(await owner.call(listShares)).toEqual([]);
});

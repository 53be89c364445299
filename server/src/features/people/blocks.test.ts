import { randomUUID } from 'node:crypto';
import { directRoomIdOf } from '@garage/core/chat/rooms';
import { blockPerson, unblockPerson } from '@garage/core/community/people';
import { acceptHelpRequest, getHelpRequest, withdrawHelp } from '@garage/core/help/contracts';
import { createPin, getPin } from '@garage/core/pins/contracts';
import { say } from '../../../../dev/conversations.ts';
import { addVehicle } from '../../../../dev/records.ts';
import { offer, share } from '../../../../test/support/handovers.ts';
import { about, askForHelp, helperAt } from '../../../../test/support/help.ts';
import { outcomeOf, serverForTests } from '../../../../test/support/jestServer.ts';
import { TBILISI } from '../../../../test/support/workshop.ts';

const server = serverForTests();
const block = (user, { id }) => user.call(blockPerson, { params: { personId: id } });

async function blockedPair() {
  const [user, pest] = [await server.signUp(), await server.signUp()];
  await block(user, pest);
  return { user, pest };
}

test('someone who is blocked can send neither a share nor a vehicle, whose pushes cannot be switched off', async () => {
  const { user, pest } = await blockedPair();

  expect(await outcomeOf(share(pest, user))).toBe('unknown_username');
  expect(await outcomeOf(offer(pest, user, await addVehicle(pest)))).toBe('unknown_username');
  expect(await outcomeOf(share(user, pest))).toBe('ok');
});

test('a pin that a block hides from the map does not open by its address', async () => {
  const { user, pest } = await blockedPair();
  const body = { id: randomUUID(), kind: 'community', title: 'Pothole', ...TBILISI };
  await user.call(createPin, { body });

  expect(await outcomeOf(pest.call(getPin, { params: { pinId: body.id } }))).toBe('not_found');
});

test('blocking and unblocking a stranger opens no chat past the daily limit of new ones', async () => {
  const { user, pest } = await blockedPair();
  await user.call(unblockPerson, { params: { personId: pest.id } });

  expect(await outcomeOf(say(user, directRoomIdOf(user.id, pest.id), 'Hello'))).toBe('not_found');
});

test('a helper who has blocked the driver can still withdraw', async () => {
  const [driver, helper] = [await server.signUp(), await helperAt(server, TBILISI)];
  const request = about(await askForHelp(driver, TBILISI));
  await helper.call(acceptHelpRequest, request);
  await block(helper, driver);
  await helper.call(withdrawHelp, request);

  expect(await driver.call(getHelpRequest, request)).toMatchObject({ status: 'open', partner: null });
});

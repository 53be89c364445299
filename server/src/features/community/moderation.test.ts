import { randomUUID } from 'node:crypto';
import { getProfile, requestCode, verifyCode } from '@garage/core/account/contracts';
import { removeMessage } from '@garage/core/chat/contracts';
import { sendReport } from '@garage/core/community/reports';
import { acceptHelpRequest, getHelpRequest } from '@garage/core/help/contracts';
import { createPin, getPin } from '@garage/core/pins/contracts';
import { addCommunity, addDirectChat, say } from '../../../../dev/conversations.ts';
import { admin } from '../../../../test/support/admin.ts';
import { overhear, until } from '../../../../test/support/chatSocket.ts';
import { about, askForHelp, helperAt, lonelySpot, noticesOf } from '../../../../test/support/help.ts';
import { outcomeOf, serverForTests } from '../../../../test/support/jestServer.ts';
import { listReports, settleReport } from './moderation.ts';

const server = serverForTests();
const users = (count) => Promise.all(Array.from({ length: count }, () => server.signUp()));
const report = (user, kind, { id }, note = '') =>
  user.call(sendReport, { body: { id: randomUUID(), kind, subjectId: id, reason: 'spam', note } });
const openReportsOf = async ({ id }) =>
  (await listReports(server.context, { settled: false })).filter(({ subjectId }) => subjectId === id);

test('an operator reads the reports of a message and removes it, which settles them all', async () => {
  const [spammer, ...readers] = await users(3);
  const message = await say(spammer, (await addCommunity(spammer, readers)).roomId, 'Buy now\u001b[2J\nReport 99');
  for (const reader of [...readers, ...readers]) await report(reader, 'message', message, 'Every day');
  const live = await overhear(server.url, readers[0]);

  const { output } = await admin(server, 'reports');
  const numbers = Array.from(output.matchAll(/^Report (\d+)/gm), ([, number]) => number);
  expect(numbers).toHaveLength(2);
  expect(output).toContain(`message of @${spammer.username}, for spam, from @${readers[0].username}`);
  expect(output).toContain(String.raw`"Buy now\u001b[2J\nReport 99"`);

  expect(await admin(server, 'reports', 'remove', numbers[0])).toEqual({
    failed: false,
    output: 'Reports settled as removed: 2\n',
  });
  await until(() => live.heard.some(({ isRemoved }) => isRemoved));
  await expect(settleReport(server.context, Number(numbers[1]), 'dismissed')).rejects.toThrow('No open report');
});

test('only a message that one can see can be reported, and the report outlives its removal', async () => {
  const [sender, reader, outsider] = await users(3);
  const message = await say(sender, await addDirectChat(sender, reader), 'Threat');
  expect(await outcomeOf(report(outsider, 'message', message))).toBe('not_found');

  await report(reader, 'message', message);
  await sender.call(removeMessage, { params: { messageId: message.id } });
  expect(await openReportsOf(message)).toMatchObject([{ excerpt: 'Threat' }]);
});

test('a dismissed report leaves a pin, and an upheld one removes a pin or resets a name', async () => {
  const [author, reader] = await users(2);
  const pin = await author.call(createPin, {
    body: { id: randomUUID(), kind: 'community', title: 'Advert', note: '', lat: 41.7, lng: 44.8 },
  });
  async function settle(kind, subject, outcome) {
    await report(reader, kind, subject);
    await settleReport(server.context, (await openReportsOf(subject))[0].number, outcome);
  }
  const readPin = () => outcomeOf(reader.call(getPin, { params: { pinId: pin.id } }));

  await settle('pin', pin, 'dismissed');
  expect(await readPin()).toBe('ok');
  await settle('pin', pin, 'removed');
  expect(await readPin()).toBe('not_found');
  await settle('profile', author, 'removed');
  expect((await author.call(getProfile)).username).toMatch(/^driver\d+$/);
});

test('a suspended account loses its sessions and cannot sign in until it is reinstated', async () => {
  const user = await server.signUp();
  const { email } = user;
  async function signIn() {
    await user.call(requestCode, { body: { email } });
    return outcomeOf(user.call(verifyCode, { body: { email, code: server.mailer.lastCode(email) } }));
  }

  expect(await admin(server, 'suspend', `@${user.username}`)).toMatchObject({ failed: false });
  expect(await outcomeOf(user.call(getProfile))).toBe('unauthorized');
  expect(await signIn()).toBe('account_suspended');

  await admin(server, 'reinstate', user.username);
  expect(await signIn()).toBe('ok');
});

test('suspending a helper reopens the request, and suspending its sender releases the next helper', async () => {
  const spot = lonelySpot();
  const [driver, first, next] = await Promise.all([1, 2, 3].map(() => helperAt(server, spot)));
  const request = about(await askForHelp(driver, spot));

  await first.call(acceptHelpRequest, request);
  await admin(server, 'suspend', first.username);
  expect(await driver.call(getHelpRequest, request)).toMatchObject({ status: 'open', reached: 1, partner: null });
  expect(await noticesOf(driver)).toEqual(['Your helper cannot come']);

  await next.call(acceptHelpRequest, request);
  await admin(server, 'suspend', driver.username);
  expect(await next.call(getHelpRequest, request)).toMatchObject({ status: 'cancelled' });
  expect(await noticesOf(next)).toEqual(['The help request was cancelled']);
});

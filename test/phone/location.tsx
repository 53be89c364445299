import { screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { listMessages } from '@garage/core/chat/contracts';
import { HOUR_MS } from '@garage/core/measures/time';
import { addDirectChat } from '../../dev/conversations.ts';
import { launch, signUp, tap } from './support/app.tsx';
import { phone } from './support/phone.ts';

const WARNING = /^Your position was last found 3 hours ago/;

async function readySms() {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValueOnce(true);
  await tap('Send by SMS');
  return decodeURIComponent(openURL.mock.lastCall[0]);
}

test('SOS tells the age of a cached or lost position, and of no live one', async () => {
  phone.cachedAt = Date.now() - 3 * HOUR_MS;
  await launch(null, '/sos');
  await screen.findByText(WARNING);
  expect(await readySms()).toMatch(/41\.71510, 44\.78710.*found 3 hours ago/s);

  phone.cachedAt = null;
  await waitFor(() => expect(screen.queryAllByText(WARNING).length).toBe(0));
  expect(await readySms()).not.toContain('last known');

  phone.position = null;
  const { now } = Date;
  Date.now = () => now() + 3 * HOUR_MS;
  await screen.findByText(WARNING).finally(() => (Date.now = now));
  expect(screen.getByText('41.71510, 44.78710')).toBeVisible();
});

test('a help request warns of a cached position', async () => {
  phone.cachedAt = Date.now() - 3 * HOUR_MS;
  await launch(await signUp(), '/help/request');
  expect(await screen.findByText(WARNING)).toBeVisible();
});

test('a cached position reaches a chat with its age', async () => {
  const [driver, friend] = [await signUp(), await signUp()];
  const roomId = await addDirectChat(driver, friend);
  phone.cachedAt = Date.now() - 3 * HOUR_MS;
  await launch(driver, `/chat/${roomId}`);
  await tap('Share your location');
  await screen.findByText(WARNING);
  await tap('Send location');
  await waitFor(async () =>
    expect((await friend.call(listMessages, { params: { roomId }, query: {} })).messages).toMatchObject([
      { location: phone.position, text: expect.stringContaining('found 3 hours ago') },
    ]),
  );
});

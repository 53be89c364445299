import { screen, waitFor } from '@testing-library/react-native';
import { listConversations, listMessages } from '@garage/core/chat/contracts';
import { addDirectChat, say } from '../../dev/conversations.ts';
import { launch, signUp, tap, type } from './support/app.tsx';
import { phone } from './support/phone.ts';

test('a driver opens an unread chat, answers with words and a location, and gets the reply live', async () => {
  const [driver, friend] = [await signUp(), await signUp()];
  const roomId = await addDirectChat(friend, driver);
  await say(friend, roomId, 'Where are you?');
  phone.notificationsAllowed = null;
  await launch(driver, '/community');
  await screen.findAllByLabelText('1 unread message');
  await tap(/Where are you/);

  await type({ Message: 'At the pump' });
  await tap('Send');
  await waitFor(() => expect(phone.notificationsAllowed).toBe(true));
  await tap('Share your location');
  await screen.findByText(/Accurate to/);
  await tap('Send location');
  await waitFor(async () =>
    expect((await friend.call(listMessages, { params: { roomId }, query: {} })).messages).toMatchObject([
      { location: phone.position },
      { text: 'At the pump' },
      { text: 'Where are you?' },
    ]),
  );

  await say(friend, roomId, 'Five minutes');
  expect(await screen.findByText('Five minutes')).toBeVisible();
  await waitFor(async () => expect(await driver.call(listConversations)).toMatchObject([{ unread: 0 }]));
});

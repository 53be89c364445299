import type { Page } from '@playwright/test';
import { addDirectChat, say } from '../../dev/conversations.ts';
import { button, field, fill, goOffline, goOnline, link, text } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

test.use({ serviceWorkers: 'allow' });

const bubble = (page: Page, words: string) => page.getByRole('log').getByText(words, { exact: true });

async function write(page: Page, words: string) {
  await field(page, 'Message').fill(words);
  await button(page, 'Send').click();
}

test('two drivers become friends, chat, share a location, and one blocks the other', async ({ server, open }) => {
  const first = await open(await server.signUp('first'), {
    path: '/community?tab=friends',
    at: { lat: 41.7151, lng: 44.7871 },
  });
  await button(first, 'Add your first friend').click();
  await fill(first, { Username: (await server.signUp('second')).username });
  await button(first, 'Send request').click();
  await expect(text(first, 'Request sent')).toBeVisible();

  const second = await open(await server.signUp('second'), { path: '/community' });
  await second.getByRole('tab', { name: 'Friends · 1' }).click();
  await button(second, 'Accept first').click();
  await expect(button(second, 'Write to first')).toBeVisible();
  await second.getByRole('tab', { name: 'Chats' }).click();

  await link(first, /^second/).click();
  await button(first, 'Write a message').click();
  await write(first, 'I am at the station');
  await button(first, 'Share your location').click();
  await button(first, 'Send location').click();

  await expect(link(second, /^Community.*2 unread messages/)).toBeVisible();
  await link(second, /^first.*2 unread messages/).click();
  await expect(bubble(second, 'New messages')).toBeVisible();
  await expect(bubble(second, '41.71510, 44.78710')).toBeVisible();
  await expect(button(second, 'Directions to first')).toBeVisible();
  await write(second, 'On my way');
  await expect(bubble(first, 'On my way')).toBeVisible();
  await button(second, 'Back').click();
  await expect(link(second, /You: On my way$/)).toBeVisible();

  await link(first, 'View profile').click();
  await button(first, 'Block').click();
  await button(first.getByRole('dialog'), 'Block').click();
  await expect(button(first, 'Unblock')).toBeVisible();
  await second.reload();
  await expect(text(second, 'No chats yet')).toBeVisible();
});

test('a driver founds a community, another finds it, and its admin removes a message and a member', async ({
  server,
  open,
}) => {
  const admin = await open(await server.signUp('founder'), {
    path: '/community',
    viewport: { width: 1280, height: 800 },
  });
  await link(admin, 'Create a community').click();
  await fill(admin, { Name: 'Prius club', Description: 'Hybrids in Tbilisi' });
  await button(admin, 'Create').click();
  await link(admin, 'Open chat').click();
  await field(admin, 'Message').fill('Welcome');
  await admin.keyboard.press('Enter');

  const member = await open(await server.signUp('newcomer'), { path: '/community?tab=communities' });
  await fill(member, { 'Search communities': 'hybrid' });
  await link(member, /^Prius club/).click();
  await button(member, 'Join').click();
  await link(member, 'Open chat').click();
  await expect(bubble(member, 'Welcome')).toBeVisible();
  await write(member, 'Cheap watches');

  await bubble(admin, 'Cheap watches').click();
  await link(admin, 'Report').click();
  await admin.getByRole('radio', { name: 'Spam' }).click();
  await button(admin, 'Send report').click();
  await bubble(admin, 'Cheap watches').click();
  await button(admin, 'Remove').click();
  await button(admin, 'Remove for everyone').click();
  await expect(bubble(member, 'Message removed')).toBeVisible();
  expect(await server.db.selectFrom('reports').select('excerpt').execute()).toEqual([{ excerpt: 'Cheap watches' }]);

  await link(admin, 'About this community').click();
  await button(admin, 'Manage newcomer').click();
  await button(admin, /^Remove from community/).click();
  await expect(text(admin, '1 member')).toBeVisible();
  await button(member, 'Back').click();
  await button(member, 'Join').click();
  await expect(text(member, /An admin removed you/)).toBeVisible();

  await button(admin, 'Leave community').click();
  await button(admin, 'Leave').click();
  await expect(text(admin, 'No communities to discover')).toBeVisible();
});

test('older pages load, and an unsent message survives a restart while missed ones are fetched', async ({
  server,
  open,
}) => {
  const [driver, friend] = [await server.signUp(), await server.signUp()];
  const roomId = await addDirectChat(driver, friend);
  for (let line = 1; line <= 55; line++) await say(friend, roomId, `Line ${line}`);
  // About what a keyboard leaves of a phone.
  const page = await open(driver, { path: `/chat/${roomId}`, viewport: { width: 360, height: 420 } });
  await expect(bubble(page, 'Line 55')).toBeInViewport();
  await expect(button(page, 'Send')).toBeInViewport();

  await bubble(page, 'Line 55').hover();
  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(bubble(page, 'Line 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await button(page, 'Go to the newest message').click();
  await expect(bubble(page, 'Line 55')).toBeInViewport();

  await goOffline(page);
  await write(page, 'From the tunnel');
  await field(page, 'Message').fill('Half a thought');
  await expect(text(page, 'Not sent')).toBeVisible();
  await page.reload();
  await expect(text(page, /You are offline|cannot be reached/)).toBeVisible();
  await expect(bubble(page, 'From the tunnel')).toBeVisible();
  await expect(field(page, 'Message')).toHaveValue('Half a thought');

  await say(friend, roomId, 'While you were away');
  await goOnline(page);
  await expect(bubble(page, 'While you were away')).toBeVisible();
  await page.goto('/profile');
  await button(page, 'Sign out').click();
  await expect(page.getByRole('dialog')).toContainText('1 message was not sent and will be lost.');
  await page.goto(`/chat/${roomId}`);
  await button(page, 'Retry sending').click();
  await expect
    .poll(() => server.db.selectFrom('messages').select('text').where('senderId', '=', driver.id).execute())
    .toEqual([{ text: 'From the tunnel' }]);
  await expect(bubble(page, 'From the tunnel')).toHaveCount(1);
  await expect(button(page, 'Retry sending')).toBeHidden();
});

import { randomUUID } from 'node:crypto';
import { blockPerson } from '@garage/core/community/people';
import { getEvent, listEvents, setRsvp } from '@garage/core/community/events/contracts';
import { DAY_MS, HOUR_MS, instantAfter } from '@garage/core/measures/time';
import { getInbox, registerPushToken } from '@garage/core/notifications/contracts';
import { createPin, deletePin } from '@garage/core/pins/contracts';
import { outcomeOf, race, serverForTests } from '../../../../../test/support/jestServer.ts';

const server = serverForTests();
const TBILISI = { lat: 41.7151, lng: 44.7871 };
const BATUMI = { lat: 41.6469, lng: 41.6301 };

// Whatever an earlier test announced is over.
beforeEach(() => server.clock.advance(2 * DAY_MS));

async function announce(host, title, inHours, more = {}) {
  const startsAt = instantAfter(server.clock.now(), inHours * HOUR_MS);
  const times = { startsAt, endsAt: instantAfter(startsAt, 2 * HOUR_MS) };
  const { id } = await host.call(createPin, {
    body: { id: randomUUID(), kind: 'event', title, ...TBILISI, ...times, ...more },
  });
  return { params: { pinId: id } };
}

const rsvp = (user, event, isGoing = true) => user.call(setRsvp, { ...event, body: { isGoing } });
const titlesFor = async (user, query = TBILISI) => (await user.call(listEvents, { query })).map(({ title }) => title);

test('the list holds what is nearby and what you go to, soonest first, until it ends', async () => {
  const [host, guest] = [await server.signUp(), await server.signUp()];
  await announce(host, 'Later', 20, { kind: 'meetup' });
  await announce(host, 'Sooner', 1);
  const far = await announce(host, 'Far', 10, BATUMI);
  const pothole = await announce(host, 'Pothole', 0, { kind: 'community' });

  expect(await titlesFor(guest)).toEqual(['Sooner', 'Later']);
  expect(await titlesFor(guest, {})).toEqual(['Sooner', 'Far', 'Later']);
  expect(await outcomeOf(rsvp(guest, pothole))).toBe('not_found');

  await rsvp(guest, far);
  server.clock.advance(4 * HOUR_MS);
  expect(await titlesFor(guest)).toEqual(['Far', 'Later']);
  expect(await titlesFor(host)).toEqual(['Far', 'Later']);
});

test('a guest counts once however often they answer, and can take it back', async () => {
  const [host, guest] = [await server.signUp(), await server.signUp()];
  const event = await announce(host, 'Coffee', 5);

  expect(await race(5, () => rsvp(guest, event))).toEqual({ ok: 5 });
  expect(await host.call(getEvent, event)).toMatchObject({ going: 1, isGoing: false, guests: [{ id: guest.id }] });

  await rsvp(guest, event, false);
  expect(await guest.call(getEvent, event)).toMatchObject({ going: 0, isGoing: false, guests: [] });
});

test('a guest is reminded once, in the last hour', async () => {
  const [host, guest] = [await server.signUp(), await server.signUp()];
  await guest.call(registerPushToken, { body: { token: guest.id } });
  const event = await announce(host, 'Track day', 3);
  await rsvp(guest, event);
  const remind = () => server.context.jobs.run('remind-guests');

  await remind();
  expect(await guest.call(getInbox)).toEqual([]);

  server.clock.advance(2.5 * HOUR_MS);
  await Promise.all([remind(), remind()]);
  await server.context.jobs.drain();
  expect(server.notifier.sent).toMatchObject([
    { token: guest.id, title: 'Track day', body: 'Starts in 30 minutes.', route: `/events/${event.params.pinId}` },
  ]);
});

test('guests hear of a cancellation, but not of a finished event being removed', async () => {
  const [host, guest] = [await server.signUp(), await server.signUp()];
  const [over, coming] = [await announce(host, 'Over', 1), await announce(host, 'Coming', 30)];
  await Promise.all([rsvp(guest, over), rsvp(guest, coming), rsvp(host, coming)]);
  server.clock.advance(4 * HOUR_MS);

  await host.call(deletePin, over);
  await host.call(deletePin, coming);
  const cancellations = (await guest.call(getInbox)).filter(({ title }) => title.startsWith('Cancelled'));
  expect(cancellations).toMatchObject([{ topic: 'events', title: 'Cancelled: Coming' }]);
  expect(await host.call(getInbox)).toEqual([]);
});

test('people who have blocked each other do not see each other’s events or attendance', async () => {
  const [host, guest, pest] = [await server.signUp(), await server.signUp(), await server.signUp()];
  const [open, own] = [await announce(host, 'Open', 5), await announce(guest, 'Own', 6)];
  await rsvp(guest, open);
  await guest.call(blockPerson, { params: { personId: pest.id } });

  expect(await titlesFor(pest)).toEqual(['Open']);
  expect(await outcomeOf(rsvp(pest, own))).toBe('not_found');
  expect((await pest.call(getEvent, open)).guests).toEqual([]);
});

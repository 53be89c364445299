import { randomUUID } from 'node:crypto';
import * as booking from '@garage/core/booking/contracts';
import { distanceBetween } from '@garage/core/measures/geo';
import { getInbox } from '@garage/core/notifications/contracts';
import * as contracts from '@garage/core/providers/contracts';
import { PROVIDER_KINDS } from '@garage/core/providers/listing';
import { importSampleProviders } from '../../../../dev/samples/providers.ts';
import { admin } from '../../../../test/support/admin.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';
import { LISTING, newCustomer, openWorkshop, TBILISI } from '../../../../test/support/workshop.ts';
import { approveClaim, rejectClaim } from './claims.ts';
import { importedId } from './importing/entry.ts';
import { removeListing } from './listings.ts';
import { removeMember } from './members.ts';

const server = serverForTests();
let driver;

beforeAll(async () => {
  await importSampleProviders(server.context);
  driver = await server.signUp();
});

const search = async (typed) =>
  (await driver.call(contracts.listProviders, { query: { ...TBILISI, kind: 'workshop', search: typed } })).map(
    ({ name }) => name,
  );

test.each(PROVIDER_KINDS)('listings of the kind %s come nearest first', async (kind) => {
  const all = await server.db.selectFrom('providers').selectAll().where('kind', '=', kind).execute();
  const nearest = all.toSorted((a, b) => distanceBetween(TBILISI, a) - distanceBetween(TBILISI, b)).slice(0, 10);
  const listed = await driver.call(contracts.listProviders, { query: { ...TBILISI, kind, limit: 10 } });

  expect(listed.map(({ id }) => id)).toEqual(nearest.map(({ id }) => id));
  expect(listed[9].distanceM).toBeCloseTo(distanceBetween(TBILISI, nearest[9]));
  expect(listed.every(({ source, isBookable }) => source === 'sample' && !isBookable)).toBe(true);
});

test('search takes either alphabet, and no wildcards', async () => {
  for (const typed of ['ზუგდიდი', 'zugd', 'Зугдиди', 'ავტო zugdidi']) {
    expect(await search(typed)).toEqual(['Sample Auto Service Zugdidi']);
  }
  for (const typed of ['%', '_', "'; --", '\\']) expect(await search(typed)).toEqual([]);
});

test.each([
  ['Vladikavkaz', 43.0241, 44.6819, false],
  ['Hopa', 41.3903, 41.4194, false],
  ['Batumi', 41.6168, 41.6367, true],
  ['Sarpi', 41.5211, 41.5481, true],
  ['Stepantsminda', 42.6571, 44.6433, true],
])('fuel prices follow the border at %s', async (_, lat, lng, isInGeorgia) => {
  const answer = await driver.call(contracts.getFuelPrices, { query: { lat, lng, grade: 'regular' } });
  expect([answer.isInGeorgia, answer.stations.length > 0]).toEqual([isInGeorgia, isInGeorgia]);
});

test('stations come by price, then by distance', async () => {
  const { stations } = await driver.call(contracts.getFuelPrices, { query: { ...TBILISI, grade: 'regular' } });
  expect(stations[0]).toMatchObject({ address: 'Gldani, Tbilisi', priceMinor: 372, isChainPrice: false });
  expect(stations).toEqual(stations.toSorted((a, b) => a.priceMinor - b.priceMinor || a.distanceM - b.distanceM));
});

test('an operator sees a claim, approves it, and can revoke it', async () => {
  const user = await server.signUp();
  const params = { providerId: importedId('sample/workshop-vake') };
  const body = { id: randomUUID(), evidence: 'Ring the number on the sign\u001b[2J' };
  expect(await race(3, () => user.call(contracts.claimListing, { params, body }))).toEqual({ ok: 3 });
  const again = () => outcomeOf(user.call(contracts.claimListing, { params, body: { ...body, id: randomUUID() } }));
  expect(await again()).toBe('already_claimed');

  const { output } = await admin(server, 'claims');
  for (const shown of [body.id, user.email, 'Ring the number', 'Vake']) expect(output).toContain(shown);
  expect(output).not.toContain('\u001b');

  expect(await admin(server, 'claims', 'approve', body.id)).toMatchObject({ failed: false });
  expect(await user.call(contracts.getMyBusiness)).toMatchObject({ listings: [{ isBookable: true }], claims: [] });
  expect(await again()).toBe('already_claimed');

  await admin(server, 'listings', 'revoke', params.providerId, user.username);
  expect(await user.call(contracts.getProvider, { params })).toMatchObject({ isMine: false, isBookable: false });
});

test('a proposed listing is not public, and its rejection says why', async () => {
  const user = await server.signUp();
  const id = randomUUID();
  await user.call(contracts.proposeListing, { body: { ...LISTING, name: 'Phantom Garage', id, evidence: 'Trust me' } });
  await driver.call(contracts.withdrawClaim, { params: { claimId: id } });
  await rejectClaim(server.context, id, 'Nobody answers the phone');

  expect(await search('phantom')).toEqual([]);
  expect((await user.call(contracts.getMyBusiness)).claims).toMatchObject([
    { id, name: 'Phantom Garage', status: 'rejected', reason: 'Nobody answers the phone' },
  ]);
  await expect(approveClaim(server.context, id)).rejects.toThrow('is waiting');
});

test('a listing with no members can be removed, and is then neither found nor claimed', async () => {
  const { member, providerId } = await openWorkshop(server, { name: 'Shuttered Motors' });
  const params = { providerId };
  const claim = () => driver.call(contracts.claimListing, { params, body: { id: randomUUID(), evidence: 'Mine' } });
  await claim();
  await expect(removeListing(server.db, providerId)).rejects.toThrow('has members');
  expect(await search('shuttered')).toEqual(['Shuttered Motors']);

  await removeMember(server.db, member.id, providerId);
  await removeListing(server.db, providerId);
  expect(await search('shuttered')).toEqual([]);
  expect(await outcomeOf(driver.call(contracts.getProvider, { params }))).toBe('not_found');
  expect(await outcomeOf(claim())).toBe('not_found');
  expect((await driver.call(contracts.getMyBusiness)).claims).toEqual([]);
});

test("a removed listing's past visits stay, and its coming ones are cancelled", async () => {
  server.clock.set('2027-03-01T05:00:00Z');
  const [closed, rival, customer] = [await openWorkshop(server), await openWorkshop(server), await newCustomer(server)];
  const { member, providerId } = closed;
  const visits = [
    await customer.book(closed, '2027-03-01T08:00:00Z'),
    await customer.book(closed, '2027-03-09T08:00:00Z'),
  ];
  await customer.book(rival, '2027-03-10T08:00:00Z');
  for (const params of visits) await member.call(booking.confirmVisit, { params });
  server.clock.set('2027-03-02T05:00:00Z');
  const work = { title: 'Oil', odometerKm: 81_000, costMinor: 9000, currency: 'GEL', notes: '' };
  await member.call(booking.completeVisit, { params: visits[0], body: work });

  await removeMember(server.db, member.id, providerId);
  await removeListing(server.db, providerId);
  await server.context.jobs.run('close-lapsed-visits');
  expect(await customer.call(booking.getAppointments)).toMatchObject({
    upcoming: [{ provider: { id: rival.providerId, isListed: true } }],
    past: [{ status: 'cancelled' }, { status: 'completed', provider: { name: LISTING.name, isListed: false } }],
  });
  expect((await customer.call(getInbox))[0].title).toBe('A visit was cancelled');
});

test("revoking a listing's last member cancels its coming visits, and tells their customers", async () => {
  server.clock.set('2027-03-01T05:00:00Z');
  const [workshop, customer] = [await openWorkshop(server), await newCustomer(server)];
  await customer.book(workshop, '2027-03-09T08:00:00Z');

  await removeMember(server.db, workshop.member.id, workshop.providerId);
  await server.context.jobs.run('close-lapsed-visits');
  expect(await customer.call(booking.getAppointments)).toMatchObject({ upcoming: [], past: [{ status: 'cancelled' }] });
  expect(await customer.call(getInbox)).toMatchObject([{ title: 'A visit was cancelled' }]);
});

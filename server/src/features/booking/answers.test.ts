import { randomUUID } from 'node:crypto';
import * as booking from '@garage/core/booking/contracts';
import { getInbox } from '@garage/core/notifications/contracts';
import { claimListing, getProvider, removeService, saveService, updateListing } from '@garage/core/providers/contracts';
import { pushAll } from '../../../../dev/records.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';
import { LISTING, newCustomer, OIL_CHANGE, openWorkshop } from '../../../../test/support/workshop.ts';
import { approveClaim } from '../providers/claims.ts';

const server = serverForTests();
const WORK = { title: 'Oil and filter', odometerKm: 81_000, costMinor: 12_050, currency: 'GEL', notes: '' };
// Already 2 March in Tbilisi.
const SLOT = '2027-03-01T21:00:00.000Z';

beforeEach(() => server.clock.set('2027-03-01T05:00:00Z'));

async function requestedVisit() {
  const [workshop, customer] = [await openWorkshop(server), await newCustomer(server)];
  const { providerId, serviceId, member } = workshop;
  return { workshop, member, customer, params: { providerId, serviceId, ...(await customer.book(workshop, SLOT)) } };
}

const recordsOf = ({ id }) => server.db.selectFrom('serviceRecords').selectAll().where('ownerId', '=', id).execute();

test('completing a confirmed visit writes one workshop-confirmed record, dated on the visit', async () => {
  const { member, customer, params } = await requestedVisit();
  expect(await outcomeOf(member.call(booking.completeVisit, { params, body: WORK }))).toBe('status_changed');
  await member.call(booking.confirmVisit, { params });
  server.clock.set('2027-03-05T05:00:00Z');
  expect(await race(3, () => member.call(booking.completeVisit, { params, body: WORK }))).toEqual({ ok: 3 });

  expect(await recordsOf(customer)).toMatchObject([
    { ...WORK, date: '2027-03-02', origin: 'workshop', workshop: 'Didube Motors', vehicleId: customer.vehicleId },
  ]);
  expect(await customer.call(getInbox)).toMatchObject([
    { title: 'Your visit is complete. How was it?' },
    { title: 'Your visit is confirmed', body: 'Didube Motors · Oil change · March 2, 01:00' },
  ]);
});

test('a visit can be completed after its vehicle and its service were deleted', async () => {
  const { member, customer, params } = await requestedVisit();
  await member.call(booking.confirmVisit, { params });
  await member.call(removeService, { params });
  await pushAll(customer, [{ table: 'vehicles', id: customer.vehicleId, action: 'delete' }]);
  await member.call(booking.completeVisit, { params, body: WORK });

  expect((await customer.call(booking.getAppointments)).past).toMatchObject([
    { status: 'completed', serviceName: 'Oil change', vehicleId: null },
  ]);
});

test('declining tells the customer why, and frees the slot', async () => {
  const { workshop, member, customer, params } = await requestedVisit();
  await member.call(booking.declineVisit, { params, body: { reason: 'The lift is broken' } });
  expect((await customer.call(getInbox))[0].body).toContain('The lift is broken');
  expect(await outcomeOf(customer.book(workshop, SLOT))).toBe('ok');
});

test('only a completed visit can be rated, and it counts once', async () => {
  const { member, customer, params } = await requestedVisit();
  const rate = (stars) => customer.call(booking.rateVisit, { params, body: { stars } });
  await member.call(booking.confirmVisit, { params });
  expect(await outcomeOf(rate(5))).toBe('status_changed');
  expect(await customer.call(getProvider, { params })).toMatchObject({ rating: null, ratingCount: 0 });

  await member.call(booking.completeVisit, { params, body: WORK });
  await race(4, () => rate(2));
  await rate(4);
  expect(await customer.call(getProvider, { params })).toMatchObject({ rating: 4, ratingCount: 1 });
});

test("only a listing's members can act for it, and only the customer for a visit", async () => {
  const { member, customer, params } = await requestedVisit();
  const rival = await openWorkshop(server);
  await rival.member.call(claimListing, { params, body: { id: randomUUID(), evidence: 'Not approved yet' } });

  for (const outsider of [rival.member, customer]) {
    for (const [contract, rest] of [
      [booking.getAgenda, { query: {} }],
      [booking.confirmVisit],
      [booking.declineVisit, { body: { reason: '' } }],
      [booking.completeVisit, { body: WORK }],
      [updateListing, { body: LISTING }],
      [saveService, { body: OIL_CHANGE }],
      [removeService],
    ]) {
      expect([contract.path, await outcomeOf(outsider.call(contract, { params, ...rest }))]).toEqual([
        contract.path,
        'not_found',
      ]);
    }
  }
  const throughOwnListing = { ...params, providerId: rival.providerId };
  expect(await outcomeOf(rival.member.call(saveService, { params: throughOwnListing, body: OIL_CHANGE }))).toBe(
    'not_found',
  );
  await rival.member.call(removeService, { params: throughOwnListing });
  expect((await member.call(getProvider, { params })).catalog).toHaveLength(1);

  expect(await outcomeOf(member.call(booking.cancelVisit, { params }))).toBe('not_found');
  expect(await outcomeOf(member.call(booking.rateVisit, { params, body: { stars: 5 } }))).toBe('not_found');
});

test('members neither book, confirm nor rate their own visits', async () => {
  const { workshop, member, customer, params } = await requestedVisit();
  await member.call(booking.confirmVisit, { params });
  await member.call(booking.completeVisit, { params, body: WORK });
  const second = await customer.book(workshop, SLOT);
  const claim = { id: randomUUID(), evidence: 'I work here now' };
  await customer.call(claimListing, { params, body: claim });
  await approveClaim(server.context, claim.id);

  expect(await outcomeOf(customer.call(booking.rateVisit, { params, body: { stars: 5 } }))).toBe('own_visit');
  for (const user of [customer, member]) {
    expect(await outcomeOf(user.call(booking.confirmVisit, { params: second }))).toBe('own_visit');
  }
  expect(await outcomeOf(customer.book(workshop, '2027-03-03T08:00:00Z'))).toBe('own_visit');
});

import { randomUUID } from 'node:crypto';
import { cancelVisit, confirmVisit, getAgenda, getAppointments, getSlots } from '@garage/core/booking/contracts';
import { getInbox } from '@garage/core/notifications/contracts';
import { saveService } from '@garage/core/providers/contracts';
import { everyDay } from '@garage/core/providers/hours';
import { addVehicle } from '../../../../dev/records.ts';
import { outcomeOf, race, serverForTests } from '../../../../test/support/jestServer.ts';
import { newCustomer, OIL_CHANGE, openWorkshop } from '../../../../test/support/workshop.ts';
import { removeMember } from '../providers/members.ts';
import { cancelOpenBookings } from './cancellation.ts';

const server = serverForTests();

/** On a Monday in Tbilisi. */
const at = (time) => new Date(`2027-03-01T${time}+04:00`).toISOString();
const inboxOf = async (user) => (await user.call(getInbox)).map(({ title }) => title);

beforeEach(() => server.clock.set(at('08:55')));

test('twenty parallel bookings of the last slot give one appointment', async () => {
  const workshop = await openWorkshop(server, { hours: everyDay([{ opens: '12:00', closes: '13:00' }]) });
  const customers = await Promise.all(Array.from({ length: 20 }, () => newCustomer(server)));

  expect(await race(20, (index) => customers[index].book(workshop, at('12:00')))).toEqual({ ok: 1, slot_taken: 19 });
  expect((await workshop.member.call(getAgenda, { params: workshop, query: {} })).requests).toHaveLength(1);
  const { day } = await customers[0].call(getSlots, { params: workshop, query: { serviceId: workshop.serviceId } });
  expect(day).toBe('2027-03-02');

  const withThreeBays = await openWorkshop(server, { bays: 3 });
  expect(await race(20, (index) => customers[index].book(withThreeBays, at('12:00')))).toEqual({
    ok: 3,
    slot_taken: 17,
  });
});

test('the database itself refuses two visits in one bay', async () => {
  const { appointmentId } = await (await newCustomer(server)).book(await openWorkshop(server), at('12:00'));
  const visit = await server.db
    .selectFrom('appointments')
    .selectAll()
    .where('id', '=', appointmentId)
    .executeTakeFirst();
  const overlapping = { ...visit, id: randomUUID(), slotStart: at('12:45'), slotEnd: at('13:45') };
  await expect(server.db.insertInto('appointments').values(overlapping).execute()).rejects.toThrow('one_visit_per_bay');
});

test('a double tap books once, and the workshop hears of it once', async () => {
  const [workshop, customer] = [await openWorkshop(server, { bays: 5 }), await newCustomer(server)];
  const id = randomUUID();
  expect(await race(3, () => customer.book(workshop, at('12:00'), { id }))).toEqual({ ok: 3 });
  expect((await customer.call(getAppointments)).upcoming).toMatchObject([{ status: 'requested' }]);
  expect(await inboxOf(workshop.member)).toEqual(['New booking request', 'Your listing is approved']);
  expect(await outcomeOf((await newCustomer(server)).book(workshop, at('12:00'), { id }))).toBe('not_found');
});

test('a retry that asks for something else is refused, and the first request stands', async () => {
  const [workshop, customer] = [await openWorkshop(server), await newCustomer(server)];
  const [vehicleId, serviceId] = [await addVehicle(customer), randomUUID()];
  await workshop.member.call(saveService, {
    params: { ...workshop, serviceId },
    body: { ...OIL_CHANGE, name: 'Brakes' },
  });
  const params = await customer.book(workshop, at('12:00'));
  const retry = (start, more) => outcomeOf(customer.book(workshop, start, { id: params.appointmentId, ...more }));

  expect(await retry(at('14:00'))).toBe('already_requested');
  for (const change of [{ vehicleId }, { serviceId }, { note: 'It rattles' }])
    expect(await retry(at('12:00'), change)).toBe('already_requested');
  expect(await retry('2027-03-01T08:00:00Z')).toBe('ok');
  expect((await customer.call(getAppointments)).upcoming).toMatchObject([{ slotStart: at('12:00') }]);

  await customer.call(cancelVisit, { params });
  expect(await retry(at('14:00'))).toBe('status_changed');
});

test('a booking needs an hour of notice, a real slot, your own car and a listing with members', async () => {
  const workshop = await openWorkshop(server, { hours: everyDay([{ opens: '09:00', closes: '18:00' }]) });
  const [customer, stranger] = [await newCustomer(server), await newCustomer(server)];
  const attempt = (...rest) => outcomeOf(customer.book(workshop, ...rest));

  expect(await attempt(at('09:45'))).toBe('too_soon');
  expect(await attempt(at('10:07'))).toBe('slot_taken');
  expect(await attempt(at('17:15'))).toBe('slot_taken');
  expect(await attempt('2027-04-01T08:00:00Z')).toBe('too_far_ahead');
  expect(await attempt('9999-12-31T23:00:00Z')).toBe('too_far_ahead');
  expect(await attempt(at('10:00'), { vehicleId: stranger.vehicleId })).toBe('not_found');
  expect(await attempt(at('10:00'), { serviceId: (await openWorkshop(server)).serviceId })).toBe('not_found');
  expect(await attempt('2027-03-01T06:00:00Z')).toBe('ok');

  await removeMember(server.db, workshop.member.id, workshop.providerId);
  expect(await attempt(at('14:00'))).toBe('not_bookable');
});

test('cancelling frees the slot, but is refused within two hours of it', async () => {
  const [workshop, customer] = [await openWorkshop(server), await newCustomer(server)];
  await customer.call(cancelVisit, { params: await customer.book(workshop, at('11:00')) });
  expect(await inboxOf(workshop.member)).toContain('A visit was cancelled');

  const params = await customer.book(workshop, at('11:00'));
  server.clock.set(at('09:01'));
  expect(await outcomeOf(customer.call(cancelVisit, { params }))).toBe('too_late_to_cancel');
  expect(await customer.call(getAppointments)).toMatchObject({
    upcoming: [{ status: 'requested', canCancel: false }],
    past: [{ status: 'cancelled' }],
  });
});

test('a request still unanswered at its slot is declined, and no longer holds its bay', async () => {
  const workshop = await openWorkshop(server, {}, { ...OIL_CHANGE, durationMin: 480 });
  const [customer, next] = [await newCustomer(server), await newCustomer(server)];
  const params = await customer.book(workshop, at('10:00'));
  server.clock.set(at('10:00'));

  expect(await customer.call(getAppointments)).toMatchObject({ upcoming: [], past: [{ status: 'declined' }] });
  expect(await outcomeOf(workshop.member.call(confirmVisit, { params }))).toBe('status_changed');
  await next.book(workshop, at('12:00'));
  server.clock.set(at('12:00'));
  await server.context.jobs.run('close-lapsed-visits');
  for (const user of [customer, next]) expect(await inboxOf(user)).toEqual(['Your visit was declined']);
});

test('handing a car on cancels its open visits, however soon they are', async () => {
  const [workshop, customer] = [await openWorkshop(server), await newCustomer(server)];
  await customer.book(workshop, at('10:00'));
  await server.db.transaction().execute((trx) => cancelOpenBookings(server.context, trx, customer.vehicleId));

  expect((await customer.call(getAppointments)).past).toMatchObject([{ status: 'cancelled' }]);
  for (const user of [customer, workshop.member]) expect(await inboxOf(user)).toContain('A visit was cancelled');
});

test("a deleted account's visit is cancelled, and keeps nothing that tells whose it was", async () => {
  const [workshop, customer] = [await openWorkshop(server), await newCustomer(server)];
  await customer.book(workshop, at('12:00'), { note: 'Ring me first' });
  await server.db.deleteFrom('profiles').where('id', '=', customer.id).execute();

  const { visits } = await workshop.member.call(getAgenda, { params: workshop, query: {} });
  expect(visits).toMatchObject([{ status: 'cancelled', customer: null, plate: '', note: '' }]);
  expect(await outcomeOf((await newCustomer(server)).book(workshop, at('12:00')))).toBe('ok');
});

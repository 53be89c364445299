import { getAppointments } from '@garage/core/booking/contracts';
import { localMoment } from '@garage/core/measures/localTime';
import { addVehicle } from '../../dev/records.ts';
import { newCustomer, openWorkshop } from '../support/workshop.ts';
import { button, field, fill, link, text, today } from './support/actions.ts';
import { expect, test } from './support/fixtures.ts';

const radio = (page, name) => page.getByRole('radio', { name, exact: true });

/** Sets the server's clock to 09:00, and gives the times of that day. */
function startTheDay(server) {
  const day = today();
  const at = (time) => new Date(localMoment(day, time)).toISOString();
  server.clock.set(at('09:00'));
  return at;
}

test('acceptance 10: a booking 1 hour 30 minutes away cannot be cancelled', async ({ server, open }) => {
  const at = startTheDay(server);
  const [workshop, customer] = [await openWorkshop(server), await newCustomer(server)];
  await customer.book(workshop, at('15:00'));
  const page = await open(customer, { path: `/providers/${workshop.providerId}` });

  await link(page, 'Book').click();
  await radio(page, '10:30').click();
  await expect(radio(page, '09:45').or(radio(page, '15:00'))).toHaveCount(0);
  await expect(text(page, 'so it cannot be cancelled')).toBeVisible();
  await button(page, 'Request booking').click();

  await button(page, 'Cancel').first().click();
  await expect(page.getByRole('alert')).toContainText('cannot be cancelled less than 2 hours before');
  await button(page, 'Cancel').last().click();
  await button(page, 'Cancel visit').click();
  await expect(text(page, 'The visit is cancelled.')).toBeVisible();
  expect(await customer.call(getAppointments)).toMatchObject({
    upcoming: [{ slotStart: at('10:30'), status: 'requested' }],
    past: [{ slotStart: at('15:00'), status: 'cancelled' }],
  });
});

test('a whole visit: book, confirm, complete, see the record, rate', async ({ server, open }) => {
  const at = startTheDay(server);
  const [workshop, customer] = [await openWorkshop(server), await newCustomer(server)];
  const vehicleId = await addVehicle(customer, { make: 'Ford', model: 'Fusion', distanceUnit: 'mi' });
  const note = 'ძრავი knocks & smokes (50%25, 100%?) #1 + <b>cold</b>\nWorse uphill';
  const page = await open(customer, {
    path: `/providers?kind=workshop&vehicleId=${vehicleId}&note=${encodeURIComponent(note)}`,
  });

  await link(page, /^Didube Motors/).click();
  await link(page, /^Oil change/).click();
  await expect(field(page, 'Note')).toHaveValue(note);
  await radio(page, '12:00').click();
  await button(page, 'Request booking').click();
  await expect(text(page, 'Requested')).toBeVisible();

  await customer.book(workshop, at('16:00'));
  const desk = await open(workshop.member, { path: '/business' });
  await link(desk, /^Agenda/).click();
  await expect(text(desk, '<b>cold</b>')).toBeVisible();
  await button(desk, 'Decline').last().click();
  await fill(desk, { Reason: 'We close early today' });
  await button(desk, 'Decline visit').click();
  await expect(button(desk, 'Confirm')).toHaveCount(1);
  await button(desk, 'Confirm').click();
  await link(desk, 'Complete').click();
  await fill(desk, { 'Work done': 'Oil and filter', Odometer: '45,004', Price: '120,5' });
  await button(desk, 'Complete visit').click();
  await expect(text(desk, 'Completed')).toBeVisible();

  await page.reload();
  await page.getByRole('tab', { name: 'Past' }).click();
  await expect(text(page, 'We close early today')).toBeVisible();
  await link(page, 'See the service record').click();
  for (const shown of ['Oil and filter', /45,004/, /120\.50/]) await expect(text(page, shown)).toBeVisible();
  await button(page, 'Back').click();
  await radio(page, '4 stars').click();
  await expect(radio(page, '4 stars')).toBeChecked();
  await link(page, /^Didube Motors/)
    .first()
    .click();
  await expect(page.getByRole('img', { name: 'Rated 4.0 after 1 visit' })).toBeVisible();
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { pullChanges } from '@garage/core/garage/contracts';
import { previewImport } from '@garage/core/imports/contracts';
import { addDays, dayOf } from '@garage/core/measures/days';
import { pickAnyFile } from '../../app/src/platform/files/anyFile';
import { newId } from '../../app/src/platform/ids';
import { addVehicle } from '../../dev/records.ts';
import { launch, mailedCode, signUp, tap, type } from './support/app.tsx';
import { phone } from './support/phone.ts';

const today = dayOf(new Date());
const onServer = async (owner) => (await owner.call(pullChanges, { query: {} })).rows;

test('a new driver signs in, with the token kept in secure storage, and adds a car', async () => {
  const email = `${newId()}@example.com`;
  await launch(null);
  await type({ Email: email });
  await tap('Send code');
  await screen.findByLabelText('Code');
  await type({ Code: await mailedCode(email) });
  await tap('Sign in');

  await tap('Add vehicle');
  await type({ Make: 'Toyota', Model: 'Aqua', Year: '2015' });
  await tap('Save');

  expect(await screen.findByText('2015 Toyota Aqua')).toBeVisible();
  expect(await screen.findByText('Everything is synced')).toBeVisible();
  expect(phone.keychain.get('session')).toContain('"token":"ey');
});

test('a fill-up from the garage card gives the consumption and reaches the server', async () => {
  const owner = await signUp();
  await addVehicle(owner, {}, { fuelLogs: [{ odometerKm: 10_000 }] });
  await launch(owner);

  await tap('Add fill-up');
  await type({ Litres: '40', Odometer: '10500', 'Total price': '150' });
  await tap('Save');

  expect(await screen.findByText('8.0 L/100 km')).toBeVisible();
  await waitFor(async () => expect((await onServer(owner)).fuelLogs).toHaveLength(2));
});

test('the soonest 60 reminders are scheduled for 09:00, until their toggle is switched off', async () => {
  const owner = await signUp();
  const reminders = Array.from({ length: 70 }, (_, index) => ({
    title: `Job ${index + 1}`,
    dueDate: addDays(today, index + 1),
  }));
  const vehicleId = await addVehicle(owner, {}, { reminders });
  await launch(owner, '/profile/notifications');

  await waitFor(() => expect(phone.scheduled).toHaveLength(60));
  expect(phone.scheduled[0]).toMatchObject({
    content: { title: 'Job 1', data: { route: `/vehicles/${vehicleId}?tab=reminders` } },
    trigger: { date: new Date(`${addDays(today, 1)}T09:00:00`) },
  });
  expect([...phone.channels]).toEqual(Platform.OS === 'android' ? [phone.scheduled[0].trigger.channelId] : []);

  await fireEvent(await screen.findByLabelText('Reminders'), 'valueChange', false);
  await waitFor(() => expect(phone.scheduled).toEqual([]));
});

test('a refused camera leads to the settings, and a photographed document is kept until signing out', async () => {
  const owner = await signUp();
  await addVehicle(owner);
  await launch(owner);
  await tap(/Toyota Camry/);
  await tap('Documents');
  await tap('Add document');
  await tap('Take photo');
  expect(await screen.findByText('Open settings')).toBeVisible();

  phone.photo = Uint8Array.from(
    process.getBuiltinModule('node:fs').readFileSync(`${__dirname}/../../app/assets/icon.png`),
  );
  await tap('Take photo');
  await screen.findByText('photo.jpg');
  await tap('Save');
  await screen.findByRole('button', { name: 'Delete Registration' });
  await tap('Back');
  await screen.findByText('Everything is synced');
  expect([...phone.files.keys()].filter((uri) => uri.startsWith('file:///documents'))).toHaveLength(1);

  await tap('Profile');
  await tap('Sign out');
  await fireEvent.press(await screen.findByLabelText('Sign out'));
  await screen.findByLabelText('Email');
  expect([...phone.files.keys()]).toEqual([]);
  expect(phone.keychain.size).toBe(0);
});

test('a picked file goes to the server as multipart', async () => {
  const owner = await signUp();
  const csv = 'Date,Odometer (km),Litres,Total price\n2025-03-14,10000,40,150\n';
  phone.document = { name: 'საწვავი 2025.csv', bytes: new TextEncoder().encode(csv) };
  const upload = new FormData();
  upload.append('file', await pickAnyFile());
  expect(await owner.call(previewImport, {}, { upload })).toMatchObject({ rows: { read: 1 } });
});

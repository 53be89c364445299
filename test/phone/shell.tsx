import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { keyValues } from '../../app/src/platform/keyValues';
import { readSecret, writeSecret } from '../../app/src/platform/secrets';
import { confirm } from '../../app/src/ui/confirm';
import { addVehicle } from '../../dev/records.ts';
import { currentPath, launch, loggedErrors, signUp, tap } from './support/app.tsx';
import { phone } from './support/phone.ts';

const goBack = () =>
  Platform.OS === 'android' ? act(() => DeviceEventEmitter.emit('hardwareBackPress')) : tap('Back');

test('Back leads to the garage from a link that started the app, even a broken one', async () => {
  await launch(await signUp(), '/no/such/place');
  await screen.findByText('This road leads nowhere');
  await goBack();
  await waitFor(() => expect(currentPath()).toBe('/'));
});

test('a tapped notification starts the app on its screen', async () => {
  phone.tappedRoute = '/inbox';
  await launch(await signUp());
  await screen.findByLabelText('Back');
  expect(currentPath()).toBe('/inbox');
  await goBack();
  await waitFor(() => expect(currentPath()).toBe('/'));
});

test('a screen that throws says so, and Back still works', async () => {
  const broken = () => {
    throw new Error('A fault of ours');
  };
  await launch(await signUp(), '/broken', { './(signed-in)/broken.tsx': { default: broken } });
  await screen.findByText('This could not be loaded');
  await goBack();
  await waitFor(() => expect(currentPath()).toBe('/'));
  expect(loggedErrors.splice(0).join()).toContain('A fault of ours');
});

test('a question over a dialog is presented from inside it, as iOS demands', async () => {
  const owner = await signUp();
  await launch(owner, `/vehicles/${await addVehicle(owner)}`);
  await tap('Vehicle actions');
  await screen.findByLabelText('Close');
  const menu = screen.getAllByLabelText('Vehicle actions').find(({ type }) => type === 'Modal');

  const answer = confirm({ title: 'Sure?', text: 'It is final.', confirmLabel: 'Go on' });
  await fireEvent.press(await within(menu).findByText('Go on'));
  expect(await answer).toBe(true);
});

test('a secret that the keychain kept from a deleted install is not used', () => {
  writeSecret('old', 'token');
  expect(readSecret('old')).toBe('token');
  keyValues.keys().forEach(keyValues.removeItem);
  expect(readSecret('old')).toBeNull();
  phone.keychain.delete('old');
});

import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { NO_DETAILS } from '@garage/core/parking/pin';
import config from '../../../app/app.config.ts';
import '../../../app/index.ts';
import { saveParking } from '../../../app/src/features/parking/saving/actions';
import { requestLocation } from '../../../app/src/platform/location/useLocation';
import { readPin, removePin } from '../../../app/src/store/parking/savedPin';
import { launch, signUp, tap, type } from './app.tsx';
import { phone } from './phone.ts';

// The tests start the screens themselves.
jest.mock('expo-router/entry', () => ({}));

export const widgetNameFor = (library) => config.plugins.find(([name]) => name === library)[1].widgets[0].name;

export async function parkOn(floor) {
  await launch(null, '/parking');
  await type({ Floor: floor });
  await tap('Save parking');
  await waitFor(async () => expect(await readPin()).toMatchObject({ floor }));
}

/** What both widgets must do. `look` gives the words on the widget and the link that a tap on it opens. */
export function widgetJourneys(look) {
  const widgetShows = (pattern) => waitFor(() => expect(look().words).toMatch(pattern));

  test('acceptance 5: the widget shows "B2" once saved, and follows an edit, Clear, Undo and signing out', async () => {
    await launch(await signUp(), '/parking');
    await widgetShows(/Tap to save your spot/);

    await type({ Floor: 'B2' });
    await tap('Save parking');
    await widgetShows(/Floor\|B2\|/);

    await tap('Edit floor, spot and note');
    await screen.findByText('Where you parked');
    await type({ Spot: '114', Note: 'By the lift' });
    await tap('Save');
    await widgetShows(/B2 · 114\|By the lift/);

    await tap('Clear');
    await widgetShows(/Tap to save your spot/);
    await tap('Undo');
    await widgetShows(/B2 · 114/);

    await tap('Back');
    await tap(/^Profile/);
    await tap('Sign out');
    await screen.findByText(/parking spot is saved only on this device/);
    await fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
    await screen.findByLabelText('Email');
    await widgetShows(/Tap to save your spot/);
  });

  test("the widget's link opens Navigate signed out, where the compass turns the directions", async () => {
    await parkOn('B2');
    await screen.unmount();
    phone.position = { ...phone.position, lat: phone.position.lat - 0.001 };

    const [scheme, path] = look().link.split(':/');
    expect(scheme).toBe(config.scheme);
    await launch(null, path);
    expect(await screen.findByText('111 m')).toBeVisible();
    expect(screen.getByText('Walk north')).toBeVisible();

    phone.heading = 90;
    expect(await screen.findByText('To your left')).toBeVisible();
  });

  test('underground the floor is saved without a fix, and a late fix joins it', async () => {
    const { position } = phone;
    phone.position = null;
    await launch(null, '/parking');
    await type({ Floor: '-3' });
    await tap('Save parking');
    expect(await screen.findByText('Saved without a GPS position')).toBeVisible();
    await widgetShows(/Floor\|-3\|/);

    phone.position = position;
    expect(await screen.findByText('You are here')).toBeVisible();
    expect(screen.getByText('-3')).toBeVisible();
  });

  test('a double tap saves one pin, with its position', async () => {
    await Promise.all([saveParking(NO_DETAILS), saveParking(NO_DETAILS)]);
    expect(await readPin()).toMatchObject(phone.position);
  });

  test('with location denied, saving is disabled and leads to the settings', async () => {
    phone.locationPermission = 'denied';
    await requestLocation();
    await launch(null, '/parking');
    await tap('Open settings');
    expect(Linking.openSettings).toHaveBeenCalled();
    expect(screen.getByRole('button', { name: 'Save parking' })).toBeDisabled();
  });

  afterEach(removePin);
}

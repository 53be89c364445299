import { fireEvent, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createPin } from '@garage/core/pins/contracts';
import { newId } from '../../app/src/platform/ids';
import { launch, signUp, tap, type } from './support/app.tsx';
import { phone } from './support/phone.ts';

test('the map opens where the phone is, a pin opens its sheet, and a long press adds another', async () => {
  // Both platforms share a server, so each takes a town of its own.
  const { town, ...position } = Platform.select({
    ios: { town: 'Mestia', lat: 43.04, lng: 42.72 },
    android: { town: 'Oni', lat: 42.573, lng: 43.435 },
  });
  phone.position = position;
  const [driver, neighbour] = [await signUp(), await signUp()];
  await neighbour.call(createPin, {
    body: { id: newId(), kind: 'community', title: 'Rockfall', note: 'One lane is closed.', ...position },
  });
  await launch(driver, '/map');

  await tap('Rockfall');
  expect(await screen.findByText('One lane is closed.')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Directions to Rockfall' })).toBeVisible();
  expect(await screen.findByText(town, { includeHiddenElements: true })).toBeOnTheScreen();

  await fireEvent(screen.getByLabelText('Map'), 'longPress', {
    nativeEvent: { lngLat: [position.lng + 0.02, position.lat] },
  });
  await tap(/^Community pin/);
  await type({ Title: 'Spring water' });
  await tap('Save');
  expect(await screen.findByRole('button', { name: 'Directions to Spring water' })).toBeVisible();
});

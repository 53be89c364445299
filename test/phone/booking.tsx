import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { getSlots } from '@garage/core/booking/contracts';
import { dayText } from '../../app/src/features/providers/localFormat';
import { addVehicle } from '../../dev/records.ts';
import { currentPath, launch, signUp, tap } from './support/app.tsx';
import { phone } from './support/phone.ts';

const { providerId, serviceId } = JSON.parse(process.env.PHONE_SAMPLES).values;

test('booking a visit offers alerts for its answer', async () => {
  const owner = await signUp();
  await addVehicle(owner);
  const { freeDays } = await owner.call(getSlots, { params: { providerId }, query: { serviceId } });
  phone.notificationsAllowed = null;
  await launch(owner, `/providers/${providerId}/book`);

  // Both platforms share a server, so each takes a day of its own.
  await tap(dayText(freeDays[Platform.select({ ios: 10, android: 11 })]));
  const [time] = await screen.findAllByRole('radio', { name: /^\d\d:\d\d$/, disabled: false });
  await fireEvent.press(time);
  expect(phone.notificationsAllowed).toBeNull();
  await tap('Request booking');

  await waitFor(() => expect(currentPath()).toBe('/appointments'));
  await waitFor(() => expect(phone.notificationsAllowed).toBe(true));
});

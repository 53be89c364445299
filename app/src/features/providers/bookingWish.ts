import { useLocalSearchParams } from 'expo-router';

/** What the user arrived with, such as a symptom from the assistant. It rides along in the address to the booking form. */
export type BookingWish = Partial<Record<'vehicleId' | 'note' | 'serviceId', string>>;

export function useBookingWish(): BookingWish {
  const { vehicleId, note, serviceId } = useLocalSearchParams<BookingWish>();
  return { vehicleId, note, serviceId };
}

export function hrefWith(path: string, wish: BookingWish): string {
  const query = Object.entries(wish).flatMap(([name, value]) => (value ? `${name}=${encodeURIComponent(value)}` : []));
  return query.length > 0 ? `${path}?${query.join('&')}` : path;
}

import { ApiError } from '@garage/core/api/errors';
import type { Position } from '@garage/core/measures/geo';
import { currentFix } from '../../platform/location/currentFix';
import { requestLocation } from '../../platform/location/useLocation';

/** Where the device is, asking for permission if need be. Its failures have sentences in `helpTexts`. */
export async function locate(): Promise<Position> {
  if ((await requestLocation()) !== 'granted') throw new ApiError(0, 'location_denied', 'Location is not allowed.');
  const fix = await currentFix();
  if (!fix) throw new ApiError(0, 'no_fix', 'The device has no position.');
  return { lat: fix.lat, lng: fix.lng };
}

import { useLingui } from '@lingui/react/macro';
import { router } from 'expo-router';
import CarFront from 'lucide-react-native/icons/car-front';
import { positionOf } from '@garage/core/parking/pin';
import type { MapMarker } from '../../platform/map/types';
import { useColors } from '../../ui/theme';
import { useParking } from './useParking';

/** The parked car, if its position is known. Never move a map to it: requests for what is in view would reveal it. */
export function useCarMarker(): MapMarker | null {
  const { t } = useLingui();
  const color = useColors().text;
  const { pin } = useParking();
  const car = pin && positionOf(pin);
  if (!car) return null;
  const { lat, lng } = car;
  return { id: 'car', lat, lng, label: t`Your car`, icon: CarFront, color, onPress: () => router.navigate('/parking') };
}

import { useEffect } from 'react';
import { openParking, useSavedPin, type SavedPin } from '../../store/parking/savedPin';

/** The saved pin. Its database opens after the first frame, so no screen waits for it. */
export function useParking(): SavedPin {
  useEffect(() => void openParking().catch(console.error), []);
  return useSavedPin();
}

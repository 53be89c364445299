import { useMutation } from '@tanstack/react-query';
import { NO_DETAILS } from '@garage/core/parking/pin';
import { useLocationPermission } from '../../../platform/location/useLocation';
import { toastError } from '../../../ui/toast';
import { saveParking } from './actions';

/** The state of a button that saves parking in one tap. It is disabled while location is denied. */
export function useParkHere(): { onPress: () => void; busy: boolean; disabled: boolean } {
  const saving = useMutation({
    mutationFn: () => saveParking(NO_DETAILS),
    onError: (error) => toastError(error),
  });
  return { onPress: () => saving.mutate(), busy: saving.isPending, disabled: useLocationPermission() === 'denied' };
}

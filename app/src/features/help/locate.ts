import { i18n } from '@lingui/core';
import { t } from '@lingui/core/macro';
import { ApiError } from '@garage/core/api/errors';
import { currentFix } from '../../platform/location/currentFix';
import { staleFixText } from '../../platform/location/LocationProblem';
import { staleAge } from '../../platform/location/staleAge';
import type { Fix } from '../../platform/location/types';
import { requestLocation } from '../../platform/location/useLocation';
import { confirm } from '../../ui/confirm';

async function isAccepted(fix: Fix): Promise<boolean> {
  const age = staleAge(fix);
  if (!age) return true;
  return confirm({
    title: t`Use your last known position?`,
    text: i18n._(staleFixText(age)),
    confirmLabel: t`Use this position`,
  });
}

/** Where the device is, asking for permission and about a stale fix. Its failures have sentences in `helpTexts`. */
export async function locate(): Promise<Fix> {
  if ((await requestLocation()) !== 'granted') throw new ApiError(0, 'location_denied', 'Location is not allowed.');
  const fix = await currentFix();
  if (!fix || !(await isAccepted(fix))) throw new ApiError(0, 'no_fix', 'The device has no position.');
  return fix;
}

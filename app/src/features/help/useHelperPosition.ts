import { useQuery } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { getHelpSettings, moveHelper } from '@garage/core/help/contracts';
import { areaAround } from '@garage/core/help/rules';
import type { Position } from '@garage/core/measures/geo';
import { MINUTE_MS } from '@garage/core/measures/time';
import { api } from '../../platform/api';
import { currentFix } from '../../platform/location/currentFix';
import { locationPermission } from '../../platform/location/gps';
import { isStale } from '../../platform/location/staleAge';
import { queryClient, refresh } from '../../platform/queries';

const RENEW_EVERY_MS = 5 * MINUTE_MS;

async function reportArea(): Promise<Position | null> {
  if (AppState.currentState === 'background' || (await locationPermission()) !== 'granted') return null;
  const { optedIn, isReachable } = await api.call(getHelpSettings);
  const fix = optedIn ? await currentFix() : null;
  if (!fix || isStale(fix)) return null;
  const area = areaAround(fix);
  await api.call(moveHelper, { body: area });
  if (!isReachable) await refresh(getHelpSettings);
  return area;
}

const areaQuery = { queryKey: [moveHelper.path], queryFn: reportArea };

/** While the app is open, keeps the rounded position of someone who has opted in current. It never prompts. */
export function useHelperPosition(): void {
  useQuery({ ...areaQuery, refetchInterval: RENEW_EVERY_MS, notifyOnChangeProps: [] });
}

/** The area that this device last reported. The server tells nobody a distance, so screens work it out from this. */
export const useReportedArea = (): Position | null => useQuery({ ...areaQuery, enabled: false }).data ?? null;

export const noteReportedArea = (area: Position | null): void =>
  void queryClient.setQueryData(areaQuery.queryKey, area);

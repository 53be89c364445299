import { areaAround } from '@garage/core/help/rules';
import { listRescuers } from '@garage/core/map/rescuers';
import type { Position } from '@garage/core/measures/geo';
import { HOUR_MS } from '@garage/core/measures/time';
import type { ProviderSummary } from '@garage/core/providers/listing';
import { api } from '../../platform/api';
import { TBILISI, useLastArea } from '../../platform/map/areas';
import { remembered } from '../../platform/remembered';

// What SOS needs on the device, since it opens offline and outside the signed-in garage.

const FRESH_FOR_MS = 12 * HOUR_MS;

export const useKeptCars = remembered<{ cars: { id: string; name: string; plate: string }[] }>('account', 'sosCars', {
  cars: [],
});

export const useKeptRescuers = remembered<{ rescuers: ProviderSummary[]; fetchedAt: number }>('device', 'rescuers', {
  rescuers: [],
  fetchedAt: 0,
});

/** Where to look for help: the position to about a kilometre, or else the best guess. */
export const searchArea = (position: Position | null): Position =>
  areaAround(position ?? useLastArea.getState().area?.center ?? TBILISI);

const requests = { sent: 0, kept: 0, underWay: 0 };

/** Keeps the list that was asked for last, in whatever order the replies come. */
export async function fetchRescuers(area: Position): Promise<ProviderSummary[]> {
  const turn = ++requests.sent;
  requests.underWay++;
  const rescuers = await api.call(listRescuers, { query: area }).finally(() => requests.underWay--);
  if (turn > requests.kept) {
    requests.kept = turn;
    useKeptRescuers.setState({ rescuers, fetchedAt: Date.now() });
  }
  return rescuers;
}

/** A failure leaves the old list, and the next occasion tries again. */
export function refreshStaleRescuers(): void {
  // Its guess must not outrank a request for the real position.
  if (requests.underWay > 0) return;
  if (Date.now() - useKeptRescuers.getState().fetchedAt > FRESH_FOR_MS)
    fetchRescuers(searchArea(null)).catch(() => undefined);
}

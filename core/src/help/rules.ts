import type { Position } from '../measures/geo.ts';
import { DAY_MS, HOUR_MS, instantAfter, MINUTE_MS, type Instant } from '../measures/time.ts';
import { roundTo } from '../measures/units.ts';
import type { HelpAllowance, HelpRequest, HelpStatus } from './contracts.ts';

export const DEFAULT_RADIUS_KM = 10;
export const MAX_RADIUS_KM = 50;
export const REQUESTS_A_DAY = 3;
export const REQUEST_LIFE_MS = HOUR_MS;
export const POSITION_KEPT_MS = 7 * DAY_MS;
export const POINTS_FOR_HELP = 50;

const PATIENCE_MS = 5 * MINUTE_MS;
const SECOND_THOUGHTS_MS = HOUR_MS;

export type HelpOutcome = Exclude<HelpStatus, 'open' | 'accepted'>;

/** A position rounded to 0.01°, about a kilometre. Help stores and compares nothing finer. */
export const areaAround = ({ lat, lng }: Position): Position => ({ lat: roundTo(lat, 2), lng: roundTo(lng, 2) });

/** Only a request that has no helper expires. */
export function statusAt(
  { outcome, helperId, expiresAt }: { outcome: HelpOutcome | null; helperId: string | null; expiresAt: Instant },
  now: Instant,
): HelpStatus {
  if (outcome) return outcome;
  if (helperId) return 'accepted';
  return expiresAt > now ? 'open' : 'expired';
}

export const isUnderWay = ({ status }: Pick<HelpRequest, 'status'>): boolean =>
  status === 'open' || status === 'accepted';

/** A helper can mark a request resolved too, so the requester gets a while to disagree. */
export const mayReopen = ({ status, endedAt }: Pick<HelpRequest, 'status' | 'endedAt'>, now: Instant): boolean =>
  status === 'accepted' ||
  (status === 'resolved' && endedAt !== null && now < instantAfter(endedAt, SECOND_THOUGHTS_MS));

/** Whether an open request has gone unanswered for long enough to suggest a wider search, towing and 112. */
export const needsOtherWays = (
  { reached, openedAt }: Pick<HelpRequest, 'reached' | 'openedAt'>,
  now: Instant,
): boolean => reached === 0 || now >= instantAfter(openedAt, PATIENCE_MS);

/** The day is the last 24 hours, so that no time zone or midnight doubles it. */
export function allowanceAfter(sentAt: Instant[], now: Instant): HelpAllowance {
  const returnsAt = sentAt
    .map((sent) => instantAfter(sent, DAY_MS))
    .filter((moment) => moment > now)
    .sort();
  return { left: Math.max(0, REQUESTS_A_DAY - returnsAt.length), nextAt: returnsAt.at(-REQUESTS_A_DAY) ?? null };
}

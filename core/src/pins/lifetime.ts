import { DAY_MS, instantAfter } from '../measures/time.ts';
import type { NewPin, Pin, pinErrors } from './contracts.ts';

const COMMUNITY_PIN_MS = 7 * DAY_MS;
const LONGEST_GATHERING_MS = 30 * DAY_MS;
const LATEST_START_MS = 366 * DAY_MS;

type Schedule = Pick<NewPin, 'kind' | 'startsAt' | 'endsAt'>;

/** Why a pin cannot have these times, or null if it can. */
export function scheduleFault({ kind, startsAt, endsAt }: Schedule, now: Date): keyof typeof pinErrors | null {
  if (kind === 'community') return null;
  if (!startsAt || !endsAt) return 'times_missing';
  const [start, end] = [Date.parse(startsAt), Date.parse(endsAt)];
  if (end <= start) return 'ends_before_start';
  if (end <= now.getTime()) return 'already_over';
  if (start - now.getTime() > LATEST_START_MS) return 'starts_too_late';
  return end - start > LONGEST_GATHERING_MS ? 'lasts_too_long' : null;
}

/** A community pin stays for seven days, and an event or a meetup until its end. */
export const lifetimeOf = ({ kind, startsAt, endsAt }: Schedule, now: Date): Pick<Pin, 'startsAt' | 'expiresAt'> =>
  kind !== 'community' && startsAt && endsAt
    ? { startsAt: new Date(startsAt).toISOString(), expiresAt: new Date(endsAt).toISOString() }
    : { startsAt: null, expiresAt: instantAfter(now, COMMUNITY_PIN_MS) };

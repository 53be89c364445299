import { MINUTE_MS } from '@garage/core/measures/time';
import { format } from '../../ui/format';
import type { Fix } from './types';

// A phone that loses the signal only falls silent, and one that stands still may report seldom.
const FRESH_FOR_MS = 2 * MINUTE_MS;

export const isStale = ({ takenAt }: Fix): boolean => Date.now() - takenAt > FRESH_FOR_MS;

/** "12 minutes ago (14:05)" for a fix too old to pass as current, or else null. The time serves a later reader. */
export function staleAge(fix: Fix): string | null {
  if (!isStale(fix)) return null;
  const takenAt = new Date(fix.takenAt).toISOString();
  return `${format.fromNow(takenAt)} (${format.time(takenAt)})`;
}

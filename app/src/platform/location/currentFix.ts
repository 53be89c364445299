import { watchFixes } from './gps';
import { isStale } from './staleAge';
import type { Fix } from './types';

const GIVE_UP_MS = 15_000;

/** One fresh fix, or failing that a stale one, or null. The caller sees to permission. */
export function currentFix(): Promise<Fix | null> {
  return new Promise((resolve) => {
    let latest: Fix | null = null;
    const timer = setTimeout(finish, GIVE_UP_MS);
    const stop = watchFixes((fix) => {
      latest = fix;
      if (!isStale(fix)) finish();
    }, finish);
    function finish(): void {
      clearTimeout(timer);
      stop();
      resolve(latest);
    }
  });
}

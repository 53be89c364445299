import { watchFixes } from './gps';
import type { Fix } from './types';

const GIVE_UP_MS = 15_000;

/** One fix, or null if there is none to be had. The caller sees to permission. */
export function currentFix(): Promise<Fix | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(finish, GIVE_UP_MS, null);
    const stop = watchFixes(finish, () => finish(null));
    function finish(fix: Fix | null): void {
      clearTimeout(timer);
      stop();
      resolve(fix);
    }
  });
}

import type { Clock } from '../../server/src/ports/clock.ts';

/** A running clock that can be put forward or back. */
export class MovableClock implements Clock {
  #offsetMs = 0;

  now(): Date {
    return new Date(Date.now() + this.#offsetMs);
  }

  advance(ms: number): void {
    this.#offsetMs += ms;
  }

  set(moment: Date | string): void {
    this.#offsetMs = new Date(moment).getTime() - Date.now();
  }
}

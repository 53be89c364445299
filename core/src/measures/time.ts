export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A moment as ISO 8601 in UTC, as the API and the database layer carry it. Instants sort as text. */
export type Instant = string;

export const instantAfter = (start: Date | Instant, ms: number): Instant =>
  new Date(new Date(start).getTime() + ms).toISOString();

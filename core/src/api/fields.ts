import { z } from 'zod';

export const TEXT_LIMITS = { short: 40, title: 200, notes: 10_000 } as const;

/** A UUID in lower case, as PostgreSQL writes it, so that ids compare as strings. */
export const id = z.string().regex(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/);

/** A moment in time, as ISO 8601 in UTC. */
export const instant = z.iso.datetime().refine((value) => value >= '1900');

// PostgreSQL can store neither NUL nor half of a surrogate pair.
const isStorable = (value: string): boolean => !value.includes('\0') && !/[\uD800-\uDFFF]/u.test(value);

/** Text that a user typed; it may be empty. */
export const text = (max: number): z.ZodString =>
  z.string().trim().max(max).refine(isStorable, { message: 'unstorable_text' });

export const requiredText = (max: number): z.ZodString => text(max).min(1);

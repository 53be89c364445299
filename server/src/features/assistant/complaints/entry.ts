import { z } from 'zod';

/** Far above NHTSA's 2,048 characters a narrative. It bounds the memory that a file of any size can take. */
export const MAX_ENTRY_LENGTH = 100_000;

const UNKNOWN_YEAR = 9999;

// PostgreSQL cannot store NUL.
const words = z.string().transform((value) => value.replaceAll('\0', '').trim());

const entry = z.object({
  odiNumber: z.coerce.number().int().positive(),
  make: words,
  model: words,
  year: z.coerce
    .number()
    .int()
    .min(0)
    .max(UNKNOWN_YEAR)
    .transform((year) => (year === 0 || year === UNKNOWN_YEAR ? null : year)),
  // A comma within a name is followed by a space, as in `SERVICE BRAKES, HYDRAULIC,ENGINE`.
  components: words.transform((names) => names.split(/,(?! )/)),
  summary: words,
});

/** A complaint, or one of the several rows that it spans. */
export type Entry = z.infer<typeof entry>;

/** `place` says where in the file the fields stand. */
export function readEntry(fields: object, place: string): Entry {
  const parsed = entry.safeParse(fields);
  if (parsed.success) return parsed.data;
  const names = parsed.error.issues.map(({ path }) => path.join('.'));
  throw new Error(`${place} has no valid ${names.join(', ')}.`);
}

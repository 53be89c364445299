import { z } from 'zod';

const complaint = z.object({
  odiNumber: z.int(),
  components: z.array(z.string()),
  summary: z.string(),
  /** The part of the summary that is closest to the symptom. */
  excerpt: z.string(),
});
export type Complaint = z.infer<typeof complaint>;

/** What owners of the same car reported. With a `total` of 0 there is no data, which is not "nothing matched". */
export const knownComplaints = z.object({
  total: z.int(),
  areSamples: z.boolean(),
  topComponents: z.array(z.object({ name: z.string(), count: z.int() })),
  /** Closest first. */
  matches: z.array(complaint),
});
export type KnownComplaints = z.infer<typeof knownComplaints>;

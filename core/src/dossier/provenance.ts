import type { Provenance } from '../garage/tables.ts';
import type { Day } from '../measures/days.ts';
import { HOUR_MS, instantAfter, type Instant } from '../measures/time.ts';
import type { DossierEntry } from './schemas.ts';

/** A reading that is taken back sooner was a typo, and is not held against the vehicle. */
export const DAYS_TO_CORRECT_READING = 7;

const GEORGIAN_TIME_MS = 4 * HOUR_MS;

/** The day on Georgia's calendar, so that screen and paper give the same day wherever they are read. */
export const attestedDay = (at: Date | Instant): Day => instantAfter(at, GEORGIAN_TIME_MS).slice(0, 10);

/** What a buyer is told of where a record came from. `ownedSince` is the last change of owner, if any. */
export const provenanceOf = (
  record: Provenance,
  ownedSince: Instant | undefined,
): Pick<DossierEntry, 'source' | 'receivedOn' | 'editedOn'> => ({
  source: sourceOf(record, ownedSince),
  receivedOn: record.receivedAt && attestedDay(record.receivedAt),
  editedOn: record.editedAt && attestedDay(record.editedAt),
});

function sourceOf({ origin, receivedAt, editedAt }: Provenance, ownedSince = ''): DossierEntry['source'] {
  if (!origin || !receivedAt) return 'unsent';
  // The workshop vouched for what it wrote, not for what the owner made of it.
  if (origin === 'workshop' && editedAt) return 'workshop_edited';
  return origin === 'owner' && receivedAt < ownedSince ? 'previous_owner' : origin;
}

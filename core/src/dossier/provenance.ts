import type { Provenance } from '../garage/tables.ts';
import { localDayOf } from '../measures/localTime.ts';
import type { Instant } from '../measures/time.ts';
import type { DossierEntry } from './schemas.ts';

/** A reading, VIN or chassis number that is taken back sooner was a typo, and is not held against the vehicle. */
export const DAYS_TO_CORRECT_TYPO = 7;

/** What a buyer is told of where a record came from. `ownedSince` is the last change of owner, if any. */
export const provenanceOf = (
  record: Provenance,
  ownedSince: Instant | undefined,
): Pick<DossierEntry, 'source' | 'receivedOn' | 'editedOn'> => ({
  source: sourceOf(record, ownedSince),
  receivedOn: record.receivedAt && localDayOf(record.receivedAt),
  editedOn: record.editedAt && localDayOf(record.editedAt),
});

function sourceOf({ origin, receivedAt, editedAt }: Provenance, ownedSince = ''): DossierEntry['source'] {
  if (!origin || !receivedAt) return 'unsent';
  // The workshop vouched for what it wrote, not for what the owner made of it.
  if (origin === 'workshop' && editedAt) return 'workshop_edited';
  return origin === 'owner' && receivedAt < ownedSince ? 'previous_owner' : origin;
}

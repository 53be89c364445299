import { SUGGESTION_TABLES, type Suggestion } from '@garage/core/assistant/contracts';
import type { VehicleRecords } from '@garage/core/garage/tables';

/** The id of the part or reminder that the suggestion became. One that is not yet synced still has the next id. */
export const appliedRecordId = (
  records: VehicleRecords,
  { kind, lastRecordId, nextRecordId }: Suggestion,
): string | undefined =>
  records[SUGGESTION_TABLES[kind]].find(({ id }) => id === lastRecordId || id === nextRecordId)?.id;

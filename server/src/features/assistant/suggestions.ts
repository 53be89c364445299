import { derivedId } from '@garage/core/api/ids';
import type { Suggestion } from '@garage/core/assistant/contracts';
import type { Database } from '../../platform/database.ts';
import { anyOf } from '../../platform/reading.ts';
import type { StoredCheck } from './tables.ts';

const recordIdOf = (checkId: string, place: number, round: number): string =>
  derivedId(checkId, `suggestion/${place}/${round}`);

/** Those of the ids that a part or a reminder has, or ever had. */
async function takenAmong(db: Database, ids: string[]): Promise<Set<string>> {
  const rows = await db
    .selectFrom('tombstones')
    .select('id')
    .where('id', '=', anyOf(ids))
    .unionAll(db.selectFrom('parts').select('id').where('id', '=', anyOf(ids)))
    .unionAll(db.selectFrom('reminders').select('id').where('id', '=', anyOf(ids)))
    .execute();
  return new Set(rows.map(({ id }) => id));
}

/** Sync never accepts a deleted id again, so each suggestion has a series of ids, and offers the first unused one. */
export async function suggestionsByCheck(db: Database, checks: StoredCheck[]): Promise<Map<string, Suggestion[]>> {
  const all: (Suggestion & { checkId: string; place: number })[] = checks.flatMap(({ id: checkId, analysis }) =>
    analysis.suggestions.map((work, place) => ({
      ...work,
      checkId,
      place,
      lastRecordId: null,
      nextRecordId: recordIdOf(checkId, place, 0),
    })),
  );

  let unsettled = all;
  for (let round = 1; unsettled.length > 0; round++) {
    const offered = unsettled.map(({ nextRecordId }) => nextRecordId);
    const taken = await takenAmong(db, offered);
    unsettled = unsettled.filter(({ nextRecordId }) => taken.has(nextRecordId));
    for (const suggestion of unsettled) {
      suggestion.lastRecordId = suggestion.nextRecordId;
      suggestion.nextRecordId = recordIdOf(suggestion.checkId, suggestion.place, round);
    }
  }
  return Map.groupBy(all, ({ checkId }) => checkId);
}

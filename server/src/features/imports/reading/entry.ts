import type { DraftVehicle } from './drafts.ts';
import type { Mapping } from './mapping.ts';
import type { Row } from './row.ts';

/** The part of a row that makes one record: its `nth` quantity and total, with the cells that all its records share. */
export interface Entry {
  row: Row;
  mapping: Mapping;
  nth: number;
  vehicle: DraftVehicle;
}

import { recordSchemas } from '@garage/core/garage/records';
import type { AnyRow, ChildTable, Fields, Table } from '@garage/core/garage/tables';
import { importErrors } from '@garage/core/imports/contracts';
import { IMPORT_LIMITS } from '@garage/core/imports/options';
import type { Place } from './reading.ts';
import { Unreadable, type Row } from './row.ts';

export interface DraftRecord {
  table: ChildTable;
  /** Its id only tells it from the file's other records. The ids that are stored are made later. */
  row: AnyRow;
  place: Place;
  /** Where in the archive its document lies. */
  filePath?: string;
  /** A reminder's id in the garage that it was exported from. */
  exportedId?: string;
}

export type VehicleFacts = Partial<Fields<'vehicles'>>;

/** A vehicle as the file describes it. */
export interface DraftVehicle {
  key: string;
  name: string;
  facts: VehicleFacts;
  records: DraftRecord[];
  /** Its row in our own export's list of vehicles. */
  place?: Place;
  photoPath?: string;
}

/** Stands for a vehicle or a file until it has its id. */
export const NO_ID = '00000000-0000-0000-0000-000000000000';

export class Drafts {
  readonly #vehicles = new Map<string, DraftVehicle>();

  get all(): DraftVehicle[] {
    return [...this.#vehicles.values()];
  }

  vehicle(key: string, name: string, facts?: VehicleFacts): DraftVehicle {
    let vehicle = this.#vehicles.get(key);
    if (!vehicle) {
      if (this.#vehicles.size === IMPORT_LIMITS.vehicles) throw importErrors.too_many_vehicles();
      vehicle = { key, name: name.slice(0, 250), facts: { ...factsInName(name), ...facts }, records: [] };
      this.#vehicles.set(key, vehicle);
    }
    return vehicle;
  }
}

/** Those of a vehicle's details that are filled in and valid. */
export function validFacts(details: { [Name in keyof VehicleFacts]?: unknown }): VehicleFacts {
  const entries = Object.entries(details).flatMap(([name, value]) => {
    const { data } = recordSchemas.vehicles.shape[name as keyof VehicleFacts].safeParse(value);
    return data ? [[name, data] as const] : [];
  });
  return Object.fromEntries(entries);
}

/** Reads a name such as "2015 Toyota Camry". */
export function factsInName(name: string): VehicleFacts {
  const words = name.split(/\s+/, 20);
  const yearAt = words.findIndex((word) => /^(19|20)\d\d$/.test(word));
  const [make, ...model] = words.filter((_, index) => index !== yearAt);
  return validFacts({ year: Number(words[yearAt]), ...(model.length > 0 && { make, model: model.join(' ') }) });
}

/** Holds a row's fields to the schema that forms and sync use. `columnOf` finds the cell behind a field. */
export function validRow(row: Row, table: Table, fields: object, columnOf: (field: string) => number): AnyRow {
  const { i18n } = row;
  const { data, error } = recordSchemas[table].safeParse({ vehicleId: NO_ID, ...fields });
  if (data) return Object.assign(data, { id: `${row.reading.rowsRead}` });
  const column = columnOf(String(error.issues[0]?.path[0]));
  if (column >= 0) row.refuse(column);
  throw new Unreadable(i18n._('A value in the row is too large or too long to store.'));
}

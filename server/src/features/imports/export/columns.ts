import type { Fields, Table } from '@garage/core/garage/tables';

/** How a field is written. Distances and quantities are in the vehicle's own units, which stand beside them. */
export type CellKind = 'text' | 'word' | 'code' | 'day' | 'count' | 'flag' | 'money' | 'distance' | 'quantity' | 'file';

type Columns<T extends Table> = Record<Exclude<keyof Fields<T>, 'vehicleId'>, [header: string, kind: CellKind]>;

const date: [string, CellKind] = ['Date', 'day'];
const title: [string, CellKind] = ['Title', 'text'];
const notes: [string, CellKind] = ['Notes', 'text'];
const odometerKm: [string, CellKind] = ['Odometer', 'distance'];
const costMinor: [string, CellKind] = ['Cost', 'money'];
const currency: [string, CellKind] = ['Currency', 'code'];

/** The type makes sure that no field is left out of the export. */
const COLUMNS: { [T in Table]: Columns<T> } = {
  vehicles: {
    make: ['Make', 'text'],
    model: ['Model', 'text'],
    year: ['Year', 'count'],
    plate: ['Plate', 'text'],
    vin: ['VIN', 'text'],
    chassisNumber: ['Chassis number', 'text'],
    fuelType: ['Fuel type', 'word'],
    typedOdometerKm: ['Typed odometer', 'distance'],
    typedOdometerOn: ['Typed on', 'day'],
    distanceUnit: ['Distance unit', 'word'],
    volumeUnit: ['Volume unit', 'word'],
    consumptionUnit: ['Consumption unit', 'word'],
    cngUnit: ['CNG unit', 'word'],
    photoId: ['Photo', 'file'],
  },
  fuelLogs: {
    date,
    odometerKm,
    fuel: ['Fuel', 'word'],
    quantity: ['Quantity', 'quantity'],
    costMinor,
    currency,
    fullTank: ['Full tank', 'flag'],
    missedPrevious: ['Missed previous', 'flag'],
    notes,
  },
  serviceRecords: { date, odometerKm, title, workshop: ['Workshop', 'text'], costMinor, currency, notes },
  parts: {
    name: ['Name', 'text'],
    partNumber: ['Part number', 'text'],
    installedOn: ['Installed on', 'day'],
    costMinor,
    currency,
    source: ['Source', 'word'],
    notes,
  },
  costs: { date, category: ['Category', 'word'], title, costMinor, currency, notes },
  reminders: {
    title,
    dueDate: ['Due date', 'day'],
    dueOdometerKm: ['Due odometer', 'distance'],
    repeatMonths: ['Repeat months', 'count'],
    repeatKm: ['Repeat distance', 'distance'],
    status: ['Status', 'word'],
    snoozedUntil: ['Snoozed until', 'day'],
    doneOn: ['Done on', 'day'],
    doneOdometerKm: ['Done odometer', 'distance'],
  },
  documents: {
    type: ['Type', 'word'],
    title,
    expiresOn: ['Expires on', 'day'],
    fileKind: ['File kind', 'word'],
    fileId: ['File', 'file'],
  },
  modifications: { date, title: ['Modification', 'text'], costMinor, currency, notes },
  resaleEntries: {
    date,
    askingPriceMinor: ['Asking price', 'money'],
    currency,
    condition: ['Condition', 'word'],
    notes,
  },
};

export interface FieldColumn {
  field: string;
  header: string;
  kind: CellKind;
}

export const fieldColumnsOf = (table: Table): FieldColumn[] =>
  Object.entries<[string, CellKind]>(COLUMNS[table]).map(([field, [header, kind]]) => ({ field, header, kind }));

// A spreadsheet would run a cell that starts like a formula. One more apostrophe keeps it text, and can be taken off again.
const STARTS_LIKE_FORMULA = /^'*[=+\-@＝＋－＠]/;

export const guardText = (text: string): string => (STARTS_LIKE_FORMULA.test(text) ? `'${text}` : text);

export const unguardText = (cell: string): string =>
  cell.startsWith("'") && STARTS_LIKE_FORMULA.test(cell) ? cell.slice(1) : cell;

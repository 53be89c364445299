import { TEXT_LIMITS } from '@garage/core/api/fields';
import type { CostCategory } from '@garage/core/garage/records';
import type { Fields } from '@garage/core/garage/tables';
import type { ColumnRole } from '@garage/core/imports/options';
import { categoryNamed, flagNamed } from '../cells/words.ts';
import { validRow, type DraftRecord } from './drafts.ts';
import type { Entry } from './entry.ts';
import { fuelOf, measureOf, odometerKmOf, storedQuantity } from './measures.ts';
import { paymentOf } from './money.ts';
import { Unreadable } from './row.ts';

type Kind = 'fuelLogs' | 'serviceRecords' | 'costs';
type Basics = Pick<Fields<'fuelLogs'>, 'date' | 'odometerKm' | 'costMinor' | 'currency'>;

const ROLE_OF_FIELD: Record<string, ColumnRole> = { odometerKm: 'odometer', costMinor: 'total', workshop: 'place' };

/** Reads an entry as a fill-up, a service or another cost. */
export function recordOf(entry: Entry): DraftRecord {
  const { row, mapping, nth } = entry;
  const { i18n } = row;
  const date = row.day(mapping.at('date'));
  if (!date) throw new Unreadable(i18n._('The row has no date.'));
  const odometerKm = odometerKmOf(entry);
  const written = row.amount(mapping.at('quantity', nth));
  const { costMinor, currency, impliedQuantity, unitPriceMinor } = paymentOf(entry, written);
  const basics = { date, odometerKm, costMinor, currency };

  const quantity = written?.asDecimal || impliedQuantity;
  const category = categoryOf(entry) ?? (quantity ? 'fuel' : undefined);
  if (category !== 'fuel') {
    if (written?.asDecimal)
      row.doubts.push(i18n._('The row has a quantity, but does not describe fuel, so it is not a fill-up.'));
    // With neither a total nor a quantity, the price of one is what was paid.
    return expenseOf(entry, { ...basics, costMinor: costMinor ?? unitPriceMinor }, category);
  }
  if (!quantity) {
    // A cost keeps no reading, and a description that sounds like fuel may be of work that we have no word for.
    if (mapping.at('quantity', nth) >= 0 || (odometerKm !== null && mapping.text(row, 'title')))
      row.doubts.push(i18n._('The row has no quantity, so it becomes a cost and not a fill-up.'));
    return expenseOf(entry, basics, category);
  }

  const measure = measureOf(entry, written);
  const fuel = fuelOf(entry, measure);
  if (fuel === 'additive') {
    row.doubts.push(i18n._('An additive is not fuel, so the row becomes a cost.'));
    return expenseOf(entry, basics, 'other');
  }
  if (!written?.asDecimal)
    row.doubts.push(i18n._('The row has no quantity. It is worked out from the total and the price.'));
  return draft(entry, 'fuelLogs', {
    ...basics,
    fuel,
    quantity: storedQuantity(entry, quantity, measure, fuel),
    fullTank: isFullTank(entry),
    missedPrevious: flagOf(entry, 'missed') ?? false,
    notes: notesOf(entry, mapping.text(row, 'title'), mapping.text(row, 'place')),
  });
}

function categoryOf({ row, mapping, nth }: Entry): CostCategory | undefined {
  const { grid, layout } = mapping;
  if (layout.holds === 'fills') return 'fuel';
  if (layout.holds === 'services') return 'service';
  const [category, title] = [mapping.text(row, 'category'), mapping.text(row, 'title')];
  const hasQuantityColumn = mapping.at('quantity', nth) >= 0;
  const ofColumn = mapping.once(`category ${nth}`, () => categoryNamed(grid.header[mapping.at('total', nth)] ?? ''));
  if (ofColumn && mapping.all('total').length > 1) return ofColumn;

  const named = categoryNamed(category) ?? (mapping.text(row, 'fuel', nth) ? 'fuel' : categoryNamed(title));
  if (named) return named;
  if (hasQuantityColumn) {
    const isDescribed = category || title || row.text(mapping.at('quantity', nth));
    return isDescribed ? undefined : (categoryNamed(mapping.text(row, 'notes')) ?? 'fuel');
  }
  return (
    ofColumn ??
    mapping.once(
      'category',
      () => categoryNamed(grid.header[mapping.at('title')] ?? '') ?? categoryNamed(grid.title || grid.sheet),
    )
  );
}

function expenseOf(entry: Entry, basics: Basics, category: CostCategory | undefined): DraftRecord {
  const { row, mapping, nth } = entry;
  const { i18n } = row;
  const [label, place] = [mapping.text(row, 'category'), mapping.text(row, 'place')];
  const columnName = mapping.all('total').length > 1 ? mapping.grid.header[mapping.at('total', nth)] : '';
  const described = mapping.text(row, 'title') || label || mapping.text(row, 'fuel', nth) || (columnName ?? '');
  if (basics.costMinor === null && (!described || category === 'fuel')) {
    throw new Unreadable(i18n._('The row has neither a quantity nor a cost.'));
  }
  // A description that is too long for a title is kept whole in the notes.
  const title = described.slice(0, TEXT_LIMITS.title).toWellFormed();
  const overflow = title === described ? '' : described;

  if (isService(entry, category, basics)) {
    const fields = { ...basics, title: title || i18n._('Service'), workshop: place, notes: notesOf(entry, overflow) };
    return draft(entry, 'serviceRecords', fields);
  }
  if (basics.costMinor === null) row.doubts.push(i18n._('The row has no cost, so it is imported as free.'));
  const notes = notesOf(entry, overflow, place);
  return draft(entry, 'costs', {
    ...basics,
    costMinor: basics.costMinor ?? 0,
    category: category ?? 'other',
    title,
    notes,
  });
}

function isService({ row, mapping }: Entry, category: CostCategory | undefined, { odometerKm }: Basics): boolean {
  if (mapping.layout.holds) return mapping.layout.holds === 'services';
  const label = mapping.text(row, 'category');
  if (label) return categoryNamed(label) === 'service';
  // Work is what owners note the odometer for.
  return category === 'service' || ((category ?? 'parts') === 'parts' && odometerKm !== null && mapping.has('title'));
}

function flagOf({ row, mapping, nth }: Entry, role: 'full' | 'partial' | 'missed'): boolean | undefined {
  const set = mapping.at(role, nth) >= 0 ? nth : 0;
  const text = mapping.text(row, role, set);
  return text ? (flagNamed(text, role) ?? row.refuse(mapping.at(role, set))) : undefined;
}

/** Where full tanks are ticked, a blank means not full. Where nothing is ticked, every tank is full. */
function isFullTank(entry: Entry): boolean {
  const { mapping } = entry;
  const hasTicks = (): boolean => mapping.grid.column(mapping.at('full')).some((cell) => flagNamed(cell, 'full'));
  return !flagOf(entry, 'partial') && (flagOf(entry, 'full') ?? !mapping.once('ticks', hasTicks));
}

function notesOf({ row, mapping }: Entry, ...others: string[]): string {
  const notes = mapping.all('notes').map((_, nth) => mapping.text(row, 'notes', nth));
  return [...others, ...notes].filter(Boolean).join('\n');
}

function draft<T extends Kind>(
  { row, mapping, nth }: Entry,
  table: T,
  fields: Omit<Fields<T>, 'vehicleId'>,
): DraftRecord {
  const valid = validRow(row, table, fields, (field) => mapping.at(ROLE_OF_FIELD[field] ?? (field as ColumnRole), nth));
  if (nth > 0) valid.id += `.${nth}`;
  return { table, row: valid, place: row.place };
}

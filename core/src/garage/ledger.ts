import { compareDays, monthOf, type Day } from '../measures/days.ts';
import type { Money } from '../measures/money.ts';
import type { CostCategory } from './records.ts';
import type { ChildTable, VehicleRecords } from './tables.ts';

export interface CostItem extends Money {
  /** The record that this cost is derived from. */
  refId: string;
  table: ChildTable;
  date: Day;
  category: CostCategory;
  title: string;
}

interface Priced {
  id: string;
  costMinor: number | null;
  currency: string;
}

/** Every cost of a vehicle, newest first. Items are derived from their records, so they never disagree. */
export function costLedger(records: VehicleRecords): CostItem[] {
  const items: CostItem[] = [];
  const add = (table: ChildTable, record: Priced, date: Day | null, category: CostCategory, title: string): void => {
    if (record.costMinor === null || date === null) return;
    items.push({ refId: record.id, table, date, category, title, minor: record.costMinor, currency: record.currency });
  };
  for (const log of records.fuelLogs) add('fuelLogs', log, log.date, 'fuel', '');
  for (const service of records.serviceRecords) add('serviceRecords', service, service.date, 'service', service.title);
  for (const part of records.parts) add('parts', part, part.installedOn, 'parts', part.name);
  for (const mod of records.modifications) add('modifications', mod, mod.date, 'parts', mod.title);
  for (const cost of records.costs) add('costs', cost, cost.date, cost.category, cost.title);
  return items.reverse().sort((a, b) => compareDays(b.date, a.date));
}

export type CategoryTotals = Partial<Record<CostCategory, number>>;

export interface Spending extends Money {
  count: number;
  byCategory: CategoryTotals;
  /** Keyed by `YYYY-MM`. */
  byMonth: Map<string, CategoryTotals>;
}

/** Totals in minor units, one set for each currency, the most used first. */
export function spendingByCurrency(items: CostItem[]): Spending[] {
  const totals = new Map<string, Spending>();
  for (const { currency, minor, category, date } of items) {
    const spending: Spending = totals.get(currency) ?? {
      currency,
      minor: 0,
      count: 0,
      byCategory: {},
      byMonth: new Map(),
    };
    const month = spending.byMonth.get(monthOf(date)) ?? {};
    spending.minor += minor;
    spending.count += 1;
    spending.byCategory[category] = (spending.byCategory[category] ?? 0) + minor;
    month[category] = (month[category] ?? 0) + minor;
    spending.byMonth.set(monthOf(date), month);
    totals.set(currency, spending);
  }
  return [...totals.values()].sort((a, b) => b.count - a.count);
}

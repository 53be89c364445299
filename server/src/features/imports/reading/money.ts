import { DEFAULT_CURRENCY, minorDigits, toMinor } from '@garage/core/measures/money';
import { LITRES_PER, roundTo } from '@garage/core/measures/units';
import { markIn, type Amount } from '../cells/amounts.ts';
import { unitsIn } from '../cells/units.ts';
import type { Entry } from './entry.ts';
import { measureOf, volumeUnitOf } from './measures.ts';

export interface Payment {
  costMinor: number | null;
  currency: string;
  /** What the total and the unit price say was bought. */
  impliedQuantity: number | null;
  unitPriceMinor: number | null;
}

const ISO_CURRENCIES = new Set(Intl.supportedValuesOf('currency'));
const isClose = (a: number, b: number): boolean => Math.abs(a - b) <= 0.05 * Math.max(a, b);

/** What was paid: the total if there is one, or else the quantity at its unit price. */
export function paymentOf(entry: Entry, quantity: Amount | null): Payment {
  const { row, mapping, nth } = entry;
  const { i18n } = row;
  const [writtenTotal, writtenPrice] = [row.amount(mapping.at('total', nth)), row.amount(mapping.at('unitPrice', nth))];
  if (!writtenTotal && !writtenPrice) {
    return {
      costMinor: null,
      impliedQuantity: null,
      unitPriceMinor: null,
      currency:
        currencyNamed(mapping.text(row, 'currency')) ??
        currencyOfTable(entry) ??
        row.reading.options.currency ??
        DEFAULT_CURRENCY,
    };
  }

  const currency = currencyOf(entry, writtenTotal?.units.currency ?? writtenPrice?.units.currency);
  const price = writtenPrice && unitPriceOf(entry, writtenPrice, quantity, currency);
  const computed = price !== null && quantity ? price * quantity.asDecimal : null;
  const total = writtenTotal && totalOf(entry, writtenTotal, computed);

  // Pumps in some countries show the unit price in hundredths.
  if (total !== null && computed && !isClose(total, computed) && !isClose(total, computed / 100)) {
    const figures = { total: String(total), computed: String(roundTo(computed, 2)) };
    row.doubts.push(
      i18n._('The total is {total}, but quantity times price gives {computed}. The total is kept.', figures),
    );
  }
  const paid = total ?? computed;
  return {
    costMinor: paid === null ? null : toMinor(paid, currency),
    currency,
    impliedQuantity: total && price ? roundTo(total / price, 3) : null,
    unitPriceMinor: price === null ? null : toMinor(price, currency),
  };
}

const currencyNamed = (text: string): string | undefined =>
  ISO_CURRENCIES.has(text.toUpperCase()) ? text.toUpperCase() : unitsIn(text).currency;

const currencyOfTable = ({ mapping, nth }: Entry): string | undefined =>
  mapping.headerUnits('total', nth).currency ??
  mapping.headerUnits('unitPrice', nth).currency ??
  mapping.facts.stated?.currency;

function currencyOf(entry: Entry, besideAmount: string | undefined): string {
  const { row, mapping } = entry;
  const { i18n, reading } = row;
  if (besideAmount && !mapping.text(row, 'currency')) return besideAmount;
  const written = mapping.text(row, 'currency');
  if (written) return currencyNamed(written) ?? row.refuse(mapping.at('currency'));
  return (
    currencyOfTable(entry) ??
    reading.answer('currency', () => ({
      message: i18n._('Which currency are the amounts in, where the file does not say?'),
      assumed: mapping.facts.likely?.currency ?? DEFAULT_CURRENCY,
    }))
  );
}

function unitPriceOf(entry: Entry, amount: Amount, quantity: Amount | null, currency: string): number {
  const { row, mapping, nth } = entry;
  const column = mapping.at('unitPrice', nth);
  const { isHundredths, measure } = { ...mapping.headerUnits('unitPrice', nth), ...amount.units };

  let price = amount.asDecimal;
  if (price !== amount.asThousands) {
    // `1,859` is a decimal, unless the currency has none or the file writes its decimals with the other mark.
    const decimalMark = mapping.decimalMark(column) ?? mapping.decimalMark(mapping.at('quantity', nth));
    const isOtherMark = decimalMark !== markIn(row.text(column));
    if (minorDigits(currency) === 0 && (isOtherMark || price < 10)) price = amount.asThousands;
    else if (decimalMark && isOtherMark) price = askedReading(entry, column, amount, 'decimal');
  }

  // A price by the litre can stand beside a quantity in gallons.
  const bought = measure && measureOf(entry, quantity);
  if (measure === 'l' && bought?.endsWith('gal')) price *= LITRES_PER[volumeUnitOf(entry, bought)];
  if (bought === 'l' && measure?.endsWith('gal')) price /= LITRES_PER[volumeUnitOf(entry, measure)];
  return isHundredths ? price / 100 : price;
}

function totalOf(entry: Entry, amount: Amount, computed: number | null): number {
  const { row, mapping, nth } = entry;
  const column = mapping.at('total', nth);
  // Georgian shortens lari to ლ, as it does litres.
  if (amount.units.distance ?? (amount.units.measure && !row.text(column).includes('ლ'))) row.refuse(column);
  const total = settledTotal(entry, column, amount, computed);
  return (amount.units.isHundredths ?? mapping.headerUnits('total', nth).isHundredths) ? total / 100 : total;
}

/** A total such as `1,340` is settled by its row's arithmetic, then by the rest of its column, then by asking. */
function settledTotal(entry: Entry, column: number, amount: Amount, computed: number | null): number {
  const { row, mapping, nth } = entry;
  const { asDecimal, asThousands } = amount;
  if (asDecimal === asThousands) return asDecimal;
  const confirmed = [asDecimal, asThousands].find((reading) => computed && isClose(reading, computed));
  if (confirmed) return confirmed;

  const [mark, decimalMark] = [markIn(row.text(column)), mapping.decimalMark(column)];
  if (decimalMark) return mark === decimalMark ? asDecimal : asThousands;
  return askedReading(
    entry,
    column,
    amount,
    mark === mapping.decimalMark(mapping.at('quantity', nth)) ? 'decimal' : 'thousands',
  );
}

function askedReading({ row }: Entry, column: number, amount: Amount, assumed: 'thousands' | 'decimal'): number {
  const { i18n, reading } = row;
  const answer = reading.answer('loneSeparator', () => ({
    message: i18n._(
      'In “{value}” in the column “{column}”, does the mark set off thousands or decimals?',
      row.quote(column),
    ),
    assumed,
  }));
  return answer === 'thousands' ? amount.asThousands : amount.asDecimal;
}

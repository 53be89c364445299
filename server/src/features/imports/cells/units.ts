import { CURRENCIES } from '@garage/core/measures/money';
import type { DistanceUnit, VolumeUnit } from '@garage/core/measures/units';
import { meaningOf, wordsOf } from './words.ts';

/** What fuel is sold by. `gal` does not say whose gallon. */
export type Measure = VolumeUnit | 'gal' | 'kg' | 'm3' | 'kwh';

export interface Units {
  distance?: DistanceUnit;
  measure?: Measure;
  currency?: string;
  /** Cents, pence or tetri. */
  isHundredths?: boolean;
  /** The words that name no unit, run together. */
  rest: string;
}

const DISTANCES = {
  km: /^(kms?|kilomet(er|re)s?|км|километр.*|კმ|კილომეტრი)$/,
  mi: /^(mi|miles?|мил[иья]|მილი)$/,
};

const MEASURES = {
  l: /^(l|lt|ltrs?|lit(er|re)s?|л|литр.*|ლ|ლიტრ.*)$/,
  gal: /^(gals?|gallons?|гал|галлон.*|გალონ.*)$/,
  kg: /^(kg|кг|კგ)$/,
  m3: /^(m3|м3|куб|მ3|კუბი)$/,
  kwh: /^(kwh|квтч?|კვტ(სთ)?)$/,
};

const CURRENCY_NAMES = {
  GEL: /^(₾|lari|лари|ლარ(ი|ში)?)$/,
  USD: /^(\$|dollars?|долл(ар.*)?|დოლარ.*)$/,
  EUR: /^(€|euros?|евро|ევრო)$/,
  GBP: /^£$/,
  RUB: /^(₽|р|руб(л.*)?|რუბლი)$/,
  UAH: /^(₴|грн)$/,
  TRY: /^(₺|tl)$/,
  AMD: /^(֏|драм)$/,
  AZN: /^(₼|манат)$/,
  KZT: /^(₸|тенге)$/,
  CZK: /^k[cč]$/,
  PLN: /^z[lł]$/,
  INR: /^₹$/,
};

const HUNDREDTHS = /^(p|pence|cents?|¢|tetri|коп|тетри|თეთრი)$/;
const GALLONS = { us_gal: /^us$/, uk_gal: /^(uk|imp|imperial)$/ };
const FILLER = /^(optional|in|per|of|в|за)$/;

/** The units that a header, or the text beside a number, names. */
export function unitsIn(text: string): Units {
  const units: Units = { rest: '' };
  let gallon: Measure | undefined;
  for (const word of wordsOf(text)) {
    const [distance, measure] = [meaningOf(word, DISTANCES), meaningOf(word, MEASURES)];
    const [currency, whose] = [meaningOf(word, CURRENCY_NAMES), meaningOf(word, GALLONS)];
    if (distance) units.distance = distance;
    else if (measure) units.measure = measure;
    else if (CURRENCIES.includes(word.toUpperCase())) units.currency = word.toUpperCase();
    else if (currency) units.currency ??= currency;
    else if (whose) gallon = whose;
    else if (HUNDREDTHS.test(word)) units.isHundredths = true;
    else if (!FILLER.test(word)) units.rest += word;
  }
  return units.measure === 'gal' && gallon ? { ...units, measure: gallon } : units;
}

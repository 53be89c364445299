import type { I18n } from '@lingui/core';
import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ka } from 'date-fns/locale/ka';
import { ru } from 'date-fns/locale/ru';
import { noonOf, type Day } from '@garage/core/measures/days';
import { formatMoney, formatNumber } from '@garage/core/measures/format';
import type { Language } from '@garage/core/measures/languages';
import type { Money } from '@garage/core/measures/money';
import { fromKm, type DistanceUnit } from '@garage/core/measures/units';
import { translatorFor } from '../../../platform/translation.ts';

const DATE_LOCALES = { en: enUS, ka, ru };

/** Words and figures in the reader's language and the vehicle's unit. */
export interface Wording {
  i18n: I18n;
  distanceUnit: string;
  number: (value: number) => string;
  money: (amount: Money, digits?: number) => string;
  odometer: (km: number) => string;
  day: (day: Day, pattern?: string) => string;
}

export function wordingFor(language: Language, unit: DistanceUnit): Wording {
  const i18n = translatorFor(language);
  const distanceUnit = unit === 'km' ? i18n._('km') : i18n._('mi');
  return {
    i18n,
    distanceUnit,
    number: (value) => formatNumber(value, language),
    money: (amount, digits) => formatMoney(amount, language, digits),
    odometer: (km) => `${formatNumber(fromKm(km, unit), language)}\u00a0${distanceUnit}`,
    day: (day, pattern = 'd MMM yyyy') => format(noonOf(day), pattern, { locale: DATE_LOCALES[language] }),
  };
}

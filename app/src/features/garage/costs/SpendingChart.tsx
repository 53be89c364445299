import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Spending } from '@garage/core/garage/ledger';
import { COST_CATEGORIES } from '@garage/core/garage/records';
import { addMonths, monthOf } from '@garage/core/measures/days';
import { currencySymbol } from '@garage/core/measures/format';
import { toMajor } from '@garage/core/measures/money';
import { BarChart } from '../../../ui/charts/BarChart';
import { format } from '../../../ui/format';

/** The months up to the latest with any spending, stacked by category. */
export function SpendingChart({
  spending: { byMonth, currency },
  months,
  height,
}: {
  spending: Spending;
  months: number;
  height: number;
}): ReactNode {
  const { t } = useLingui();
  const latest = [...byMonth.keys()].sort().at(-1);
  const bars = Array.from({ length: months }, (_, index) => {
    const month = monthOf(addMonths(`${latest}-01`, index + 1 - months));
    return {
      label: format.month(month, 'LLL yyyy'),
      values: COST_CATEGORIES.map((category) => toMajor(byMonth.get(month)?.[category] ?? 0, currency)),
    };
  });
  const symbol = currencySymbol(currency);
  return <BarChart label={t`Spending by month`} unit={t`${symbol} a month`} bars={bars} height={height} />;
}

import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { Spending } from '@garage/core/garage/ledger';
import { ChipChoice } from '../../../ui/Chip';
import { Dialog } from '../../../ui/Dialog';
import { format } from '../../../ui/format';
import { Card } from '../../../ui/layout';
import { Stat } from '../../../ui/Stat';
import { CategoryTotals } from './CategoryTotals';

export function MonthlyTotals({
  spending: { byMonth, currency },
  onClose,
}: {
  spending: Spending;
  onClose: () => void;
}): ReactNode {
  const { t } = useLingui();
  const months = [...byMonth.keys()].sort().reverse();
  const years = [...new Set(months.map((month) => month.slice(0, 4)))];
  const [year, setYear] = useState(years[0] ?? '');

  return (
    <Dialog title={t`Totals by month`} onClose={onClose}>
      <ChipChoice
        label={t`Year`}
        options={years.map((value) => ({ value, label: value }))}
        value={year}
        onChange={setYear}
      />
      {months
        .filter((month) => month.startsWith(year))
        .map((month) => {
          const totals = byMonth.get(month) ?? {};
          return (
            <Card key={month} gap="sm">
              <Stat
                label={format.month(month)}
                value={format.money(
                  Object.values(totals).reduce((sum, minor) => sum + minor, 0),
                  currency,
                )}
              />
              <CategoryTotals totals={totals} currency={currency} />
            </Card>
          );
        })}
    </Dialog>
  );
}

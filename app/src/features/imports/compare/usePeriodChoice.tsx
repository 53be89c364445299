import { msg } from '@lingui/core/macro';
import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { Period } from '@garage/core/imports/compare/runningCosts';
import { addDays, addMonths, day } from '@garage/core/measures/days';
import { useToday } from '../../../platform/today';
import { ChipChoice } from '../../../ui/Chip';
import { DateField } from '../../../ui/form/DateField';
import { Columns } from '../../../ui/layout';
import { optionsOf } from '../../../ui/options';

const PERIODS = { quarter: msg`3 months`, year: msg`1 year`, all: msg`All time`, custom: msg`Dates` };
const EARLIEST = '1900-01-01';

/** The chosen period, and the controls that choose it. */
export function usePeriodChoice(): Period & { periodChoice: ReactNode } {
  const { t } = useLingui();
  const today = useToday();
  const lastMonths = (count: number): Period => ({ from: addDays(addMonths(today, -count), 1), to: today });
  const [kind, setKind] = useState<keyof typeof PERIODS>('year');
  const [typed, setTyped] = useState(lastMonths(12));

  const [from = EARLIEST, to = today] = [day.safeParse(typed.from).data, day.safeParse(typed.to).data];
  const periods = {
    quarter: lastMonths(3),
    year: lastMonths(12),
    all: { from: EARLIEST, to: today },
    custom: from <= to ? { from, to } : { from: to, to: from },
  };

  const periodChoice = (
    <>
      <ChipChoice label={t`Period`} options={optionsOf(PERIODS)} value={kind} onChange={setKind} />
      {kind === 'custom' && (
        <Columns>
          <DateField
            label={t`First day`}
            value={typed.from}
            onChange={(value) => setTyped({ ...typed, from: value })}
          />
          <DateField label={t`Last day`} value={typed.to} onChange={(value) => setTyped({ ...typed, to: value })} />
        </Columns>
      )}
    </>
  );
  return { ...periods[kind], periodChoice };
}

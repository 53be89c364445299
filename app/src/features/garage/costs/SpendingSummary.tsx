import { useLingui } from '@lingui/react/macro';
import { useState, type ReactNode } from 'react';
import type { VehicleRecords } from '@garage/core/garage/tables';
import { KM_PER } from '@garage/core/measures/units';
import { Chip, ChipChoice } from '../../../ui/Chip';
import { format } from '../../../ui/format';
import { Card, Row, Stack } from '../../../ui/layout';
import { Stat } from '../../../ui/Stat';
import { useIsDesktop } from '../../../ui/theme';
import { figures } from '../figures';
import { CategoryTotals } from './CategoryTotals';
import { MonthlyTotals } from './MonthlyTotals';
import { SpendingChart } from './SpendingChart';

const WIDER = { flex: 2 };

/** Totals for one currency at a time: currencies are never added together. */
export function SpendingSummary({ records }: { records: VehicleRecords }): ReactNode {
  const { t } = useLingui();
  const isDesktop = useIsDesktop();
  const [chosen, setChosen] = useState<string>();
  const [showsMonths, setShowsMonths] = useState(false);
  const all = figures.spending(records);
  const spending = all.find(({ currency }) => currency === chosen) ?? all[0];
  if (!spending) return null;

  const { minor, currency } = spending;
  const distance = figures.distanceKm(records) / KM_PER[records.vehicle.distanceUnit];
  const unit = format.distanceUnit(records.vehicle.distanceUnit);
  const Halves = isDesktop ? Row : Stack;

  return (
    <Card gap="sm">
      <Row justify="space-between" align="flex-start" wrap>
        <Stat label={t`Total spent`} value={format.money(minor, currency)} large={isDesktop} />
        {distance > 0 && <Stat label={t`Cost per ${unit}`} value={format.money(minor / distance, currency, 2)} />}
      </Row>
      <Halves gap={isDesktop ? 'xxl' : 'sm'}>
        <Stack style={isDesktop && WIDER}>
          <SpendingChart spending={spending} months={isDesktop ? 24 : 12} height={isDesktop ? 180 : 130} />
        </Stack>
        <Stack grow={isDesktop}>
          <CategoryTotals totals={spending.byCategory} currency={currency} />
        </Stack>
      </Halves>
      <Row justify="space-between" wrap>
        <Chip label={t`Totals by month`} onPress={() => setShowsMonths(true)} />
        {all.length > 1 && (
          <ChipChoice
            label={t`Currency`}
            options={all.map((each) => ({ value: each.currency, label: each.currency }))}
            value={currency}
            onChange={setChosen}
          />
        )}
      </Row>
      {showsMonths && <MonthlyTotals spending={spending} onClose={() => setShowsMonths(false)} />}
    </Card>
  );
}

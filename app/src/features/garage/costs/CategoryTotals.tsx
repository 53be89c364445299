import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import type { Spending } from '@garage/core/garage/ledger';
import { COST_CATEGORIES } from '@garage/core/garage/records';
import { Swatch } from '../../../ui/charts/Swatch';
import { format } from '../../../ui/format';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { CATEGORY_LABELS } from '../labels';

/** Doubles as the spending chart's legend. */
export function CategoryTotals({ totals, currency }: { totals: Spending['byCategory']; currency: string }): ReactNode {
  const { t } = useLingui();
  return (
    <Stack gap="xs">
      {COST_CATEGORIES.map((category, index) => {
        const minor = totals[category];
        return (
          minor !== undefined && (
            <Row key={category} gap="sm" role="group" aria-label={t(CATEGORY_LABELS[category])}>
              <Swatch series={index} />
              <Text variant="caption" color="muted" grow>
                {t(CATEGORY_LABELS[category])}
              </Text>
              <Text variant="label" tabular>
                {format.money(minor, currency)}
              </Text>
            </Row>
          )
        );
      })}
    </Stack>
  );
}

import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Spending } from '@garage/core/garage/ledger';
import { COST_CATEGORIES } from '@garage/core/garage/records';
import { Swatch } from '../../../ui/charts/Swatch';
import { format } from '../../../ui/format';
import { Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { radius, useColors } from '../../../ui/theme';
import { CATEGORY_LABELS } from '../../garage/labels';

interface Props {
  spending: Spending;
  distance: number;
  unit: string;
  months: number;
}

/** Where the money goes: each category's share as a bar, and its cost by distance and by month. */
export function CategoryCosts({
  spending: { byCategory, currency, minor: total },
  distance,
  unit,
  months,
}: Props): ReactNode {
  const { t } = useLingui();
  const colors = useColors();
  const categories = COST_CATEGORIES.map((category, series) => ({
    label: t(CATEGORY_LABELS[category]),
    series,
    minor: byCategory[category] ?? 0,
  })).filter(({ minor }) => minor > 0);

  return (
    <Stack gap="sm">
      <View aria-hidden style={styles.bar}>
        {categories.map(({ series, minor }) => (
          <View key={series} style={{ flex: (100 * minor) / total, backgroundColor: colors.series[series] }} />
        ))}
      </View>
      <Row gap="sm" justify="flex-end">
        {[t`per ${unit}`, t`per month`].map((heading) => (
          <Text key={heading} variant="caption" color="muted" style={styles.figure}>
            {heading}
          </Text>
        ))}
      </Row>
      {categories.map(({ label, series, minor }) => (
        <Row key={series} gap="sm" role="group" aria-label={label}>
          <Swatch series={series} />
          <Text variant="caption" color="muted" grow>
            {label}
          </Text>
          <Text variant="label" tabular style={styles.figure}>
            {distance > 0 ? format.money(minor / distance, currency, 3) : '–'}
          </Text>
          <Text variant="label" tabular style={styles.figure}>
            {format.money(minor / months, currency)}
          </Text>
        </Row>
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', gap: 2, height: 10, borderRadius: radius.pill, overflow: 'hidden' },
  figure: { minWidth: 80, textAlign: 'right' },
});

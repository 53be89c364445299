import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { ProviderSummary } from '@garage/core/providers/listing';
import { localDayOf, weekdayOf } from '@garage/core/measures/localTime';
import { Card, Row } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { weekdayName } from '../localFormat';
import { periodsText } from '../texts';

export function HoursCard({ provider: { hours } }: { provider: ProviderSummary }): ReactNode {
  const { t } = useLingui();
  const today = weekdayOf(localDayOf(new Date()));
  return (
    <Card>
      <Text variant="heading" role="heading" aria-level={2}>{t`Opening hours`}</Text>
      {hours?.map((periods, weekday) => {
        const look = weekday === today ? ({ variant: 'strong' } as const) : ({ color: 'muted' } as const);
        return (
          <Row key={weekday} align="flex-start">
            <Text {...look} style={styles.weekday}>
              {weekdayName(weekday)}
            </Text>
            <Text {...look} grow tabular align="right">
              {periodsText(periods).replace(/, /g, '\n')}
            </Text>
          </Row>
        );
      }) ?? <Text color="muted">{t`The hours are not known.`}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({ weekday: { flexShrink: 1 } });

import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Cause, DamagedArea } from '@garage/core/assistant/analysis';
import { format } from '../../../ui/format';
import { Row, RowGroup, Stack } from '../../../ui/layout';
import { ProgressBar } from '../../../ui/ProgressBar';
import { Text } from '../../../ui/Text';
import { space } from '../../../ui/theme';
import { SeverityBadge, UrgencyBadge } from './badges';

export function CauseList({ causes }: { causes: Cause[] }): ReactNode {
  const { t } = useLingui();
  return (
    <RowGroup>
      {causes.map(({ title, likelihood, urgency }, index) => (
        <Stack key={index} gap="sm" style={styles.finding}>
          <Row align="flex-start">
            <Stack gap="xs" grow>
              <Text variant="strong">{title}</Text>
              <UrgencyBadge urgency={urgency} />
            </Stack>
            <Stack gap="none" align="flex-end">
              <Text variant="figure">{`${format.number(likelihood * 100)}%`}</Text>
              <Text variant="caption" color="muted">{t`Likelihood`}</Text>
            </Stack>
          </Row>
          <ProgressBar label={title} share={likelihood} />
        </Stack>
      ))}
    </RowGroup>
  );
}

export function DamageList({ damage }: { damage: DamagedArea[] }): ReactNode {
  const { t } = useLingui();
  if (damage.length === 0) return <Text color="muted">{t`No damage was seen in these photos.`}</Text>;
  return (
    <RowGroup>
      {damage.map(({ area, severity, repair }, index) => (
        <Stack key={index} gap="xs" style={styles.finding}>
          <Row gap="xs" justify="space-between" wrap>
            <Text variant="strong">{area}</Text>
            <SeverityBadge severity={severity} />
          </Row>
          <Text color="muted">{repair}</Text>
        </Stack>
      ))}
    </RowGroup>
  );
}

const styles = StyleSheet.create({ finding: { paddingHorizontal: space.lg, paddingVertical: space.md } });

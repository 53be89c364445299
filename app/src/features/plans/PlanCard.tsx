import { useLingui } from '@lingui/react/macro';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import { MONTHLY_CHECKS, type Plan } from '@garage/core/plans/contracts';
import { Badge } from '../../ui/Badge';
import { format } from '../../ui/format';
import { Icon } from '../../ui/Icon';
import { Card, Divider, Row, Stack } from '../../ui/layout';
import { Stat } from '../../ui/Stat';
import { Text } from '../../ui/Text';
import { themed } from '../../ui/theme';

interface Props {
  plan: Plan;
  isCurrent: boolean;
  price?: string;
  points: string[];
}

export function PlanCard({ plan, isCurrent, price, points }: Props): ReactNode {
  const { t } = useLingui();
  const color = plan === 'plus' ? 'accent' : 'muted';
  return (
    <Card style={useStyles()[plan]}>
      <Stack gap="none">
        <Row gap="sm" justify="space-between" wrap>
          <Text variant="heading" role="heading" aria-level={2}>
            {plan === 'plus' ? 'Plus' : t`Free plan`}
          </Text>
          {isCurrent && <Badge tone="success" label={t`Your plan`} />}
        </Row>
        {price ? (
          <Text variant="strong" color={color}>
            {price}
          </Text>
        ) : null}
      </Stack>
      <Stat large label={t`AI checks a month`} value={format.number(MONTHLY_CHECKS[plan])} />
      <Divider />
      {points.map((point) => (
        <Row key={point} gap="sm" align="flex-start">
          <Icon icon={Check} color={color} />
          <Text grow>{point}</Text>
        </Row>
      ))}
    </Card>
  );
}

const useStyles = themed((colors) => ({
  plus: { borderWidth: 2, borderColor: colors.accent },
  free: { borderWidth: 2, borderColor: colors.surface },
}));

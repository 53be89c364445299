import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import type { DueItem } from '@garage/core/garage/reminders';
import type { DistanceUnit } from '@garage/core/measures/units';
import { Icon } from '../../../ui/Icon';
import { Divider, Row, Stack } from '../../../ui/layout';
import { Text } from '../../../ui/Text';
import { dueText, dueTitle } from './dueText';
import { UrgencyBadge } from './UrgencyBadge';

/** The most pressing reminder, on a vehicle's card. */
export const NextDue = ({ item, unit }: { item: DueItem; unit: DistanceUnit }): ReactNode => (
  <>
    <Divider />
    <Row>
      <Icon icon={Bell} size={18} />
      <Stack gap="none" grow>
        <Row gap="sm" wrap>
          <Text variant="label" numberOfLines={1}>
            {dueTitle(item)}
          </Text>
          <UrgencyBadge item={item} />
        </Row>
        <Text variant="caption" color="muted">
          {dueText(item, unit)}
        </Text>
      </Stack>
    </Row>
  </>
);

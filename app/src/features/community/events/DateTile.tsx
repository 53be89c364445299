import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dayOf } from '@garage/core/measures/days';
import type { Instant } from '@garage/core/measures/time';
import { format } from '../../../ui/format';
import { Text } from '../../../ui/Text';
import { radius, space, themed } from '../../../ui/theme';

/** A leaf of a calendar. The date stands in words beside it, so screen readers skip it. */
export function DateTile({ instant }: { instant: Instant }): ReactNode {
  const moment = new Date(instant);
  return (
    <View aria-hidden style={useStyles().tile}>
      <Text variant="figure" color="accent">
        {moment.getDate()}
      </Text>
      <Text variant="caption" color="accent">
        {format.month(dayOf(moment), 'MMM')}
      </Text>
    </View>
  );
}

const useStyles = themed((colors) => ({
  tile: {
    minWidth: 56,
    minHeight: 60,
    alignItems: 'center',
    justifyContent: 'center',
    padding: space.xs,
    borderRadius: radius.control,
    backgroundColor: colors.accentSoft,
  },
}));

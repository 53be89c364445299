import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Instant } from '@garage/core/measures/time';
import { localTimeOf } from '@garage/core/measures/localTime';
import { Text } from '../../../ui/Text';
import { radius, space, themed, TOUCH_TARGET } from '../../../ui/theme';
import { Touchable } from '../../../ui/Touchable';

interface Props {
  starts: Instant[];
  value: Instant;
  onChange: (start: Instant) => void;
  disabled: boolean;
}

export function TimeGrid({ starts, value, onChange, disabled }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    <ScrollView nestedScrollEnabled keyboardShouldPersistTaps="handled" style={styles.frame}>
      <View role="radiogroup" aria-label={t`Time`} style={styles.grid}>
        {starts.map((start) => (
          <Touchable
            key={start}
            role="radio"
            aria-checked={start === value}
            disabled={disabled}
            onPress={() => onChange(start)}
            style={[styles.time, start === value && styles.chosen]}
          >
            <Text variant="label" tabular color={start === value ? 'onAccent' : 'text'}>
              {localTimeOf(start)}
            </Text>
          </Touchable>
        ))}
      </View>
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  // Half a row shows that there are more.
  frame: {
    flexGrow: 0,
    maxHeight: 4.6 * TOUCH_TARGET,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  grid: { flexDirection: 'row', flexWrap: 'wrap', padding: space.xs },
  time: {
    width: '25%',
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: space.sm,
  },
  chosen: { backgroundColor: colors.accent },
}));

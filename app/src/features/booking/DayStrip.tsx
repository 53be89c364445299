import { useLingui } from '@lingui/react/macro';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import type { Day } from '@garage/core/measures/days';
import { joined } from '../../ui/format';
import { Row } from '../../ui/layout';
import { Text } from '../../ui/Text';
import { radius, space, themed, useIsDesktop } from '../../ui/theme';
import { Touchable } from '../../ui/Touchable';
import { dayText } from '../providers/localFormat';

interface Props {
  days: Day[];
  value: Day | null;
  onChange: (day: Day) => void;
  /** A further line under a day. */
  noteOn?: (day: Day) => string | undefined;
}

export function DayStrip({ days, value, onChange, noteOn }: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  return (
    // A mouse needs the bar to scroll sideways.
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={useIsDesktop()}
      style={styles.strip}
    >
      <Row role="radiogroup" aria-label={t`Day`} gap="sm" align="stretch">
        {days.map((day) => {
          const isChosen = day === value;
          const note = noteOn?.(day);
          return (
            <Touchable
              key={day}
              role="radio"
              aria-checked={isChosen}
              aria-label={joined(dayText(day), note)}
              onPress={() => onChange(day)}
              style={[styles.day, isChosen && styles.chosen]}
            >
              <Text variant="caption" color={isChosen ? 'onAccent' : 'muted'}>
                {dayText(day, 'EEE')}
              </Text>
              <Text variant="label" color={isChosen ? 'onAccent' : 'text'}>
                {dayText(day, 'd MMM')}
              </Text>
              {note ? (
                <Text variant="caption" color={isChosen ? 'onAccent' : 'accent'}>
                  {note}
                </Text>
              ) : null}
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const useStyles = themed((colors) => ({
  strip: { flexGrow: 0 },
  day: {
    minWidth: 70,
    alignItems: 'center',
    padding: space.sm,
    borderRadius: radius.control,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  chosen: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

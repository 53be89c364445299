import { useLingui } from '@lingui/react/macro';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import Calendar from 'lucide-react-native/icons/calendar';
import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, View } from 'react-native';
import { dayOf, noonOf } from '@garage/core/measures/days';
import { Button, IconButton } from '../Button';
import { Dialog } from '../Dialog';
import { format } from '../format';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { space, TOUCH_TARGET } from '../theme';
import { Touchable } from '../Touchable';
import { useInputStyles } from './FieldFrame';
import type { FieldBinding } from './useForm';

export interface MomentInputProps extends FieldBinding<string> {
  mode: 'date' | 'time';
  label: string;
  optional?: boolean;
}

const MODES = {
  date: { icon: Calendar, toDate: noonOf, fromDate: dayOf, show: format.day },
  time: {
    icon: Clock,
    toDate: (time: string) => new Date(`${dayOf(new Date())}T${time}:00`),
    fromDate: (date: Date) => format.time(date.toISOString()),
    show: (time: string) => time,
  },
};

/** Opens the system's own date or time picker. */
export function MomentInput({ mode, label, value, onChange, error, optional }: MomentInputProps): ReactNode {
  const { t, i18n } = useLingui();
  const { box, invalid } = useInputStyles();
  const [picked, setPicked] = useState<Date | null>(null);
  const { icon, toDate, fromDate, show } = MODES[mode];
  const shown = value ? show(value) : t`Not set`;

  function open(): void {
    Keyboard.dismiss();
    const start = value ? toDate(value) : new Date();
    if (Platform.OS !== 'android') return setPicked(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      is24Hour: true,
      onValueChange: (_, date) => onChange(fromDate(date)),
    });
  }

  return (
    <View style={[box, error ? invalid : null]}>
      <Touchable aria-label={`${label}: ${shown}`} onPress={open} style={styles.opener}>
        <Icon icon={icon} />
        <Text color={value ? 'text' : 'muted'} grow>
          {shown}
        </Text>
      </Touchable>
      {optional && value ? (
        <IconButton icon={X} color="muted" label={t`Clear ${label}`} onPress={() => onChange('')} />
      ) : null}
      {picked && (
        <Dialog title={label} onClose={() => setPicked(null)}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={i18n.locale}
            value={picked}
            onValueChange={(_, date) => setPicked(date)}
          />
          <Button
            label={t`Done`}
            onPress={() => {
              onChange(fromDate(picked));
              setPicked(null);
            }}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  opener: { flex: 1, minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: space.sm },
});

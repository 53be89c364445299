import type { ReactNode } from 'react';
import { Platform, StyleSheet, Switch } from 'react-native';
import { Row, Stack } from '../layout';
import { Text } from '../Text';
import { TOUCH_TARGET, useColors } from '../theme';
import type { FieldLabels } from './FieldFrame';
import type { FieldBinding } from './useForm';

// React Native Web names the thumb's colour when on separately.
const WHITE_THUMB = Platform.select({
  web: { thumbColor: 'white', activeThumbColor: 'white' },
  android: { thumbColor: 'white' },
});

export function SwitchField({
  label,
  hint,
  value,
  onChange,
  disabled,
}: FieldLabels & FieldBinding<boolean> & { disabled?: boolean }): ReactNode {
  const colors = useColors();
  return (
    <Row style={styles.row}>
      <Stack gap="none" grow onStartShouldSetResponder={() => !disabled} onResponderRelease={() => onChange(!value)}>
        <Text aria-hidden>{label}</Text>
        {hint ? (
          <Text variant="caption" color="muted">
            {hint}
          </Text>
        ) : null}
      </Stack>
      <Switch
        aria-label={label}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.outline, true: colors.series[0] }}
        style={styles.switch}
        {...WHITE_THUMB}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: TOUCH_TARGET },
  switch: Platform.select({ web: { height: 26, width: 48 }, default: {} }),
});

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { format } from '../format';
import { fontFamily, Text } from '../Text';
import { useColors } from '../theme';
import { useInputStyles } from './FieldFrame';
import type { MomentInputProps } from './MomentInput';

const BARE_INPUT = {
  flex: 1,
  minWidth: 0,
  height: 48,
  padding: 0,
  border: 0,
  outline: 0,
  background: 'none',
  fontFamily,
  fontSize: 16,
};

const NO_INK = { WebkitTextFillColor: 'transparent' };
const OVER_INPUT = { position: 'absolute', pointerEvents: 'none' } as const;

export function MomentInput({ mode, label, value, onChange, error }: MomentInputProps): ReactNode {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  // A browser spells the value in its own language, and an American one shows 8 January as 01/08.
  const isRespelt = value !== '' && !isFocused;
  return (
    <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
      <input
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        max={mode === 'date' ? '2199-12-31' : undefined}
        onChange={({ target }) => onChange(target.value)}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{ ...BARE_INPUT, ...(isRespelt && NO_INK), color: value ? colors.text : colors.muted }}
      />
      {isRespelt && (
        <Text aria-hidden style={OVER_INPUT}>
          {mode === 'date' ? format.day(value) : value}
        </Text>
      )}
    </View>
  );
}

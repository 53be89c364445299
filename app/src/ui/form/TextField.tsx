import { useState, type ReactNode } from 'react';
import { Platform, TextInput, View, type TextInputProps } from 'react-native';
import { Icon, type IconType } from '../Icon';
import { Text } from '../Text';
import { useColors } from '../theme';
import { FieldFrame, useInputStyles, type FieldLabels } from './FieldFrame';
import type { FieldBinding } from './useForm';

export interface TextFieldProps extends FieldLabels, FieldBinding<string>, Omit<TextInputProps, 'value' | 'onChange'> {
  icon?: IconType;
  /** A unit or a small control at the end of the box. */
  suffix?: ReactNode;
}

/** The box alone, with its label only for screen readers: for search and for writing a message. */
export function Input({
  label,
  onChange,
  onSubmit,
  error,
  icon,
  suffix,
  onFocus,
  onBlur,
  ...input
}: Omit<TextFieldProps, 'hint'>): ReactNode {
  const styles = useInputStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.box, isFocused && styles.focused, error ? styles.invalid : null]}>
      {icon && <Icon icon={icon} />}
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        onChangeText={onChange}
        // Enter sends a web form. On a phone, that key is how people put the keyboard away.
        onSubmitEditing={Platform.OS === 'web' ? onSubmit : undefined}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        placeholderTextColor={colors.muted}
        style={[styles.input, input.multiline && styles.multiline]}
        {...input}
      />
      {typeof suffix === 'string' ? <Text color="muted">{suffix}</Text> : suffix}
    </View>
  );
}

export const TextField = ({ hint, ...input }: TextFieldProps): ReactNode => (
  <FieldFrame label={input.label} hint={hint} error={input.error}>
    <Input {...input} />
  </FieldFrame>
);

export const NumberField = (props: TextFieldProps): ReactNode => (
  <TextField inputMode="decimal" autoComplete="off" {...props} />
);

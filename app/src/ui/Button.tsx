import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Text, type TextColor } from './Text';
import { radius, space, TOUCH_TARGET, useColors } from './theme';
import { Touchable, type Action } from './Touchable';

const VARIANTS = {
  primary: { ground: 'accent', ink: 'onAccent' },
  secondary: { ground: 'accentSoft', ink: 'accent' },
  plain: { ground: null, ink: 'accent' },
  danger: { ground: 'danger', ink: 'onAccent' },
  dangerSoft: { ground: 'dangerSoft', ink: 'danger' },
} as const;

export interface ButtonProps extends Action {
  label: string;
  /** For screen readers, where the label alone does not say what the button acts on. */
  fullLabel?: string;
  variant?: keyof typeof VARIANTS;
  icon?: IconType;
  compact?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function Button({
  label,
  fullLabel,
  variant = 'primary',
  icon,
  compact,
  busy,
  disabled,
  ...action
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { ground, ink } = VARIANTS[variant];
  return (
    <Touchable
      {...action}
      aria-label={fullLabel ?? label}
      aria-busy={busy}
      disabled={Boolean(disabled) || busy}
      style={[styles.button, compact && styles.compact, ground && { backgroundColor: colors[ground] }]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} color={ink} size={compact ? 18 : 20} />
      )}
      <Text variant={compact ? 'label' : 'strong'} color={ink} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Action {
  icon: IconType;
  label: string;
  color?: TextColor;
  disabled?: boolean;
}

export function IconButton({ icon, label, color = 'text', ...props }: IconButtonProps): ReactNode {
  return (
    <Touchable {...props} aria-label={label} style={styles.iconButton}>
      <Icon icon={icon} color={color} size={color === 'muted' ? 18 : 22} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.control,
    maxWidth: '100%',
  },
  compact: { minHeight: TOUCH_TARGET, paddingHorizontal: 14, gap: 6 },
  label: { flexShrink: 1 },
  iconButton: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
  },
});

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type IconType } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { radius, themed, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

export interface Option<Value> {
  value: Value;
  label: string;
  icon?: IconType;
}

interface Props {
  label: string;
  icon?: IconType;
  onPress: () => unknown;
  selected?: boolean;
  /** `checkbox` for a filter, `radio` for one of several. */
  role?: 'button' | 'checkbox' | 'radio';
}

export function Chip({ label, icon, onPress, selected = false, role = 'button' }: Props): ReactNode {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'text';
  return (
    <Touchable
      role={role}
      aria-label={label}
      aria-checked={role === 'button' ? undefined : selected}
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon icon={icon} color={color} size={16} />}
        <Text variant="label" color={color} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

interface ChoiceProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value | null;
  onChange: (value: Value) => unknown;
}

/** One of a few, all in view. */
export function ChipChoice<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<Value>): ReactNode {
  return (
    <Row role="radiogroup" aria-label={label} gap="none" wrap style={useStyles().choice}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          icon={option.icon}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

interface ChecksProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value[];
  onChange: (value: Value[]) => unknown;
}

/** Any of a few, all in view. */
export function ChipChecks<Value extends string | number>({
  label,
  options,
  value: chosen,
  onChange,
}: ChecksProps<Value>): ReactNode {
  const toggled = (value: Value): Value[] =>
    chosen.includes(value) ? chosen.filter((other) => other !== value) : [...chosen, value];
  return (
    <Row role="group" aria-label={label} gap="none" wrap style={useStyles().choice}>
      {options.map(({ value, ...option }) => (
        <Chip
          key={value}
          role="checkbox"
          {...option}
          selected={chosen.includes(value)}
          onPress={() => onChange(toggled(value))}
        />
      ))}
    </Row>
  );
}

const useStyles = themed((colors) => ({
  choice: { maxWidth: '100%', columnGap: 8 },
  target: { minHeight: TOUCH_TARGET, maxWidth: '100%', justifyContent: 'center', borderRadius: radius.pill },
  chip: {
    minHeight: 36,
    minWidth: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.surface,
  },
  label: { flexShrink: 1 },
  selected: { backgroundColor: colors.accent, borderColor: colors.accent },
}));

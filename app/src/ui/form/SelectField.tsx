import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import type { Option } from '../Chip';
import { Dialog } from '../Dialog';
import { Icon } from '../Icon';
import { RowGroup } from '../layout';
import { Text } from '../Text';
import { space } from '../theme';
import { Touchable } from '../Touchable';
import { FieldFrame, useInputStyles, type FieldLabels } from './FieldFrame';
import type { FieldBinding } from './useForm';

type Props<Value> = FieldLabels & FieldBinding<Value> & { options: Option<NoInfer<Value>>[] };

/** Shows the chosen option, and opens the list of all. */
export function Select<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value> & { style: StyleProp<ViewStyle> }): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? value;
  const choose = (option: Option<Value>): void => {
    setIsOpen(false);
    onChange(option.value);
  };
  return (
    <>
      <Touchable aria-label={`${label}: ${chosen}`} onPress={() => setIsOpen(true)} style={[styles.opener, style]}>
        <Text numberOfLines={1} style={styles.chosen}>
          {chosen}
        </Text>
        <Icon icon={ChevronDown} size={18} />
      </Touchable>
      {isOpen && (
        <Dialog title={label} onClose={() => setIsOpen(false)}>
          <View role="radiogroup" aria-label={label}>
            <RowGroup>
              {options.map((option) => (
                <Touchable
                  key={option.value}
                  role="radio"
                  aria-checked={option.value === value}
                  onPress={() => choose(option)}
                  style={styles.option}
                >
                  <Text grow>{option.label}</Text>
                  {option.value === value && <Icon icon={Check} color="accent" />}
                </Touchable>
              ))}
            </RowGroup>
          </View>
        </Dialog>
      )}
    </>
  );
}

export function SelectField<Value extends string>(props: Props<Value>): ReactNode {
  const { box, invalid } = useInputStyles();
  return (
    <FieldFrame label={props.label} hint={props.hint} error={props.error}>
      <Select {...props} style={[box, props.error ? invalid : null]} />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  opener: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
  chosen: { flexShrink: 1 },
  option: { minHeight: 50, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.lg },
});

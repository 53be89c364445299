import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Option } from './Chip';
import { Text } from './Text';
import { space, themed, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

interface Props<Value> {
  tabs: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Tabs within a screen. They scroll sideways when they do not fit, keeping the chosen one in view. */
export function TabStrip<Value extends string>({ tabs, value, onChange }: Props<Value>): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsets] = useState(() => new Map<Value, number>());
  const reveal = (x = 0, animated = true): void => scroller.current?.scrollTo({ x: Math.max(0, x - 120), animated });

  useEffect(() => {
    if (offsets.has(value)) reveal(offsets.get(value));
  }, [offsets, value]);

  return (
    <View style={styles.strip}>
      <ScrollView ref={scroller} horizontal showsHorizontalScrollIndicator={false}>
        <View role="tablist" style={styles.tabs}>
          {tabs.map((tab) => (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              onPress={() => onChange(tab.value)}
              onLayout={({ nativeEvent: { layout } }) => {
                offsets.set(tab.value, layout.x);
                if (tab.value === value) reveal(layout.x, false);
              }}
              style={[styles.tab, tab.value === value && styles.selected]}
            >
              <Text variant="label" color={tab.value === value ? 'accent' : 'muted'}>
                {tab.label}
              </Text>
            </Touchable>
          ))}
        </View>
      </ScrollView>
    </View>
  );
}

const useStyles = themed((colors) => ({
  strip: { marginHorizontal: space.lg, borderBottomWidth: 1, borderColor: colors.line },
  tabs: { flexDirection: 'row' },
  tab: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));

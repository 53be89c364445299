import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useEffect, useEffectEvent, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import type { Option } from './Chip';
import { Icon } from './Icon';
import { Text } from './Text';
import { space, themed, TOUCH_TARGET } from './theme';
import { Touchable } from './Touchable';

const ROOM_BEFORE_CHOSEN = 120;

interface Props<Value> {
  tabs: Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
  /** For a screen that has its own padding. */
  flush?: boolean;
}

/** Tabs within a screen. They scroll sideways when they do not fit, keeping the chosen one in view. */
export function TabStrip<Value extends string>({ tabs, value, onChange, flush }: Props<Value>): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ComponentRef<typeof ScrollView>>(null);
  // Widths and not offsets, because a browser reports no layout for a tab that is only pushed along by another.
  const [widths] = useState(() => new Map<Value, number>());

  const extent = useRef({ all: 0, shown: Infinity, passed: 0 });
  const [hasMore, setHasMore] = useState(false);

  function measure(change: Partial<typeof extent.current>): void {
    const { all, shown, passed } = Object.assign(extent.current, change);
    if (shown > 0) setHasMore(all - passed - shown > space.md);
  }

  function reveal(animated: boolean): void {
    const earlier = tabs.slice(
      0,
      tabs.findIndex((tab) => tab.value === value),
    );
    const offset = earlier.reduce((sum, tab) => sum + (widths.get(tab.value) ?? 0), 0);
    if (widths.size === tabs.length)
      scroller.current?.scrollTo({ x: Math.max(0, offset - ROOM_BEFORE_CHOSEN), animated });
  }

  const onChosen = useEffectEvent(() => reveal(true));
  useEffect(() => onChosen(), [value]);

  return (
    <View style={[styles.strip, !flush && styles.inset]}>
      <ScrollView
        ref={scroller}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={50}
        onLayout={({ nativeEvent }) => measure({ shown: nativeEvent.layout.width })}
        onContentSizeChange={(all) => measure({ all })}
        onScroll={({ nativeEvent }) => measure({ passed: nativeEvent.contentOffset.x })}
      >
        <View role="tablist" style={styles.tabs}>
          {tabs.map((tab) => (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={tab.value === value}
              onPress={() => onChange(tab.value)}
              onLayout={({ nativeEvent: { layout } }) => {
                widths.set(tab.value, layout.width);
                reveal(false);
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
      {hasMore && (
        <View
          style={styles.more}
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => scroller.current?.scrollToEnd()}
        >
          <Icon icon={ChevronRight} size={18} />
        </View>
      )}
    </View>
  );
}

const useStyles = themed((colors) => ({
  inset: { marginHorizontal: space.lg },
  strip: { borderBottomWidth: 1, borderColor: colors.line },
  tabs: { flexDirection: 'row' },
  more: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  tab: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    paddingHorizontal: space.md,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  selected: { borderColor: colors.accent },
}));

import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, IconTile, type IconType } from './Icon';
import { Stack } from './layout';
import { Text } from './Text';
import { space, type Tone } from './theme';
import { Touchable, type Action } from './Touchable';

interface Props extends Action {
  title: string;
  subtitle?: string;
  icon?: IconType;
  tone?: Tone;
  /** In place of an icon: an avatar or a thumbnail. */
  leading?: ReactNode;
  /** Shown at the end, as part of what is pressed: a figure or a badge. */
  value?: ReactNode;
  /** Controls of their own, beside what is pressed. */
  controls?: ReactNode;
  /** More lines under the subtitle. */
  children?: ReactNode;
}

export function ListRow({
  title,
  subtitle,
  icon,
  tone,
  leading,
  value,
  controls,
  children,
  ...action
}: Props): ReactNode {
  const Frame = (action.href ?? action.onPress) ? Touchable : View;
  return (
    <View style={styles.row}>
      <Frame {...action} style={[styles.main, controls ? styles.beforeControls : null]}>
        {icon ? <IconTile icon={icon} tone={tone} /> : leading}
        <Stack gap="none" grow>
          <Text variant="strong" numberOfLines={3}>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="caption" color="muted" numberOfLines={4}>
              {subtitle}
            </Text>
          ) : null}
          {children ? <View style={styles.more}>{children}</View> : null}
        </Stack>
        {value}
        {action.href && !controls ? <Icon icon={ChevronRight} size={18} /> : null}
      </Frame>
      {controls ? <View style={styles.controls}>{controls}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 10,
  },
  beforeControls: { paddingRight: space.xs },
  more: { paddingTop: space.xs, gap: space.xs },
  controls: { flexDirection: 'row', alignItems: 'center', paddingRight: space.sm },
});

import { useLingui } from '@lingui/react/macro';
import { usePathname } from 'expo-router';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Brand } from '../ui/Brand';
import { Icon } from '../ui/Icon';
import { Divider, Stack } from '../ui/layout';
import { Text } from '../ui/Text';
import { radius, space, themed, TOUCH_TARGET } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { isCurrent, MAIN_TABS, TOOLS, type Destination } from './destinations';

export function Sidebar(): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const pathname = usePathname();
  const { top } = useSafeAreaInsets();

  const linkTo = (destination: Destination): ReactNode => {
    const isHere = isCurrent(destination, pathname);
    return (
      <Touchable
        key={destination.href}
        href={destination.href}
        aria-current={isHere ? 'page' : undefined}
        style={[styles.link, isHere && styles.current]}
      >
        <Icon icon={destination.icon} color={isHere ? 'accent' : 'muted'} />
        <Text variant="label" color={isHere ? 'accent' : 'text'} grow>
          {t(destination.label)}
        </Text>
        {destination.badge && <destination.badge />}
      </Touchable>
    );
  };

  return (
    <Stack role="navigation" gap="lg" style={[styles.sidebar, { paddingTop: top + space.lg }]}>
      <View style={styles.brand}>
        <Brand />
      </View>
      <Stack gap="xs">{MAIN_TABS.map(linkTo)}</Stack>
      <Divider />
      <Stack gap="xs">{TOOLS.map(linkTo)}</Stack>
    </Stack>
  );
}

const useStyles = themed((colors) => ({
  sidebar: {
    width: 260,
    padding: space.md,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.line,
  },
  brand: { paddingHorizontal: space.sm, paddingVertical: space.md },
  link: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
    borderRadius: radius.control,
  },
  current: { backgroundColor: colors.accentSoft },
}));

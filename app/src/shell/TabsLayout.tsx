import { useLingui } from '@lingui/react/macro';
import { Tabs } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Afterwards } from '../ui/Afterwards';
import { Icon } from '../ui/Icon';
import { useTabsInView } from '../ui/navigation';
import { Text } from '../ui/Text';
import { radius, themed, useIsDesktop } from '../ui/theme';
import { Touchable } from '../ui/Touchable';
import { MAIN_TABS } from './destinations';
import { Layers } from './Layers';

// Only the router's own view needs them declared, which makes it draw every screen a second time.
const DECLARED_TABS = Platform.OS === 'web' ? [] : MAIN_TABS;

const routeNameOf = (href: string): string => href.slice(1) || 'index';

export function TabsLayout(): ReactNode {
  const isDesktop = useIsDesktop();
  useTabsInView();
  return (
    <Tabs
      // A browser's Back retraces the tabs. Android's leads to the first.
      backBehavior={Platform.OS === 'web' ? 'fullHistory' : 'firstRoute'}
      layout={(screens) => (
        <>
          <Layers {...screens} />
          {!isDesktop && <TabBar routeName={screens.state.routes[screens.state.index]?.name} />}
        </>
      )}
      screenOptions={{ headerShown: false, sceneStyle: useStyles().scene }}
      tabBar={() => null}
    >
      {DECLARED_TABS.map(({ href }) => (
        <Tabs.Screen key={href} name={routeNameOf(href)} />
      ))}
    </Tabs>
  );
}

function TabBar({ routeName }: { routeName: string | undefined }): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: bottom }]}>
      {MAIN_TABS.map(({ href, icon, label, badge: Badge }) => {
        const isHere = routeNameOf(href) === routeName;
        return (
          <Touchable
            key={href}
            href={href}
            aria-current={isHere ? 'page' : undefined}
            accessibilityState={{ selected: isHere }}
            style={styles.tab}
          >
            <View style={[styles.pill, isHere && styles.current]}>
              <Icon icon={icon} color={isHere ? 'accent' : 'muted'} size={22} />
            </View>
            <Text
              color={isHere ? 'accent' : 'muted'}
              numberOfLines={1}
              maxFontSizeMultiplier={1.2}
              style={styles.label}
            >
              {t(label)}
            </Text>
            {Badge && (
              <View style={styles.badge}>
                <Afterwards>
                  <Badge />
                </Afterwards>
              </View>
            )}
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  scene: { backgroundColor: colors.background },
  bar: { flexDirection: 'row', backgroundColor: colors.surface, borderTopWidth: 1, borderColor: colors.line },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 7, paddingBottom: 6 },
  pill: {
    width: 56,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  badge: { position: 'absolute', top: 2, left: '50%', marginLeft: 6 },
  current: { backgroundColor: colors.accentSoft },
  label: { fontSize: 11, lineHeight: 16, fontWeight: '600' },
}));

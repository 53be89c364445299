import { useLingui } from '@lingui/react/macro';
import { useFocusEffect } from 'expo-router';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import { createContext, use, useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { nameBrowserTab } from '../platform/browserTabs';
import { IconButton } from './Button';
import { AboveKeyboard, FieldScrollView } from './keyboard';
import { Row, Stack } from './layout';
import { goBack, useSystemBack } from './navigation';
import { Text } from './Text';
import { space, themed, useIsDesktop } from './theme';

const MAX_WIDTHS = { narrow: 640, wide: 1120, full: undefined };

/** What the shell shows under every screen's header, such as the offline banner. */
export const ScreenBanners = createContext<ReactNode>(null);

interface Props {
  title: string;
  subtitle?: string;
  /** Where Back leads when there is no history. The five main tabs have none. */
  back?: string;
  /** Buttons at the end of the header. */
  actions?: ReactNode;
  /** Stays in view under the content, and above the keyboard: the place for the main button. */
  footer?: ReactNode;
  width?: keyof typeof MAX_WIDTHS;
  /** False for content that scrolls by itself or fills the screen, which then gets no padding. */
  scroll?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  subtitle,
  back,
  actions,
  footer,
  width = 'narrow',
  scroll = true,
  children,
}: Props): ReactNode {
  const { t } = useLingui();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isDesktop = useIsDesktop();
  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];

  useSystemBack(back);
  useFocusEffect(
    useCallback(() => {
      nameBrowserTab(`${title} · Garage Roadside`);
    }, [title]),
  );

  // Under a main tab, the tab bar already clears the home indicator.
  const padding = {
    paddingTop: insets.top + (isDesktop ? space.lg : 0),
    paddingBottom: back || isDesktop ? insets.bottom : 0,
  };
  return (
    <View role="main" style={[styles.screen, padding]}>
      <AboveKeyboard>
        <Row gap="xs" style={[column, styles.header, back ? styles.headerWithBack : null]}>
          {back ? <IconButton icon={ArrowLeft} label={t`Back`} onPress={() => goBack(back)} /> : null}
          <Stack gap="none" grow>
            <Text variant={back && !isDesktop ? 'heading' : 'title'} role="heading" aria-level={1} numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="muted" numberOfLines={2}>
                {subtitle}
              </Text>
            ) : null}
          </Stack>
          {actions}
        </Row>
        <View style={column}>{use(ScreenBanners)}</View>
        {scroll ? (
          <FieldScrollView
            style={isDesktop && footer ? styles.hugging : styles.fill}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </FieldScrollView>
        ) : (
          <View style={[column, styles.fill]}>{children}</View>
        )}
        {footer ? (
          <Stack gap="sm" style={[column, styles.footer]}>
            {footer}
          </Stack>
        ) : null}
      </AboveKeyboard>
    </View>
  );
}

const useStyles = themed((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: { width: '100%', alignSelf: 'center' },
  header: { minHeight: 60, paddingHorizontal: space.lg, paddingTop: space.md, paddingBottom: space.sm },
  headerWithBack: { paddingLeft: space.xs },
  fill: { flex: 1 },
  hugging: { flexGrow: 0 },
  content: { gap: space.lg, padding: space.lg, paddingTop: space.sm },
  footer: { paddingHorizontal: space.lg, paddingTop: space.sm, paddingBottom: space.md },
}));

import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isOpenInAnotherTab } from '../platform/browserTabs';
import { clearShownFiles } from '../platform/files/showing';
import { loadLanguage } from '../platform/language';
import { queryClient } from '../platform/queries';
import { useSession } from '../platform/session';
import { ConfirmHost } from '../ui/confirm';
import { ScreenBanners } from '../ui/Screen';
import { themed, useIsDesktop } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { Banners } from './Banners';
import { OpenInAnotherTab } from './OpenInAnotherTab';
import { Providers } from './Providers';
import { ScreenStack } from './ScreenStack';
import { Sidebar } from './Sidebar';

// A catalog that cannot be fetched must not keep the app from opening.
void loadLanguage().catch(() => loadLanguage('en'));
clearShownFiles();

const BANNERS = <Banners />;

export function RootLayout(): ReactNode {
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const isSignedIn = useSession((session) => session !== null);
  return (
    <I18nProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <Providers>
          <StatusBar />
          <View style={styles.app}>
            {isOpenInAnotherTab() ? (
              <OpenInAnotherTab />
            ) : (
              <ScreenBanners value={BANNERS}>
                {isDesktop && isSignedIn && <Sidebar />}
                <View style={styles.screens}>
                  <ScreenStack />
                  <ToastHost />
                </View>
              </ScreenBanners>
            )}
          </View>
          <ConfirmHost />
        </Providers>
      </QueryClientProvider>
    </I18nProvider>
  );
}

const useStyles = themed((colors) => ({
  app: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.background },
  screens: { flex: 1 },
}));

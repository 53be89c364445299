import { i18n } from '@lingui/core';
import { I18nProvider } from '@lingui/react';
import { QueryClientProvider } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { isOpenInAnotherTab } from '../platform/browserTabs';
import { clearShownFiles } from '../platform/files/showing';
import { loadLanguage } from '../platform/language';
import { queryClient } from '../platform/queries';
import { Confirmations } from '../ui/confirm';
import { themed } from '../ui/theme';
import { ToastHost } from '../ui/toast';
import { OpenInAnotherTab } from './OpenInAnotherTab';
import { Providers } from './Providers';

// A catalog that cannot be fetched must not keep the app from opening.
void loadLanguage().catch(() => loadLanguage('en'));
clearShownFiles();

/** What surrounds every screen: language, queries, toasts and questions. */
export function AppFrame({ sidebar, children }: { sidebar?: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <I18nProvider i18n={i18n}>
      <QueryClientProvider client={queryClient}>
        <Providers>
          <Confirmations>
            <View style={styles.app}>
              {isOpenInAnotherTab() ? (
                <OpenInAnotherTab />
              ) : (
                <>
                  {sidebar}
                  <View style={styles.screens}>
                    {children}
                    <ToastHost />
                  </View>
                </>
              )}
            </View>
          </Confirmations>
        </Providers>
      </QueryClientProvider>
    </I18nProvider>
  );
}

const useStyles = themed((colors) => ({
  app: { flex: 1, flexDirection: 'row', justifyContent: 'center', backgroundColor: colors.background },
  screens: { flex: 1 },
}));

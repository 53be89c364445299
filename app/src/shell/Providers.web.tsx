import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StorageRefused } from '../ui/StorageRefused';

// Without these, nothing is drawn until the page has been measured.
const UNMEASURED = { frame: { x: 0, y: 0, width: 0, height: 0 }, insets: { top: 0, right: 0, bottom: 0, left: 0 } };

export const Providers = ({ children }: { children: ReactNode }): ReactNode => (
  <SafeAreaProvider initialMetrics={UNMEASURED}>
    {isSecureContext && navigator.cookieEnabled ? children : <StorageRefused />}
  </SafeAreaProvider>
);

import { router } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { StorageRefused } from '../ui/StorageRefused';

// The service worker downloads every screen, which must not compete with the first one.
const PRECACHE_AFTER_MS = 1000;

export function Providers({ children }: { children: ReactNode }): ReactNode {
  const canStore = isSecureContext && navigator.cookieEnabled;
  // Screens load on demand here. Outside a transition, React would hold each one back for 300 ms.
  useEffect(() => router.setTransitionMode('always'), []);
  useEffect(() => {
    if (__DEV__ || !canStore || !('serviceWorker' in navigator)) return;
    const timer = setTimeout(
      () => void navigator.serviceWorker.register('/sw.js').catch(() => undefined),
      PRECACHE_AFTER_MS,
    );
    return () => clearTimeout(timer);
  }, [canStore]);
  return canStore ? children : <StorageRefused />;
}

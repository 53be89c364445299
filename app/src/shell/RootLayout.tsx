import type { ReactNode } from 'react';
import { useSession } from '../platform/session';
import { ScreenBanners } from '../ui/Screen';
import { useIsDesktop } from '../ui/theme';
import { AppFrame } from './AppFrame';
import { Banners } from './Banners';
import { ScreenStack } from './ScreenStack';
import { Sidebar } from './Sidebar';
import { Upkeep } from './Upkeep';

const BANNERS = <Banners />;

export function RootLayout(): ReactNode {
  const isDesktop = useIsDesktop();
  const isSignedIn = useSession((session) => session !== null);
  return (
    <AppFrame sidebar={isDesktop && isSignedIn && <Sidebar />}>
      <ScreenBanners value={BANNERS}>
        <ScreenStack />
      </ScreenBanners>
      {isSignedIn && <Upkeep />}
    </AppFrame>
  );
}

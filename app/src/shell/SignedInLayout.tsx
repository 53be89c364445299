import { useEffect, type ReactNode } from 'react';
import { SignInScreen } from '../features/account/SignInScreen';
import { useFreshProfile } from '../features/account/useFreshProfile';
import { GarageProvider } from '../features/garage/GarageProvider';
import { useReminderAlerts } from '../features/garage/reminders/useReminderAlerts';
import { useHelperPosition } from '../features/help/useHelperPosition';
import { useNotificationSetup } from '../features/notifications/device';
import { onNotificationOpened } from '../platform/notifications';
import { useSession } from '../platform/session';
import { Afterwards } from '../ui/Afterwards';
import { goTo } from '../ui/navigation';
import { ScreenStack } from './ScreenStack';

/** Signed out, the sign-in stands in for whichever screen was asked for, so a link still leads there afterwards. */
export function SignedInLayout(): ReactNode {
  if (useSession((session) => session === null)) return <SignInScreen />;
  return (
    <GarageProvider>
      <Afterwards>
        <Upkeep />
      </Afterwards>
      <ScreenStack />
    </GarageProvider>
  );
}

/** What runs for as long as someone is signed in. */
function Upkeep(): ReactNode {
  useFreshProfile();
  useNotificationSetup();
  useReminderAlerts();
  useHelperPosition();
  useEffect(() => onNotificationOpened(goTo), []);
  return null;
}

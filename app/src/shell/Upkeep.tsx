import { useEffect, type ReactNode } from 'react';
import { useFreshProfile } from '../features/account/useFreshProfile';
import { GarageProvider } from '../features/garage/GarageProvider';
import { useReminderAlerts } from '../features/garage/reminders/useReminderAlerts';
import { useHelperPosition } from '../features/help/useHelperPosition';
import { useNotificationSetup } from '../features/notifications/device';
import { onNotificationOpened } from '../platform/notifications';
import { useProfile } from '../platform/session';
import { openGarage } from '../store/garage/openGarage';
import { Afterwards } from '../ui/Afterwards';
import { goTo } from '../ui/navigation';

/** What runs for as long as someone is signed in. */
export function Upkeep(): ReactNode {
  const { email } = useProfile();
  useEffect(() => void openGarage(email).catch(console.error), [email]);
  return (
    <GarageProvider quiet>
      <Afterwards>
        <Errands />
      </Afterwards>
    </GarageProvider>
  );
}

function Errands(): ReactNode {
  useFreshProfile();
  useNotificationSetup();
  useReminderAlerts();
  useHelperPosition();
  useEffect(() => onNotificationOpened(goTo), []);
  return null;
}

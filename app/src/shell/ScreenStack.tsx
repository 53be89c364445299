import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { SignInScreen } from '../features/account/SignInScreen';
import { GarageProvider } from '../features/garage/GarageProvider';
import { useSession } from '../platform/session';
import { useColors } from '../ui/theme';
import { Layers } from './Layers';

/** Every screen draws its own header: see `Screen`. */
export const ScreenStack = (): ReactNode => (
  <Stack
    layout={(screens) => <Layers {...screens} />}
    screenLayout={({ route, children }) =>
      route.name.startsWith('(signed-in)/') ? <SignedIn>{children}</SignedIn> : children
    }
    screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().background } }}
  />
);

/** Signed out, the sign-in stands in for whichever screen was asked for, so a link still leads there afterwards. */
const SignedIn = ({ children }: { children: ReactNode }): ReactNode =>
  useSession((session) => session === null) ? <SignInScreen /> : <GarageProvider>{children}</GarageProvider>;

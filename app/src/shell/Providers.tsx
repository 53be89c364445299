import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

export const Providers = ({ children }: { children: ReactNode }): ReactNode => (
  <GestureHandlerRootView>
    <StatusBar />
    <KeyboardProvider>{children}</KeyboardProvider>
  </GestureHandlerRootView>
);

import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useColors } from '../ui/theme';

/** Every screen draws its own header: see `Screen`. */
export const ScreenStack = (): ReactNode => (
  <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor: useColors().background } }} />
);

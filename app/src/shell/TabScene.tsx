import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

// On the web the router only covers the other tabs, so keyboards and screen readers would still reach them.
const COVERED = Platform.select<object>({ web: { visibility: 'hidden' } });

export const TabScene = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={[styles.scene, !useIsFocused() && COVERED]}>{children}</View>
);

const styles = StyleSheet.create({ scene: { flex: 1 } });

import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Goes back, or to `fallback` when a link opened the app on this screen. */
export const goBack = (fallback: string): void => (router.canGoBack() ? router.back() : router.replace(fallback));

/** The tab that the address names, or else the first, and how to choose another. */
export function useAddressTab<Tab extends string>(tabs: readonly [Tab, ...Tab[]]): [Tab, (tab: Tab) => void] {
  const named = useLocalSearchParams().tab;
  return [tabs.find((tab) => tab === named) ?? tabs[0], (tab) => router.setParams({ tab })];
}

/** Makes Android's back button lead where the screen's own does. After a link, it would close the app. */
export function useSystemBack(fallback: string | undefined): void {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !fallback) return;
      const backButton = BackHandler.addEventListener('hardwareBackPress', () => {
        if (router.canGoBack()) return false;
        router.replace(fallback);
        return true;
      });
      return () => backButton.remove();
    }, [fallback]),
  );
}

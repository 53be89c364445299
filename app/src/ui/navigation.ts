import { router, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

const MAIN_TAB = /^\/(map|assistant|community|profile)?(\?|$)/;

let focusedTabBars = 0;

/** Lets `goTo` know when the main tabs are in view: between tabs, the router ignores a dismissal. */
export function useTabsInView(): void {
  useFocusEffect(
    useCallback(() => {
      focusedTabBars += 1;
      return () => void (focusedTabBars -= 1);
    }, []),
  );
}

/** Opens a screen. The main tabs lie beneath all others, so they are uncovered and never opened a second time. */
export const goTo = (href: string): void =>
  MAIN_TAB.test(href) && focusedTabBars === 0 && router.canDismiss() ? router.dismissTo(href) : router.navigate(href);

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

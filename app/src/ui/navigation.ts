import { router, useLocalSearchParams } from 'expo-router';

/** Goes back, or to `fallback` when a link opened the app on this screen. */
export const goBack = (fallback: string): void => (router.canGoBack() ? router.back() : router.replace(fallback));

/** The tab that the address names, or else the first, and how to choose another. */
export function useAddressTab<Tab extends string>(tabs: readonly [Tab, ...Tab[]]): [Tab, (tab: Tab) => void] {
  const named = useLocalSearchParams().tab;
  return [tabs.find((tab) => tab === named) ?? tabs[0], (tab) => router.setParams({ tab })];
}

import { router } from 'expo-router';

/** Goes back, or to `fallback` when a link opened the app on this screen. */
export const goBack = (fallback: string): void => (router.canGoBack() ? router.back() : router.replace(fallback));

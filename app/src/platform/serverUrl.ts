import Constants from 'expo-constants';

// In development the API runs on the machine that serves the bundle.
const bundleHost = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';

export const serverUrl: string =
  process.env.EXPO_PUBLIC_API_URL ?? `http://${bundleHost}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`;

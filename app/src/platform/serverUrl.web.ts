// One server serves the website and the API, except in development, where Expo serves the website.
export const serverUrl: string = __DEV__
  ? `${location.protocol}//${location.hostname}:${process.env.EXPO_PUBLIC_API_PORT ?? 3000}`
  : location.origin;

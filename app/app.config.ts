import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'ge.garageroadside.app';
const ACCENT = '#00607A';

const config: ExpoConfig = {
  name: 'Garage Roadside',
  slug: 'garage-roadside',
  version: '1.0.0',
  scheme: 'garageroadside',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      NSCameraUsageDescription: 'Photograph your car, its papers, or damage to be assessed.',
      NSPhotoLibraryUsageDescription: 'Choose photos of your car, its papers, or damage to be assessed.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ACCENT },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    'expo-router',
    'expo-sqlite',
    'expo-secure-store',
    ['expo-localization', { supportedLocales: ['en', 'ka', 'ru'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: ACCENT }],
    ['expo-notifications', { icon: './assets/mark.png', color: ACCENT, defaultChannel: 'default' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: 'Save where you parked, and find workshops, fuel and help near you.',
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
    '@maplibre/maplibre-react-native',
  ],
};

export default config;

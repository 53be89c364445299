import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'ge.garageroadside.app';
const BUILD_NUMBER = process.env.BUILD_NUMBER ?? '1';
const ACCENT = '#00607A';
const WIDGET = { name: 'Parking', description: 'The floor and spot where you parked.' };
const WIDGET_TITLE = 'Find my car';

/** The reasons that iOS shows in its permission prompts. */
const REASONS = {
  en: {
    NSCameraUsageDescription: 'Photograph your car, its papers, or damage to be assessed.',
    NSPhotoLibraryUsageDescription: 'Choose photos of your car, its papers, or damage to be assessed.',
    NSLocationWhenInUseUsageDescription: 'Save where you parked, and find workshops, fuel and help near you.',
  },
  ka: {
    NSCameraUsageDescription: 'გადაუღეთ ფოტო მანქანას, მის საბუთებს ან შესაფასებელ დაზიანებას.',
    NSPhotoLibraryUsageDescription: 'აირჩიეთ მანქანის, მისი საბუთების ან შესაფასებელი დაზიანების ფოტოები.',
    NSLocationWhenInUseUsageDescription:
      'შეინახეთ პარკირების ადგილი და იპოვეთ ახლომდებარე ავტოსერვისი, საწვავი და დახმარება.',
  },
  ru: {
    NSCameraUsageDescription: 'Фотографируйте автомобиль, документы на него или повреждения для оценки.',
    NSPhotoLibraryUsageDescription: 'Выбирайте фото автомобиля, документов на него или повреждений для оценки.',
    NSLocationWhenInUseUsageDescription:
      'Сохраняйте место парковки и находите автосервисы, заправки и помощь поблизости.',
  },
};

const config: ExpoConfig = {
  name: 'Garage Roadside',
  slug: 'garage-roadside',
  version: '1.0.0',
  scheme: 'garageroadside',
  icon: './assets/icon.png',
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  locales: { en: { ios: REASONS.en }, ka: { ios: REASONS.ka }, ru: { ios: REASONS.ru } },
  ios: {
    bundleIdentifier: APP_ID,
    buildNumber: BUILD_NUMBER,
    supportsTablet: true,
    infoPlist: { ...REASONS.en },
  },
  android: {
    package: APP_ID,
    versionCode: Number(BUILD_NUMBER),
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
    adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: ACCENT },
  },
  web: { bundler: 'metro', output: 'single', favicon: './assets/icon.png' },
  extra: { eas: { projectId: process.env.EAS_PROJECT_ID } },
  plugins: [
    // The website is split by hand: see src/shell/start.web.tsx.
    ['expo-router', { asyncRoutes: false }],
    'expo-sqlite',
    ['expo-image-picker', { microphonePermission: false }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-localization', { supportedLocales: ['en', 'ka', 'ru'] }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 220, backgroundColor: ACCENT }],
    ['expo-notifications', { icon: './assets/mark.png', color: ACCENT, defaultChannel: 'default' }],
    [
      'expo-location',
      {
        locationWhenInUsePermission: REASONS.en.NSLocationWhenInUseUsageDescription,
        motionUsagePermission: false,
        locationAlwaysPermission: false,
        locationAlwaysAndWhenInUsePermission: false,
      },
    ],
    '@react-native-community/datetimepicker',
    '@maplibre/maplibre-react-native',
    [
      'expo-widgets',
      {
        bundleIdentifier: `${APP_ID}.widgets`,
        groupIdentifier: `group.${APP_ID}`,
        widgets: [
          { ...WIDGET, displayName: WIDGET_TITLE, ios: { supportedFamilies: ['systemSmall', 'systemMedium'] } },
        ],
      },
    ],
    // On Android, expo-widgets cannot open the app on a tap.
    [
      'react-native-android-widget',
      {
        widgets: [
          {
            ...WIDGET,
            label: WIDGET_TITLE,
            minWidth: '110dp',
            minHeight: '110dp',
            targetCellWidth: 2,
            targetCellHeight: 2,
            resizeMode: 'horizontal|vertical',
          },
        ],
      },
    ],
  ],
};

export default config;

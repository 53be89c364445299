// Stands in for the native side of each module. All of the app's own code runs as it does on a phone.
import * as mockFileSystem from './fileSystem.ts';
import { openNodeSql as mockOpenSql } from '../../support/nodeSql.ts';
import { phone as mockPhone } from './phone.ts';

// Only libraries that have stand-ins use these. The mocks in the router's testing library would compile them whole.
jest.mock('react-native-reanimated', () => ({}));
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('react-native-gesture-handler', () => ({ GestureHandlerRootView: 'View' }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  createURL: (path) => `garageroadside://${path}`,
  addEventListener: () => ({ remove() {} }),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock.js'),
);
jest.mock('react-native-keyboard-controller', () => jest.requireActual('react-native-keyboard-controller/jest'));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() },
}));
jest.mock('expo-crypto', () => ({ randomUUID: process.getBuiltinModule('node:crypto').randomUUID }));
jest.mock('expo-file-system', () => mockFileSystem);
jest.mock('expo-sharing', () => ({ shareAsync: async (uri) => void mockPhone.handedOver.push(uri) }));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: async (name) => (mockPhone.databases[name] ??= mockOpenSql()) }));

jest.mock('expo-sqlite/kv-store', () => {
  const values = new Map();
  return {
    getItemSync: (key) => values.get(key) ?? null,
    setItemSync: (key, value) => void values.set(key, value),
    removeItemSync: (key) => values.delete(key),
    getAllKeysSync: () => [...values.keys()],
  };
});

jest.mock('expo-secure-store', () => ({
  getItem: (name) => mockPhone.keychain.get(name) ?? null,
  setItem: (name, value) => void mockPhone.keychain.set(name, value),
  deleteItemAsync: async (name) => void mockPhone.keychain.delete(name),
}));

jest.mock('expo-notifications', () => {
  const permission = async () => ({
    granted: mockPhone.notificationsAllowed === true,
    canAskAgain: mockPhone.notificationsAllowed === null,
  });
  const nothing = async () => undefined;
  return {
    AndroidImportance: {},
    PermissionStatus: { DENIED: 'denied' },
    SchedulableTriggerInputTypes: { DATE: 'date' },
    getPermissionsAsync: permission,
    requestPermissionsAsync() {
      mockPhone.notificationsAllowed ??= true;
      return permission();
    },
    scheduleNotificationAsync: async (request) => mockPhone.scheduled.push(request),
    cancelAllScheduledNotificationsAsync: async () => mockPhone.scheduled.splice(0),
    getLastNotificationResponse: () =>
      mockPhone.tappedRoute && { notification: { request: { content: { data: { route: mockPhone.tappedRoute } } } } },
    clearLastNotificationResponse: () => void (mockPhone.tappedRoute = null),
    addNotificationResponseReceivedListener: () => ({ remove: nothing }),
    setNotificationHandler: nothing,
    setNotificationChannelAsync: async (id) => mockPhone.channels.add(id),
    dismissAllNotificationsAsync: nothing,
    unregisterForNotificationsAsync: nothing,
  };
});

jest.mock('expo-location', () => {
  const permission = async () => ({
    status: mockPhone.locationPermission,
    granted: mockPhone.locationPermission === 'granted',
  });
  const repeat = async (report) => {
    const timer = setInterval(report, 200);
    return { remove: () => clearInterval(timer) };
  };
  const fixAt = ({ lat, lng }) => ({
    coords: { latitude: lat, longitude: lng, accuracy: 8 },
    timestamp: mockPhone.cachedAt ?? Date.now(),
  });
  return {
    Accuracy: {},
    PermissionStatus: { UNDETERMINED: 'undetermined' },
    getForegroundPermissionsAsync: permission,
    requestForegroundPermissionsAsync() {
      if (mockPhone.locationPermission === 'undetermined') mockPhone.locationPermission = 'granted';
      return permission();
    },
    watchPositionAsync: (_options, onFix) => repeat(() => mockPhone.position && onFix(fixAt(mockPhone.position))),
    watchHeadingAsync: (onHeading) =>
      repeat(
        () =>
          mockPhone.heading !== null &&
          onHeading({ trueHeading: mockPhone.heading, magHeading: mockPhone.heading, accuracy: 3 }),
      ),
  };
});

jest.mock('expo-image-picker', () => {
  async function launch() {
    mockPhone.files.set('file:///camera/photo.jpg', mockPhone.photo);
    return { assets: [{ uri: 'file:///camera/photo.jpg', fileName: 'photo.jpg' }] };
  }
  return {
    requestCameraPermissionsAsync: async () => ({ granted: mockPhone.photo !== 'denied' }),
    launchCameraAsync: launch,
    launchImageLibraryAsync: launch,
  };
});

jest.mock('expo-image-manipulator', () => {
  const release = () => undefined;
  async function save(source, uri = 'file:///cache/ImageManipulator/saved.jpg') {
    mockPhone.files.set(uri, mockPhone.files.get(source));
    return { uri };
  }
  const manipulate = (uri) => ({ release, renderAsync: async () => ({ release, saveAsync: () => save(uri) }) });
  return { SaveFormat: {}, ImageManipulator: { manipulate } };
});

jest.mock('expo-document-picker', () => ({
  async getDocumentAsync() {
    const uri = 'file:///cache/DocumentPicker/copy';
    mockPhone.files.set(uri, mockPhone.document.bytes);
    return { assets: [{ uri, name: mockPhone.document.name }] };
  },
}));

// With no layout engine, a list would measure itself as empty.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(844),
    measureFirstChildLayout: box(844),
    measureItemLayout: box(60),
  };
});

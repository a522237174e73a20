// Stand-ins for the native halves that jest-expo does not cover. SQL runs for real, on better-sqlite3.
import PhoneFormData from 'react-native/Libraries/Network/FormData';
import 'react-native-gesture-handler/jestSetup';

globalThis.FormData = PhoneFormData;

jest.mock('expo-sqlite', () => require('../../support/sqliteAdapter'));
jest.mock('expo-notifications', () => require('./notificationCentre'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('react-native-worklets', () => require('react-native-worklets/src/mock'));
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));
jest.mock('react-native-webview', () => ({ WebView: require('react-native').View }));
jest.mock('@react-native-community/netinfo', () => require('./phone').network);
jest.mock('expo-file-system', () => require('./phone').fileSystem);
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageCode: 'en', regionCode: require('./phone').region.regionCode }],
  getCalendars: () => [{ uses24hourClock: true, firstWeekday: 2, ...require('./phone').region }],
}));

// An offline phone has no address to call. An online one is given its backend's port by `goOnline`.
jest.mock('@/shared/api/address', () => ({
  get apiAddress() {
    return require('./phone').network.isConnected ? 'http://127.0.0.1' : null;
  },
}));

jest.mock('expo-secure-store', () => {
  const items = new Map();
  return {
    getItemAsync: async (name) => items.get(name) ?? null,
    setItemAsync: async (name, value) => void items.set(name, value),
    deleteItemAsync: async (name) => void items.delete(name),
  };
});

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open() {} },
}));

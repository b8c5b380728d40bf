import 'react-native-gesture-handler/jestSetup';
import * as devices from './index';

// Stock mocks accept anything. These fakes keep the limits and failures of a real phone.
jest.mock('@react-native-async-storage/async-storage', () => require('./asyncStorage').asyncStorageModule);
jest.mock('@react-native-community/netinfo', () => require('./netInfo').netInfoModule);
jest.mock('expo-secure-store', () => require('./secureStore').secureStoreModule);
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  ...require('./linking').linkingModule,
}));
jest.mock('expo-file-system', () => require('./files').fileSystemModule);
jest.mock('expo-print', () => require('./files').printModule);
jest.mock('expo-sharing', () => require('./files').sharingModule);
jest.mock('expo-document-picker', () => require('./files').documentPickerModule);
// No randomUUID, as on a plain-http origin.
jest.mock('expo-crypto', () => ({ getRandomValues: require('node:crypto').getRandomValues }));

// Native views, which jest can neither draw nor measure.
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-keyboard-controller', () => require('react-native-keyboard-controller/jest'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
// flash-list's own jestSetup does the same, but also swaps the list for an export that 2.0.2 lacks.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 360, height: 800 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 360, height: 800 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 360, height: 72 }),
}));

beforeEach(() => Object.values(devices).forEach((device) => device.reset()));

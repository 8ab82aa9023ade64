import { NativeModules } from 'react-native';

jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/lib/module/mock'));
jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-device', () => ({ hasPlatformFeatureAsync: jest.fn(async () => true) }));

// react-native-ble-plx takes hold of this when it is imported. `connectNativeBluetooth` fills it.
NativeModules.BlePlx = {};

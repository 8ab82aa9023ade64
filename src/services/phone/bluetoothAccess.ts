import { hasPlatformFeatureAsync } from 'expo-device';
import { PermissionsAndroid, Platform, type Permission } from 'react-native';
import type { Access, BluetoothAccess } from './Phone';

const ANDROID_12 = 31;

async function accessBy(areGranted: (permissions: Permission[]) => Promise<boolean[]>): Promise<Access> {
  if (Platform.OS !== 'android') return 'granted';
  if (!(await hasPlatformFeatureAsync('android.hardware.bluetooth_le'))) return 'unsupported';
  // Older Android counts a Bluetooth scan as a way to locate the phone.
  const needed: Permission[] =
    Platform.Version >= ANDROID_12
      ? ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']
      : ['android.permission.ACCESS_FINE_LOCATION'];
  // The call fails if the app has no activity just then, which a retry mends as it does a refusal.
  const answers = await areGranted(needed).catch(() => [false]);
  return answers.every(Boolean) ? 'granted' : 'denied';
}

export const bluetoothAccess: BluetoothAccess = {
  check: () =>
    accessBy((needed) => Promise.all(needed.map((permission) => PermissionsAndroid.check(permission)))),
  request: () =>
    accessBy(async (needed) => {
      const answers = await PermissionsAndroid.requestMultiple(needed);
      return needed.map((permission) => answers[permission] === 'granted');
    }),
};

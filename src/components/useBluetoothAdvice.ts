import { useAppActions } from '../hooks/useApp';
import { useHouse, useHouseState } from '../hooks/useHouse';
import type { SettingsPage } from '../services/phone/Phone';
import type { Advice } from './Notice';

/** What stands between the app and Bluetooth, with the way to mend it. Null if nothing does. */
export function useBluetoothAdvice(): Required<Advice> | null {
  const { openSettings } = useAppActions();
  const { requestAccess } = useHouse().actions;
  const open = (page: SettingsPage) => ({ label: 'Open settings', onPress: () => openSettings(page) });

  switch (useHouseState(({ bluetooth }) => bluetooth)) {
    case 'starting':
    case 'ready':
      return null;
    case 'off':
      return {
        icon: 'bluetooth',
        title: 'Bluetooth is off',
        message: 'Turn it on to reach your lights.',
        actions: [open('bluetooth')],
      };
    case 'denied':
      return {
        icon: 'lock-closed',
        title: 'Bluetooth permission needed',
        message:
          'It is how Glowsill finds and talks to your lights. Your phone may list it as Nearby devices or, up to Android 11, Location.',
        actions: [open('app'), { label: 'Retry', onPress: requestAccess }],
      };
    case 'locationOff':
      return {
        icon: 'location',
        title: 'Location is off',
        message:
          'This version of Android finds Bluetooth devices only while Location is on. Glowsill never reads where you are.',
        actions: [open('location')],
      };
    case 'unsupported':
      return {
        icon: 'alert-circle',
        title: 'No Bluetooth Low Energy',
        message: 'This phone cannot talk to the lights. You can still try Demo Mode, in Settings.',
        actions: [],
      };
  }
}

import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { AppState, Platform } from 'react-native';
import { bluetoothAccess } from './bluetoothAccess';
import { BACKGROUND_ALLOWANCE_MS, type Phone } from './Phone';

const ANDROID_PAGES = {
  bluetooth: 'android.settings.BLUETOOTH_SETTINGS',
  location: 'android.settings.LOCATION_SOURCE_SETTINGS',
};
const AWAKE_TAG = 'firmware-update';

// Both calls fail on Android while the app has no activity, when there is no screen to keep on either.
const ignore = () => undefined;

export const nativePhone: Phone = {
  bluetoothAccess,

  backgroundAllowanceMs: BACKGROUND_ALLOWANCE_MS[Platform.OS === 'ios' ? 'ios' : 'android'],

  // iOS lets an app open only its own page.
  openSettings: (page) =>
    Platform.OS === 'android' && page !== 'app' ? sendIntent(ANDROID_PAGES[page]) : openSettings(),

  // iOS is "inactive" under its own prompts and Control Centre, and still running.
  isForeground: () => AppState.currentState !== 'background',

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
    return () => subscription.remove();
  },

  async pickFile() {
    // Without a copy, so that a huge file costs nothing to refuse.
    const asset = (await getDocumentAsync({ copyToCacheDirectory: false })).assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { name: asset.name, size: asset.size ?? file.size, read: () => file.bytes() };
  },

  keepAwake() {
    const awake = activateKeepAwakeAsync(AWAKE_TAG).catch(ignore);
    return () => void awake.then(() => deactivateKeepAwake(AWAKE_TAG)).catch(ignore);
  },
};

import { hasPlatformFeatureAsync } from 'expo-device';
import { getDocumentAsync } from 'expo-document-picker';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings, sendIntent } from 'expo-linking';
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { nativePhone } from '../../src/services/phone/nativePhone';

const mockBytes = jest.fn(async () => Uint8Array.of(1, 2, 3));
jest.mock('expo-file-system', () => ({ File: jest.fn(() => ({ size: 3, bytes: mockBytes })) }));
jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn(), sendIntent: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ activateKeepAwakeAsync: jest.fn(), deactivateKeepAwake: jest.fn() }));

const { check, request } = nativePhone.bluetoothAccess;
const prompt = jest.spyOn(PermissionsAndroid, 'requestMultiple');
const settle = () => new Promise((resolve) => setImmediate(resolve));

afterEach(() => jest.clearAllMocks());

if (Platform.OS === 'android') {
  describe.each([
    ['Android 11', 30, ['android.permission.ACCESS_FINE_LOCATION']],
    ['Android 12', 31, ['android.permission.BLUETOOTH_SCAN', 'android.permission.BLUETOOTH_CONNECT']],
  ])('%s', (_, version, needed) => {
    beforeEach(() => void jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version));

    test.each([
      ['granted', 'granted'],
      ['denied', 'denied'],
      ['never_ask_again', 'denied'],
    ])('asks for just what it needs, and takes %s as %s', async (answer, access) => {
      prompt.mockResolvedValue({ [needed[0]]: 'granted', [needed.at(-1)]: answer });
      expect(await request()).toBe(access);
      expect(prompt.mock.calls).toEqual([[needed]]);
    });

    test('checks without asking', async () => {
      jest
        .spyOn(PermissionsAndroid, 'check')
        .mockImplementation(async (permission) => needed.includes(permission));
      expect(await check()).toBe('granted');
      expect(prompt).not.toHaveBeenCalled();
    });
  });

  test('a phone without Bluetooth Low Energy is not asked for permission', async () => {
    hasPlatformFeatureAsync.mockResolvedValueOnce(false);
    expect(await request()).toBe('unsupported');
    expect(prompt).not.toHaveBeenCalled();
  });

  test('"Open settings" goes to the page that mends the trouble', async () => {
    for (const page of ['bluetooth', 'location', 'app']) await nativePhone.openSettings(page);
    expect(sendIntent.mock.calls.flat()).toEqual([
      'android.settings.BLUETOOTH_SETTINGS',
      'android.settings.LOCATION_SOURCE_SETTINGS',
    ]);
    expect(openSettings).toHaveBeenCalledTimes(1);
  });
} else {
  test('iOS is left to raise its own prompt, and opens only the app’s settings', async () => {
    expect(await request()).toBe('granted');
    await nativePhone.openSettings('bluetooth');
    expect(openSettings).toHaveBeenCalledTimes(1);
    for (const androidCall of [prompt, hasPlatformFeatureAsync, sendIntent])
      expect(androidCall).not.toHaveBeenCalled();
  });
}

test('a system prompt over the app is not the background', () => {
  const listener = jest.fn();
  nativePhone.onForeground(listener);
  for (const state of ['inactive', 'background', 'active']) AppState.addEventListener.mock.lastCall[1](state);
  expect(listener.mock.calls.flat()).toEqual([true, false, true]);
});

test('a picked file gives its size unread, and a cancelled picker gives nothing', async () => {
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: 'content://file', name: 'update.bin' }] });
  const file = await nativePhone.pickFile();
  expect(file).toMatchObject({ name: 'update.bin', size: 3 });
  expect(mockBytes).not.toHaveBeenCalled();
  expect(await file.read()).toEqual(Uint8Array.of(1, 2, 3));
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await nativePhone.pickFile()).toBeNull();
});

test('letting the screen sleep never overtakes keeping it awake', async () => {
  let activated;
  activateKeepAwakeAsync.mockReturnValue(new Promise((resolve) => (activated = resolve)));
  nativePhone.keepAwake()();
  await settle();
  expect(deactivateKeepAwake).not.toHaveBeenCalled();
  activated();
  await settle();
  expect(deactivateKeepAwake.mock.calls).toEqual(activateKeepAwakeAsync.mock.calls);
});

const { version } = require('./package.json');

const splash = (backgroundColor) => ({ image: './assets/splash.png', backgroundColor });

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Glowsill',
  slug: 'glowsill',
  scheme: 'glowsill',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: 'app.glowsill',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: 'app.glowsill',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/monochrome-icon.png',
      backgroundColor: '#151a33',
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.WRITE_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
    ],
  },
  plugins: [
    [
      'react-native-ble-plx',
      {
        neverForLocation: true,
        bluetoothAlwaysPermission:
          'Glowsill uses Bluetooth to find your window lights and set how they look.',
      },
    ],
    ['expo-splash-screen', { ...splash('#f9fafb'), imageWidth: 200, dark: splash('#111827') }],
    './plugins/withOfflineRelease',
  ],
};

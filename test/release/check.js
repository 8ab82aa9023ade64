// Builds what a release is made from, with no SDK, and checks what it may do and what it holds.
const { AndroidConfig } = require('expo/config-plugins');
const assert = require('node:assert/strict');
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const { tmpdir } = require('node:os');
const { join, resolve } = require('node:path');

const MOST_ANDROID_BYTES = 7_300_000;
const root = resolve(__dirname, '../..');
const scratch = fs.mkdtempSync(join(tmpdir(), 'glowsill-'));
const read = (...path) => fs.readFileSync(join(scratch, ...path), 'utf8');

const expo = (...words) =>
  execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...words], {
    cwd: root,
    env: { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });

function prebuild() {
  for (const name of ['package.json', 'app.config.js', 'assets', 'plugins']) {
    fs.cpSync(join(root, name), join(scratch, name), { recursive: true });
  }
  fs.symlinkSync(join(root, 'node_modules'), join(scratch, 'node_modules'), 'junction');
  expo('prebuild', scratch, '--no-install');
}

async function checkAndroid() {
  const manifestOf = async (variant) =>
    (
      await AndroidConfig.Manifest.readAndroidManifestAsync(
        join(scratch, 'android/app/src', variant, 'AndroidManifest.xml'),
      )
    ).manifest;
  const [main, release] = [await manifestOf('main'), await manifestOf('release')];
  const entries = [main, release]
    .flatMap((manifest) => [manifest['uses-permission'], manifest['uses-permission-sdk-23'] ?? []].flat())
    .map(({ $ }) => ({ ...$, name: $['android:name'].replace('android.permission.', '') }));
  const removed = entries.filter((entry) => entry['tools:node'] === 'remove').map(({ name }) => name);
  const kept = entries
    .filter(({ name }) => !removed.includes(name))
    .map((entry) =>
      [entry.name, entry['android:maxSdkVersion'], entry['android:usesPermissionFlags']]
        .filter(Boolean)
        .join(' '),
    );

  // Removed and not merely absent, since libraries' own manifests ask for these.
  assert.deepEqual(removed.sort(), [
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SYSTEM_ALERT_WINDOW',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  assert.deepEqual(kept.sort(), [
    'ACCESS_COARSE_LOCATION 30',
    'ACCESS_FINE_LOCATION 30',
    'BLUETOOTH',
    'BLUETOOTH_ADMIN',
    'BLUETOOTH_CONNECT',
    'BLUETOOTH_SCAN neverForLocation',
    'VIBRATE',
  ]);
  assert.equal(main.application[0].$['android:allowBackup'], 'false');
  console.log(`Android: no backup, and only ${kept.join(', ')}`);
}

function checkIos() {
  const plist = read('ios/Glowsill/Info.plist');
  assert.match(plist, /NSBluetoothAlwaysUsageDescription<\/key>\s*<string>Glowsill uses Bluetooth to/);
  assert.doesNotMatch(plist, /UIBackgroundModes|NSLocation/);
  console.log('iOS: a Bluetooth usage text, no location and no background modes');
}

function checkBundles() {
  // Hermes ships no compiler for Linux on Arm.
  const compiles = !(process.platform === 'linux' && process.arch === 'arm64');
  expo(
    'export',
    '-p',
    'android',
    '-p',
    'ios',
    '--source-maps',
    '--output-dir',
    join(scratch, 'export'),
    ...(compiles ? [] : ['--no-bytecode']),
  );
  const { android, ios } = JSON.parse(read('export/metadata.json')).fileMetadata;

  for (const { bundle } of [android, ios]) {
    const { sources } = JSON.parse(read('export', `${bundle}.map`));
    const holds = (path) => sources.some((source) => source.startsWith(path));
    for (const path of [
      '/src/services/transport/ble/BleTransport.ts',
      '/node_modules/react-native-ble-plx/',
      '/dev/simulator/',
    ]) {
      assert.ok(holds(path), `${bundle} lacks ${path}`);
    }
    assert.deepEqual(
      sources.filter((source) => /^\/(test|dev(?!\/simulator\/))/.test(source)),
      [],
    );
  }
  console.log('Bundles: the real transport and, from dev/, the simulator alone');

  const files = new Set([android.bundle, ...android.assets.map(({ path }) => path)]);
  const bytes = [...files].reduce((sum, path) => sum + fs.statSync(join(scratch, 'export', path)).size, 0);
  console.log(
    `Android export, ${compiles ? 'bytecode' : 'JavaScript'} and assets: ${(bytes / 1e6).toFixed(2)} MB (at most ${MOST_ANDROID_BYTES / 1e6})`,
  );
  assert.ok(bytes <= MOST_ANDROID_BYTES, 'The Android export is too large');
}

async function check() {
  prebuild();
  await checkAndroid();
  checkIos();
  checkBundles();
}

check().finally(() => fs.rmSync(scratch, { recursive: true }));

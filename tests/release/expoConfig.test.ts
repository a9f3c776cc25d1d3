import { execFileSync } from 'node:child_process';

import chineseStrings from '../../assets/locales/zh-Hans.json';

const configJson = execFileSync(
  process.execPath,
  [require.resolve('expo/bin/cli'), 'config', '--type', 'introspect', '--json'],
  {
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  },
);
const { android, ios } = JSON.parse(configJson.toString())._internal.modResults;
const { manifest } = android.manifest;

const PURPOSE_KEYS = [
  'NSCameraUsageDescription',
  'NSPhotoLibraryAddUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

test('Android requests only the needed permissions', () => {
  const permissions = manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect(permissions.sort()).toEqual([
    'CAMERA',
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android opts out of cloud backup', () => {
  expect(manifest.application[0].$['android:allowBackup']).toBe('false');
});

test('iOS declares only the needed purposes', () => {
  const declaredKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  // expo-dev-client adds the local network purpose, and its build phase removes it from release builds.
  expect(new Set(declaredKeys)).toEqual(new Set([...PURPOSE_KEYS, 'NSLocalNetworkUsageDescription']));
});

test.each(PURPOSE_KEYS)('%s is localised into Chinese', (key) => {
  expect(chineseStrings.ios[key]).toMatch(/\p{Script=Han}/u);
});

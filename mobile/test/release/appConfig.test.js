import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runExpo } from '../../../dev/testing/exportPhoneApp.js';

const { stdout } = await runExpo('mobile', ['config', '--type', 'introspect', '--json']);
const { android, ios } = JSON.parse(stdout)._internal.modResults;
const { manifest } = android.manifest;

test('Android asks only for the permissions that the app uses', () => {
  const permissions = manifest['uses-permission']
    .filter((permission) => permission.$['tools:node'] !== 'remove')
    .map((permission) => permission.$['android:name'].replace('android.permission.', ''));
  assert.deepEqual(permissions.sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'INTERNET',
    'READ_CONTACTS',
    'VIBRATE',
    // expo-image-picker cannot open the camera without it before Android 10.
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('iOS explains only the permissions that the app uses, each in its own words', () => {
  const descriptions = Object.entries(ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  assert.deepEqual(descriptions.map(([key]) => key).sort(), [
    'NSCameraUsageDescription',
    'NSContactsUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const [, text] of descriptions) assert.match(text, /^Midrail /);
});

test('iOS has no push entitlement', () => {
  assert.deepEqual(ios.entitlements, {});
});

test('iOS refuses plain http to the internet', () => {
  assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
});

test('Android does not back the records up to the cloud', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

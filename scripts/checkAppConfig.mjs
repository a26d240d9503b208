// Checks the privacy settings in the native config that app.json and its plugins generate.
// Permissions from the libraries' own Android manifests are merged later, by the native build.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { runExpo } from './runExpo.mjs';

const config = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']));
const { infoPlist, entitlements } = config._internal.modResults.ios;
const { manifest } = config._internal.modResults.android.manifest;

function listAndroidPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort();
}

const usageDescriptionKeys = Object.keys(infoPlist)
  .filter((key) => key.endsWith('UsageDescription'))
  .sort();

test('iOS requests only the camera and the photo library', () => {
  assert.deepEqual(usageDescriptionKeys, [
    'NSCameraUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
});

test('each iOS permission text states its purpose', () => {
  for (const key of usageDescriptionKeys) assert.match(infoPlist[key], /materials and products/);
});

test('iOS has no iCloud or other entitlement', () => {
  assert.deepEqual(entitlements, {});
});

test('iOS does not expose the document directory in the Files app', () => {
  assert.notEqual(infoPlist.UIFileSharingEnabled, true);
});

test('the iOS privacy manifest declares no tracking and no collected data', () => {
  assert.equal(config.ios.privacyManifests.NSPrivacyTracking, false);
  assert.deepEqual(config.ios.privacyManifests.NSPrivacyCollectedDataTypes, []);
});

test('Android cloud backup is disabled', () => {
  assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
});

test('Android requests only the expected permissions', () => {
  assert.deepEqual(listAndroidPermissions({ isBlocked: false }), [
    'INTERNET', // Development builds load their bundle from Metro.
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE', // The camera requires it on Android 7 to 9.
  ]);
});

test('Android blocks shared storage reads, the microphone and overlays', () => {
  assert.deepEqual(listAndroidPermissions({ isBlocked: true }), [
    'READ_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ]);
});

import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import { join } from 'node:path';
import { promisify } from 'node:util';
import sharp from 'sharp';
import { beforeAll, describe, expect, test } from 'vitest';

const SLOW = 120_000;
const app = join(import.meta.dirname, '../../mobile/frontend');
const cli = createRequire(import.meta.url).resolve('expo/bin/cli');

function expo(args, settings) {
  const env = {
    PATH: process.env.PATH,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_NO_DOTENV: '1',
    ...settings,
  };
  return promisify(execFile)(process.execPath, [cli, ...args], { cwd: app, env, timeout: SLOW });
}

async function introspect(settings) {
  const { stdout } = await expo(['config', '--type', 'introspect', '--json'], settings);
  const config = JSON.parse(stdout);
  const { ios, android } = config._internal.modResults;
  return { config, plist: ios.infoPlist, manifest: android.manifest.manifest };
}

const androidMapKey = ({ application }) =>
  application[0]['meta-data'].find(({ $ }) => $['android:name'] === 'com.google.android.geo.API_KEY')?.$[
    'android:value'
  ];

describe('a release of the app', { timeout: SLOW }, () => {
  let release;
  beforeAll(async () => {
    release = await introspect({ NODE_ENV: 'production', EXPO_PUBLIC_API_URL: 'https://quadhop.example' });
  }, SLOW);

  test('has its own name, ids and link scheme', () => {
    expect(release.config).toMatchObject({
      name: 'Quadhop',
      scheme: 'quadhop',
      ios: { bundleIdentifier: 'app.quadhop' },
      android: { package: 'app.quadhop' },
    });
  });

  test('has an icon that the App Store accepts', async () => {
    expect(await sharp(join(app, release.config.icon)).metadata()).toMatchObject({
      width: 1024,
      height: 1024,
      hasAlpha: false,
    });
  });

  test('asks iOS for the camera, photos and location in use, each with its reason', () => {
    const asked = Object.entries(release.plist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(asked)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('hand-off codes'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('photos that you choose'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('nearest jobs'),
    });
  });

  test('asks Android for nothing that it does not use', () => {
    const asked = release.manifest['uses-permission']
      .filter(({ $ }) => $['tools:node'] !== 'remove')
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
    expect(asked.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
      'WRITE_EXTERNAL_STORAGE',
    ]);
  });

  test('declares what it collects, and no tracking', () => {
    const { NSPrivacyTracking, NSPrivacyCollectedDataTypes: collected } = release.config.ios.privacyManifests;
    expect(NSPrivacyTracking).toBe(false);
    expect(collected.map((data) => data.NSPrivacyCollectedDataType)).toContain(
      'NSPrivacyCollectedDataTypePreciseLocation',
    );
    expect(collected.filter((data) => data.NSPrivacyCollectedDataTypeTracking)).toEqual([]);
  });

  test('has a tile map only on a platform whose key is set', async () => {
    expect(release.config.extra.hasMapKey).toEqual({ ios: false, android: false });
    expect(androidMapKey(release.manifest)).toBeUndefined();

    const { config, plist, manifest } = await introspect({
      GOOGLE_MAPS_IOS_KEY: 'for-ios',
      GOOGLE_MAPS_ANDROID_KEY: 'for-android',
    });
    expect(config.extra.hasMapKey).toEqual({ ios: true, android: true });
    expect([plist.GMSApiKey, androidMapKey(manifest)]).toEqual(['for-ios', 'for-android']);
  });

  test.each(['', 'http://quadhop.example'])('is refused with the API address "%s"', async (address) => {
    await expect(
      expo(['export', '--platform', 'ios', '--output-dir', '.cache/refused'], {
        EXPO_PUBLIC_API_URL: address,
      }),
    ).rejects.toThrow(/needs EXPO_PUBLIC_API_URL to be the https address/);
  });
});

import { runExpo } from '../../tools/expoCli.js';

const RELEASE_ENVIRONMENT = { APP_VARIANT: 'release', API_BASE_URL: 'https://sedgeline.example.com' };

async function introspectConfig(env) {
  return JSON.parse(await runExpo(['config', '--type', 'introspect', '--json'], { env }));
}

describe('the native projects', () => {
  let nativeFiles;

  beforeAll(async () => {
    nativeFiles = (await introspectConfig({ ANDROID_MAPS_API_KEY: 'test-key' }))._internal.modResults;
  });

  it('request only the Android permissions that the app uses', () => {
    const { manifest } = nativeFiles.android.manifest;
    const permissionNames = manifest['uses-permission']
      .filter(({ $: attributes }) => attributes['tools:node'] !== 'remove')
      .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));

    expect(permissionNames.sort()).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'BLUETOOTH',
      'BLUETOOTH_ADMIN',
      'BLUETOOTH_CONNECT',
      'BLUETOOTH_SCAN',
      'CAMERA',
      'INTERNET',
      'VIBRATE',
    ]);
  });

  it('request only the iOS permissions that the app uses', () => {
    const usageKeys = Object.keys(nativeFiles.ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));

    expect(usageKeys.sort()).toEqual([
      'NSBluetoothAlwaysUsageDescription',
      'NSCameraUsageDescription',
      // expo-dev-client finds Metro with this one, and strips it from release builds.
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      // App Store Connect requires this one of every app with expo-location. The app never asks for it.
      'NSMotionUsageDescription',
    ]);
  });

  it('use the scene life cycle on iOS', () => {
    expect(nativeFiles.ios.infoPlist).toHaveProperty('UIApplicationSceneManifest');
  });

  it('are not generated without a map key', async () => {
    await expect(introspectConfig({ ANDROID_MAPS_API_KEY: '' })).rejects.toThrow('needs ANDROID_MAPS_API_KEY');
  });

  it('pass the map key to Android', () => {
    const [application] = nativeFiles.android.manifest.manifest.application;

    expect(application['meta-data']).toContainEqual({
      $: { 'android:name': 'com.google.android.geo.API_KEY', 'android:value': 'test-key' },
    });
  });
});

describe('a release', () => {
  it('refuses an API address that is not https', async () => {
    const environment = { ...RELEASE_ENVIRONMENT, API_BASE_URL: 'http://sedgeline.example.com' };

    await expect(introspectConfig(environment)).rejects.toThrow('expected an https address');
  });
});

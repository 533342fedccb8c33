import { readFileSync } from 'node:fs';
import path from 'node:path';
import { withAndroidManifest } from 'expo/config-plugins.js';

const BRAND_COLOR = '#14483A';
const ICON_DIRECTORY = './assets/generated/icons';

const PERMISSION_TEXTS = {
  location: 'Sedgeline records the position of your sample points, boundary flags and photos.',
  bluetooth: 'Sedgeline connects to your GNSS receiver for more accurate positions.',
  camera: 'Sedgeline takes photos for your data sheets and mapped features.',
  // Never shown. expo-location links Core Motion, and App Store Connect refuses such a binary without this text.
  motion: 'Sedgeline does not read your motion or fitness activity.',
};

// The native template and some libraries' manifests add these. The app uses none of them.
const UNUSED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.USE_BIOMETRIC',
  'android.permission.USE_FINGERPRINT',
  'android.permission.WAKE_LOCK',
  'android.permission.WRITE_EXTERNAL_STORAGE',
];

function assertReleaseInputs(projectRoot, apiBaseUrl) {
  if (!apiBaseUrl.startsWith('https://')) {
    throw new Error(`API_BASE_URL is "${apiBaseUrl}", expected an https address when APP_VARIANT is release`);
  }

  const plantSummary = JSON.parse(readFileSync(path.join(projectRoot, 'assets/generated/plants/summary.json')));
  if (!plantSummary.isComplete) {
    throw new Error('APP_VARIANT=release needs the whole plant list; run `npm run assets` with AGENCY_DATA_DIRECTORY');
  }
}

// Without a key, Android crashes on opening a map. A manifest mod runs only for Android, so iOS needs no key.
function withRequiredMapKey(config) {
  return withAndroidManifest(config, (manifestConfig) => {
    if (!process.env.ANDROID_MAPS_API_KEY) throw new Error('An Android build needs ANDROID_MAPS_API_KEY');
    return manifestConfig;
  });
}

/** Builds the Expo config from the environment variables that docs/building.md lists. */
export default function createAppConfig({ projectRoot }) {
  const apiBaseUrl = process.env.API_BASE_URL ?? 'http://127.0.0.1:3000';
  const appId = process.env.APP_ID ?? 'app.sedgeline';
  if (process.env.APP_VARIANT === 'release') assertReleaseInputs(projectRoot, apiBaseUrl);

  return {
    name: 'Sedgeline',
    slug: 'sedgeline',
    version: '1.0.0',
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    icon: `${ICON_DIRECTORY}/icon.png`,
    extra: { apiBaseUrl: apiBaseUrl.replace(/\/+$/, '') },
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      infoPlist: { NSCameraUsageDescription: PERMISSION_TEXTS.camera },
    },
    android: {
      package: appId,
      // Clients' data must not be copied to the user's personal cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${ICON_DIRECTORY}/mark.png`,
        monochromeImage: `${ICON_DIRECTORY}/mark.png`,
        backgroundColor: BRAND_COLOR,
      },
      permissions: ['android.permission.CAMERA', 'android.permission.VIBRATE'],
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS,
    },
    plugins: [
      // Built with Xcode 27, an app without the scene life cycle crashes at launch.
      ['expo-build-properties', { ios: { enableSceneSupport: true } }],
      ['expo-splash-screen', { image: `${ICON_DIRECTORY}/mark.png`, imageWidth: 240, backgroundColor: BRAND_COLOR }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-location',
        {
          locationWhenInUsePermission: PERMISSION_TEXTS.location,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: PERMISSION_TEXTS.motion,
        },
      ],
      ['expo-sensors', { motionPermission: PERMISSION_TEXTS.motion }],
      ['react-native-ble-plx', { bluetoothAlwaysPermission: PERMISSION_TEXTS.bluetooth }],
      ['react-native-maps', { androidGoogleMapsApiKey: process.env.ANDROID_MAPS_API_KEY }],
      withRequiredMapKey,
    ],
  };
}

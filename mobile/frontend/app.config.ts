import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import privacyManifests from './privacy-manifest.json';

const APP_ID = 'app.quadhop';
const BLUE = '#006AE0';

const reasons = {
  camera:
    'Quadhop uses the camera for your profile photo, for photos of tickets, items, receipts and drop-offs, and to scan hand-off codes.',
  photos: 'Quadhop attaches the photos that you choose to an order or to your profile.',
  location:
    'Quadhop uses your location to put a pin where you are and to show the nearest jobs. It never tracks you.',
};

/** A function, because Expo first loads this file before it has set NODE_ENV or read .env. */
export default function appConfig(): ExpoConfig {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL ?? '';
  const iosMapKey = process.env.GOOGLE_MAPS_IOS_KEY;
  const androidMapKey = process.env.GOOGLE_MAPS_ANDROID_KEY;

  // Expo sets NODE_ENV to production whenever it makes a release bundle.
  if (process.env.NODE_ENV === 'production' && !(apiUrl.startsWith('https://') && URL.canParse(apiUrl))) {
    throw new Error(
      'A release build needs EXPO_PUBLIC_API_URL to be the https address of your Quadhop server.',
    );
  }

  return {
    name: 'Quadhop',
    slug: 'quadhop',
    scheme: 'quadhop',
    version,
    platforms: ['ios', 'android'],
    orientation: 'portrait',
    userInterfaceStyle: 'automatic',
    primaryColor: BLUE,
    icon: './assets/icon.png',
    ios: { bundleIdentifier: APP_ID, config: { usesNonExemptEncryption: false }, privacyManifests },
    android: {
      package: APP_ID,
      // Drafts and held jobs name other people, and don't belong in a cloud backup.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        monochromeImage: './assets/adaptive-icon.png',
        backgroundColor: BLUE,
      },
      // WRITE_EXTERNAL_STORAGE stays: the picker's camera refuses to open without it on Android 9 and older.
      blockedPermissions: ['READ_EXTERNAL_STORAGE', 'RECEIVE_BOOT_COMPLETED', 'SYSTEM_ALERT_WINDOW'].map(
        (name) => `android.permission.${name}`,
      ),
    },
    plugins: [
      [
        'expo-splash-screen',
        {
          image: './assets/splash.png',
          imageWidth: 180,
          backgroundColor: BLUE,
          dark: { backgroundColor: '#121212' },
        },
      ],
      [
        'expo-camera',
        { cameraPermission: reasons.camera, microphonePermission: false, recordAudioAndroid: false },
      ],
      [
        'expo-image-picker',
        { cameraPermission: reasons.camera, photosPermission: reasons.photos, microphonePermission: false },
      ],
      [
        'expo-location',
        {
          locationWhenInUsePermission: reasons.location,
          locationAlwaysPermission: false,
          locationAlwaysAndWhenInUsePermission: false,
          motionUsagePermission: false,
        },
      ],
      [
        'expo-notifications',
        { icon: './assets/notification-icon.png', color: BLUE, defaultChannel: 'orders' },
      ],
      ['expo-secure-store', { faceIDPermission: false }],
      ['react-native-maps', { iosGoogleMapsApiKey: iosMapKey, androidGoogleMapsApiKey: androidMapKey }],
    ],
    extra: { hasMapKey: { ios: !!iosMapKey, android: !!androidMapKey } },
  };
}

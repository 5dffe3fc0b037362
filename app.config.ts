import type { ExpoConfig } from 'expo/config';

import { version } from './package.json';

const APP_IDENTIFIER = 'app.readlark';
const BRAND_COLOR = '#86A8FF';
const IMAGE_DIRECTORY = './app/assets/images';

// Three plugins write this string. Passing `false` to one would remove the permission for all.
const microphonePermission =
  'Readlark listens while you read aloud, so that each word can turn green. Your voice stays on this device.';
const speechRecognitionPermission =
  'Readlark checks which words you have read. This happens on your device, and your voice is not sent anywhere.';
const cameraPermission =
  'Readlark uses the camera to take a picture of a page, so that you can practise reading it.';
const photosPermission =
  'Readlark opens the photo of a page that you choose, so that you can practise reading it.';

const config: ExpoConfig = {
  name: 'Readlark',
  slug: 'readlark',
  scheme: 'readlark',
  version,
  platforms: ['ios', 'android'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: `${IMAGE_DIRECTORY}/icon.png`,
  ios: {
    bundleIdentifier: APP_IDENTIFIER,
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_IDENTIFIER,
    adaptiveIcon: {
      foregroundImage: `${IMAGE_DIRECTORY}/adaptive-icon.png`,
      monochromeImage: `${IMAGE_DIRECTORY}/adaptive-icon-monochrome.png`,
      backgroundColor: BRAND_COLOR,
    },
    blockedPermissions: [
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  plugins: [
    // Below API level 29 the camera needs WRITE_EXTERNAL_STORAGE.
    ['expo-build-properties', { android: { minSdkVersion: 29 } }],
    [
      'expo-splash-screen',
      { image: `${IMAGE_DIRECTORY}/splash.png`, imageWidth: 180, backgroundColor: BRAND_COLOR },
    ],
    ['expo-audio', { microphonePermission, enableBackgroundPlayback: false }],
    ['expo-image-picker', { cameraPermission, photosPermission, microphonePermission }],
    ['expo-speech-recognition', { microphonePermission, speechRecognitionPermission }],
    './plugins/withAndroidBackupRules.ts',
    './plugins/withAndroidOfflineRelease.ts',
  ],
};

export default config;

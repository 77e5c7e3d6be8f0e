import type { ExpoConfig } from 'expo/config';

const APPLICATION_ID = 'app.mongkon';
const BRAND_COLOR = '#A21D22';

if (process.env.EAS_BUILD && !process.env.EXPO_PUBLIC_API_URL) {
  throw new Error('EXPO_PUBLIC_API_URL is not set: add it to the EAS environment of this build profile.');
}

const config: ExpoConfig = {
  name: 'Mongkon',
  slug: 'mongkon',
  version: '1.0.0',
  platforms: ['ios', 'android'],
  // Google redirects a native OAuth client only to a scheme that equals its application id.
  scheme: APPLICATION_ID,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/images/icon.png',
  ios: {
    bundleIdentifier: APPLICATION_ID,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APPLICATION_ID,
    // Drafts are private clips, so they stay out of cloud backups.
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/images/adaptive-icon.png',
      monochromeImage: './assets/images/adaptive-icon-monochrome.png',
      backgroundColor: BRAND_COLOR,
    },
  },
  plugins: [
    'expo-router',
    'expo-font',
    'expo-image',
    'expo-video',
    'expo-web-browser',
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      { image: './assets/images/splash-icon.png', imageWidth: 160, backgroundColor: BRAND_COLOR },
    ],
    [
      'expo-camera',
      {
        cameraPermission: 'Mongkon uses the camera to film your reps and check your technique.',
        microphonePermission: false,
        recordAudioAndroid: false,
        barcodeScannerEnabled: false,
      },
    ],
    [
      'expo-image-picker',
      {
        photosPermission: 'Mongkon opens your videos so that you can pick a rep to check.',
        microphonePermission: false,
      },
    ],
    [
      'expo-audio',
      { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
    ],
  ],
};

export default config;

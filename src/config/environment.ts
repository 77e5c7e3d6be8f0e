import Constants from 'expo-constants';

/** In development the API runs on the computer that serves the bundle. */
function getDevelopmentApiUrl(): string {
  const hostname = Constants.expoConfig?.hostUri?.split(':')[0] ?? 'localhost';
  return `http://${hostname}:${process.env.EXPO_PUBLIC_API_PORT || '8080'}`;
}

export const API_URL = process.env.EXPO_PUBLIC_API_URL ?? getDevelopmentApiUrl();

export const APP_VERSION = Constants.expoConfig?.version;

export const APP_SCHEME = String(Constants.expoConfig?.scheme);

import Constants from 'expo-constants';

/** `PUBLIC_URL` at build time; metro.config.js fails a release build without it. */
export function getServerUrl(): string {
  return Constants.expoConfig?.extra?.publicUrl as string;
}

const englishTexts = require('./assets/locales/en.json');
const { version } = require('./package.json');

const BACKGROUND_COLOR = '#0f0f1a';
const LINK_PATH_PREFIXES = ['/c/', '/i/'];

const publicUrl = process.env.PUBLIC_URL ? new URL(process.env.PUBLIC_URL) : undefined;
const identifier = process.env.APP_IDENTIFIER ?? 'br.com.vilacopa.app';
// App Links and Universal Links are verified only over HTTPS.
const linkHosts = publicUrl?.protocol === 'https:' ? [publicUrl.hostname] : [];

/** @type {import('expo/config').ExpoConfig} */
module.exports = {
  name: 'Vilacopa',
  slug: 'vilacopa',
  scheme: 'vilacopa',
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'dark',
  backgroundColor: BACKGROUND_COLOR,
  icon: './assets/icon.png',
  locales: { en: './assets/locales/en.json', 'pt-BR': './assets/locales/pt-BR.json' },
  extra: { publicUrl: publicUrl?.origin },
  ios: {
    bundleIdentifier: identifier,
    appleTeamId: process.env.APPLE_TEAM_ID,
    associatedDomains: linkHosts.map((host) => `applinks:${host}`),
    config: { usesNonExemptEncryption: false },
    infoPlist: { CFBundleAllowMixedLocalizations: true },
  },
  android: {
    package: identifier,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#4361ee',
    },
    blockedPermissions: [
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.USE_BIOMETRIC',
      'android.permission.USE_FINGERPRINT',
    ],
    intentFilters: linkHosts.map((host) => ({
      action: 'VIEW',
      autoVerify: true,
      category: ['BROWSABLE', 'DEFAULT'],
      data: LINK_PATH_PREFIXES.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
    })),
  },
  web: { favicon: './assets/mark.png', lang: 'pt-BR', themeColor: '#1a1a2e' },
  plugins: [
    [
      'expo-splash-screen',
      { image: './assets/splash.png', imageWidth: 140, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-image-picker',
      {
        cameraPermission: englishTexts.ios.NSCameraUsageDescription,
        photosPermission: englishTexts.ios.NSPhotoLibraryUsageDescription,
        microphonePermission: false,
      },
    ],
    ['expo-localization', { supportedLocales: ['pt-BR', 'en'] }],
    '@react-native-community/datetimepicker',
  ],
};

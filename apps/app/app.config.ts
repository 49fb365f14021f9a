import type { ExpoConfig } from 'expo/config';

const APP_ID = 'se.bokfort.app';
const COBALT = '#0B35C7';

const config: ExpoConfig = {
  name: 'Bokfört',
  slug: 'bokfort',
  scheme: 'bokfort',
  version: '0.1.0',
  userInterfaceStyle: 'automatic',
  backgroundColor: COBALT,
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    supportsTablet: true,
    infoPlist: {
      CFBundleDevelopmentRegion: 'sv',
      NSCameraUsageDescription: 'Kameran används för att fotografera kvitton. Bilderna läses på din enhet.',
      NSPhotoLibraryUsageDescription: 'Du väljer själv vilka kvitton som hämtas. Bilderna läses på din enhet.',
    },
  },
  android: {
    package: APP_ID,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: COBALT },
    // The books go only where the user sends them.
    allowBackup: false,
    permissions: ['android.permission.CAMERA'],
    blockedPermissions: ['android.permission.SYSTEM_ALERT_WINDOW'],
  },
  web: { output: 'single', lang: 'sv' },
  plugins: [
    'expo-sqlite',
    'expo-font',
    'expo-asset',
    ['expo-secure-store', { faceIDPermission: false }],
    'expo-localization',
  ],
};

export default config;

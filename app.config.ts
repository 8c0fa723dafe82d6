import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';

// Expo reads this file alone, so it cannot import the theme: these are its page and primary colours.
const PAPER = '#ECEAE4';
const INK = '#111111';

/** A lender publishes under its own identifier. */
const appId = process.env.APP_ID ?? 'org.creditrisk.companion';

const config: ExpoConfig = {
  name: 'Credit Risk',
  slug: 'credit-risk-management',
  scheme: 'creditrisk',
  version,
  icon: './assets/icon.png',
  orientation: 'default',
  userInterfaceStyle: 'light',
  backgroundColor: PAPER,
  updates: { enabled: false },
  ios: {
    bundleIdentifier: appId,
    buildNumber: '1',
    supportsTablet: true,
    infoPlist: {
      // Plain HTTP is left for a development server on the local network.
      NSAppTransportSecurity: { NSAllowsArbitraryLoads: false, NSAllowsLocalNetworking: true },
      NSLocalNetworkUsageDescription: 'To reach your institution’s server when it is on this network.',
      RCTAsyncStorageExcludeFromBackup: true,
    },
  },
  android: {
    package: appId,
    versionCode: 1,
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './assets/adaptive-icon.png', backgroundColor: INK },
    // Libraries ask for these, for features that the app does not use.
    blockedPermissions: [
      'android.permission.DOWNLOAD_WITHOUT_NOTIFICATION',
      'android.permission.READ_EXTERNAL_STORAGE',
      'android.permission.SYSTEM_ALERT_WINDOW',
      'android.permission.WAKE_LOCK',
      'android.permission.WRITE_EXTERNAL_STORAGE',
    ],
  },
  web: { name: 'Credit Risk Management', output: 'single', favicon: './assets/mark.png' },
  plugins: [
    ['expo-router', { sitemap: false }],
    ['expo-localization', { supportedLocales: ['en', 'es'] }],
    ['expo-secure-store', { faceIDPermission: false }],
    ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 120, backgroundColor: PAPER }],
    [
      'expo-build-properties',
      {
        android: {
          usesCleartextTraffic: false,
          // React Native and the PDF viewer each bring a copy.
          packagingOptions: { pickFirst: ['**/libc++_shared.so'] },
        },
      },
    ],
  ],
};

export default config;

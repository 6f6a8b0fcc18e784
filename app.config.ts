import type { ExpoConfig } from 'expo/config'

import { version } from './package.json'

// A development build loads its code over the network. Any other has none.
const isDevelopmentBuild = process.env.APP_VARIANT === 'development'

const config: ExpoConfig = {
  name: 'Crumbtill',
  slug: 'crumbtill',
  version,
  platforms: ['ios', 'android'],
  icon: './assets/icon.png',
  userInterfaceStyle: 'automatic',
  ios: {
    bundleIdentifier: 'com.crumbtill.app',
    supportsTablet: true,
    config: { usesNonExemptEncryption: false },
    // On its side an iPhone has no room for a cart. An iPad has its own key.
    infoPlist: {
      UISupportedInterfaceOrientations: ['UIInterfaceOrientationPortrait'],
    },
  },
  android: {
    package: 'com.crumbtill.app',
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: './assets/adaptive-icon.png',
      monochromeImage: './assets/adaptive-icon.png',
      backgroundColor: '#F7A737',
    },
    blockedPermissions: isDevelopmentBuild
      ? []
      : [
          'android.permission.INTERNET',
          'android.permission.SYSTEM_ALERT_WINDOW',
        ],
  },
  plugins: [
    ['expo-dev-client', { addGeneratedScheme: isDevelopmentBuild }],
    [
      'expo-splash-screen',
      {
        image: './assets/logo.png',
        imageWidth: 120,
        backgroundColor: '#F0F2F5',
        dark: { backgroundColor: '#0F0F10' },
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission:
          'Crumbtill uses the camera to photograph your items, receipts and menus.',
        photosPermission:
          'Crumbtill uses the photos you choose for your items, receipts and menus.',
        microphonePermission: false,
      },
    ],
    // Its backup rules also keep the records out of phone-to-phone transfers.
    ['expo-secure-store', { faceIDPermission: false }],
  ],
}

export default config

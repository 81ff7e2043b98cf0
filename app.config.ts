import type {ExpoConfig} from 'expo/config';

import {description, version} from './package.json';

const APP_ID = 'app.cheesemakinglog';
const BLUE = '#17599E';

const config: ExpoConfig = {
  name: 'Cheese Making Log',
  slug: 'cheese-making-log',
  description,
  version,
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: './assets/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    config: {usesNonExemptEncryption: false},
    entitlements: {'com.apple.developer.usernotifications.time-sensitive': true},
  },
  android: {
    package: APP_ID,
    adaptiveIcon: {foregroundImage: './assets/adaptive-icon.png', backgroundColor: BLUE},
    allowBackup: false,
    permissions: ['POST_NOTIFICATIONS', 'SCHEDULE_EXACT_ALARM'],
  },
  web: {output: 'single', favicon: './assets/favicon.png'},
  plugins: [
    [
      'expo-splash-screen',
      {
        image: './assets/splash.png',
        imageWidth: 200,
        backgroundColor: '#FFFFFF',
        dark: {backgroundColor: '#111519'},
      },
    ],
  ],
};

export default config;

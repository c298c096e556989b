import type { KnipConfig } from 'knip';

export default {
  entry: [
    'src/app/**/*.{ts,tsx}',
    // Metro resolves these by their platform extension.
    'src/**/*.{android,ios}.{ts,tsx}',
    'functions/src/index.ts',
    'dev/{browser,phone}/{index.ts,*.config.js}',
    'dev/panel/page/main.js',
    'dev/website/page/{storefront,chatWidget}.js',
    '**/*.{test,spec}.{ts,tsx}',
  ],
  // Native peer dependencies of Bugsnag's plugins. The app lists them so that they stay at Expo's versions.
  ignoreDependencies: ['@react-native-community/netinfo', 'expo-application', 'expo-device'],
} satisfies KnipConfig;

import type { KnipConfig } from 'knip';

export default {
  entry: [
    'src/app/**/*.{ts,tsx}',
    // Metro and Jest resolve these by their platform extension.
    '{src,test}/**/*.{android,ios}.{ts,tsx}',
    'functions/src/index.ts',
    'dev/{browser,phone}/{index.ts,*.config.js}',
    'dev/panel/page/main.js',
    'dev/website/page/{storefront,chatWidget}.js',
    '**/*.{test,spec}.{ts,tsx}',
    // The bench bundles or loads these by path.
    'test/bench/{pages/*,functions/index,support/summaryReporter}.ts',
  ],
  // Exists only with a platform extension.
  ignoreUnresolved: [/\/widgetHost$/],
  ignoreDependencies: [
    // A native peer dependency of Bugsnag's plugins. The app lists it so that it stays at Expo's version.
    'expo-device',
    // Tests use the copies that jest-expo and Expo's prebuild install.
    'babel-jest',
    '@expo/plist',
  ],
} satisfies KnipConfig;

import type { ExpoConfig } from 'expo/config';

const APP_ID = process.env.APP_ID ?? 'org.example.riverlength';

const config: ExpoConfig = {
  name: 'River Length',
  slug: 'river-length',
  scheme: 'riverlength',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true, bundleIdentifier: APP_ID },
  android: { package: APP_ID },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router', 'expo-localization', '@rnmapbox/maps'],
};

export default config;

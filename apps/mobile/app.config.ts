import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'River Length',
  slug: 'river-length',
  scheme: 'riverlength',
  userInterfaceStyle: 'automatic',
  ios: { supportsTablet: true },
  web: { bundler: 'metro', output: 'single' },
  plugins: ['expo-router'],
};

export default config;

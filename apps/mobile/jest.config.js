const UNTRANSFORMED =
  '/node_modules/(?!(\\.pnpm|(jest-)?react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|@formatjs|@rnmapbox|flatbush|flatqueue))';

module.exports = {
  testTimeout: 120_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/src/**/*.test.{ts,tsx}'],
    transformIgnorePatterns: [UNTRANSFORMED],
    setupFiles: ['<rootDir>/src/testing/nativeEdges.tsx'],
    moduleNameMapper: {
      // WatermelonDB's real SQLite adapter, on better-sqlite3 in place of the native module.
      '/makeDispatcher$': require.resolve('@nozbe/watermelondb/adapters/sqlite/makeDispatcher/index.js'),
    },
  })),
};

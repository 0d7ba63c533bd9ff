const shared = {
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  modulePathIgnorePatterns: ['<rootDir>/dist'],
  transformIgnorePatterns: [
    '/node_modules/(?!(.*react-native.*|@?expo.*|@react-navigation|@gorhom|@sentry|nativewind|gifted-charts-core|p-queue|p-timeout)/)',
  ],
};

const phone = (platform) => ({
  ...shared,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/**/*.phone.test.{ts,tsx}'],
});

module.exports = {
  testTimeout: 120_000,
  projects: [
    {
      ...shared,
      displayName: 'logic',
      testMatch: ['<rootDir>/**/*.test.ts', '!**/*.phone.test.ts'],
    },
    phone('ios'),
    phone('android'),
  ],
};

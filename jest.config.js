const projectFor = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/components', '<rootDir>/hooks', '<rootDir>/lib'],
  testMatch: ['**/*.test.tsx'],
  resolver: 'react-native-worklets/jest/resolver.js',
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  setupFiles: [
    '<rootDir>/lib/offline/testing/nativeMocks.ts',
    '<rootDir>/lib/documents/testing/nativeMocks.ts',
    '<rootDir>/lib/testing/uiMocks.ts',
  ],
  setupFilesAfterEnv: ['<rootDir>/lib/testing/setup.ts'],
});

module.exports = { projects: ['ios', 'android'].map(projectFor), testTimeout: 120_000 };

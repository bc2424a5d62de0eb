const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/\\.venv', '<rootDir>/\\.cache/'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/e2e/'],
};

function createScreenProject(platform) {
  return {
    ...sharedOptions,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.spec.tsx'],
    resolver: 'react-native-worklets/jest/resolver.js',
    // Metro follows this directory's `react-native` field to the source, whose worklets Babel compiles.
    moduleNameMapper: {
      '^react-native-gesture-handler/ReanimatedSwipeable$':
        'react-native-gesture-handler/src/components/ReanimatedSwipeable',
    },
    setupFilesAfterEnv: ['<rootDir>/test/setupScreenTests.ts'],
  };
}

module.exports = {
  // The first screen test of a run transforms React Native's sources.
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    {
      ...sharedOptions,
      displayName: 'logic',
      testEnvironment: 'node',
      testMatch: ['**/*.spec.ts'],
      transform: { '\\.[jt]sx?$': 'babel-jest' },
      transformIgnorePatterns: ['/node_modules/(?!expo/virtual/)'],
    },
    createScreenProject('ios'),
    createScreenProject('android'),
  ],
};

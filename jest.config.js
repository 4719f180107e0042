const TRANSFORMED_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'firebase/',
  '@firebase/(?!rules-unit-testing)',
  'uuid',
  'immer',
  '@reduxjs',
  'react-redux',
  '@shopify/flash-list',
  'react-error-boundary',
  'd3-',
];

const SOCKET_SETUP = '<rootDir>/tests/support/setUpSockets.js';

function createAppProject(platform, testMatch) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch,
    testEnvironment: '<rootDir>/tests/support/appEnvironment.js',
    transform: { '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
    setupFilesAfterEnv: ['<rootDir>/tests/support/setUpNativeMocks.js', SOCKET_SETUP],
  };
}

function createNodeProject(displayName, testMatch) {
  return {
    displayName,
    testMatch,
    testEnvironment: 'node',
    transform: { '\\.m?[jt]sx?$': 'babel-jest' },
    transformIgnorePatterns: ['/node_modules/(?!uuid|d3-|expo/virtual)'],
  };
}

const ACCEPTANCE_TESTS = '<rootDir>/tests/acceptance/*.test.tsx';

module.exports = {
  testTimeout: 120_000,
  maxWorkers: 2,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('unit', ['<rootDir>/{src,dev,scripts,functions/src}/**/*.test.ts']),
    {
      ...createNodeProject('emulator', ['<rootDir>/tests/emulator/**/*.test.ts']),
      setupFilesAfterEnv: [SOCKET_SETUP],
    },
    createAppProject('ios', [ACCEPTANCE_TESTS, '<rootDir>/{src,tests/app}/**/*.test.tsx']),
    createAppProject('android', [ACCEPTANCE_TESTS]),
  ],
};

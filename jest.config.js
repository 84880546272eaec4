const { availableParallelism } = require('node:os');

const { createTransformConfig } = require('./test/jest/createTransformConfig');

/** Packages that ship only ES modules or Flow, and so must be compiled for Jest. */
const UNCOMPILED_PACKAGE_PREFIXES = [
  '@expo',
  '@gluestack',
  '@legendapp',
  '@react-native',
  '@reduxjs',
  '@shopify',
  'd3-',
  'expo',
  'fast-png',
  'image-dimensions',
  'immer',
  'internmap',
  'iobuffer',
  'lucide-react-native',
  'react-native',
  'react-redux',
  'standard-navigation',
];

/** These do not import React Native, so a second preset would run the same code again. */
const PLATFORM_INDEPENDENT_TESTS = [
  '<rootDir>/(lib|locales|plugins|scripts|services/web|store)/',
  '<rootDir>/app\\.config\\.test\\.ts',
];

function createProject(platform, ignoredTests = []) {
  return {
    preset: `jest-expo/${platform}`,
    displayName: platform,
    testMatch: ['<rootDir>/**/*.test.ts?(x)'],
    testPathIgnorePatterns: ['/node_modules/', ...ignoredTests],
    modulePathIgnorePatterns: ['<rootDir>/dist', '<rootDir>/\\.cache'],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
    // Reading a global is slow inside Jest's sandbox, so these are passed to each module.
    sandboxInjectedGlobals: ['Array', 'Error', 'JSON', 'Map', 'Math', 'Object', 'Set', 'String'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/$1',
    },
    transform: createTransformConfig(platform),
    transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED_PACKAGE_PREFIXES.join('|')})`],
  };
}

module.exports = {
  projects: [createProject('ios'), createProject('android', PLATFORM_INDEPENDENT_TESTS)],
  // The first screen test on a cold cache compiles the whole app.
  testTimeout: 180_000,
  // Jest's default on two cores is one worker. Each worker needs about 2 GB of memory.
  maxWorkers: Math.min(availableParallelism(), 4),
};

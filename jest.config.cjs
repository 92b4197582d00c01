const preset = require('@react-native/jest-preset');

// Packages that ship JSX or ES modules only.
const UNBUILT = [
  '(jest-)?react-native[^/]*',
  '@react-native[^/]*',
  '@react-navigation',
  'standard-navigation',
  'immer',
  'react-redux',
  '@reduxjs/toolkit',
  '@tanstack',
];

const phone = platform => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: preset.haste.platforms },
  resolver: 'react-native-reanimated/jest/resolver',
  roots: ['<rootDir>/src', '<rootDir>/test'],
  testMatch: ['<rootDir>/{src,test/acceptance}/**/*.test.js'],
  transform: {
    '\\.ttf$': '@react-native/jest-preset/jest/assetFileTransformer.js',
  },
  transformIgnorePatterns: [`node_modules/(?!(${UNBUILT.join('|')})/)`],
  setupFilesAfterEnv: ['<rootDir>/test/support/appSetup.js'],
});

module.exports = {
  projects: [phone('ios'), phone('android')],
  testTimeout: 180000,
};

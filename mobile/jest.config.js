const { OWN_CALENDAR_PARTS } = require('./calendarParts');

const UNTRANSPILED = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@notifee',
  'standard-navigation',
  'color',
  'victory',
  'd3-',
  'internmap',
];

const phone = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  roots: ['<rootDir>/src', '<rootDir>/test', '<rootDir>/__mocks__'],
  testEnvironment: '<rootDir>/test/support/environment.js',
  setupFilesAfterEnv: ['<rootDir>/test/support/eachFile.ts'],
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join('|')})`, '/node_modules/@react-native/babel-preset/'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/src/$1',
    '^(victory[^/]*)/es(.*)$': '$1/lib$2',
    ...Object.fromEntries(Object.entries(OWN_CALENDAR_PARTS).map(([name, file]) => [`^\\${name}$`, file])),
  },
});

module.exports = {
  projects: [phone('android'), phone('ios')],
  globalSetup: '<rootDir>/test/support/startServer.js',
  globalTeardown: '<rootDir>/test/support/stopServer.js',
  testTimeout: 180_000,
  workerIdleMemoryLimit: '2GB',
};

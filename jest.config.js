const { transformIgnorePatterns: presetIgnorePatterns } = require('jest-expo/jest-preset');

// Published only as ES modules or as TypeScript source, so Babel must transform them.
const transformedPackages = [
  '@formatjs',
  '@gorhom',
  'dom-serializer',
  'domelementtype',
  'domhandler',
  'domutils',
  'entities',
  'flatbush',
  'flatqueue',
  'htmlparser2',
  'kdbush',
  'robust-predicates',
  'supercluster',
];
const transformIgnorePatterns = presetIgnorePatterns.map((pattern) =>
  pattern.replace('(?!(', `(?!(${transformedPackages.join('|')}|`),
);

const createNodeProject = (displayName, directories) => ({
  displayName,
  testEnvironment: 'node',
  roots: ['<rootDir>/test'],
  testMatch: directories.map((directory) => `<rootDir>/test/${directory}/**/*.test.js`),
  transformIgnorePatterns,
});

const createPhoneProject = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/test'],
  testMatch: ['<rootDir>/test/{screens,native}/**/*.test.{js,jsx}'],
  setupFiles: ['<rootDir>/test/support/mockNativeModules.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setUpScreenTests.js'],
  // Loads the TypeScript source, as Metro does, so that it passes through the worklets Babel plugin.
  moduleNameMapper: { '^@gorhom/bottom-sheet$': '@gorhom/bottom-sheet/src' },
  transformIgnorePatterns,
});

module.exports = {
  testTimeout: 120_000,
  maxWorkers: '100%',
  projects: [
    createNodeProject('unit', ['domain', 'sync', 'locales']),
    createNodeProject('integration', ['integration']),
    createPhoneProject('ios'),
    createPhoneProject('android'),
  ],
};

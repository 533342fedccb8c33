// Packages that are published only as ES modules or as untranspiled source.
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  '@gorhom',
  'react-error-boundary',
  'image-dimensions',
];
const transformIgnorePatterns = [`/node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')}))`];

const PHONE_DIRECTORIES = '{screens,components,hooks,navigation,device}';

function createPhoneProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: [`<rootDir>/${PHONE_DIRECTORIES}/**/*.test.js`],
    resolver: 'react-native-worklets/jest/resolver.js',
    setupFiles: ['react-native-gesture-handler/jestSetup.js'],
    setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpPhoneTests.js'],
    transform: { '\\.(pdf|zip)$': '<rootDir>/dev/testing/assetTransformer.cjs' },
    moduleNameMapper: { '^@gorhom/bottom-sheet$': '<rootDir>/node_modules/@gorhom/bottom-sheet/src' },
    transformIgnorePatterns,
  };
}

function createNodeProject(displayName, directories) {
  return {
    displayName,
    testEnvironment: 'node',
    testMatch: [`<rootDir>/${directories}/**/*.test.js`],
    transformIgnorePatterns,
  };
}

export default {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '1500MB',
  projects: [
    createNodeProject('node', '{domain,db,sync,auth,location,reference,formats,files,server,dev,tools}'),
    createPhoneProject('ios'),
    createPhoneProject('android'),
    createNodeProject('conformance', 'conformance'),
    createNodeProject('bundles', 'e2e/bundles'),
  ],
};

const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

/** Builds that Node runs as they are. */
const COMMONJS_DIRECTORY_PATTERN = 'node_modules/react-native-(paper|svg)/lib/commonjs/';
const TRANSFORMER_PATH = '<rootDir>/dev/testing/sharedTransformer.js';

function buildProject(platform, testMatch) {
  return {
    displayName: platform,
    testMatch,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['./dev/testing/jestSetup.ts'],
    // Gesture Handler imports Reanimated's sources, so its build would be a second copy.
    moduleNameMapper: { '^react-native-reanimated$': 'react-native-reanimated/src' },
    // The first pattern replaces the preset's entry.
    transform: { '^.+\\.(js|ts|tsx)$': TRANSFORMER_PATH, '\\.mjs$': TRANSFORMER_PATH },
    transformIgnorePatterns: [
      `node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`,
      COMMONJS_DIRECTORY_PATTERN,
    ],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    buildProject('ios', ['**/*.test.{ts,tsx}']),
    buildProject('android', ['**/{entryPoint,routes}.test.{ts,tsx}']),
  ],
};

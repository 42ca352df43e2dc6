const UNTRANSPILED_PACKAGES = [
  '@?react-native[^/]*',
  '@notifee',
  '@react-navigation',
  '@shopify',
  'lucide-react-native',
  'standard-navigation',
  'uuid',
];

function buildProject(platform, testMatch) {
  return {
    displayName: platform,
    testMatch,
    preset: '@react-native/jest-preset',
    haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
    resolver: 'react-native-reanimated/jest/resolver',
    setupFilesAfterEnv: ['./dev/testing/jestSetup.ts'],
    transform: { '\\.mjs$': 'babel-jest' },
    transformIgnorePatterns: [`node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')})/)`],
  };
}

module.exports = {
  testTimeout: 60_000,
  projects: [
    buildProject('ios', ['**/*.test.{ts,tsx}']),
    buildProject('android', ['**/{entryPoint,routes}.test.{ts,tsx}']),
  ],
};

const UNTRANSPILED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  '@bam.tech',
  '@shopify/flash-list',
  '@rnmapbox',
  '@noble',
  'lucide-react-native',
  'standard-navigation',
  'nanoid',
  'p-limit',
  'yocto-queue',
];

/** Every test runs once as an iPhone and once as an Android phone. */
const phone = (platform) => ({
  displayName: platform,
  preset: '@react-native/jest-preset',
  haste: { defaultPlatform: platform, platforms: [platform, 'native'] },
  resolver: 'react-native-reanimated/jest/resolver.js',
  // Metro picks the platform's file here. Jest would follow the package's exports to the web one.
  moduleNameMapper: { '^@react-native-firebase/app/.*/nativeModule$': `$0.${platform}` },
  testMatch: ['<rootDir>/tests/native/**/*.test.js'],
  testPathIgnorePatterns: ['<rootDir>/tests/native/projects/'],
  transform: { '\\.mjs$': 'babel-jest' },
  transformIgnorePatterns: [`node_modules/(?!${UNTRANSPILED.join('|')})`],
  setupFilesAfterEnv: ['<rootDir>/tests/native/setup.js'],
});

module.exports = {
  testTimeout: 90_000,
  projects: [
    phone('ios'),
    phone('android'),
    { displayName: 'projects', testMatch: ['<rootDir>/tests/native/projects/*.test.js'] },
  ],
};

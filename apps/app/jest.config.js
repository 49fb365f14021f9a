const TRANSFORMED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'lucide-react-native',
  'p-limit',
  'yocto-queue',
];

function project(platform) {
  const { watchPlugins: _, passWithNoTests: __, ...preset } = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...preset,
    displayName: platform,
    testMatch: ['<rootDir>/{src,test}/**/*.test.{ts,tsx}'],
    transform: { ...preset.transform, '\\.mjs$': preset.transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!(${TRANSFORMED.join('|')}))`,
      '/node_modules/@react-native/babel-preset/',
    ],
    modulePathIgnorePatterns: ['<rootDir>/(dist|public|\\.expo)/'],
    setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  };
}

module.exports = { projects: [project('ios'), project('android')], testTimeout: 180_000, maxWorkers: 2 };

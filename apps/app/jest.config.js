const { globSync, readFileSync } = require('node:fs');
const { join } = require('node:path');

/** Jest runs CommonJS, so every package that is published as ES modules has to be transformed. */
const ES_MODULES = globSync('{*,@*/*}/package.json', { cwd: join(__dirname, '../../node_modules') })
  .map((path) => JSON.parse(readFileSync(join(__dirname, '../../node_modules', path), 'utf8')))
  .filter(({ type }) => type === 'module')
  .map(({ name }) => `${name}/`);

const TRANSFORMED = [
  'react-native',
  '@react-native',
  '@react-navigation',
  'standard-navigation',
  'expo',
  '@expo',
  '@shopify/flash-list',
  'lucide-react-native',
  ...ES_MODULES,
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

const {availableParallelism} = require('node:os');

const ES_MODULES = 'd3-|internmap';

const shared = {
  modulePathIgnorePatterns: ['<rootDir>/dist/'],
  cacheDirectory: '<rootDir>/node_modules/.cache/jest',
};

const node = {
  ...shared,
  displayName: 'node',
  testMatch: ['<rootDir>/__tests__/**/*.test.ts'],
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', {targets: {node: 'current'}}],
          ['@babel/preset-typescript', {allowDeclareFields: true}],
        ],
      },
    ],
  },
  transformIgnorePatterns: [`/node_modules/(?!${ES_MODULES})`],
};

function phone(platform) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  return {
    ...shared,
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/__tests__/screens/**/*.test.tsx'],
    resolver: '<rootDir>/__tests__/support/jest/resolver.js',
    moduleNameMapper: {
      '\\.svg$': '<rootDir>/__tests__/support/jest/svg.js',
      // The server runs in these tests too, and cannot load this package's browser build.
      '^yaml$': require.resolve('yaml'),
    },
    setupFiles: ['<rootDir>/__tests__/support/jest/deviceMocks.js'],
    transform: {'\\.mjs$': preset.transform['\\.[jt]sx?$']},
    transformIgnorePatterns: preset.transformIgnorePatterns.map(pattern =>
      pattern.replace('(?!(', `(?!(${ES_MODULES}|@notifee|`),
    ),
  };
}

module.exports = {
  projects: [node, phone('ios'), phone('android')],
  testTimeout: 60_000,
  maxWorkers: Math.min(availableParallelism(), 4),
};

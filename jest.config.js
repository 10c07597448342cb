// Jest runs only the tests that need React Native. Vitest runs the rest.

const ES_MODULE_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  '@sentry',
  '@shopify',
  'p-queue',
  'p-timeout',
  'react-error-boundary',
];

export default {
  testTimeout: 120_000,
  projects: ['android', 'ios'].map((platform) => ({
    preset: `jest-expo/${platform}`,
    testMatch: ['<rootDir>/test/native/*.native.test.{ts,tsx}'],
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'metro', platform } },
      ],
    },
    transformIgnorePatterns: [`node_modules/(?!${ES_MODULE_PACKAGES.join('|')})`],
    clearMocks: true,
  })),
};

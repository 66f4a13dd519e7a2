// These need nothing of Expo's Babel preset, and SWC compiles them many times faster.
const PLAIN_LIBRARIES = [
  'react-native-(reanimated|paper|svg|zoom-toolkit|gesture-handler|screens)',
  '@(shopify|gorhom|react-navigation|noble|scure)',
];

const onPlatform = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/src'],
  testMatch: ['**/*.test.ts?(x)'],
  setupFilesAfterEnv: ['react-native-gesture-handler/jestSetup', '<rootDir>/jest.setup.js'],
  transform: {
    [`/node_modules/(${PLAIN_LIBRARIES.join('|')})/.+\\.[jt]sx?$`]: [
      '@swc/jest',
      {
        jsc: { parser: { syntax: 'typescript', tsx: true }, transform: { react: { runtime: 'automatic' } } },
        inputSourceMap: false,
      },
    ],
  },
  transformIgnorePatterns: [
    '/node_modules/(?!(.pnpm|react-native|@react-native|expo|@expo|@react-navigation|@shopify|@gorhom|@bugsnag|standard-navigation|p-limit|yocto-queue|@noble|@scure))',
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    '/canvaskit-wasm/',
  ],
});

const nativeProjects = { displayName: 'prebuild', testMatch: ['<rootDir>/native-projects.test.ts'] };

// With a cold cache, a test also waits for Babel to compile the modules that it is first to load.
module.exports = {
  projects: [onPlatform('ios'), onPlatform('android'), nativeProjects],
  testTimeout: 180_000,
};

import { defaultExclude, defineProject } from 'vitest/config';

export default defineProject({
  test: {
    // Test files of one worker share their modules, and with them one server.
    isolate: false,
    globalSetup: './src/testing/global-setup.ts',
    // These are about a database that several processes share, or that can go down by itself.
    exclude: [...defaultExclude, ...(process.env.TEST_DATABASE_URL ? [] : ['**/*.postgres.test.ts'])],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

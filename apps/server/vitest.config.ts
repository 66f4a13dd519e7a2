import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    // Test files of one worker share their modules, and with them one server.
    isolate: false,
    globalSetup: './src/testing/global-setup.ts',
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});

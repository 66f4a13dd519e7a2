import { defineConfig } from 'vitest/config';

export default defineConfig({ test: { testTimeout: 15 * 60_000 } });

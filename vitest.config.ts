import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

// The default of 5 s is too short for property tests on a busy machine.
const packages = ['shared', 'offline'].map((name) => ({
  root: `packages/${name}`,
  test: { name: `@loadgate/${name}`, testTimeout: 60_000 },
}));

export default defineConfig({
  // Each worker runs a server. The default would leave one of two cores idle.
  test: { projects: [...packages, 'apps/server'], maxWorkers: Math.min(4, availableParallelism()) },
});

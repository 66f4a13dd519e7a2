import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';

test('compose.yaml passes .env to the server, and fixes only what its ports and volumes rely on', () => {
  const compose = readFileSync(new URL('../../../compose.yaml', import.meta.url), 'utf8');
  const [server] = compose.split('\n  database:');
  expect(server).toMatch(/^ +env_file:\n +- path: \.env$/m);
  expect(server.match(/(?<=^ +)[A-Z_]+(?=:)/gm)).toEqual(['HOST', 'PORT', 'DATA_DIR', 'DATABASE_URL']);
  expect(server).toContain('- ./keys:/keys:ro');
});

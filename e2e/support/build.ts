import { build } from 'esbuild';
import server from '../../apps/server/package.json';
import { buildServer, buildWebApp } from '../../scripts/support/builds';
import { TEST_SERVER_PROGRAM } from './server';

await buildServer();
await build({
  entryPoints: [`${import.meta.dirname}/server-program.ts`],
  outfile: TEST_SERVER_PROGRAM,
  bundle: true,
  format: 'esm',
  platform: 'node',
  external: Object.keys(server.dependencies).filter((name) => !name.startsWith('@loadgate/')),
  logLevel: 'error',
});
// KEEP_WEB_BUILD=1 saves the wait while only tests or the server change.
if (!process.env.KEEP_WEB_BUILD) await buildWebApp();

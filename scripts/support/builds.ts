import { createHash } from 'node:crypto';
import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { build } from 'esbuild';
import server from '../../apps/server/package.json';
import { announce, fromRoot, run } from './commands';

const NOT_INPUT = /^(node_modules|dist|android|ios|\..*)$|\.test\./;

function filesUnder(path: string): string[] {
  if (!statSync(path).isDirectory()) return [path];
  return readdirSync(path)
    .filter((name) => !NOT_INPUT.test(name))
    .sort()
    .flatMap((name) => filesUnder(join(path, name)));
}

async function buildIfChanged(inputs: string[], stampPath: string, make: () => unknown): Promise<void> {
  const hash = createHash('sha256');
  for (const file of ['pnpm-lock.yaml', 'scripts/support/builds.ts', ...inputs].flatMap((input) =>
    filesUnder(fromRoot(input)),
  )) {
    hash.update(file).update(readFileSync(file));
  }
  // Expo writes these settings into the bundle.
  hash.update(
    JSON.stringify(Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'))),
  );
  const digest = hash.digest('hex');
  const stamp = fromRoot(stampPath);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === digest) return;
  rmSync(stamp, { force: true });
  await make();
  writeFileSync(stamp, digest);
}

export const SERVER_PROGRAM = fromRoot('apps/server/dist/cli.js');

/** Bundles the server and each `*.worker.ts`, so that it runs on plain Node. */
export function buildServer(): Promise<void> {
  return buildIfChanged(['apps/server/src', 'packages/shared/src'], 'apps/server/dist/.inputs', () => {
    const workers = filesUnder(fromRoot('apps/server/src')).filter((file) => file.endsWith('.worker.ts'));
    return build({
      entryPoints: [fromRoot('apps/server/src/cli.ts'), ...workers],
      entryNames: '[name]',
      outdir: fromRoot('apps/server/dist'),
      banner: { js: '#!/usr/bin/env node' },
      bundle: true,
      splitting: true,
      format: 'esm',
      platform: 'node',
      target: 'node20',
      external: Object.keys(server.dependencies).filter((name) => !name.startsWith('@loadgate/')),
      logLevel: 'error',
    });
  });
}

export function buildWebApp(): Promise<void> {
  return buildIfChanged(['apps/mobile', 'packages'], 'apps/mobile/dist/.inputs', () => {
    announce('Building the browser app (a few minutes the first time)');
    run('npm', ['run', '-s', 'build:web'], 'apps/mobile');
  });
}

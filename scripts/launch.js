// Plain JavaScript, because it runs before anything is installed. It installs, then runs scripts/<name>.ts.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

const [name] = process.argv.splice(2, 1);
// `prepare` builds the package for npm. pnpm calls it too, at the end of every install.
if (name === 'prepare' && process.env.npm_config_user_agent?.startsWith('pnpm')) process.exit(0);

const root = fileURLToPath(new URL('..', import.meta.url));
const stamp = join(root, 'node_modules', '.loadgate-lockfile');
const lockfile = createHash('sha256')
  .update(readFileSync(join(root, 'pnpm-lock.yaml')))
  .digest('hex');

if (!existsSync(stamp) || readFileSync(stamp, 'utf8') !== lockfile) {
  console.error('Installing dependencies…');
  const { packageManager } = JSON.parse(readFileSync(join(root, 'package.json'), 'utf8'));
  const { status } = spawnSync(
    `npx --yes ${packageManager} install --frozen-lockfile --prod=false --config.confirm-modules-purge=false`,
    {
      cwd: root,
      // Settings of an npm that called us, such as --global, are not meant for this install.
      env: { ...process.env, npm_config_global: 'false', npm_config_user_agent: undefined },
      shell: true,
      // Standard output belongs to the command that was asked for.
      stdio: ['ignore', 2, 2],
    },
  );
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stamp, lockfile);
}

const { register } = await import('tsx/esm/api');
const unregister = register();
const script = await import(`./${name}.ts`);
await unregister();
await script.main(process.argv.slice(2));

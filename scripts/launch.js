// Plain JavaScript, because it runs before anything is installed. It installs, then runs scripts/<name>.ts.
import { spawnSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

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
      shell: true,
      // Standard output belongs to the command that was asked for.
      stdio: ['ignore', 2, 2],
    },
  );
  if (status !== 0) process.exit(status ?? 1);
  writeFileSync(stamp, lockfile);
}

const [name] = process.argv.splice(2, 1);
const { register } = await import('tsx/esm/api');
const unregister = register();
const script = await import(`./${name}.ts`);
await unregister();
await script.main(process.argv.slice(2));

import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import server from '../apps/server/package.json';
import root from '../package.json';
import { fromRoot } from './support/commands';
import { installAndInspect, run } from './testing/install-package';

test("the package depends on exactly the server's libraries", () => {
  expect({ ...root.dependencies, '@loadgate/shared': 'workspace:*' }).toEqual(server.dependencies);
});

test('installed from its tarball, loadgate runs the main job', () =>
  installAndInspect(async (folder) => {
    await run('npm', ['pack', '--pack-destination', folder], { cwd: fromRoot() });
    return join(
      folder,
      (await readdir(folder)).find((name) => name.endsWith('.tgz')),
    );
  }));

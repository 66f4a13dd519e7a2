import { pathToFileURL } from 'node:url';
import { test } from 'vitest';
import { fromRoot } from './support/commands';
import { installAndInspect, run } from './testing/install-package';

test('installed from a git URL, loadgate runs the main job', () =>
  installAndInspect(async () => {
    const { stdout: commit } = await run('git', ['rev-parse', 'HEAD'], { cwd: fromRoot() });
    return `git+${pathToFileURL(fromRoot().replace(/\/$/, ''))}#${commit.trim()}`;
  }));

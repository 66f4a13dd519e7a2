import { announce, run } from './support/commands';

export function main(): void {
  announce('The package, installed from its tarball and from a git URL');
  run('vitest', ['run'], 'scripts');
}

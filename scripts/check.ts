import { announce, run } from './support/commands';

const PROJECTS = ['packages/shared', 'packages/offline', 'apps/server', 'apps/mobile', 'scripts'];

export function main(): void {
  announce('Formatting');
  run('prettier', ['--check', '--log-level', 'warn', '.']);
  announce('Types');
  for (const project of PROJECTS) run('tsc', ['-p', project]);
  announce('ESLint');
  run('eslint', ['--max-warnings', '0', '.']);
  announce('Unused code');
  run('knip', []);
}

import { announce, run } from './support/commands';

const PROJECTS = [
  'packages/shared',
  'packages/offline',
  'apps/server',
  'apps/mobile',
  'apps/mobile/tsconfig.web.json',
  'scripts',
];
// Several times faster than the workspace's version 6, whose API Expo and ESLint need.
// The prefix spares npx a slow look through node_modules.
const TSC = [
  '--yes',
  '--prefer-offline',
  '--prefix',
  'scripts',
  '--package',
  'typescript@7.1.2',
  '--',
  'tsc',
];

export function main(): void {
  announce('Formatting');
  run('prettier', ['--check', '--log-level', 'warn', '.']);
  announce('Types');
  for (const project of PROJECTS) run('npx', [...TSC, '-p', project]);
  announce('Import cycles');
  run('oxlint', ['apps', 'packages']);
  announce('ESLint');
  run('eslint', ['--max-warnings', '0', '.']);
  announce('Unused code');
  run('knip', []);
}

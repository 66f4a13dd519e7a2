import { announce, run } from './support/commands';

export function main(args: string[]): void {
  announce('The package, installed outside the checkout');
  run('vitest', ['run', ...args], 'scripts');
}

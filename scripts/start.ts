import { main as loadgate } from './loadgate';
import { buildWebApp } from './support/builds';
import { announce } from './support/commands';

export async function main(args: string[]): Promise<void> {
  await buildWebApp();
  announce('Starting the server');
  await loadgate(args.includes('--no-demo') ? ['serve'] : ['serve', '--demo']);
}

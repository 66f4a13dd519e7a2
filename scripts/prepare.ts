import { rmSync } from 'node:fs';
import { dirname } from 'node:path';
import { buildServer, buildWebApp, SERVER_PROGRAM } from './support/builds';

/** Builds what `npm pack`, or an install from a git URL, puts in the package. */
export async function main(): Promise<void> {
  // Chunks of earlier builds would be packed too.
  rmSync(dirname(SERVER_PROGRAM), { recursive: true, force: true });
  await buildServer();
  await buildWebApp();
}

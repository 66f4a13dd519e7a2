import { pathToFileURL } from 'node:url';
import { buildServer, SERVER_PROGRAM } from './support/builds';

/** Runs the server's command line in this process, so that signals reach it. */
export async function main(args: string[]): Promise<void> {
  await buildServer();
  process.argv = [process.execPath, SERVER_PROGRAM, ...args];
  await import(pathToFileURL(SERVER_PROGRAM).href);
}

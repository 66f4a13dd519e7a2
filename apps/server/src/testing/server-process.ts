import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { SERVER_PROGRAM } from '../../../../scripts/support/builds';
import type { Environment } from '../config';

export { buildServer } from '../../../../scripts/support/builds';

/** Runs the built program with these settings alone. Call `buildServer` first. */
export function runProgram({ PROGRAM = SERVER_PROGRAM, ...env }: Environment, ...args: string[]) {
  const child = spawn(process.execPath, [PROGRAM, ...args], {
    env: { PORT: '0', LOG_LEVEL: 'error', ...env },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const finished = once(child, 'close').then(([code]) => ({ code: code as number | null, output }));
  return { child, finished, output: () => output };
}

export async function serveProgram(env: Environment, ...args: string[]) {
  const { child, finished, output } = runProgram(env, 'serve', ...args);
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout.on('data', function findAddress() {
      const address = /ready at (\S+)\n/.exec(output())?.[1];
      if (!address) return;
      child.stdout.off('data', findAddress);
      resolve(address);
    });
    void finished.then(() => reject(new Error(output())));
  });
  function stop(signal: NodeJS.Signals = 'SIGTERM') {
    child.kill(signal);
    return finished;
  }
  return { url, pid: child.pid, output, stop };
}

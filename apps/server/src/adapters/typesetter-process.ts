import { fork } from 'node:child_process';
import { paths } from '../paths';
import type { Task, TaskName, TaskResult } from './typesetter.worker';

/** glibc otherwise keeps, for each thread, the memory of the largest pictures that it has handled. */
const THRIFTY_ALLOCATOR = { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '262144' };
const START_WITHIN_MS = 60_000;

/** Each is shrunk on a thread of its own. */
export const PICTURES_AT_ONCE = 8;

/** Past either, the process is killed. */
export interface Allowance {
  megabytes: number;
  secondsATask: number;
}

/** The process ended while it held a task, which may be the cause. */
export class TypesetterDied extends Error {}

export type TypesetterProcess = ReturnType<typeof startTypesetterProcess>;

/** One child process. Give it one task at a time. */
export function startTypesetterProcess({ megabytes, secondsATask }: Allowance) {
  const script = paths.worker('adapters/typesetter.worker');
  const child = fork(script, [String(megabytes)], {
    serialization: 'advanced',
    env: { ...process.env, ...THRIFTY_ALLOCATOR, UV_THREADPOOL_SIZE: String(PICTURES_AT_ONCE) },
    execArgv: ['--max-semi-space-size=1', ...(script.endsWith('.ts') ? ['--import', 'tsx'] : [])],
  });
  const kill = () => child.kill('SIGKILL');
  let ending: string | undefined;
  let awaited: ((outcome: { reply: unknown } | undefined) => void) | undefined;
  const ended = new Promise<void>((resolve) => {
    function end(reason: string) {
      ending ??= reason;
      awaited?.(undefined);
      resolve();
    }
    child.on('exit', (code, signal) => end(signal ?? `exit code ${code}`));
    child.on('error', ({ message }) => {
      kill();
      end(message);
    });
  });
  child.on('message', (reply) => awaited?.({ reply }));

  /** Undefined if the process ends first. */
  function nextMessage(withinMs: number) {
    const timer = setTimeout(() => {
      ending ??= 'out of time';
      kill();
    }, withinMs);
    return new Promise<{ reply: unknown } | undefined>((resolve) => {
      awaited = resolve;
      if (ending) resolve(undefined);
    }).finally(() => {
      clearTimeout(timer);
      awaited = undefined;
    });
  }
  const ready = nextMessage(START_WITHIN_MS);

  return {
    isAlive: () => ending === undefined,
    async run<Name extends TaskName>(task: Task<Name>): Promise<TaskResult<Name>> {
      if (!(await ready)) throw new Error(`The typesetter did not start: ${ending}`);
      const answering = nextMessage(secondsATask * 1000);
      child.send(task);
      const answer = await answering;
      if (!answer) throw new TypesetterDied(`The typesetter stopped in "${task.name}": ${ending}`);
      // Messages between processes are untyped.
      return (answer.reply as { result: TaskResult<Name> }).result;
    },
    stop() {
      kill();
      return ended;
    },
  };
}

import workerpool from 'workerpool';
import { paths } from '../paths';
import type { TypesetterTasks } from './typesetter.worker';

const GIVE_UP_AFTER_MS = 5 * 60_000;
/** glibc otherwise keeps, for each thread, the memory of the largest pictures that it has handled. */
const THRIFTY_ALLOCATOR = { MALLOC_ARENA_MAX: '1', MALLOC_MMAP_THRESHOLD_: '262144' };

/** Each is shrunk on a thread of its own. */
export const PICTURES_AT_ONCE = 8;

export type Typesetter = ReturnType<typeof createTypesetter>;

/** Typst blocks while it works and is native code, so it gets a process of its own, started on first use. */
export function createTypesetter() {
  const script = paths.worker('adapters/typesetter.worker');
  const pool = workerpool.pool(script, {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: {
      serialization: 'advanced',
      env: { ...process.env, ...THRIFTY_ALLOCATOR, UV_THREADPOOL_SIZE: String(PICTURES_AT_ONCE) },
      execArgv: ['--max-semi-space-size=1', ...(script.endsWith('.ts') ? ['--import', 'tsx'] : [])],
    },
  });
  const task =
    <Name extends keyof TypesetterTasks>(name: Name) =>
    async (...args: Parameters<TypesetterTasks[Name]>) =>
      // The pool passes on whatever the worker returns, untyped.
      (await pool.exec(name, args).timeout(GIVE_UP_AFTER_MS)) as Awaited<ReturnType<TypesetterTasks[Name]>>;

  return {
    shrink: task('shrink'),
    typeset: task('typeset'),
    close: async () => void (await pool.terminate(true)),
  };
}

import pLimit from 'p-limit';
import { perServer, type Resources } from '../context';
import { type Allowance, startTypesetterProcess, type TypesetterProcess } from './typesetter-process';
import type { Task, TaskName } from './typesetter.worker';

const MB = 2 ** 20;
/** A task that is expected to need more memory than this is large. */
export const SMALL_TASK_BYTES = 150 * MB;
const ALLOWANCES = {
  small: { megabytes: 400, secondsATask: 10 },
  large: { megabytes: 1000, secondsATask: 90 },
};
const MOST_DEATHS = 3;

export type Typesetter = ReturnType<typeof createTypesetter>;

/**
 * Runs what may block, crash or take much memory (Typst, image decoders, the PDF reader) outside the server.
 * Small tasks take turns in one process, which stays. Large ones take turns too, each in a fresh process,
 * so that they hold up no small one and give all their memory back.
 */
export function createTypesetter(log: Pick<Resources['log'], 'warn'>, allowances = ALLOWANCES) {
  const turns = { small: pLimit(1), large: pLimit(1) };
  const current: { small?: TypesetterProcess; large?: TypesetterProcess } = {};
  let closed = false;

  function requireOpen() {
    if (closed) throw new Error('The typesetter is closed');
  }

  function start(allowance: Allowance) {
    requireOpen();
    return startTypesetterProcess(allowance);
  }

  const runSmall = <Name extends TaskName>(task: Task<Name>) =>
    turns.small(() => {
      if (!current.small?.isAlive()) current.small = start(allowances.small);
      return current.small.run(task);
    });

  const runLarge = <Name extends TaskName>(task: Task<Name>) =>
    turns.large(() => {
      const fresh = (current.large = start(allowances.large));
      return fresh.run(task).finally(() => fresh.stop());
    });

  return {
    /**
     * After a death the task is tried again at once, as a large one. The third is thrown: as `TypesetterDied`,
     * unless the process could not even start, which is not the task's fault.
     */
    async run<Name extends TaskName>(task: Task<Name>, expectedBytes: number) {
      for (let attempt = 1; ; attempt++) {
        try {
          return await (attempt === 1 && expectedBytes <= SMALL_TASK_BYTES ? runSmall(task) : runLarge(task));
        } catch (err) {
          requireOpen();
          if (attempt === MOST_DEATHS) throw err;
          log.warn({ err }, 'the typesetter stopped, and its task is tried again');
        }
      }
    },
    async close() {
      closed = true;
      await Promise.all([current.small?.stop(), current.large?.stop()]);
    },
  };
}

export const typesetterOf = perServer(({ log }: Resources) => createTypesetter(log));

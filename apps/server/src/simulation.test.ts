import { expect, test } from 'vitest';
import { sharedTestServer } from './testing';
import { startRestorableServer } from './testing/restorable-server';
import { runSchedule } from './testing/simulation/run-schedule';

const schedules = Number(process.env.SCHEDULES ?? 8);
const firstSeed = Number(process.env.SEED ?? 1);

test(
  `no inspection is lost, doubled or miscredited in ${schedules} schedules of faults`,
  { timeout: 60_000 + schedules * 20_000 },
  async () => {
    const server = await sharedTestServer();
    const events: Record<string, number> = {};
    for (let seed = firstSeed; seed < firstSeed + schedules; seed++) {
      await runSchedule(server, seed, (event) => (events[event] = (events[event] ?? 0) + 1));
    }
    if (process.env.SCHEDULES) console.table(events);
    expect(events.submitted).toBeGreaterThan(0);
  },
);

// Each needs a server of its own, which takes seconds.
const withRestore = Math.ceil(schedules / 8);

test(
  `nor in ${withRestore} where an older backup is restored on the way`,
  { timeout: 60_000 + withRestore * 40_000 },
  async () => {
    let submitted = 0;
    for (let seed = firstSeed; seed < firstSeed + withRestore; seed++) {
      const server = await startRestorableServer();
      await runSchedule(server, seed, (event) => void (submitted += Number(event === 'submitted'))).finally(
        server.close,
      );
    }
    expect(submitted).toBeGreaterThan(0);
  },
);

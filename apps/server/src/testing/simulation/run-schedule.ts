import { expect } from 'vitest';
import type { RestorableServer } from '../restorable-server';
import type { TestServer } from '../test-server';
import { officeSteps } from './office-steps';
import { calmDown, checkPromises } from './promises';
import { backUp } from './restore-steps';
import { tabletSteps } from './tablet-steps';
import { verdictSteps } from './verdict-steps';
import { createWorld, type World } from './world';

const STEPS = 40;
const WEIGHTS = {
  submit: 14,
  'check passes': 7,
  'inspect again': 4,
  'ask for clearances': 3,
  'try the other gate': 3,
  'fix on the spot': 2,
  'turn away': 2,
  'void a report': 3,
  'close or reopen an action': 2,
  answer: 8,
  sign: 5,
  'change the truck': 4,
  'block during a draft': 5,
  network: 10,
  'time passes': 8,
  'kill soon': 9,
  'switch user': 5,
  'edit master data': 5,
  'expired tokens': 3,
  'clock jump': 3,
  'full disk': 3,
  'late copies arrive': 2,
  'second tab': 2,
  publish: 2,
  'sign out': 1,
  discard: 1,
  'clear cache': 1,
  'disable an account': 1,
};
const DECK = Object.entries(WEIGHTS).flatMap(([name, weight]) => Array<string>(weight).fill(name));

/** What a screen would show as a message. Anything else is a fault. */
const isShownToUser = ({ name, message }: Error) =>
  ['SaveError', 'NetworkError', 'ApiError'].includes(name) ||
  /was killed|disk is full|are pending/.test(message);

async function takeStep(world: World, log: string[]) {
  const { chance, sites, entered } = world;
  const site = chance.pick(sites);
  const { tablet, tabs } = site;
  while (!tablet.isRunning) tabs.splice(0, 2, await tablet.open());
  const device = chance.pick(tabs);
  const { user } = device.session.store.getState();
  const name = !user && chance.happens(0.5) ? 'switch user' : chance.pick(DECK);
  log.push(`${sites.indexOf(site)}.${tabs.indexOf(device)} ${name}`);
  world.count(name);

  for (const { id } of device.queue.store.getState().mine)
    expect(entered.get(id).authorId, 'shown to').toBe(user?.id);
  if (chance.happens(0.3)) tablet.disk.full = false;
  if (name in officeSteps) return officeSteps[name](world);
  try {
    await (tabletSteps[name] ?? verdictSteps[name])(world, site, device);
  } catch (error) {
    if (!isShownToUser(error)) throw error;
  }
  // Otherwise the next step falls in the middle of this one's uploads.
  if (chance.happens(0.5)) await tablet.settle();
}

/** The seed fixes the steps and each link's faults. Which request meets which fault also depends on timing. A server that can be restored is, once. */
export async function runSchedule(
  server: TestServer | RestorableServer,
  seed: number,
  count: (event: string) => void,
) {
  const world = await createWorld(server, seed, count);
  const log: string[] = [];
  try {
    const takeSteps = async (steps: number) => {
      for (let step = 0; step < steps; step++) await takeStep(world, log);
    };
    if ('restore' in server) {
      await takeSteps(world.chance.below(STEPS / 3));
      log.push('backup');
      const restore = await backUp(world, server);
      await takeSteps(STEPS);
      log.push('restore');
      await restore();
      await takeSteps(world.chance.below(STEPS));
    } else await takeSteps(STEPS);
    await calmDown(world);
    await checkPromises(world);
  } catch (error) {
    error.message = `Seed ${seed}: ${error.message}\nSteps (tablet.tab): ${log.join(', ')}`;
    throw error;
  } finally {
    for (const { tablet } of world.sites) tablet.kill();
  }
}

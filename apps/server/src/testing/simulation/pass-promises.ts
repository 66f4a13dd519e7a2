import { expect } from 'vitest';
import { noteReceipt, saidIn, unanswered } from './defect-model';
import type { World } from './world';

/** Older passes have mostly been replaced, and each check takes a request. */
const NEWEST_PASSES = 3;
const FINAL_REASONS = ['refused', 'blocked', 'voided', 'loaded'];

/** The server's reports, which are added to `world.said`. */
export async function readServer({ org, said }: World) {
  const { reports } = org.manager.api;
  const { items } = await reports.list({ query: { limit: 1000 } });
  for (const { id, receivedAt } of items) {
    if (!said.has(id)) {
      const report = await reports.get({ params: { id } });
      said.set(id, saidIn(report, report.pass?.code));
    }
    noteReceipt(said.get(id), receivedAt);
  }
  return items;
}

async function readTablets({ sites, said }: World) {
  for (const { tablet } of sites.filter(({ tablet }) => tablet.isRunning)) {
    const { outbox } = tablet.device;
    for (const { id, passCode } of outbox.entries.all()) {
      const stored = !said.has(id) && (await outbox.read(id));
      if (stored) said.set(id, saidIn(stored.submission, passCode));
    }
  }
}

/** The critical NOKs on a plate that are still open, of the inspections that a judge knows. */
function openDefects({ said, excused }: World, plate: string, knownIds: string[], repairIds: string[]) {
  const pick = (ids: string[]) => ids.flatMap((id) => said.get(id) ?? []);
  return unanswered(plate, pick(knownIds.filter((id) => !excused.has(id))), pick(repairIds));
}

const idsOf = (items) => items.map(({ id }) => id);

/** `/clearance` clears no truck with an open critical defect, and no pass that it has called ended. */
export async function checkClearances(world: World) {
  const { org, said, endedPasses, count } = world;
  // Uploads go on meanwhile, so defects are read before the answers, and repairs after.
  const before = idsOf(await readServer(world));
  const answers = [];
  for (const plate of new Set(before.map((id) => said.get(id).plate)))
    answers.push(await org.manager.api.passes.clearance({ query: { plate } }));
  const after = idsOf((await readServer(world)).filter(({ voided }) => !voided));

  for (const { cleared, detail, plate, inspectionId } of answers) {
    count(`clearance: ${detail ?? 'good'}`);
    if (FINAL_REASONS.includes(detail)) endedPasses.add(inspectionId);
    if (!cleared) continue;
    expect(openDefects(world, plate, before, after), 'open on a truck that the server clears').toEqual([]);
    expect([...endedPasses], 'a pass that has ended').not.toContain(inspectionId);
  }
}

/**
 * Checks the newest passes on a tablet, by code or by plate, and returns the good ones. The tablet knows its own
 * inspections, those in `synced`, and the server's where it says that it asked.
 */
export async function checkOnTablet(world: World, device, synced = []) {
  const { said, chance, count } = world;
  await readTablets(world);
  const onServer = await readServer(world);
  const own = idsOf(device.outbox.entries.all());
  const passes = [...said.values()].filter(({ cleared }) => cleared).slice(-NEWEST_PASSES);
  const checks = [];
  for (const { code, plate } of passes)
    checks.push(await device.passes.check(code && chance.happens(0.7) ? { code } : { text: plate }));
  await readServer(world);

  for (const { reason, pass, online } of checks) {
    count(`checked ${online ? 'online' : 'offline'}: ${reason ?? 'good'}`);
    if (reason) continue;
    const heard = online ? onServer : synced;
    const voided = idsOf(heard.filter(({ voided }) => voided));
    const standing = [...said.keys()].filter((id) => !voided.includes(id));
    const open = openDefects(world, pass.plate, [...own, ...idsOf(heard)], standing);
    expect(open, `open on a truck that a tablet clears ${online ? 'online' : 'offline'}`).toEqual([]);
    expect(voided, 'a voided pass').not.toContain(pass.inspectionId);
  }
  return checks.filter(({ reason }) => reason === null);
}

/** As `checkOnTablet`, with no network, just after a sync that nothing disturbed. */
export async function checkAfterSync(world: World, { tablet, link }, device) {
  const { faultRate } = link;
  link.faultRate = 0;
  Object.assign(tablet.disk, { full: false, onAccess: undefined });
  await tablet.setOnline(true);
  const synced = await readServer(world);
  await device.sync();
  await tablet.settle();
  link.faultRate = faultRate;
  const { user } = device.session.store.getState();
  if (!user || world.disabled.has(user.id)) return [];
  await tablet.setOnline(false);
  return checkOnTablet(world, device, synced);
}

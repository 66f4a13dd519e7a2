import { SIGNERS, statementOn } from '@loadgate/offline';
import { detailsOf } from '@loadgate/offline/testing';
import { evaluateInspection, isRecheckAnswer, photoIdsOf } from '@loadgate/shared';
import { sampleAnswer, sampleImage, sha256Of } from '@loadgate/shared/testing';
import type { World } from './world';

export const userOf = (device) => device.session.store.getState().user;

export async function newImage(world: World) {
  const image = sampleImage(++world.serial);
  world.images.set(await sha256Of(image.bytes), image.bytes);
  return image;
}

export function startDraft({ entered }: World, site, device, fields): string {
  const { id } = device.drafts.create(fields);
  entered.set(id, { authorId: userOf(device).id, site, savedComment: 0, fate: 'draft', submissions: [] });
  return id;
}

/** One of the user's drafts, or a new one from what the tablet has cached, however stale. */
export function someDraft(world: World, site, device) {
  const { chance, fleet } = world;
  const authorId = userOf(device)?.id;
  const own = device.drafts.stored.all().filter((draft) => draft.authorId === authorId);
  if (own.length > 0 && chance.happens(0.7)) return chance.pick(own).id;
  const { vehicles, drivers, templates } = device.master.store.getState();
  const chosen = {
    vehicle: chance.pick(vehicles.all),
    driver: chance.pick(drivers.all),
    template: chance.pick(templates.all),
  };
  if (!authorId || !chosen.vehicle) return undefined;
  if (chance.happens(0.1))
    chosen.vehicle = {
      ...chosen.vehicle,
      id: crypto.randomUUID(),
      plate: 'GATE-1',
      provisional: true,
      blockedReason: null,
    };
  const [last] = device.queue.store.getState().mine;
  const follows = last?.result === 'fail' ? { kind: 'replacement', inspectionId: last.id } : null;
  return startDraft(world, site, device, { ...detailsOf({ ...fleet, ...chosen }), follows });
}

async function answerPoint(world: World, { drafts }, id: string, pointId: string) {
  const isNok = world.chance.happens(0.3);
  const photoIds = isNok ? [await drafts.addMedia(id, 'photo', await newImage(world))] : [];
  const given = sampleAnswer(pointId, isNok ? 'nok' : 'ok', { comment: isNok ? 'Worn' : '', photoIds });
  drafts.update(id, ({ answers }) => ({
    answers: [...answers.filter((answer) => answer.pointId !== pointId), given],
  }));
  if (isNok && world.chance.happens(0.5)) await drafts.annotate(id, photoIds[0], await newImage(world));
}

export const pointsOf = (draft) => draft?.template.sections.flatMap(({ points }) => points) ?? [];

// No point of the simulation depends on the day.
const checksOf = (draft) => (draft ? evaluateInspection({ ...draft, evaluatedOn: '2027-01-01' }).checks : []);

/** The points that failed, and those of the defects that are still there. */
const noksOf = (draft) =>
  checksOf(draft)
    .filter(({ answer }) => answer.value === 'nok')
    .map(({ point, recheck }) => recheck?.pointId ?? point.id);

/** Worked out here, not by the shared rules. */
function resultOf(draft, vehicle = draft.facts.vehicle) {
  if (vehicle.blockedReason !== null || noksOf(draft).includes('tyres')) return 'fail';
  const isRepaired = draft.answers.some(({ beforeRepair }) => beforeRepair);
  return noksOf(draft).length > 0 || isRepaired ? 'passWithRemarks' : 'pass';
}

const resultByCache = (device, draft) =>
  resultOf(draft, device.master.store.getState().vehicles.get(draft.vehicleId));

async function sign(world: World, device, id: string, signer: string) {
  const shown = device.drafts.get(id);
  if (!shown) return;
  const signedFor = { [signer]: statementOn(shown, device.today()) };
  const signature = await device.drafts.addMedia(id, 'signature', await newImage(world));
  world.signed.set(signature, { vehicleId: shown.vehicleId, result: resultOf(shown) });
  device.drafts.update(id, { [signer]: signature, signedFor });
}

/** Answers the cards of open defects, and photographs each repair that needs it. */
async function recheckDefects(world: World, { drafts }, id: string) {
  for (;;) {
    const next = checksOf(drafts.get(id)).find(({ defects, problems }) => defects && problems.length > 0);
    if (!next) return;
    const added = next.verdict
      ? { photoIds: [await drafts.addMedia(id, 'photo', await newImage(world))] }
      : { value: world.chance.happens(0.3) ? 'nok' : 'ok' };
    const given = { ...next.answer, ...added };
    drafts.update(id, ({ answers }) => ({
      answers: [...answers.filter(({ pointId }) => pointId !== given.pointId), given],
    }));
    if (next.recheck) world.count('rechecked');
  }
}

async function answerTheRest(world: World, device, id: string) {
  await device.defects.applyStored(id);
  for (const point of pointsOf(device.drafts.get(id))) {
    if (!device.drafts.get(id)?.answers.some(({ pointId, value }) => pointId === point.id && value !== null))
      await answerPoint(world, device, id, point.id);
  }
  await recheckDefects(world, device, id);
}

export function expectedOf(world: World, device, draft) {
  const answers = draft.answers.filter((answer) => !isRecheckAnswer(answer));
  const used = [draft.inspectorSig, draft.driverSig, ...answers.flatMap(photoIdsOf)];
  const bytesOf = (file) => (file ? world.images.get(file.sha256) : undefined);
  const files = draft.media
    .filter(({ id }) => used.includes(id))
    .map(({ id, original, annotated }) => [id, [bytesOf(original), bytesOf(annotated)]]);
  return {
    results: [resultByCache(device, draft)],
    vehicleId: draft.vehicleId,
    comment: draft.comment,
    files: Object.fromEntries(files),
  };
}

export async function submitDraft(world: World, device, id: string) {
  const { drafts, outbox } = device;
  await answerTheRest(world, device, id);
  // Old signatures are left in place, whether or not they still hold.
  for (const signer of SIGNERS) if (!drafts.get(id)?.[signer]) await sign(world, device, id, signer);
  await device.master.catchUp();
  const [entered, draft] = [world.entered.get(id), drafts.get(id)];
  if (!draft) return;
  const expected = expectedOf(world, device, draft);
  entered.submissions.push(expected);
  // A draft whose discarding was cut short by a kill is still there to submit.
  if (entered.fate !== 'submitted') entered.fate = 'unsure';
  const taps = world.chance.happens(0.2) ? [1, 2] : [1];
  const [{ blockers }] = await Promise.all(taps.map(() => outbox.submit(id))).finally(() =>
    // A sync may land between the tap and the write.
    expected.results.push(resultByCache(device, draft)),
  );
  for (const { reason, check } of blockers) {
    // A defect can arrive, or a carried answer lapse, between the last answer and the tap.
    if (check?.defects || (check && draft.answers.some(({ carriedFrom }) => carriedFrom))) continue;
    if (!SIGNERS.includes(reason)) throw new Error(`A complete draft was blocked: ${reason}`);
    world.count('signed again');
    await sign(world, device, id, reason);
  }
  if (blockers.length > 0) return;
  entered.fate = 'submitted';
  world.count('submitted');
}

export const tabletSteps = {
  async answer(world: World, site, device) {
    const id = someDraft(world, site, device);
    if (!id) return;
    await answerPoint(world, device, id, world.chance.pick(pointsOf(device.drafts.get(id))).id);
    const comment = ++world.serial;
    device.drafts.update(id, { comment: String(comment) });
    await device.drafts.save(id);
    if (device.drafts.get(id)) world.entered.get(id).savedComment = comment;
  },

  async submit(world: World, site, device) {
    const id = someDraft(world, site, device);
    if (id) await submitDraft(world, device, id);
  },

  async sign(world: World, site, device) {
    const id = someDraft(world, site, device);
    if (!id) return;
    await answerTheRest(world, device, id);
    for (const signer of SIGNERS) await sign(world, device, id, signer);
  },

  /** As when only the entry was wrong: the answers stay. */
  'change the truck'(world: World, site, device) {
    const id = someDraft(world, site, device);
    const vehicle = world.chance.pick(device.master.store.getState().vehicles.all);
    if (!id || !vehicle) return;
    const { plate, vehicleId, facts } = detailsOf({ ...world.fleet, vehicle });
    device.drafts.update(id, { plate, vehicleId, facts });
  },

  async 'block during a draft'(world: World, site, device) {
    const id = device.drafts.get(someDraft(world, site, device))?.vehicleId;
    const { vehicles } = world.records;
    if (!vehicles.has(id)) return;
    const body = { blockedReason: vehicles.get(id).blockedReason ? null : 'Unsafe' };
    vehicles.set(id, await world.org.manager.api.vehicles.update({ params: { id }, body }));
    if (world.chance.happens(0.7)) await device.sync();
  },

  async discard(world: World, site, device) {
    const id = someDraft(world, site, device);
    if (world.entered.get(id)?.fate !== 'draft' || !device.drafts.canDiscard(id)) return;
    world.entered.get(id).fate = 'discarded';
    await device.drafts.discard(id);
  },

  async 'switch user'({ chance, people }: World, _, { session, pins }) {
    const { id, email, password } = chance.pick(people);
    if ((await pins.unlock(id, '1234')).outcome === 'accepted') return;
    await session.signIn({ email, password });
    await pins.set('1234');
  },

  'sign out': (_world, _site, device) => device.session.signOut(),
  'clear cache': (_world, _site, device) =>
    device.queue.store.getState().pending === 0 && device.clearCache(),
  'second tab': async (_, { tabs, tablet }) => tabs.length === 1 && tabs.push(await tablet.open()),
  'time passes': ({ chance }: World, { tablet }) => tablet.runTimers(chance.pick([3000, 20_000, 70_000])),
  'expired tokens': (_, { link }) => link.expireTokens(),
  'late copies arrive': (_, { link }) => link.deliverLateCopies(),
  'full disk': (_, { tablet }) => void (tablet.disk.full = true),
  'clock jump': ({ chance }: World, { tablet }) =>
    void (tablet.clockOffset = chance.pick([-47 * 365, -3, -3, 0, 1, 40, 900]) * 86_400_000),

  network({ chance }: World, { tablet, link }, device) {
    tablet.online = chance.happens(0.6);
    link.faultRate = chance.pick([0, 0.15, 0.4, 0.7]);
    if (chance.happens(0.5)) device.resume();
  },

  /** The app dies just before one of its next writes. */
  'kill soon'({ chance, count }: World, { tablet }) {
    let writesLeft = chance.below(16);
    tablet.disk.onAccess = ({ kind }) => {
      if (kind === 'read' || writesLeft-- !== 0) return;
      count('kill between writes');
      tablet.kill();
    };
  },
};

import { detailsOf } from '@loadgate/offline/testing';
import { sampleAnswer, sampleImage, sha256Of } from '@loadgate/shared/testing';
import type { World } from './world';

const userOf = (device) => device.session.store.getState().user;

async function newImage(world: World) {
  const image = sampleImage(++world.serial);
  world.images.set(await sha256Of(image.bytes), image.bytes);
  return image;
}

/** One of the user's drafts, or a new one from what the tablet has cached, however stale. */
function someDraft(world: World, site, device) {
  const { chance, fleet, entered } = world;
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
  const { id } = device.drafts.create({ ...detailsOf({ ...fleet, ...chosen }), follows });
  entered.set(id, { authorId, site, savedComment: 0, fate: 'draft', submissions: [] });
  return id;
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

const pointsOf = (draft) => draft?.template.sections.flatMap(({ points }) => points) ?? [];

/** Worked out here, not by the shared rules. */
function expectedOf(world: World, draft) {
  const noks = draft.answers.filter(({ value }) => value === 'nok');
  const fails = draft.facts.vehicle.blockedReason !== null || noks.some(({ pointId }) => pointId === 'tyres');
  const used = [draft.inspectorSig, draft.driverSig, ...noks.flatMap(({ photoIds }) => photoIds)];
  const bytesOf = (file) => (file ? world.images.get(file.sha256) : undefined);
  const files = draft.media
    .filter(({ id }) => used.includes(id))
    .map(({ id, original, annotated }) => [id, [bytesOf(original), bytesOf(annotated)]]);
  return {
    result: fails ? 'fail' : noks.length > 0 ? 'passWithRemarks' : 'pass',
    comment: draft.comment,
    files: Object.fromEntries(files),
  };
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
    if (!id) return;
    const { drafts, outbox } = device;
    for (const point of pointsOf(drafts.get(id))) {
      if (!drafts.get(id)?.answers.some(({ pointId }) => pointId === point.id))
        await answerPoint(world, device, id, point.id);
    }
    for (const field of ['inspectorSig', 'driverSig'])
      drafts.update(id, { [field]: await drafts.addMedia(id, 'signature', await newImage(world)) });
    const entered = world.entered.get(id);
    if (!drafts.get(id)) return;
    entered.submissions.push(expectedOf(world, drafts.get(id)));
    // A draft whose discarding was cut short by a kill is still there to submit.
    if (entered.fate !== 'submitted') entered.fate = 'unsure';
    const taps = world.chance.happens(0.2) ? [1, 2] : [1];
    const [{ blockers }] = await Promise.all(taps.map(() => outbox.submit(id)));
    if (blockers.length > 0) throw new Error(`A complete draft was blocked: ${blockers[0].reason}`);
    entered.fate = 'submitted';
    world.count('submitted');
  },

  async discard(world: World, site, device) {
    const id = someDraft(world, site, device);
    if (world.entered.get(id)?.fate !== 'draft') return;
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
    void (tablet.clockOffset = chance.pick([-47 * 365, -2, 0, 1, 40, 900]) * 86_400_000),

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

import { asTurnedAway, statementOn } from '@loadgate/offline';
import { detailsOf } from '@loadgate/offline/testing';
import { carriedAnswers, readerFor } from '@loadgate/shared';
import { sampleAnswer } from '@loadgate/shared/testing';
import { checkAfterSync, checkOnTablet } from './pass-promises';
import { expectedOf, newImage, pointsOf, someDraft, startDraft, submitDraft, userOf } from './tablet-steps';
import type { World } from './world';

const setAnswer = ({ drafts }, id: string, given) =>
  drafts.update(id, ({ answers }) => ({
    answers: [...answers.filter(({ pointId }) => pointId !== given.pointId), given],
  }));

const addPhoto = async (world: World, { drafts }, id: string) =>
  drafts.addMedia(id, 'photo', await newImage(world));

/** What follows a verdict, on a tablet. */
export const verdictSteps = {
  async 'fix on the spot'(world: World, site, device) {
    const id = someDraft(world, site, device);
    if (!id) return;
    const point = world.chance.pick(pointsOf(device.drafts.get(id)));
    const beforeRepair = { value: 'nok', comment: 'Loose', photoIds: [await addPhoto(world, device, id)] };
    const photoIds = [await addPhoto(world, device, id)];
    setAnswer(device, id, sampleAnswer(point.id, 'ok', { beforeRepair, photoIds }));
    await submitDraft(world, device, id);
  },

  async 'inspect again'(world: World, site, device) {
    const refusal = device.queue.store.getState().mine.find(({ result }) => result === 'fail');
    const report = refusal && (await device.outbox.report(refusal.id));
    if (!report) return;
    const { vehicleId, carrierId, driverId, depotId, template, facts } = report;
    const answers = carriedAnswers(report, Date.parse(report.submittedAt));
    const follows = { kind: 'repeat', inspectionId: report.id };
    const details = { plate: facts.vehicle.plate, vehicleId, carrierId, driverId, depotId, template, facts };
    if (answers.length > 0) world.count('carried answers');
    await submitDraft(world, device, startDraft(world, site, device, { ...details, answers, follows }));
  },

  async 'turn away'(world: World, site, device) {
    const { drafts, master, today } = device;
    const id = someDraft(world, site, device);
    if (!id) return;
    await device.defects.applyStored(id);
    await master.catchUp();
    if (!drafts.get(id)) return;
    drafts.update(id, { turningAway: { reason: 'driverRefused', note: '' } });
    const gate = { records: master.store.getState(), evaluatedOn: today(), reader: readerFor('en') };
    const filed = () => asTurnedAway(drafts.get(id), gate).filed;
    const shown = filed();
    const inspectorSig = await drafts.addMedia(id, 'signature', await newImage(world));
    world.signed.set(inspectorSig, { vehicleId: shown.vehicleId, result: 'fail' });
    drafts.update(id, { inspectorSig, signedFor: { inspectorSig: statementOn(shown, today()) } });

    const entered = world.entered.get(id);
    if (!drafts.get(id)) return;
    entered.submissions.push({ ...expectedOf(world, device, filed()), results: ['fail'] });
    if (entered.fate !== 'submitted') entered.fate = 'unsure';
    if ((await device.turnAway(id)).blockers.length > 0) return;
    entered.fate = 'submitted';
    world.count('turned away');
  },

  /** The other tablet refuses a truck, and this one, which may not have heard, gets it on the checklist without tyres. */
  async 'try the other gate'(world: World, site, device) {
    const { chance, fleet, sites, shortTemplate } = world;
    const other = sites.find((one) => one !== site);
    const vehicle = chance.pick(device.master.store.getState().vehicles.all);
    const refuser = other.tablet.device;
    if (!vehicle || !userOf(device) || !refuser || !userOf(refuser)) return;
    const refusal = startDraft(world, other, refuser, detailsOf({ ...fleet, vehicle }));
    const photoIds = [await addPhoto(world, refuser, refusal)];
    setAnswer(refuser, refusal, sampleAnswer('tyres', 'nok', { comment: 'Worn', photoIds }));
    await submitDraft(world, refuser, refusal);
    const details = detailsOf({ ...fleet, vehicle, template: shortTemplate });
    await submitDraft(world, device, startDraft(world, site, device, details));
    await verdictSteps['check passes'](world, other, refuser);
  },

  async 'check passes'(world: World, site, device) {
    const { chance, count } = world;
    if (!userOf(device)) return;
    const good = await (chance.happens(0.3)
      ? checkAfterSync(world, site, device)
      : checkOnTablet(world, device));
    if (good.length === 0 || chance.happens(0.5)) return;
    const { marked } = await device.passes.markLoaded(chance.pick(good));
    if (marked) count('marked as loaded');
  },
};

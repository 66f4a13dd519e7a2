import { LIMITS } from '@loadgate/shared';
import { sampleAnswer, sampleImage } from '@loadgate/shared/testing';
import { expect, test } from 'vitest';
import { detailsOf, fillDraft, openTestSite } from '../testing';

test('killed while a comment is being typed, the draft reopens with answers, photo and comment', async () => {
  const { tablet, fleet } = await openTestSite();
  const id = await fillDraft(tablet.device, fleet, { nok: 'tyres' });
  for (const comment of ['D', 'Dr', 'Driver to']) tablet.device.drafts.update(id, { comment });
  await tablet.settle();
  const before = tablet.device.drafts.get(id);

  const { drafts, files } = await tablet.restart();
  expect(drafts.get(id)).toEqual(before);
  expect(drafts.get(id).comment).toBe('Driver to');
  expect((await files.read(drafts.get(id).media[0].original.path)).bytes).toEqual(
    sampleImage(`${id}1`).bytes,
  );
});

test('a change shows at once, and a burst of them is written once, without the template', async () => {
  const { tablet, fleet } = await openTestSite();
  const { drafts } = tablet.device;
  const { id } = drafts.create(detailsOf(fleet));
  await tablet.settle();
  const writes = [];
  tablet.disk.onAccess = ({ kind, key }) => kind === 'write' && writes.push(key);
  for (let length = 1; length <= 50; length++) drafts.update(id, { comment: 'x'.repeat(length) });
  expect(drafts.get(id).comment).toHaveLength(50);
  expect(writes).toEqual([]);
  await tablet.settle();
  expect(writes).toEqual([`draft/${id}`]);
  expect(tablet.disk.records.get(`draft/${id}`)).not.toContain('Tyres');
});

test('on a full disk a photo written with 0 bytes is refused, and the draft survives', async () => {
  const { tablet, fleet } = await openTestSite();
  const id = await fillDraft(tablet.device, fleet);
  await tablet.settle();
  const before = tablet.device.drafts.get(id);

  tablet.disk.full = true;
  await expect(tablet.device.drafts.addMedia(id, 'photo', sampleImage())).rejects.toMatchObject({
    name: 'SaveError',
    reason: 'storage',
  });
  await expect(tablet.device.outbox.submit(id)).rejects.toMatchObject({ name: 'SaveError' });
  expect(tablet.disk.files.size).toBe(2);
  expect((await tablet.restart()).drafts.get(id)).toEqual(before);
});

test('an empty or oversized file is refused by name', async () => {
  const { tablet, fleet } = await openTestSite();
  const { id } = tablet.device.drafts.create(detailsOf(fleet));
  const add = (size) =>
    tablet.device.drafts.addMedia(id, 'photo', { bytes: new Uint8Array(size), mimeType: 'image/jpeg' });
  await expect(add(0)).rejects.toMatchObject({ reason: 'emptyFile' });
  await expect(add(LIMITS.fileBytes + 1)).rejects.toMatchObject({ reason: 'fileTooLarge' });
  await expect(add(LIMITS.fileBytes)).resolves.toBeTypeOf('string');
});

test('a failed save is reported, and is made good unasked once there is room', async () => {
  const { tablet, fleet } = await openTestSite();
  const { drafts } = tablet.device;
  const id = await fillDraft(tablet.device, fleet);
  await tablet.settle();
  tablet.disk.full = true;
  drafts.update(id, { comment: 'Typed on a full disk' });
  await tablet.settle();
  expect(drafts.stored.store.getState().unsaved).toEqual([id]);

  tablet.disk.full = false;
  await tablet.runTimers(60_000);
  expect(drafts.stored.store.getState().unsaved).toEqual([]);
  expect((await tablet.restart()).drafts.get(id).comment).toBe('Typed on a full disk');
});

test('a photo whose file is gone does not count as evidence', async () => {
  const { tablet, fleet } = await openTestSite();
  const id = await fillDraft(tablet.device, fleet, { nok: 'tyres' });
  tablet.disk.files.delete(tablet.device.drafts.get(id).media[0].original.path);
  expect((await tablet.device.outbox.submit(id)).blockers).toMatchObject([{ reason: 'mediaNotListed' }]);
  expect(tablet.device.queue.store.getState().pending).toBe(0);
});

test('annotating keeps the original; removing a photo and discarding a draft free their files', async () => {
  const { tablet, fleet } = await openTestSite();
  const { drafts } = tablet.device;
  const id = await fillDraft(tablet.device, fleet, { nok: 'tyres' });
  const [photo] = drafts.get(id).media;
  const marks = { bytes: new TextEncoder().encode('[]'), mimeType: 'application/json' };
  await drafts.annotate(id, photo.id, sampleImage('first'), marks);
  await drafts.annotate(id, photo.id, null);
  expect([drafts.get(id).media[0], tablet.disk.files.size]).toEqual([photo, 3]);
  await drafts.annotate(id, photo.id, sampleImage('second'), marks);
  await drafts.annotate(id, photo.id, sampleImage('third'), marks);
  expect(drafts.get(id).media[0].original).toEqual(photo.original);
  expect(tablet.disk.files.size).toBe(5);

  await drafts.removeMedia(id, photo.id);
  expect(drafts.get(id).answers[0].photoIds).toEqual([]);
  expect(tablet.disk.files.size).toBe(2);
  drafts.update(id, { answers: [] });
  await drafts.discard(id);
  expect(tablet.disk.files.size).toBe(0);
  expect((await tablet.restart()).drafts.get(id)).toBeUndefined();
});

test('a draft keeps its template version when the next is published', async () => {
  const { tablet, fleet, api, server } = await openTestSite();
  const id = await fillDraft(tablet.device, fleet);
  const params = { id: fleet.template.id };
  await api.templates.update({ params, body: { name: 'Second', sections: fleet.template.sections } });
  await api.templates.publish({ params });

  const { outbox, master } = await tablet.restart();
  expect(master.store.getState().templates.get(params.id).version).toBe(2);
  await outbox.submit(id);
  await tablet.settle();
  expect(server.state.inspections.get(id).templateVersion).toBe(1);
  expect((await outbox.report(id)).template.name).toBe('Sample Check');
});

test('two tabs that change one draft at once both keep their changes', async () => {
  const { tablet, fleet } = await openTestSite();
  const { id } = tablet.device.drafts.create(detailsOf(fleet));
  await tablet.settle();
  const other = await tablet.open();
  const answer =
    (pointId) =>
    ({ answers }) => ({ answers: [...answers, sampleAnswer(pointId, 'ok')] });
  tablet.device.drafts.update(id, answer('tyres'));
  other.drafts.update(id, answer('lights'));
  await tablet.settle();
  for (const { drafts } of [tablet.device, other])
    expect(drafts.get(id).answers.map(({ pointId }) => pointId)).toEqual(['tyres', 'lights']);
});

test('a second tab can neither submit a draft again nor take its files by discarding it', async () => {
  const { tablet, fleet, server } = await openTestSite();
  await tablet.setOnline(false);
  const id = await fillDraft(tablet.device, fleet, { nok: 'tyres' });
  await tablet.settle();
  const other = await tablet.open();
  const photoId = other.drafts.get(id).media[0].id;
  await Promise.all([
    tablet.device.outbox.submit(id),
    other.drafts.removeMedia(id, photoId),
    other.outbox.submit(id),
    other.drafts.discard(id),
  ]);

  await tablet.setOnline(true);
  expect(server.state.inspections.size).toBe(1);
  expect(server.state.files.size).toBe(3);
  for (const { queue } of [tablet.device, other])
    expect(queue.store.getState().mine).toMatchObject([{ id, state: 'synced' }]);
});

test('edits that failed to save never undo what another tab has saved since, and are kept elsewhere', async () => {
  const { tablet, fleet } = await openTestSite();
  const first = tablet.device.drafts;
  const { id } = first.create(detailsOf(fleet));
  await tablet.settle();
  const second = (await tablet.open()).drafts;

  tablet.disk.full = true;
  first.update(id, {
    comment: 'Older',
    answers: [sampleAnswer('tyres', 'ok'), sampleAnswer('lights', 'na')],
  });
  first.update(id, { lat: 49 });
  await tablet.settle();
  tablet.disk.full = false;
  second.update(id, { comment: 'Newer', answers: [sampleAnswer('tyres', 'nok')] });
  await tablet.runTimers(60_000);

  expect((await tablet.restart()).drafts.get(id)).toMatchObject({
    comment: 'Newer',
    lat: 49,
    answers: [
      { pointId: 'tyres', value: 'nok' },
      { pointId: 'lights', value: 'na' },
    ],
  });
});

import { dayAnswers } from '@loadgate/shared';
import { beforeAll, expect, test } from 'vitest';
import { setUpGate, sharedTestServer, uploadFiles, type TestServer } from '../../testing';
import { pdfContents } from '../../testing/pdf-contents';

let server: TestServer;
beforeAll(async () => void (server = await sharedTestServer()));

const point = (id: string, type: string, settings = {}) => ({ id, label: { en: id }, type, ...settings });

async function gateWith(points) {
  const org = await server.createOrg();
  const gate = await setUpGate(org);
  const { api } = org.admin;
  const sections = [{ id: 'main', title: { en: 'Main' }, points }];
  const { id } = await api.templates.create({ body: { name: 'Kinds', sections } });
  const template = await api.templates.publish({ params: { id } });
  /** `answersWith` is given the id of a photo that the inspection lists. */
  async function submit(answersWith, overrides = {}) {
    const filled = gate.fill({ nok: ['tyres'], templateId: id, templateVersion: 1, ...overrides });
    const body = { ...filled.body, answers: answersWith([filled.files[2].id]) };
    const { missingMedia } = await org.inspector.api.inspections.submit({ body });
    await uploadFiles(org.inspector, {
      body,
      files: filled.files.filter(({ id }) => missingMedia.includes(id)),
    });
    return api.reports.get({ params: { id: body.id } });
  }
  return { org, api, template, submit };
}

test('a required photo is enforced, and photos and a seal used twice reach the PDF', async () => {
  const { api, submit } = await gateWith([
    point('Earth the truck first', 'instruction'),
    point('placard', 'okNokNa', { photoRequired: true }),
    point('rear', 'photo'),
    point('top', 'scan', { pattern: 'AA-999' }),
    point('valve', 'scan'),
  ]);
  const answers = (photoIds) => [
    { pointId: 'placard', value: 'ok', photoIds },
    { pointId: 'rear', photoIds },
    { pointId: 'top', value: 'kt-204' },
    { pointId: 'valve', value: 'KT 204', comment: 'Read twice' },
  ];
  await expect(submit(() => answers([]))).rejects.toMatchObject({
    status: 422,
    fields: { placard: 'This point needs a photo', rear: 'This point needs a photo' },
  });

  const failedPhoto = (photoIds) =>
    answers(photoIds).map((one) => (one.pointId === 'rear' ? { ...one, value: 'nok' } : one));
  await expect(submit(failedPhoto)).rejects.toMatchObject({
    fields: { rear: 'Not a possible answer to this point' },
  });

  const report = await submit(answers);
  expect(report).toMatchObject({ result: 'passWithRemarks', findings: [{ pointId: 'valve' }] });
  expect([report.photos.length, report.answers.length]).toEqual([1, 4]);
  const { text } = await pdfContents((await api.reports.pdf({ params: report })).bytes);
  for (const words of ['Earth the truck first', 'KT-204', 'Used twice: also on top'])
    expect(text).toContain(words);
  expect(text.match(/placard|rear/g)).toHaveLength(4);
});

test('an OK that is good for the day holds for that day at the branch, and no longer', async () => {
  const { org, api, template, submit } = await gateWith([
    point('horn', 'okNokNa', { critical: true, goodForDay: true }),
  ]);
  await api.branches.update({ params: { id: org.branchId }, body: { name: 'East', timezone: 'Asia/Dubai' } });
  const day = new Date(Date.now() - 3 * 86_400_000).toISOString().slice(0, 10);
  const at = (time: string) => ({
    startedAt: `${day}T${time}:00.000Z`,
    submittedAt: `${day}T${time}:00.000Z`,
  });

  const first = await submit(() => [{ pointId: 'horn', value: 'ok' }], at('02:00'));
  const answers = dayAnswers([first], { ...first, template }, Date.parse(at('19:00').startedAt));
  expect(answers).toMatchObject([{ carriedFrom: { inspectionId: first.id } }]);
  expect((await submit(() => answers, at('19:00'))).result).toBe('pass');
  expect((await submit(() => answers, at('21:00'))).findings).toMatchObject([
    { pointId: 'horn', critical: true, notAsked: true },
  ]);
});

import { expect, shown, signIn, test } from './support';
import {
  addPhoto,
  answer,
  finishInspection,
  goToPoints,
  point,
  reportDefect,
  startInspection,
} from './support/inspection';
import { countTaps } from './support/taps';

test('inspecting again after one critical fault takes at most 15 taps offline, and its source can be voided', async ({
  page,
  org,
  fleet,
  network,
}) => {
  const { api } = org.manager;
  const points = ['horn', 'mirrors', 'tyres'].map((id) => ({
    id,
    label: { en: id },
    type: 'okNokNa' as const,
    critical: true,
  }));
  await api.templates.update({ params: fleet.template, body: { sections: [{ id: 'all', points }] } });
  await api.templates.publish({ params: fleet.template });
  await signIn(page, org.manager);
  await startInspection(page);
  await network.cut();
  await answer(page, 'horn', 'ok');
  await answer(page, 'mirrors', 'ok');
  await reportDefect(page, 'tyres');
  const refusalId = await finishInspection(page);

  const taps = await countTaps(page, { withSigning: true });
  await shown(page, 'inspect-again').click();
  await goToPoints(page);
  await expect(point(page, 'horn').getByTestId('carried-from')).toContainText('Carried over');
  await answer(page, 'tyres', 'ok');
  await addPhoto(page, 'tyres');
  const id = await finishInspection(page);
  expect(await taps()).toBeLessThanOrEqual(15);

  await network.restore();
  await expect.poll(async () => (await api.reports.list()).items).toHaveLength(2);
  expect((await api.reports.get({ params: { id } })).result).toBe('pass');

  await page.goto(`/app/reports/${refusalId}`);
  await shown(page, 'void-report').click();
  await shown(page, 'field-reason').fill('It was the truck behind');
  await shown(page, 'confirm-void').click();
  await expect(shown(page, 'report-void')).toContainText('It was the truck behind');
  await page.goto(`/app/reports/${id}`);
  await expect(shown(page, 'report-note')).toContainText('They no longer count');
});

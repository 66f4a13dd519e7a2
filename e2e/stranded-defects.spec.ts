import { expect, expectAccessible, ONLINE_ONLY, screenshots, shown, signIn, test } from './support';
import {
  answer,
  goToConclusion,
  inspectionId,
  reportDefect,
  signBoth,
  startInspection,
} from './support/inspection';
import { publishTemplate } from './support/seed';

test.use(ONLINE_ONLY);

test('a defect on an axle that the record loses holds up Submit until it is back or withdrawn', async ({
  page,
  org,
  fleet,
}) => {
  const { api } = org.manager;
  const setAxles = (axles) => api.vehicles.update({ params: { id: fleet.vehicle.id }, body: { axles } });
  await setAxles(2);
  const points = [{ id: 'tyres', label: { en: 'Tyres' }, type: 'okNokNa' as const, critical: true }];
  await publishTemplate(org, {
    name: 'By axle',
    sections: [{ id: 'axle', title: { en: 'Axle' }, repeat: { kind: 'axle' }, points }],
  });
  await signIn(page, org.inspector);
  await startInspection(page, { template: 'By axle' });
  await answer(page, 'tyres|vehicle.1', 'ok');
  await reportDefect(page, 'tyres|vehicle.2', 'Cord showing');
  await goToConclusion(page);

  await setAxles(1);
  await expect(shown(page, 'stranded-defect')).toContainText(/axle 2.*Cord showing/i);
  await expect(shown(page, 'verdict')).toContainText('Not finished');
  await expectAccessible(page);
  await screenshots(page, 'stranded-defect');
  await setAxles(2);
  await expect(shown(page, 'verdict')).toContainText('Do not load');

  await setAxles(1);
  await expect(shown(page, 'stranded-defect')).toBeVisible();
  await signBoth(page);
  await expect(shown(page, 'submit-inspection')).toBeDisabled();
  await shown(page, 'withdraw-defect').click();
  await shown(page, 'confirm-accept').click();
  const id = inspectionId(page);
  await shown(page, 'submit-inspection').click();
  await expect
    .poll(() => api.reports.get({ params: { id } }).catch(() => undefined))
    .toMatchObject({ result: 'pass', comment: expect.stringMatching(/Withdrawn.*Cord showing/) });
});

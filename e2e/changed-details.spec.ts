import { expect, expectAccessible, ONLINE_ONLY, screenshots, shown, signIn, test } from './support';
import {
  answer,
  fillDetails,
  finishInspection,
  goToConclusion,
  goToPoints,
  inspectionId,
  point,
  reportDefect,
  signBoth,
  startInspection,
} from './support/inspection';
import { addCarrier } from './support/seed';

test.use(ONLINE_ONLY);

test('another truck is inspected afresh, and a corrected entry is named in the report', async ({
  page,
  org,
  fleet,
}) => {
  const south = await addCarrier(org, 'South Haulage', 'ZZ-900-ZZ', 'Sam South');
  await org.manager.api.vehicles.create({
    body: { carrierId: south.carrier.id, plate: 'ZZ-901-ZZ', type: 'rigid' },
  });
  await signIn(page, org.inspector);
  await startInspection(page);
  await reportDefect(page, 'tyres');

  await shown(page, 'header-back').click();
  await fillDetails(page, { plate: 'ZZ-900-ZZ' });
  await expectAccessible(page);
  await screenshots(page, 'subject-changed');
  await shown(page, 'answer-again').click();
  await fillDetails(page, { driver: 'Sam South' });
  await goToPoints(page);
  await expect(point(page, 'tyres').getByTestId('answer-nok')).not.toBeChecked();
  await answer(page, 'tyres', 'ok');
  await answer(page, 'lights', 'ok');

  await shown(page, 'header-back').click();
  await fillDetails(page, { plate: 'ZZ-901-ZZ' });
  await shown(page, 'keep-answers').click();
  await goToPoints(page);
  const id = await finishInspection(page);
  await expect(shown(page, 'drafts')).toContainText(fleet.vehicle.plate);

  await page.goto(`/app/reports/${id}`);
  await expect(shown(page, 'report-note')).toContainText('corrected from ZZ-900-ZZ');
  await screenshots(page, 'corrected-report');
  expect((await org.manager.api.alerts.list({ query: {} })).items).toEqual([]);
});

test('a block during the inspection refuses the truck at the gate, and both sign again', async ({
  page,
  org,
  fleet,
}) => {
  const block = (blockedReason: string | null) =>
    org.manager.api.vehicles.update({ params: { id: fleet.vehicle.id }, body: { blockedReason } });
  await signIn(page, org.inspector);
  await startInspection(page);
  await answer(page, 'tyres', 'ok');
  await block('Recalled');
  await expect(shown(page, 'running-result')).toContainText('Do not load');
  await block(null);
  await expect(shown(page, 'running-result')).toHaveCount(0);

  await answer(page, 'lights', 'ok');
  await goToConclusion(page);
  await signBoth(page);
  await expect(shown(page, 'verdict')).toContainText('Cleared to load');
  await block('Recalled');
  await expect(shown(page, 'verdict')).toContainText('Do not load');
  await expect(shown(page, 'submit-inspection')).toBeDisabled();
  await screenshots(page, 'sign-again');

  await signBoth(page);
  const id = inspectionId(page);
  await shown(page, 'submit-inspection').click();
  await expect(shown(page, 'refusal')).toContainText('Recalled');
  await expect
    .poll(() => org.manager.api.reports.get({ params: { id } }).catch(() => undefined))
    .toMatchObject({ result: 'fail', deviceResult: 'fail' });
});

import { addCarrier, expect, expectAccessible, screenshots, shown, signIn, test } from './support';
import {
  addPhoto,
  answer,
  goToConclusion,
  inspectionId,
  point,
  reportDefect,
  signBoth,
  startInspection,
} from './support/inspection';
import { sign } from './support/media';

test('with no network, one truck is fixed on the spot and another is turned away', async ({
  page,
  org,
  fleet,
  network,
}) => {
  const { api } = org.manager;
  const reportOf = (id: string) => () => api.reports.get({ params: { id } }).catch(() => undefined);
  await addCarrier(org, 'South Haulage', 'EF-456-GH', 'Sam South');
  await signIn(page, org.inspector);
  await startInspection(page);
  await network.cut();

  await reportDefect(page, 'tyres', 'Cord showing');
  await point(page, 'tyres').getByTestId('begin-repair').click();
  await answer(page, 'tyres', 'ok');
  await expect(shown(page, 'running-result')).toContainText('Do not load');
  await addPhoto(page, 'tyres');
  await expect(point(page, 'tyres').getByTestId('repair')).toContainText('as a remark');
  await screenshots(page, 'repair-on-the-spot');
  await answer(page, 'lights', 'ok');
  await goToConclusion(page);
  await expect(shown(page, 'verdict')).toContainText('Cleared with remarks');
  for (const side of ['before-repair', 'after-repair'])
    await expect(shown(page, side).getByTestId('thumbnail')).toHaveCount(1);
  await expect(shown(page, 'driver-signs')).toContainText('remarks');
  await signBoth(page);
  const repairedId = inspectionId(page);
  await shown(page, 'submit-inspection').click();
  await expect(page).not.toHaveURL(/conclusion/);

  await page.goto('/app/');
  await startInspection(page, { plate: 'EF-456-GH', driver: 'Sam South' });
  await reportDefect(page, 'tyres', 'Flat');
  const refusedId = inspectionId(page);
  await shown(page, 'header-menu').click();
  await shown(page, 'discard-draft').click();
  await shown(page, 'confirm-accept').click();
  await expect(shown(page, 'reason-defect')).toBeChecked();
  await expectAccessible(page);
  await screenshots(page, 'turn-away');
  await shown(page, 'sign-inspector').click();
  await sign(page);
  await shown(page, 'confirm-turn-away').click();
  await expect(shown(page, 'refusal')).toContainText('Turned away: A critical defect');
  await shown(page, 'open-report').click();
  await expect(shown(page, 'report-answer-lights')).toContainText('Not checked');

  await network.restore();
  await expect.poll(reportOf(repairedId)).toMatchObject({
    vehicleId: fleet.vehicle.id,
    result: 'passWithRemarks',
    findings: [{ repaired: true, comment: 'Cord showing' }],
  });
  await expect
    .poll(reportOf(refusedId))
    .toMatchObject({ result: 'fail', stopped: { reason: 'defect' }, driverSig: null });
});

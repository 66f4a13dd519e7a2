import type { Page } from '@playwright/test';
import { inspectImage } from '../apps/server/src/testing/sample-files';
import { expect, expectAccessible, screenshots, shown, signIn, test } from './support';
import { ONLINE_ONLY } from './support/fixtures';
import {
  answer,
  finishInspection,
  goToConclusion,
  point,
  reportDefect,
  startInspection,
} from './support/inspection';
import { drag } from './support/media';
import { addCarrier, submitInspection } from './support/seed';

async function passAllPoints(page: Page, details = {}) {
  await startInspection(page, details);
  for (const key of ['tyres', 'lights']) await answer(page, key, 'ok');
}

async function dismissRefusal(page: Page) {
  await shown(page, 'late-refusal-understood').click();
  await shown(page, 'late-refusal-dismiss').click();
}

test('trucks cleared offline and refused by the server interrupt a signature, one by one, until dismissed', async ({
  page,
  org,
  fleet,
  network,
}) => {
  const second = await addCarrier(org, 'South Haulage', 'EF-456-GH', 'Eve Driver');
  await addCarrier(org, 'West Haulage', 'JK-789-LM', 'Jo Driver');
  await signIn(page, org.inspector);
  await passAllPoints(page);
  await network.cut();
  const id = await finishInspection(page);
  await passAllPoints(page, { plate: 'EF-456-GH', driver: 'Eve Driver' });
  await finishInspection(page);
  await passAllPoints(page, { plate: 'JK-789-LM', driver: 'Jo Driver' });
  await goToConclusion(page);
  await shown(page, 'sign-inspector').click();
  await drag(page.getByTestId('signature-pad'), [0.2, 0.7], [0.35, 0.3], [0.5, 0.7], [0.8, 0.4]);

  for (const { vehicle } of [fleet, second])
    await org.manager.api.vehicles.update({
      params: vehicle,
      body: { ...vehicle, blockedReason: 'Brake recall' },
    });
  await network.restore();
  const refusal = shown(page, 'late-refusal');
  await expect(refusal).toContainText(/Do not load.*AB-123-CD.*had been cleared.*Brake recall.*to read: 1/s);
  await expect(shown(page, 'notified')).toContainText('has not reached the carrier');
  await screenshots(page, 'late-refusal');
  await expectAccessible(page);
  await page.keyboard.press('Escape');
  await page.goBack();
  await expect(shown(page, 'late-refusal-dismiss')).toBeDisabled();
  await dismissRefusal(page);
  await expect(refusal).toContainText('EF-456-GH');

  // Another tab starts afresh, as after a restart. What is dismissed there is dismissed here.
  await network.cut();
  const otherTab = await page.context().newPage();
  await otherTab.goto(`/app/reports/${id}`);
  await expect(shown(otherTab, 'late-refusal')).toContainText(/EF-456-GH.*Brake recall/s);
  await expect(shown(otherTab, 'late-refusal').getByTestId('reach-unknown')).toBeVisible();
  await dismissRefusal(otherTab);
  await expect(shown(otherTab, 'report-screen')).toContainText(/Do not load.*Brake recall/s);
  await otherTab.close();

  await expect(refusal).toHaveCount(0);
  await page.getByTestId('signature-save').click();
  await expect(page.getByTestId('signature')).toHaveCount(0);
  await expect(shown(page, 'blocker-driverSig')).toBeVisible();
  await expect(shown(page, 'blocker-inspectorSig')).toHaveCount(0);
});

test.describe('online', () => {
  test.use(ONLINE_ONLY);

  test('a report says who has its alert, and whom to phone when the carrier has not', async ({
    page,
    org,
    fleet,
  }) => {
    const { carrier } = fleet;
    const contacts = { phone: '+33 1 23 45 67 89', alertEmails: ['dispatch@north.example'] };
    await org.manager.api.carriers.update({ params: carrier, body: { ...carrier, ...contacts } });
    await org.addUser('carrier', { carrierId: carrier.id }).then(async ({ id }) => {
      const user = await org.admin.api.users.get({ params: { id } });
      await org.admin.api.users.update({ params: { id }, body: { ...user, active: false } });
    });
    await org.addUser('manager', { displayName: 'Elsewhere', branchIds: [] });
    const { id } = await submitInspection(org.inspector, fleet, { nok: ['lights'] });
    await signIn(page, org.inspector, `reports/${id}`);
    await expect(shown(page, 'notified')).toContainText(
      /not reached the carrier.*app: Administrator, Max NagerThe carrier has no active user.*not set up to send mail to dispatch@north.example.*Phone North Haulage on .\+33\s1\s23/s,
    );
    await screenshots(page, 'remarks');
    await expectAccessible(page);

    await org.addUser('carrier', { carrierId: carrier.id });
    await page.emulateMedia({ colorScheme: 'dark' });
    await page.reload();
    await expect(shown(page, 'notified')).toContainText(/Who was alerted.*users, in the app: 1/s);
    await screenshots(page, 'remarks-dark');
    await expectAccessible(page);
  });

  test('after a restart a drawing is corrected, and a NOK changed to OK leaves its evidence off the report', async ({
    page,
    org,
    fleet,
  }) => {
    await signIn(page, org.inspector);
    await startInspection(page, { plate: fleet.vehicle.plate });
    await reportDefect(page, 'tyres', 'Cord showing', { arrow: true });
    await answer(page, 'tyres', 'ok');
    await reportDefect(page, 'lights', 'No lights');
    await answer(page, 'lights', 'ok');
    await screenshots(page, 'set-aside');

    await page.reload();
    await answer(page, 'tyres', 'nok');
    await point(page, 'tyres').getByTestId('thumbnail-annotate').click();
    const canvas = page.getByTestId('annotator-canvas');
    await drag(canvas, [0.6, 0.6], [0.9, 0.9]);
    await page.getByTestId('annotator-tool-eraser').click();
    await drag(canvas, [0.25, 0.25]);
    await screenshots(page, 'eraser');
    await page.getByTestId('annotator-save').click();
    await expect(page.getByTestId('annotator')).toHaveCount(0);
    const id = await finishInspection(page);
    await expect(shown(page, 'notified')).toContainText('no phone number for North Haulage');

    const { reports, media } = org.manager.api;
    await expect.poll(async () => (await reports.get({ params: { id } })).missingMedia).toEqual([]);
    const { answers, photos } = await reports.get({ params: { id } });
    expect(answers).toMatchObject([
      { value: 'nok', comment: 'Cord showing' },
      { value: 'ok', comment: '', photoIds: [] },
    ]);
    expect(photos).toHaveLength(1);
    const redAlongArrows = async (path: string | null) => {
      const { colourAt } = await inspectImage((await media.get({ params: { '*': path! } })).bytes);
      return [0.25, 0.75].map((at) => colourAt(at, at) === 'red');
    };
    expect(await redAlongArrows(photos[0]!.annotatedPath)).toEqual([false, true]);
    expect(await redAlongArrows(photos[0]!.originalPath)).toEqual([false, false]);
  });
});

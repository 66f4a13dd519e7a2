import { expect, seedFleet, ONLINE_ONLY, shown, signIn, test } from './support';
import {
  addPhoto,
  answer,
  enter,
  finishInspection,
  goToPoints,
  inspectionId,
  point,
  startInspection,
} from './support/inspection';

test.use(ONLINE_ONLY);

test('a draft killed while a comment is typed reopens whole, on the version that it began with', async ({
  page,
  context,
  org,
  fleet,
}) => {
  await signIn(page, org.inspector);
  await startInspection(page);
  const id = inspectionId(page);
  await answer(page, 'tyres', 'nok');
  await addPhoto(page, 'tyres');
  await answer(page, 'lights', 'ok');

  const params = { id: fleet.template.id };
  const mirrors = { id: 'mirrors', label: { en: 'Mirrors' }, type: 'okNokNa' } as const;
  const sections = fleet.template.sections.map((section) => ({
    ...section,
    points: [...section.points, mirrors],
  }));
  await org.manager.api.templates.update({ params, body: { sections } });
  await org.manager.api.templates.publish({ params });

  await point(page, 'tyres').getByTestId('nok-comment').pressSequentially('Cord show');
  await expect.poll(() => storedText(page)).toContain('"Cord show"');
  // No blur and no unload handler gets to run.
  const session = await context.newCDPSession(page);
  const crashed = page.waitForEvent('crash');
  session.send('Page.crash').catch(() => undefined);
  await crashed;
  await page.close();

  const reopened = await context.newPage();
  await reopened.goto('/app/');
  await shown(reopened, 'draft').click();
  await expect(point(reopened, 'tyres').getByTestId('nok-comment')).toHaveValue('Cord show');
  await expect(point(reopened, 'tyres').getByTestId('thumbnail').locator('img')).toHaveCount(1);
  await shown(reopened, 'header-back').click();
  await expect(shown(reopened, 'step-details')).toContainText('keeps version 1');
  await goToPoints(reopened);
  await expect(shown(reopened, 'progress')).toHaveText('2 of 2');
  await finishInspection(reopened);
  await expect(shown(reopened, 'notified')).toBeVisible();
  expect(await org.manager.api.reports.get({ params: { id } })).toMatchObject({
    templateVersion: 1,
    result: 'fail',
  });

  await shown(reopened, 'inspect-again').click();
  await expect(shown(reopened, 'open-defects')).toContainText('Tyres · Cord show');
  await goToPoints(reopened);
  await expect(point(reopened, 'mirrors')).toBeVisible();
});

/** Everything that the app has written to IndexedDB as text. */
const storedText = (page) =>
  page.evaluate(async () => {
    const done = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const values = [];
    for (const { name } of await indexedDB.databases()) {
      const database = await done(indexedDB.open(name));
      for (const store of database.objectStoreNames)
        values.push(await done(database.transaction(store).objectStore(store).getAll()));
      database.close();
    }
    return values.flat().join();
  });

for (const timezoneId of ['America/Bogota', 'Pacific/Tongatapu']) {
  test.describe(timezoneId, () => {
    test.use({ timezoneId });

    test('a number is judged as it is typed on any keypad, and 31 March stays 31 March', async ({
      page,
      org,
    }) => {
      await seedFleet(org, [
        { id: 'tread', label: { en: 'Tread' }, type: 'number', unit: 'mm', min: 1.6 },
        { id: 'expiry', label: { en: 'Approval' }, type: 'date', dateRule: { kind: 'notExpired' } },
      ]);
      await signIn(page, org.inspector);
      await startInspection(page);
      for (const [typed, outcome] of [
        ['1,6', 'OK · 1.6 mm · '],
        ['1,5', 'NOK · 1.5 mm · '],
        ['1.6', 'OK · 1.6 mm · '],
        ['', ''],
        ['1,2,3', ''],
        ['١٫٦', 'OK · 1.6 mm · '],
      ]) {
        await enter(page, 'tread', typed);
        await expect(point(page, 'tread').getByTestId('answer-feedback')).toHaveText(
          `${outcome}At least 1.6 mm`,
        );
      }
      await enter(page, 'expiry', '2097-03-31');
      const id = await finishInspection(page);
      await expect(shown(page, 'inspection-state')).toContainText('Synced');
      await shown(page, 'todays-inspection').click();
      await expect(shown(page, 'report-answer-tread')).toContainText('1.6 mm');
      await expect(shown(page, 'report-answer-expiry')).toContainText('31 Mar 2097');
      expect((await org.manager.api.reports.get({ params: { id } })).answers).toMatchObject([
        { value: 1.6 },
        { value: '2097-03-31' },
      ]);
    });
  });
}

test.describe('on a phone', () => {
  test.use({ viewport: { width: 360, height: 740 } });

  test('each answer brings the next point into view, and a long list jumps to what is missing', async ({
    page,
    org,
  }) => {
    await seedFleet(
      org,
      Array.from({ length: 300 }, (_, n) => ({ id: `p${n}`, label: { en: `Point ${n}` }, type: 'okNokNa' })),
    );
    await signIn(page, org.inspector);
    await startInspection(page);
    for (let n = 0; n < 6; n++) {
      await expect(point(page, `p${n}`)).toBeInViewport({ ratio: 0.99 });
      await answer(page, `p${n}`, n === 5 ? 'nok' : 'ok');
    }
    await expect(point(page, 'p5').getByTestId('nok-comment')).toBeInViewport({ ratio: 0.99 });
    expect(await page.getByTestId('answer-ok').count()).toBeLessThan(30);

    await page.goto(`${page.url()}?point=p299`);
    await expect(point(page, 'p299')).toBeInViewport({ ratio: 0.99 });
    await answer(page, 'p299', 'ok');
    await shown(page, 'next-missing').click();
    await expect(point(page, 'p5')).toBeInViewport({ ratio: 0.99 });
  });
});

import { inspectImage, sidewaysPhoto } from '../apps/server/src/testing/sample-files';
import { expect, shown, signIn, test } from './support';
import { answer, finishInspection, point, reportDefect, startInspection } from './support/inspection';

test('a large sideways capture, marked offline, reaches the report upright with its arrow in place', async ({
  page,
  org,
  fleet,
  network,
}) => {
  await signIn(page, org.inspector);
  await startInspection(page, { plate: fleet.vehicle.plate });
  await network.cut();

  // The app reads the frame through toDataURL: for one shot, that gives what a phone's camera would.
  await page.evaluate(
    (capture) => {
      const { toDataURL } = HTMLCanvasElement.prototype;
      HTMLCanvasElement.prototype.toDataURL = () => {
        HTMLCanvasElement.prototype.toDataURL = toDataURL;
        return capture;
      };
    },
    `data:image/jpeg;base64,${(await sidewaysPhoto()).toString('base64')}`,
  );
  await reportDefect(page, 'tyres', 'Cord showing', { arrow: true });
  await answer(page, 'lights', 'ok');
  const id = await finishInspection(page);
  await network.restore();

  const { reports, media } = org.manager.api;
  await expect
    .poll(async () => (await reports.get({ params: { id } }).catch(() => undefined))?.missingMedia)
    .toEqual([]);
  const { photos, signatures } = await reports.get({ params: { id } });
  const stored = async (path: string | null) =>
    inspectImage((await media.get({ params: { '*': path! } })).bytes);
  const [original, annotated] = [
    await stored(photos[0]!.originalPath),
    await stored(photos[0]!.annotatedPath),
  ];

  expect([original.size, annotated.size]).toEqual([
    [1440, 1920],
    [1440, 1920],
  ]);
  expect([original.colourAt(0.1, 0.1), original.colourAt(0.9, 0.1)]).toEqual(['blue', 'grey']);
  expect([annotated.colourAt(0.1, 0.1), annotated.colourAt(0.25, 0.05)]).toEqual(['red', 'blue']);
  expect(signatures[0]!.originalPath).toMatch(/\.png$/);
});

test.describe('with the camera denied', () => {
  test.use({ permissions: [] });

  test('it says how to allow it, and opens once it is allowed', async ({ page, context, org, fleet }) => {
    await signIn(page, org.inspector);
    await startInspection(page, { plate: fleet.vehicle.plate });
    await answer(page, 'tyres', 'nok');
    await point(page, 'tyres').getByTestId('add-photo').click();
    await expect(shown(page, 'camera-denied')).toContainText('allow the camera for this site');

    await context.grantPermissions(['camera']);
    await shown(page, 'camera-retry').click();
    await expect(shown(page, 'camera-shutter')).toBeEnabled();
  });
});

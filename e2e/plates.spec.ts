import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PGlite } from '@electric-sql/pglite';
import { drizzle } from 'drizzle-orm/pglite';
import { storeOldPlate } from '../apps/server/src/testing/old-keys';
import {
  createOrg,
  expect,
  expectAccessible,
  ONLINE_ONLY,
  screenshots,
  seedFleet,
  shown,
  signIn,
  submitSignIn,
  test,
} from './support';
import { answer, fillDetails, finishInspection, goToPoints } from './support/inspection';
import { startServerProcess } from './support/server';

test.use(ONLINE_ONLY);

const [LATIN, CYRILLIC] = ['KA 7305 BC', 'КА 7305 ВС'];
const [ARABIC, PERSIAN] = ['418 اربيل', '418 اربیل'];

async function searchTrucks(page, typed) {
  await shown(page, 'field-vehicle').click();
  await page.getByTestId('option-search').fill(typed);
  return page.getByTestId('option-sheet').getByRole('radio');
}

async function finishWithoutDefects(page) {
  await goToPoints(page);
  for (const key of ['tyres', 'lights']) await answer(page, key, 'ok');
  await finishInspection(page);
}

test('a blocked truck is found, and refused, when its plate is typed on another keyboard', async ({
  page,
  org,
  fleet,
}) => {
  const options = { commit: true, defaults: { carrierId: fleet.carrier.id, type: 'rigid' } };
  await org.manager.api.imports.run({
    params: { kind: 'vehicles' },
    fields: { options: JSON.stringify(options) },
    files: { file: new Blob([`Plate,Blocked reason\n${CYRILLIC},Brakes\n${PERSIAN},Leaking valve\n`]) },
  });
  await signIn(page, org.inspector);
  await shown(page, 'new-inspection').click();
  for (const [typed, stored, reason] of [
    [ARABIC, PERSIAN, 'Leaking valve'],
    [LATIN, CYRILLIC, 'Brakes'],
  ]) {
    const found = await searchTrucks(page, typed);
    await expect(found).toContainText([stored]);
    await found.click();
    await expect(page.getByText(reason).filter({ visible: true }).first()).toBeVisible();
  }
  await screenshots(page, 'blocked-look-alike');
  await fillDetails(page, { driver: 'Dan Driver' });
  await finishWithoutDefects(page);
  await expect(shown(page, 'refusal')).toContainText(/Do not load/i);
});

/** A data folder as release 0.2.0 left it: one truck under two spellings, of which the Cyrillic one is blocked. */
async function storeTwoSpellings(DATA_DIR) {
  const server = await startServerProcess({ DATA_DIR });
  const org = await createOrg(server);
  const { carrier } = await seedFleet(org);
  const add = (body) =>
    org.manager.api.vehicles.create({ body: { carrierId: carrier.id, type: 'rigid', ...body } });
  await add({ plate: LATIN });
  const blocked = await add({ plate: 'SOON CYRILLIC', blockedReason: 'Brakes' });
  await server.stop();
  const engine = await PGlite.create(join(DATA_DIR, 'database'));
  await storeOldPlate(drizzle(engine), blocked.id, CYRILLIC).finally(() => engine.close());
  return org;
}

const upgradeTest = test.extend({
  upgraded: [
    async ({}, use) => {
      const DATA_DIR = await mkdtemp(join(tmpdir(), 'loadgate-upgrade-'));
      const org = await storeTwoSpellings(DATA_DIR);
      const server = await startServerProcess({ DATA_DIR });
      await use({ url: server.url, org });
      await server.stop();
      await rm(DATA_DIR, { recursive: true });
    },
    { timeout: 120_000 },
  ],
});

upgradeTest(
  'after an upgrade, two spellings of a plate share a block and are offered for merging',
  async ({ page, upgraded: { url, org } }) => {
    await page.goto(`${url}/app/`);
    await submitSignIn(page, org.manager);
    await shown(page, 'new-inspection').click();
    await (await searchTrucks(page, LATIN)).filter({ hasText: LATIN }).click();
    await fillDetails(page, { driver: 'Dan Driver' });
    await finishWithoutDefects(page);
    await expect(shown(page, 'refusal')).toContainText('Brakes');

    await page.goto(`${url}/app/`);
    await expect(shown(page, 'attention-duplicates')).toContainText('Plates to merge: 1');
    await screenshots(page, 'duplicates-home');
    await shown(page, 'attention-duplicates').click();
    await expect(shown(page, 'duplicate-vehicle')).toContainText([LATIN, CYRILLIC]);
    await screenshots(page, 'duplicates');
    await expectAccessible(page);

    await shown(page, 'duplicate-vehicle').first().click();
    await expect(shown(page, 'duplicate-notice')).toContainText(CYRILLIC);
    await expect(shown(page, 'duplicate-notice')).toContainText('Blocked');
    await screenshots(page, 'duplicate-notice');
    await expectAccessible(page);
    await shown(page, 'merge-duplicates').click();
    await expect(shown(page, 'confirm-merge')).toBeEnabled();
    await screenshots(page, 'duplicate-merge');
    await shown(page, 'confirm-merge').click();
    await page.getByTestId('confirm-accept').click();

    await expect(shown(page, 'blocked')).toContainText('Brakes');
    await expect(shown(page, 'duplicate-notice')).toHaveCount(0);
    await shown(page, 'header-back').click();
    await expect(shown(page, 'empty-state')).toContainText('No duplicates');
  },
);

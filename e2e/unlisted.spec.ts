import { expect, expectAccessible, shown, signIn, test } from './support';
import {
  addPhoto,
  answer,
  fillDetails,
  finishInspection,
  goToPoints,
  reportDefect,
} from './support/inspection';
import { screenshots } from './support/pages';
import { publishTemplate } from './support/seed';

async function typeUnlisted(page, field, text) {
  await shown(page, field).click();
  await page.getByTestId('option-search').fill(text);
  await page.getByTestId('option-create').click();
}

async function addDriver(page, fullName, licenceNo) {
  await typeUnlisted(page, 'field-driver', fullName);
  await shown(page, 'field-licence-no').fill(licenceNo);
  await shown(page, 'field-licence-expiry').fill('2099-12-31');
  await shown(page, 'add-unlisted').click();
}

test('an unlisted truck refused offline is found again with its history, and syncs as one truck and one driver', async ({
  page,
  org,
  fleet,
  network,
}) => {
  const { api } = org.manager;
  await publishTemplate(org, {
    name: 'By axle',
    sections: [
      {
        id: 'axle',
        title: { en: 'Axle' },
        repeat: { kind: 'axle' },
        points: [{ id: 'tyres', label: { en: 'Tyres' }, type: 'okNokNa', critical: true }],
      },
    ],
  });
  await signIn(page, org.inspector);
  await shown(page, 'new-inspection').click();
  await expect(shown(page, 'field-vehicle')).toBeVisible();
  await network.cut();
  await typeUnlisted(page, 'field-vehicle', 'new-77');
  await shown(page, 'field-type-rigid').click();
  await shown(page, 'add-unlisted').click();
  await shown(page, 'field-carrier').click();
  await page.getByTestId(`option-${fleet.carrier.id}`).click();
  await addDriver(page, 'Zoe New', 'N/A');
  await fillDetails(page, { template: 'By axle' });
  await shown(page, 'gap-vehicle.axles').fill('1');
  await goToPoints(page);
  await reportDefect(page, 'tyres|vehicle.1');
  const refusalId = await finishInspection(page);
  await shown(page, 'refusal-done').click();

  await shown(page, 'new-inspection').click();
  await fillDetails(page, { plate: 'NEW-77', driver: 'Zoe New' });
  await expect(shown(page, 'field-carrier')).toContainText('North Haulage');
  await expect(shown(page, 'history-vehicle')).toContainText('Do not load');
  await expect(shown(page, 'open-defects')).toContainText(/Tyres.*Cord showing/);
  await screenshots(page, 'unsent-history');
  await shown(page, 'as-last-time-vehicle').click();
  await goToPoints(page);
  await answer(page, 'tyres|vehicle.1', 'ok');
  await addPhoto(page, 'tyres|vehicle.1');
  const passId = await finishInspection(page);

  await page.goto(`/app/reports/${refusalId}`);
  await shown(page, 'inspect-replacement').click();
  await fillDetails(page, { plate: 'AB-123-CD' });
  await shown(page, 'gap-vehicle.axles').fill('1');
  await goToPoints(page);
  await answer(page, 'tyres|vehicle.1', 'ok');
  await finishInspection(page);
  await page.goto(`/app/reports/${refusalId}`);
  await expect(shown(page, 'report-followed-by')).toContainText(/AB-123-CD.*Not sent yet.*Cleared/);
  await expect(shown(page, 'inspect-again')).toBeVisible();
  await expect(shown(page, 'inspect-replacement')).toHaveCount(0);
  await screenshots(page, 'unsent-follow-up');

  await network.restore();
  await expect.poll(async () => (await api.reports.list({ query: {} })).items).toHaveLength(3);
  const vehicles = await api.vehicles.list({ query: { provisional: true } });
  const drivers = await api.drivers.list({ query: { provisional: true } });
  expect([vehicles.items, drivers.items]).toMatchObject([[{ plate: 'NEW-77' }], [{ fullName: 'Zoe New' }]]);
  const reports = await api.reports.list({
    query: { vehicleId: vehicles.items[0].id, driverId: drivers.items[0].id },
  });
  expect(reports.items.map(({ id }) => id)).toEqual([passId, refusalId]);
  await expect(shown(page, 'report-followed-by')).not.toContainText('Not sent yet');
});

test('a misread plate and another person’s licence lead to the blocked records', async ({
  page,
  org,
  fleet,
}) => {
  const { api } = org.manager;
  await api.vehicles.create({ body: { carrierId: fleet.carrier.id, plate: 'AB-132-CE', type: 'tanker' } });
  await api.vehicles.update({ params: { id: fleet.vehicle.id }, body: { blockedReason: 'Brakes failed' } });
  await api.drivers.update({ params: { id: fleet.driver.id }, body: { blockedReason: 'Smoked in the bay' } });
  await api.carriers.update({ params: { id: fleet.carrier.id }, body: { active: false } });
  await signIn(page, org.inspector);
  await shown(page, 'new-inspection').click();

  await typeUnlisted(page, 'field-vehicle', 'A8-132-CD');
  await expect(shown(page, 'matches')).toContainText(/AB-123-CD.*Brakes failed.*AB-132-CE/);
  await expectAccessible(page);
  await screenshots(page, 'near-plates');
  await shown(page, 'add-unlisted').click();
  await expect(shown(page, 'form-error')).toBeInViewport();
  await shown(page, `match-${fleet.vehicle.id}`).click();

  await addDriver(page, 'Daniel Dryver', fleet.driver.licenceNo);
  await expect(shown(page, 'driver-matches')).toContainText(/Daniel Dryver.*Dan Driver.*Smoked in the bay/);
  await expectAccessible(page);
  await screenshots(page, 'which-driver');
  await shown(page, `match-${fleet.driver.id}`).click();
  await expect(shown(page, 'standing-driver')).toContainText('Smoked in the bay');
  await expect(shown(page, 'note-carrier')).toContainText('North Haulage is archived');
  await screenshots(page, 'notes');
});

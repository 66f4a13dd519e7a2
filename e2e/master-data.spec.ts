import { readFileSync } from 'node:fs';
import {
  choose,
  expect,
  expectAccessible,
  ONLINE_ONLY,
  screenshots,
  shown,
  signIn,
  submitInspection,
  test,
} from './support';
import { answer, fillDetails, finishInspection, goToPoints } from './support/inspection';

test.use(ONLINE_ONLY);

const SCAN = {
  name: 'scan.png',
  mimeType: 'image/png',
  buffer: readFileSync(`${import.meta.dirname}/../apps/mobile/public/icon.png`),
};

test('acceptance 1: a carrier, a vehicle and a driver added to an empty organisation are in the lists and on Step 1', async ({
  page,
  org,
}) => {
  async function add(kind, name, fill) {
    await shown(page, `kind-${kind}`).click();
    await expect(shown(page, 'empty-state')).toContainText(`No ${kind} yet — add one`);
    await screenshots(page, `empty-${kind}`);
    await shown(page, 'add-first').click();
    await fill();
    await screenshots(page, `form-${kind}`);
    await shown(page, 'save-record').click();
    await expect(shown(page, 'records-item')).toContainText(name);
    await shown(page, 'header-back').click();
  }

  await signIn(page, org.manager);
  await shown(page, 'link-master-data').click();
  await add('carriers', 'Northway', async () => {
    await shown(page, 'field-name').fill('Northway');
    await shown(page, 'field-alert-emails').fill('Ops@northway.example, night@');
    await shown(page, 'save-record').click();
    await expect(page.getByText('night@: Enter an email address')).toBeVisible();
    await shown(page, 'field-alert-emails').fill('Ops@northway.example');
  });
  await add('vehicles', 'AB-123-CD', async () => {
    await shown(page, 'field-plate').fill('AB-123-CD');
    await shown(page, 'field-type-rigid').click();
    await choose(page, 'field-carrier-id', 'Northway');
    await shown(page, 'field-permitted-mass-kg').fill('32,000');
    await shown(page, 'save-record').click();
    await expect(shown(page, 'field-permitted-mass-kg-error')).toContainText('reads two ways');
    await shown(page, 'field-permitted-mass-kg').fill('32 000');
    await shown(page, 'field-capacity-litres').fill('1200,5');
    await expectAccessible(page);
  });
  await add('drivers', 'Zoë Müller', async () => {
    await shown(page, 'field-full-name').fill('Zoë Müller');
    await choose(page, 'field-carrier-id', 'Northway');
    await shown(page, 'field-licence-no').fill('001230');
    await shown(page, 'field-licence-expiry').fill('2090-03-31');
  });
  expect((await org.manager.api.vehicles.list()).items).toMatchObject([
    { permittedMassKg: 32000, capacityLitres: 1200.5 },
  ]);

  await shown(page, 'header-back').click();
  await shown(page, 'new-inspection').click();
  await choose(page, 'field-vehicle', 'AB-123-CD');
  await choose(page, 'field-driver', 'Zoë Müller');
  await expect(shown(page, 'field-carrier')).toContainText('Northway');
});

test('acceptance 2: the same plate again is refused, with an offer to restore the vehicle that holds it', async ({
  page,
  org,
  fleet,
}) => {
  await submitInspection(org.inspector, fleet);
  await signIn(page, org.manager, 'master-data/vehicles');
  await shown(page, 'records-item').click();
  await shown(page, 'header-menu').click();
  await page.getByTestId('delete-record').click();
  await page.getByTestId('confirm-accept').click();
  await expect(page.getByText('it is used by 1 inspection')).toBeVisible();
  await page.getByRole('button', { name: 'Archive' }).click();
  await expect(shown(page, 'archived')).toBeVisible();
  await shown(page, 'header-back').click();

  await shown(page, 'add-record').click();
  await shown(page, 'field-plate').fill('ab 123 cd');
  await shown(page, 'field-type-tanker').click();
  await choose(page, 'field-carrier-id', 'North Haulage');
  await shown(page, 'save-record').click();
  await expect(page.getByText('Plate already exists')).toBeVisible();
  await screenshots(page, 'plate-held');
  await shown(page, 'plate-holder').click();
  await expect(shown(page, 'record-history')).toContainText('Yes → No');
  expect((await org.manager.api.vehicles.list()).items).toMatchObject([
    { plate: 'AB-123-CD', archived: false },
  ]);
});

test('a document is renewed with its scan while another manager edits too, and neither loses anything', async ({
  page,
  org,
  fleet,
}) => {
  const { api } = org.admin;
  const type = await api.documentTypes.create({ body: { name: { en: 'Tank test' }, appliesTo: ['rigid'] } });
  await api.vehicles.update({
    params: fleet.vehicle,
    body: { documents: [{ typeId: type.id, expiresOn: '2020-05-31' }] },
  });
  await signIn(page, org.manager, 'master-data');
  await expect(shown(page, 'due-documents')).toContainText('Expired: 1');
  await screenshots(page, 'hub');
  await shown(page, 'due-documents').click();
  await expect(shown(page, 'due-item')).toContainText('Do not load');
  await screenshots(page, 'due');
  await shown(page, 'due-item').click();
  await shown(page, 'edit-record').click();

  await shown(page, 'field-axles').fill('3');
  await shown(page, 'field-compartments').fill('5');
  await shown(page, 'document-expiry').fill('2090-05-31');
  const chooser = page.waitForEvent('filechooser');
  await shown(page, 'scan-attach').click();
  await (await chooser).setFiles(SCAN);
  await expect(shown(page, 'scan-view')).toBeVisible();
  await screenshots(page, 'form-documents');
  await api.vehicles.update({
    params: fleet.vehicle,
    body: { axles: 4, compartments: 6, fleetNumber: 'F-7' },
  });
  await shown(page, 'save-record').click();

  await expect(shown(page, 'clash')).toHaveText([
    /Axles.*Yours.*3.*colleague’s.*4/,
    /Compartments.*Yours.*5.*colleague’s.*6/,
  ]);
  await screenshots(page, 'conflict');
  await shown(page, 'keep-theirs').first().click();
  await shown(page, 'keep-mine').last().click();
  await shown(page, 'settle-clashes').click();
  await expect(shown(page, 'record-documents')).toContainText('Valid until 31 May 2090');
  expect(await api.vehicles.get({ params: fleet.vehicle })).toMatchObject({
    axles: 4,
    compartments: 5,
    fleetNumber: 'F-7',
    documents: [{ scanPath: expect.stringContaining('library/') }],
  });
});

test('a blocked truck gets "Do not load", and keeps its block and report when merged into its twin', async ({
  page,
  org,
  fleet,
}) => {
  const twin = await org.manager.api.vehicles.create({
    body: { carrierId: fleet.carrier.id, plate: 'AB-I23-CD', type: 'rigid', axles: 3, provisional: true },
  });
  await signIn(page, org.manager, `master-data/vehicles/${twin.id}`);
  await shown(page, 'block').click();
  await shown(page, 'field-blocked-reason').fill('Brake line leaking');
  await shown(page, 'confirm-block').click();
  await expect(shown(page, 'blocked')).toContainText('Brake line leaking');
  expect((await submitInspection(org.inspector, { ...fleet, vehicle: twin })).result).toBe('fail');

  await shown(page, 'merge').click();
  await choose(page, 'survivor', 'AB-123-CD');
  await expect(shown(page, 'merge-gains')).toContainText('None → Brake line leaking');
  await screenshots(page, 'merge');
  await shown(page, 'confirm-merge').click();
  await page.getByTestId('confirm-accept').click();
  await expect(shown(page, 'record-history')).toContainText('AB-I23-CD merged into it');
  await expect(shown(page, 'blocked')).toContainText('Brake line leaking');
  await expect(shown(page, 'record-inspections')).toContainText(/AB-I23-CD.*Do not load/);
  await screenshots(page, 'record');
  await expectAccessible(page);
});

test('a list is searched, sorted and archived in bulk, and a depot takes the position of the device', async ({
  page,
  context,
  org,
  fleet,
}) => {
  const { api } = org.manager;
  for (const plate of ['ZZ-900-AA', 'CD-456-EF'])
    await api.vehicles.create({
      body: { carrierId: fleet.carrier.id, plate, type: 'tanker', provisional: true },
    });
  await signIn(page, org.manager, 'master-data/vehicles');
  const rows = shown(page, 'records-item');
  await shown(page, 'sort-name').click();
  await expect(rows).toHaveText([/ZZ-900/, /CD-456/, /AB-123/]);
  await shown(page, 'record-search').fill('cd');
  await expect(rows).toHaveCount(2);
  await expectAccessible(page);
  await shown(page, 'select-all').click();
  await shown(page, 'bulk-archive').click();
  await expect(shown(page, 'empty-state')).toContainText('Nothing matches');
  await shown(page, 'status-archived').click();
  await expect(rows).toHaveCount(2);

  await api.vehicles.create({
    body: { carrierId: fleet.carrier.id, plate: 'ZZ-901-AA', type: 'tanker', provisional: true },
  });
  await page.goto('/app/added-at-the-gate');
  const waiting = shown(page, 'waiting-record');
  await expect(waiting).toHaveCount(2);
  // A double click whose second half lands on the next truck, once that has slid under the pointer.
  await shown(page, 'approve').first().click();
  await expect(waiting).toHaveCount(1);
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await page.reload();
  await expect(waiting).toContainText('ZZ-90');
  await shown(page, 'approve').click();
  await expect(shown(page, 'empty-state')).toContainText('Nothing to approve');

  await context.setGeolocation({ latitude: -33.9, longitude: 18.43 });
  await page.goto(`/app/edit-record/depots/${fleet.depot.id}`);
  await shown(page, 'locate').click();
  await expect(shown(page, 'position')).toContainText('-33.90000, 18.43000');
  await screenshots(page, 'form-depot');
  await shown(page, 'save-record').click();
  await expect.poll(() => api.depots.get({ params: fleet.depot })).toMatchObject({ lat: -33.9, lng: 18.43 });
});

test('an archived truck typed in at the gate waits for approval, and takes a carrier added from its form', async ({
  page,
  org,
  fleet,
}) => {
  const { api } = org.manager;
  const params = { id: fleet.vehicle.id };
  await api.vehicles.update({ params, body: { archived: true } });
  await signIn(page, org.manager);
  await shown(page, 'new-inspection').click();
  await fillDetails(page, { driver: 'Dan Driver' });
  await shown(page, 'field-vehicle').click();
  await page.getByTestId('option-search').fill('ab123cd');
  await page.getByTestId('option-create').click();
  await shown(page, 'field-type-rigid').click();
  await shown(page, 'add-unlisted').click();
  await goToPoints(page);
  for (const key of ['tyres', 'lights']) await answer(page, key, 'ok');
  await finishInspection(page);
  await expect.poll(() => api.vehicles.get({ params })).toMatchObject({ archived: false, provisional: true });

  await page.goto('/app/added-at-the-gate');
  await shown(page, 'waiting-record').getByText('AB-123-CD').click();
  await shown(page, 'edit-record').click();
  await shown(page, 'field-carrier-id').click();
  await page.getByTestId('option-search').fill('New Owner');
  await page.getByTestId('option-create').click();
  await expect(shown(page, 'field-name')).toHaveValue('New Owner');
  await shown(page, 'field-name').press('Enter');
  await expect(shown(page, 'field-carrier-id')).toContainText('New Owner');
  await shown(page, 'save-record').click();
  await shown(page, 'approve').click();
  await expect(shown(page, 'approve')).toHaveCount(0);
  await expect(shown(page, 'record-facts')).toContainText('New Owner');
});

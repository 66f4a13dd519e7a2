import { expect, screenshots, shown, signIn, test, publishTemplate, expectAccessible } from './support';
import * as I from './support/inspection';
const L = (en, ar?) => ({ en, ...(ar && { ar }) });
for (const mode of ['light', 'ar'])
  test.describe(mode, () => {
    test.use({ colorScheme: mode === 'ar' ? 'dark' : 'light' });
    test('look ' + mode, async ({ page, org, fleet, openAs }) => {
      test.setTimeout(200000);
      const { api } = org.manager;
      const snap = async (n) => {
        await screenshots(page, mode + '-' + n);
        if (mode === 'light')
          await expectAccessible(page).catch((e) => console.log(n, e.message.slice(0, 900)));
      };
      const tank = await api.documentTypes.create({ body: { name: L('Tank test'), appliesTo: ['tanker'] } });
      const ins = await api.documentTypes.create({
        body: { name: L('Insurance'), appliesTo: ['tanker', 'tractor'] },
      });
      await api.carriers.update({
        params: { id: fleet.carrier.id },
        body: { phone: '+33 (0)2 35 00 00 00' },
      });
      const trailer = await api.vehicles.create({
        body: {
          carrierId: fleet.carrier.id,
          plate: 'TR-456-EF',
          type: 'tanker',
          documents: [{ typeId: tank.id, expiresOn: '2027-01-20' }],
        },
      });
      await api.vehicles.create({
        body: {
          carrierId: fleet.carrier.id,
          plate: 'GH-789-JK',
          type: 'tractor',
          usualTrailerId: trailer.id,
          usualDriverId: fleet.driver.id,
          documents: [{ typeId: ins.id, expiresOn: '2028-01-20' }],
        },
      });
      await api.drivers.update({ params: { id: fleet.driver.id }, body: { licenceExpiry: '2026-12-01' } });
      const sheet = await api.sheets.create({ body: { title: L('Tyres') } });
      await publishTemplate(org, {
        name: 'Tanker before loading',
        sections: [
          {
            id: 'a',
            title: L('Running gear', 'أجزاء السير'),
            points: [
              {
                id: 'tyres',
                label: L(
                  'Tyres are free of cuts, bulges and exposed cord',
                  'الإطارات خالية من القطوع والانتفاخات',
                ),
                hint: L('Look at both sidewalls, inner twins too.'),
                legalReference: 'ADR 9.2.3',
                type: 'okNokNa',
                critical: true,
                naAllowed: false,
                sheetId: sheet.id,
                nokComments: [L('Cord showing'), L('Bulge in sidewall'), L('Deep cut')],
              },
              { id: 'lights', label: L('Lights work', 'الأضواء تعمل'), type: 'okNokNa' },
              { id: 'belts', label: L('Seat belts'), type: 'okNokNa', critical: true },
              {
                id: 'tread',
                label: L('Lowest tread depth', 'أدنى عمق للمداس'),
                type: 'number',
                unit: 'mm',
                min: 1.6,
                decimals: 1,
              },
              {
                id: 'test',
                label: L('Next tank test'),
                type: 'date',
                monthOnly: true,
                dateRule: { kind: 'notExpired' },
              },
              { id: 'note', label: L('Previous load'), type: 'text' },
            ],
          },
          {
            id: 'c',
            title: L('Compartments'),
            repeat: { kind: 'compartment' },
            points: [
              {
                id: 'state',
                label: L('State of the compartment'),
                type: 'choice',
                options: [
                  { id: 'clean', label: L('Clean and dry') },
                  { id: 'same', label: L('Same product') },
                  { id: 'res', label: L('Residue found'), nok: true },
                ],
              },
            ],
          },
          {
            id: 'e',
            title: L('Extinguishers'),
            repeat: { kind: 'manual', itemLabel: L('Extinguisher') },
            points: [{ id: 'exp', label: L('Next service'), type: 'date', dateRule: { kind: 'notExpired' } }],
          },
          {
            id: 's',
            title: L('Loader'),
            points: [
              {
                id: 'sig',
                label: L('Loader confirms the earthing'),
                type: 'signature',
                signerNameRequired: true,
              },
            ],
          },
        ],
      });
      const user = mode === 'ar' ? await org.addUser('manager', { language: 'ar' }) : org.manager;
      await signIn(page, user);
      await shown(page, 'new-inspection').click();
      await expect(shown(page, 'field-vehicle')).toBeVisible();
      await snap('0');
      await I.fillDetails(page, { plate: 'GH-789', product: 'Diesel', template: 'Tanker' });
      await shown(page, 'gap-trailer.compartments').fill('2');
      await snap('1');
      await I.goToPoints(page);
      await snap('2');
      await I.answer(page, 'tyres', 'nok');
      await I.point(page, 'tyres').getByTestId('ready-comment-0').click();
      await I.goToConclusion(page);
      await snap('4');
      await shown(page, 'blocker-photoRequired').click();
      await I.addPhoto(page, 'tyres', { arrow: true });
      await snap('3');
      await I.answer(page, 'lights', 'ok');
      await I.answer(page, 'belts', 'na');
      await I.enter(page, 'tread', '2,4');
      await I.answer(page, 'test', 'na');
      await I.enter(page, 'note', 'Diesel');
      await I.answer(page, 'state|trailer.1', 'option-clean');
      await snap('5');
      await I.answer(page, 'state|trailer.2', 'option-same');
      await I.enter(page, 'exp|1', '2028-01-01');
      await shown(page, 'add-repeat-e').click();
      await I.enter(page, 'exp|2', '2028-03-01');
      await I.point(page, 'sig').getByTestId('signer-name').fill('Lee Loader');
      await I.point(page, 'sig').getByTestId('answer-sign').click();
      await (await import('./support/media')).sign(page);
      await snap('6');
      await I.goToConclusion(page);
      await I.signBoth(page);
      await snap('7');
      await shown(page, 'submit-inspection').click();
      await expect(shown(page, 'notified')).toBeVisible();
      await snap('8');
      await shown(page, 'open-report').click();
      await expect(shown(page, 'report-action').first()).toBeVisible();
      await snap('9');
      await page.setViewportSize({ width: 1024, height: 2000 });
      await page.waitForTimeout(500);
      await page.screenshot({ path: process.env.SCREENSHOT_DIR + '/' + mode + '-long.png' });
    });
  });

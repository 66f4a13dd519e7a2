import { readFileSync } from 'node:fs';
import { expect, publishTemplate, shown, signIn, test } from './support';

const released = `${import.meta.dirname}/../apps/server/assets/starter-editions/0.2.0.json`;

test('a manager takes a starter’s corrections as a draft', async ({ page, org }) => {
  const sections = JSON.parse(readFileSync(released, 'utf8')).truck;
  const params = await publishTemplate(org, { name: 'Walk-around', sections });
  await signIn(page, org.manager, 'templates');
  await shown(page, 'correct-starter').click();
  await expect(shown(page, 'outline')).toContainText('The driver can still see all round');
  expect(await org.manager.api.templates.get({ params })).toMatchObject({ version: 2, published: false });
});

import { randomUUID } from 'node:crypto';
import { expect, ONLINE_ONLY, shown, signIn, test } from './support';
import { submitInspection } from './support/seed';

test.use({ ...ONLINE_ONLY, viewport: { width: 1440, height: 900 } });

test('the Gate screen follows a truck unasked, and a second loading waits on Home', async ({
  page,
  org,
  fleet,
}) => {
  await signIn(page, org.manager);
  await expect(shown(page, 'gate-summary')).toBeVisible();
  await expect(shown(page, 'link-master-data')).toHaveCount(0);
  await shown(page, 'open-gate').click();
  await expect(shown(page, 'gate-cleared')).toContainText('No truck is waiting');

  const aMinuteAgo = new Date(Date.now() - 60_000).toISOString();
  await submitInspection(org.inspector, fleet, { nok: ['tyres'], submittedAt: aMinuteAgo });
  await expect(shown(page, 'gate-refused-item')).toContainText('Tyres');

  const { id } = await submitInspection(org.inspector, fleet);
  await expect(shown(page, 'gate-cleared-item')).toContainText('min left');
  await expect(shown(page, 'gate-refused-item')).toHaveCount(0);

  const loading = await org.inspector.api.passes.markLoaded({ params: { id } });
  await expect(shown(page, 'gate-loaded-item')).toContainText('AB-123-CD');
  await expect(shown(page, 'gate-cleared-item')).toHaveCount(0);

  await org.inspector.api.passes.noteLoading({
    body: { ...loading, id: randomUUID(), loadedAt: new Date().toISOString() },
  });
  await expect(shown(page, 'gate-loaded')).toContainText('Loaded twice on one pass');
  await shown(page, 'nav-home').click();
  await shown(page, 'acknowledge-loading').click();
  await expect(shown(page, 'attention-loading')).toHaveCount(0);
});

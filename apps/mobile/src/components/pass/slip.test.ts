import { submitInspection } from '@loadgate/offline/testing';
import { readerFor } from '@loadgate/shared';
import { startTestDevice } from '../../testing/test-device';
import { slipOf } from './slip';

async function refusal() {
  const { fleet, tablet } = await startTestDevice();
  return tablet.device.outbox.report(await submitInspection(tablet.device, fleet, { nok: 'tyres' }));
}

test('a comment on the slip stays text', async () => {
  const report = await refusal();
  const findings = [{ ...report.findings[0], comment: '<img src=x> & "more"' }];
  const { html } = slipOf({ ...report, findings }, readerFor('en'));
  expect(html).toContain('&#60;img src=x&#62; &#38; &#34;more&#34;');
  expect(html).not.toContain('<img');
});

test('a long refusal puts critical findings first, and counts those that do not fit', async () => {
  const report = await refusal();
  const [critical] = report.findings;
  const remarks = Array.from({ length: 9 }, () => ({ ...critical, critical: false, comment: 'Scuffed' }));
  const { html } = slipOf({ ...report, findings: [...remarks, critical] }, readerFor('en'));
  expect(html).toMatch(new RegExp(`Do not load.*${critical.comment}.*Scuffed.*in the report: 4`, 's'));
});

test('an Arabic slip runs from the right, and keeps the plate in its order', async () => {
  const report = await refusal();
  const { html } = slipOf(report, readerFor('ar'));
  expect(html).toContain('dir="rtl"');
  expect(html).toContain(`\u2066${report.plate}`);
});

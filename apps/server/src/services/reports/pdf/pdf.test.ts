import { routes } from '@loadgate/shared';
import sharp from 'sharp';
import { beforeAll, expect, test, vi } from 'vitest';
import { plainImage, setUpGate, sha256, sharedTestServer, uploadFiles } from '../../../testing';
import { pdfContents } from '../../../testing/pdf-contents';

let server, org, gate;
beforeAll(async () => {
  server = await sharedTestServer();
  org = await server.createOrg({ timezone: 'Europe/Paris' });
  gate = await setUpGate(org);
});

const pdfOf = async (id) => (await org.manager.api.reports.pdf({ params: { id } })).bytes;

async function complete(filled, sender = org.inspector) {
  await sender.api.inspections.submit({ body: filled.body });
  await uploadFiles(sender, filled);
  return pdfContents(await pdfOf(filled.body.id));
}

function withPhoto(annotated) {
  const filled = gate.fill({ nok: ['tyres'] });
  filled.files.at(-1).annotated = annotated;
  filled.body.media.at(-1).annotatedSha256 = sha256(annotated);
  return filled;
}

test('the PDF has the verdict first, then details, answers, the annotated photo, signatures and position', async () => {
  const { text, images } = await complete(
    gate.fill({ nok: ['tyres'], lat: 43.3, lng: -5.4, submittedAt: '2027-01-05T08:06:00Z' }),
  );
  expect(text).toMatch(
    /Do not load.*Findings Critical Tyres Faulty tyres.*AB-123-CD.*version 1.*5 Jan 2027, 09:06.*43\.30000, -5\.40000.*Lights OK.*Signatures.*Page \d \/ \d/,
  );
  expect(images).toHaveLength(3);
  const [red, green] = images[0].data;
  expect([red > 240, green < 20]).toEqual([true, true]);
});

test("it is in the inspector's language, and an untranslated label falls back", async () => {
  const { text } = await complete(gate.fill(), await org.addUser('inspector', { language: 'fr' }));
  expect(text).toMatch(/Chargement autorisé.*Position indisponible.*Pneus.*Horn/);
});

test('a comment stays text, whatever it holds', async () => {
  const comment = '#read("/etc/hostname") *bold* $x^2$ <b>tag</b> \\ @ref // more';
  const { text } = await complete(gate.fill({ comment: `${comment} 🚚 ${'w'.repeat(300)}` }));
  expect(text).toContain(comment);
});

test('a plate and a number in an Arabic comment are not reversed', async () => {
  const arabic = await org.addUser('inspector', { language: 'ar' });
  const { text } = await complete(
    gate.fill({ comment: 'الإطار في 77-XY-9 وفي AB-124-CD عمقه 1.6 ملم' }),
    arabic,
  );
  for (const part of ['77-XY-9', 'AB-124-CD', '1.6']) expect(text).toContain(part);
});

test('a photo that is stored on its side stands upright', async () => {
  const onItsSide = await sharp(await plainImage('jpeg', 'red', 400, 300))
    .withMetadata({ orientation: 6 })
    .toBuffer();
  const { images } = await complete(withPhoto(onItsSide));
  expect(images[0]).toMatchObject({ width: 300, height: 400 });
});

test('the PDF uses the version that the inspection was made on', async () => {
  const own = await setUpGate(org, { plate: 'T1' });
  const filled = own.fill();
  const params = { id: own.template.id };
  const sections = [
    {
      id: 'outside',
      title: { en: 'Outside' },
      points: [{ id: 'tyres', label: { en: 'Renamed' }, type: 'okNokNa' }],
    },
  ];
  await org.manager.api.templates.update({ params, body: { sections } });
  await org.manager.api.templates.publish({ params });
  const { text } = await complete(filled);
  expect(text).toMatch(/version 1.*Tyres.*Horn/);
  expect(text).not.toContain('Renamed');
});

test('however often it is asked for, one PDF is stored, and its job needs no asking', async () => {
  const [asked, unasked] = [await gate.submit(), await gate.submit()];
  await uploadFiles(org.inspector, asked);
  await uploadFiles(org.inspector, unasked);
  const copies = await Promise.all(Array.from({ length: 8 }, () => pdfOf(asked.id)));
  expect(new Set(copies.map(sha256)).size).toBe(1);

  await vi.waitFor(
    async () => expect((await org.manager.api.reports.get({ params: unasked })).pdfPath).toMatch(/\.pdf$/),
    { timeout: 50_000, interval: 200 },
  );
  const stored = [];
  for await (const path of server.ctx.media.list())
    if (path.includes(asked.id) && path.endsWith('.pdf')) stored.push(path);
  expect(stored).toHaveLength(1);
});

test('it waits for outstanding files until a manager closes the report', async () => {
  const sent = await gate.submit({ nok: ['tyres'] });
  await uploadFiles(org.inspector, { ...sent, files: sent.files.slice(0, 2) });
  const waiting = await org.manager.send(routes.reports.pdf, { params: sent });
  expect([waiting.status, await waiting.json()]).toEqual([202, { missingMedia: [sent.files[2].id] }]);

  await org.manager.api.reports.close({ params: sent });
  expect((await pdfContents(await pdfOf(sent.id))).text).toMatch(
    /Closed by Test manager.*File never received/,
  );
});

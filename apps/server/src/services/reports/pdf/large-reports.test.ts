import { beforeAll, expect, test, vi } from 'vitest';
import { SMALL_TASK_BYTES, typesetterOf } from '../../../adapters/typesetter';
import { setUpGate, sharedTestServer, uploadFiles } from '../../../testing';
import { answersTo, publishRepeated, upTo, withPhotos } from '../../../testing/large-inputs';
import { pdfContents } from '../../../testing/pdf-contents';
import { colouredImage } from '../../../testing/sample-files';
import { loadReport } from '../read-report';
import { renderReport } from './render-report';

let ctx, org, gate;
beforeAll(async () => {
  const server = await sharedTestServer();
  ctx = server.ctx;
  org = await server.createOrg();
  gate = await setUpGate(org);
});

async function render(filled, partBytes?: number) {
  await org.inspector.api.inspections.submit({ body: filled.body });
  await uploadFiles(org.inspector, filled);
  const run = vi.fn(typesetterOf(ctx).run);
  const pdf = await renderReport(await loadReport(ctx.db, filled.body.id), ctx.media, { run }, partBytes);
  return { ...(await pdfContents(pdf)), calls: run.mock.calls };
}

test('a report that is set in parts has every finding, answer and picture, in order', async () => {
  const answers = answersTo(40, 2, (key) => ({ value: 'nok', comment: `fault-${key}-end` }));
  const filled = gate.fill({ ...(await publishRepeated(org, 40)), answers, comment: 'Closing word' });
  const { text, images } = await render(filled, 5_000_000);
  const comments = answers.map(({ comment }) => comment);
  expect(text.match(/fault-[\d.]+-end|Closing word/g)).toEqual([...comments, 'Closing word', ...comments]);
  expect(text.match(/Cleared with remarks/g)).toHaveLength(1);
  expect(text).toMatch(/Part 1 \/ (\d) · Page 1.*Signatures.*Part \1 \/ \1/);
  expect(images).toHaveLength(2);
});

test('a comment of very many lines keeps them all, and fills no pages with them', async () => {
  const { text } = await render(gate.fill({ comment: upTo(1000).join('\n') }));
  expect(text.replace(/AB-123-CD · \S+ Page \d \/ \d /g, '')).toContain(upTo(1000).join('¶ '));
});

test('pictures that are held whole are shrunk apart, and plain ones together', async () => {
  const picture = colouredImage('red', 4000, 3000);
  const [plain, progressive] = [
    await picture.jpeg().toBuffer(),
    await picture.jpeg({ progressive: true }).toBuffer(),
  ];
  const { calls } = await render(withPhotos(gate, [progressive, progressive, plain, plain, plain]));
  const shrinks = calls.filter(([{ name }]) => name === 'shrink');
  expect(shrinks.map(([{ args }]) => args[0].length)).toEqual([1, 6]);
  expect(shrinks.every(([, bytes]) => bytes <= SMALL_TASK_BYTES)).toBe(true);
});

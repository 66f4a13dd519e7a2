import { randomUUID } from 'node:crypto';
import { LIMITS } from '@loadgate/shared';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  connect,
  createTestDatabase,
  plainImage,
  errorOf,
  setUpGate,
  sha256,
  startTestServer,
  uploadFiles,
} from './testing';
import { answersTo, prose, publishRepeated, upTo, workbookSharing } from './testing/large-inputs';
import { buildServer, serveProgram } from './testing/server-process';

// The server dies, and with it these tests, if one of the inputs needs more.
const HEAP_MB = 256;

let program, database, gate, manager;
beforeAll(async () => {
  await buildServer();
  database = await createTestDatabase();
  const server = await startTestServer(database.env);
  const org = await server.createOrg();
  gate = await setUpGate(org);
  await server.close();
  program = await serveProgram({ ...database.env, NODE_OPTIONS: `--max-old-space-size=${HEAP_MB}` });
  manager = connect(program.url, org.manager.accessToken);
});
afterAll(() => program.stop('SIGKILL').then(database.drop));

const publish = (pointCount: number, fieldsOf?) =>
  publishRepeated({ manager: { api: manager } }, pointCount, fieldsOf);
const submit = (options) => manager.inspections.submit({ body: gate.fill(options).body });

test('a template may have 2,000 points and a section 50 repeats, and no more of either', async () => {
  const { templatePoints, sectionRepeats } = LIMITS;
  expect(await errorOf(publish(templatePoints + 1))).toMatchObject({ status: 400 });

  // One answer in the last repeat leaves 99,999 missing.
  const answers = answersTo(templatePoints, sectionRepeats).slice(-1);
  const incomplete = await errorOf(submit({ ...(await publish(templatePoints)), answers }));
  expect([incomplete.status, Object.keys(incomplete.fields).length]).toEqual([422, templatePoints]);

  const over = await errorOf(submit({ ...(await publish(1)), answers: answersTo(1, sectionRepeats + 1) }));
  expect([over.status, Object.keys(over.fields)]).toEqual([422, ['p1|51']]);
});

test('an inspection may have 5,000 answers, and the rejection of more names that limit', async () => {
  const template = await publish(125);
  expect(await submit({ ...template, answers: answersTo(125, 40) })).toMatchObject({ result: 'pass' });
  expect(await errorOf(submit({ ...template, answers: answersTo(125, 41) }))).toMatchObject({
    status: 422,
    fields: { answers: expect.stringContaining('5,000') },
  });
});

test('a short request that would repeat 50 million characters of labels is refused', async () => {
  const label = Object.fromEntries(upTo(1000).map((n) => [`en-x${n}`, prose(n, 1000)]));
  const answers = answersTo(1, 50, () => ({ value: 'nok', comment: 'Worn' }));
  expect(await errorOf(submit({ ...(await publish(1, () => ({ label }))), answers }))).toMatchObject({
    status: 422,
    fields: { answers: expect.stringContaining('20,000,000') },
  });
});

test('listed media that nothing uses are not counted, awaited or kept', async () => {
  const { body, files } = gate.fill();
  const original = await plainImage('jpeg');
  const unused = upTo(6000).map(() => ({ id: randomUUID(), kind: 'photo', sha256: sha256(original) }));
  const receipt = await manager.inspections.submit({ body: { ...body, media: [...unused, ...body.media] } });
  expect(receipt.missingMedia).toEqual(files.map(({ id }) => id));

  await uploadFiles({ api: manager }, { body, files: [{ id: unused[0].id, original }, ...files] });
  expect(await manager.reports.get({ params: body })).toMatchObject({ photos: [], missingMedia: [] });
});

test('a small workbook whose rows share one long text is refused', async () => {
  const file = new Blob([await workbookSharing(['Plate', 'Carrier'], prose('e\u0301', 32_000), 9000)]);
  const importing = manager.imports.run({ params: { kind: 'vehicles' }, fields: {}, files: { file } });
  expect(await errorOf(importing)).toMatchObject({ status: 413, code: 'tableTooMuchText' });
});

test('a sheet image with a side that no JPEG could have is refused', async () => {
  const file = new Blob([await plainImage('png', 'red', LIMITS.imageSide + 1, 1)]);
  const rejection = await errorOf(manager.library.upload({ files: { file } }));
  expect(rejection).toMatchObject({ status: 413, code: 'imageSide' });
});

test.each([{}, 1])('a body filled to 5 MB with answers such as %j is refused', async (answer) => {
  const answers = Array(Math.floor((LIMITS.jsonBytes - 2000) / (JSON.stringify(answer).length + 1))).fill(
    answer,
  );
  expect(await errorOf(submit({ answers }))).toMatchObject({ status: 400 });
});

test('an upload of eight times the limit is refused, and the server goes on', async () => {
  const { id, missingMedia } = await submit({});
  const original = new Blob([Buffer.alloc(8 * LIMITS.fileBytes)]);
  const upload = manager.inspections.uploadPhoto({
    fields: { id: missingMedia[0], inspectionId: id },
    files: { original },
  });
  expect(await errorOf(upload)).toMatchObject({ status: 413 });
  expect((await manager.reports.get({ params: { id } })).missingMedia).toEqual(missingMedia);
});

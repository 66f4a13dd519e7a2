import { LIMITS } from '@loadgate/shared';
import { samplePoint } from '@loadgate/shared/testing';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { connect, createTestDatabase, refusalOf, setUpGate, startTestServer } from './testing';
import { buildServer, serveProgram } from './testing/server-process';

// The server dies, and with it these tests, if one of the inputs needs more.
const HEAP_MB = 256;
const upTo = (length: number) => Array.from({ length }, (_, index) => index + 1);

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

async function publish(pointCount: number) {
  const points = upTo(pointCount).map((n) => samplePoint(`p${n}`));
  const sections = [{ id: 'all', title: { en: 'All' }, repeat: { kind: 'manual' }, points }];
  const { id } = await manager.templates.create({ body: { name: `${pointCount} points`, sections } });
  const { version } = await manager.templates.publish({ params: { id } });
  return { templateId: id, templateVersion: version };
}

const answersTo = (pointCount: number, repeats: number) =>
  upTo(repeats).flatMap((instance) =>
    upTo(pointCount).map((n) => ({ pointId: `p${n}`, instance: String(instance), value: 'ok' })),
  );
const submit = (options) => manager.inspections.submit({ body: gate.fill(options).body });

test('a template may have 2,000 points, each repeated 50 times, and no more of either', async () => {
  const { templatePoints, sectionRepeats } = LIMITS;
  expect(await refusalOf(publish(templatePoints + 1))).toMatchObject({ status: 400 });
  const template = await publish(templatePoints);
  const answers = answersTo(templatePoints, sectionRepeats);
  expect(await submit({ ...template, answers })).toMatchObject({ result: 'pass' });

  // One answer in the last repeat leaves 99,999 missing.
  const incomplete = await refusalOf(submit({ ...template, answers: answers.slice(-1) }));
  expect([incomplete.status, Object.keys(incomplete.fields).length]).toEqual([422, templatePoints]);

  const over = await refusalOf(submit({ ...(await publish(1)), answers: answersTo(1, sectionRepeats + 1) }));
  expect([over.status, Object.keys(over.fields)]).toEqual([422, ['p1|51']]);
});

test.each([{}, 1])('a body filled to 5 MB with answers such as %j is refused', async (answer) => {
  const answers = Array(Math.floor((LIMITS.jsonBytes - 2000) / (JSON.stringify(answer).length + 1))).fill(
    answer,
  );
  expect(await refusalOf(submit({ answers }))).toMatchObject({ status: 400 });
});

test('an upload of eight times the limit is refused, and the server goes on', async () => {
  const { id, missingMedia } = await submit({});
  const original = new Blob([Buffer.alloc(8 * LIMITS.fileBytes)]);
  const upload = manager.inspections.uploadPhoto({
    fields: { id: missingMedia[0], inspectionId: id },
    files: { original },
  });
  expect(await refusalOf(upload)).toMatchObject({ status: 413 });
  expect((await manager.reports.get({ params: { id } })).missingMedia).toEqual(missingMedia);
});

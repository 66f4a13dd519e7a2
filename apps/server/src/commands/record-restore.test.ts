import { beforeAll, expect, onTestFinished, test } from 'vitest';
import { connect, createTestDatabase, startTestServer } from '../testing';
import { buildServer, runProgram } from '../testing/server-process';

beforeAll(buildServer);

test('record-restore tells tablets of the restore, and refuses a database that holds nothing', async () => {
  const { env, drop } = await createTestDatabase();
  onTestFinished(drop);
  const recordRestore = () => runProgram(env, 'record-restore').finished;
  expect(await recordRestore()).toEqual({ code: 1, output: expect.stringContaining('Check DATA_DIR') });

  const before = await startTestServer(env);
  const { inspector, branchId } = await before.createOrg();
  const { cursor } = await inspector.api.sync.master({ query: { branchId } });
  const ask = (api) => api.inspections.missing({ body: { ids: [] } });
  expect(await ask(inspector.api).finally(before.close)).toMatchObject({ restoredAt: null });
  expect(await recordRestore()).toMatchObject({ code: 0 });

  const after = await startTestServer(env);
  onTestFinished(after.close);
  const api = connect(after.url, inspector.accessToken);
  expect(await ask(api)).toMatchObject({ restoredAt: expect.any(String) });
  expect(await api.sync.master({ query: { branchId, since: cursor } })).toMatchObject({ reset: true });
}, 120_000);

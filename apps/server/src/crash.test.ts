import { ApiError } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test } from 'vitest';
import { readMedia } from './adapters/media-store';
import { loadReport } from './services/reports/read-report';
import { connect, createTestDatabase, type Filled, setUpGate, startTestServer, uploadFiles } from './testing';
import { buildServer, serveProgram } from './testing/server-process';

const KILLS = Number(process.env.CRASH_KILLS ?? 2);
const TABLETS = 4;

test(
  `killed ${KILLS} times under load, the server keeps all that it acknowledged and runs every due job`,
  { timeout: 150_000 + KILLS * 20_000 },
  async () => {
    await buildServer();
    const { env, drop } = await createTestDatabase();
    onTestFinished(drop);
    let server = await startTestServer(env);
    const org = await server.createOrg();
    const gate = await setUpGate(org);
    await server.close();

    const acknowledged = new Map<string, Filled['files']>();
    for (let round = 0; round < KILLS; round++) {
      const program = await serveProgram(env);
      const inspector = { ...org.inspector, api: connect(program.url, org.inspector.accessToken) };
      let repliesLeft = 12 + ((round * 7) % 23);
      const count = () => void (--repliesLeft === 0 && program.stop('SIGKILL'));

      async function tablet() {
        for (;;) {
          const { body, files } = gate.fill({ nok: ['tyres'] });
          await inspector.api.inspections.submit({ body });
          const sent: Filled['files'] = [];
          acknowledged.set(body.id, sent);
          count();
          for (const file of files) {
            await uploadFiles(inspector, { body, files: [file] });
            sent.push(file);
            count();
          }
        }
      }
      const ends = await Promise.all(Array.from({ length: TABLETS }, () => tablet().catch((error) => error)));
      await program.stop('SIGKILL');
      expect(ends.filter((error) => error instanceof ApiError)).toEqual([]);
    }

    server = await startTestServer(env);
    onTestFinished(server.close);
    const { db, media } = server.ctx;
    expect(acknowledged.size).toBeGreaterThan(KILLS);
    for (const [id, files] of acknowledged) {
      const { photos, signatures } = await loadReport(db, id);
      for (const file of files) {
        const { originalPath, annotatedPath } = [...photos, ...signatures].find(
          (listed) => listed.id === file.id,
        );
        expect(await readMedia(media, originalPath)).toEqual(file.original);
        if (file.annotated) expect(await readMedia(media, annotatedPath)).toEqual(file.annotated);
      }
    }

    // What was cut off before its reply is there whole, or not at all.
    const { rows: partial } = await db.execute(sql`
    select id from inspections i left join report_states s on s.inspection_id = i.id
    where (select count(*) from alerts where inspection_id = i.id) <> 1 or (select count(action_id) from defect_sightings where inspection_id = i.id) <> 1
       or s.missing_files is distinct from (select count(*) from inspection_files where inspection_id = i.id and original_path is null)`);
    expect(partial).toEqual([]);

    const pdfsDue = async () =>
      (await db.execute(sql`select 1 from report_states where missing_files = 0 and pdf_path is null`)).rows
        .length;
    // A job that was running at a kill starts again once its heartbeat has lapsed.
    await expect.poll(pdfsDue, { timeout: 90_000 + KILLS * 2000, interval: 250 }).toBe(0);
  },
);

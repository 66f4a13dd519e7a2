// Run once for each release: npx tsx src/testing/record-release.ts
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { createTestTablet, fillDraft, submitInspection } from '@loadgate/offline/testing';
import { httpTransport } from '@loadgate/shared';
import { create } from 'tar';
import { version } from '../../package.json';
import { contentsOf, fillInstallation } from './installation';
import { createTestDatabase } from './test-database';
import { startTestServer } from './test-server';

const { env, drop } = await createTestDatabase('');
const server = await startTestServer(env);
const { org, gate } = await fillInstallation(server);

const tablet = createTestTablet(httpTransport({ baseUrl: server.url }));
await tablet.open();
await tablet.signIn(org.inspector);
await tablet.setOnline(false);
const queuedId = await submitInspection(tablet.device, gate, { nok: 'tyres' });
const draftId = await fillDraft(tablet.device, gate, { nok: 'horn' });
await tablet.settle();
tablet.kill();

const { records, secrets, files } = tablet.disk;
const credentials = ({ email, password }) => ({ email, password });
const release = {
  admin: credentials(org.admin),
  inspector: credentials(org.inspector),
  contents: await contentsOf(server, org.admin),
  queuedId,
  draftId,
  disk: {
    records: [...records],
    secrets: [...secrets],
    files: [...files].map(([path, { bytes, mimeType }]) => [path, { mimeType, bytes: [...bytes] }]),
  },
};
await server.close();
await writeFile(join(env.DATA_DIR, 'release.json'), JSON.stringify(release));
await create(
  {
    cwd: env.DATA_DIR,
    file: join(import.meta.dirname, `../../releases/${version}.tar.br`),
    brotli: true,
    portable: true,
  },
  ['.'],
);
await drop();

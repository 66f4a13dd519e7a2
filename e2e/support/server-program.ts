// The real server, which also creates organisations when its parent asks: `create-org` cannot open an
// embedded database that is in use.
import { randomUUID } from 'node:crypto';
import { startServer } from '../../apps/server/src/server';
import { createOrganisation } from '../../apps/server/src/services/accounts/organisations';
import { hashPassword } from '../../apps/server/src/services/accounts/passwords';
import type { OrganisationRequest } from './server';

const server = await startServer(process.env);

process.on('message', async ({ password, ...request }: OrganisationRequest) => {
  const adminEmail = `admin-${randomUUID().slice(0, 8)}@test.example`;
  await createOrganisation(server.ctx.db, {
    ...request,
    adminEmail,
    adminPasswordHash: await hashPassword(password),
  });
  process.send!(adminEmail);
});
process.on('disconnect', () => void server.close().finally(() => process.exit()));
process.send!(server.url);

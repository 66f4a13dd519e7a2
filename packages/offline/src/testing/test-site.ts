import { addSampleFleet, createMemoryServer } from '@loadgate/shared/testing';
import { createTestTablet } from './test-tablet';

interface SiteOptions {
  role?: string;
  language?: string;
  points?: Parameters<typeof addSampleFleet>[2];
  build?: Parameters<typeof createTestTablet>[1];
}

/** The in-memory server with one fleet, and a tablet on which `user` is signed in and synced. */
export async function openTestSite({ role = 'inspector', language = 'en', points, build }: SiteOptions = {}) {
  const server = createMemoryServer();
  const branch = server.addBranch();
  const manager = server.addUser('manager');
  const api = server.apiOf(manager);
  const fleet = await addSampleFleet(api, branch.id, points);
  const user = server.addUser(role, { language, carrierId: role === 'carrier' ? fleet.carrier.id : null });
  const tablet = createTestTablet(server.transport, build);
  await tablet.open();
  await tablet.signIn(user);
  return { server, api, manager, fleet, user, tablet };
}

import type { RestorableServer } from '../restorable-server';
import type { World } from './world';

/** Takes a backup, and returns the step that later puts it back. */
export async function backUp(world: World, server: RestorableServer) {
  const { org, records, disabled, entered, sites } = world;
  const copies = structuredClone({ records, disabled });
  await server.backUp();

  return async function restore() {
    // No request is under way while the server is stopped, and none from before reaches it afterwards.
    for (const { tablet, link } of sites) await tablet.settle().then(link.deliverLateCopies);
    await server.restore();
    Object.assign(world, copies);
    world.count('restore');

    // What a tablet had already removed, with the server's word that it had it, is beyond anyone's reach.
    const { items } = await org.manager.api.reports.list({ query: { limit: 1000 } });
    for (const [id, work] of entered) {
      const isHeld = ['inspection', 'draft'].some((folder) =>
        work.site.tablet.disk.records.has(`${folder}/${id}`),
      );
      if (isHeld) continue;
      if (items.some((report) => report.id === id)) work.filesMayBeLost = true;
      else work.fate = 'discarded';
    }
  };
}

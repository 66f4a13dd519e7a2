import { sampleImage, samplePoint } from '@loadgate/shared/testing';
import type { World } from './world';

const keep = (table: Map<string, object>, record) => void table.set(record.id, record);

/** What managers do meanwhile, on a good network. */
export const officeSteps = {
  async 'edit master data'(world: World) {
    const { chance, fleet, records } = world;
    const { vehicles, drivers } = world.org.manager.api;
    const params = { id: chance.pick([...records.vehicles.keys()]) };
    const edits = [
      async () =>
        keep(
          records.vehicles,
          await vehicles.create({
            body: { carrierId: fleet.carrier.id, plate: `N-${++world.serial}`, type: 'rigid' },
          }),
        ),
      async () =>
        keep(
          records.vehicles,
          await vehicles.update({ params, body: { blockedReason: chance.pick([null, 'Unsafe']) } }),
        ),
      async () =>
        keep(records.vehicles, await vehicles.update({ params, body: { archived: chance.happens(0.5) } })),
      async () =>
        keep(
          records.drivers,
          await drivers.update({
            params: { id: fleet.driver.id },
            body: { fullName: `Driver ${++world.serial}` },
          }),
        ),
      async () => {
        // Refused while a report cites it. One that is still on a tablet does not count.
        const removed =
          records.vehicles.size > 1 &&
          (await vehicles
            .remove({ params })
            .catch((error) => (error.status === 409 ? null : Promise.reject(error))));
        if (removed) records.vehicles.delete(params.id);
      },
    ];
    await chance.pick(edits)();
  },

  async publish(world: World) {
    const { templates, sheets, library } = world.org.manager.api;
    const { fleet, records } = world;
    const { path } = await library.upload({ files: { file: new Blob([sampleImage(++world.serial).bytes]) } });
    const sheet = await sheets.create({
      body: { title: { en: `Sheet ${world.serial}` }, mediaPaths: [path] },
    });
    keep(records.sheets, sheet);
    const [section] = fleet.template.sections;
    const points = [...section.points, samplePoint(`extra${world.serial}`, { sheetId: sheet.id })];
    const params = { id: fleet.template.id };
    await templates.update({ params, body: { sections: [{ ...section, points }] } });
    keep(records.templates, await templates.publish({ params }));
  },

  async 'disable an account'({ org, disabled }: World) {
    await org.admin.api.users.update({ params: { id: org.inspector.id }, body: { active: false } });
    disabled.add(org.inspector.id);
  },
};

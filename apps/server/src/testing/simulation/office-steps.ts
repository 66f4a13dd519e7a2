import { sampleImage, samplePoint } from '@loadgate/shared/testing';
import { checkClearances, readServer } from './pass-promises';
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

  'ask for clearances': checkClearances,

  async 'void a report'(world: World) {
    const report = world.chance.pick((await readServer(world)).slice(0, 4));
    if (!report) return;
    await world.org.manager.api.reports.void({ params: report, body: { reason: 'Wrong truck' } });
    world.excused.add(report.id);
    await checkClearances(world);
  },

  async 'close or reopen an action'(world: World) {
    const { actions } = world.org.manager.api;
    const action = world.chance.pick(
      (await actions.list()).items.filter(({ pointId }) => pointId === 'tyres'),
    );
    if (!action) return;
    const status = action.status === 'open' ? 'verified' : 'open';
    await actions.update({ params: action, body: { status } });
    if (status === 'verified')
      for (const { id, plate } of await readServer(world)) if (plate === action.plate) world.excused.add(id);
    await checkClearances(world);
  },

  async 'disable an account'({ org, disabled }: World) {
    await org.admin.api.users.update({ params: { id: org.inspector.id }, body: { active: false } });
    disabled.add(org.inspector.id);
  },
};

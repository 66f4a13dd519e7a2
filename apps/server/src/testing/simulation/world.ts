import { createTestTablet } from '@loadgate/offline/testing';
import { addSampleFleet, samplePoint } from '@loadgate/shared/testing';
import type { TestServer } from '../test-server';
import { chanceFrom } from './chance';
import type { Said } from './defect-model';
import { faultyLink } from './faulty-link';

/** What the person at the tablet did and was told, kept apart from all that the code under test stores. */
export interface Entered {
  authorId: string;
  site: object;
  /** The highest comment that was reported as saved. */
  savedComment: number;
  /** `unsure`: the app died, or said that it had failed, before it answered. */
  fate: 'draft' | 'unsure' | 'submitted' | 'discarded';
  /** The tablet had removed it before a restore, which may have taken its files. */
  filesMayBeLost?: boolean;
  /** One for each time that Submit was pressed. */
  submissions: {
    /** What the answers and the tablet's own master data gave, just before and just after. */
    results: string[];
    vehicleId: string;
    comment: string;
    files: Record<string, (Uint8Array | undefined)[]>;
  }[];
}

export type World = Awaited<ReturnType<typeof createWorld>>;

export async function createWorld(
  server: Pick<TestServer, 'url' | 'createOrg'>,
  seed: number,
  count: (event: string) => void,
) {
  const began = Date.now();
  const chance = chanceFrom(seed);
  const org = await server.createOrg();
  const fleet = await addSampleFleet(org.manager.api, org.branchId);
  const { templates } = org.manager.api;
  const points = [samplePoint('lights', { label: { en: 'Lights' } })];
  const sections = [{ id: 'cab', title: { en: 'Cab' }, points }];
  const shortTemplate = await templates.publish({
    params: await templates.create({ body: { name: 'Without tyres', sections } }),
  });
  const people = [org.inspector, await org.addUser('inspector'), org.manager];
  const sites = [1, 2].map((number) => {
    const link = faultyLink(server.url, chanceFrom(seed * 3 + number), count);
    return { link, tablet: createTestTablet(link.transport), tabs: [] };
  });
  for (const { tablet, tabs } of sites) {
    tabs.push(await tablet.open());
    await tablet.signIn(chance.pick(people));
    await tablet.device.pins.set('1234');
  }
  return {
    began,
    chance,
    count,
    org,
    fleet,
    shortTemplate,
    people,
    sites,
    disabled: new Set<string>(),
    entered: new Map<string, Entered>(),
    /** What the screen showed when each signature was given. */
    signed: new Map<string, { vehicleId: string; result: string }>(),
    /** Each inspection that has been seen on a tablet or on the server. */
    said: new Map<string, Said>(),
    /** The reports that a manager voided, or whose defects a manager may have closed. */
    excused: new Set<string>(),
    endedPasses: new Set<string>(),
    /** The bytes behind each stored file's hash. */
    images: new Map<string, Uint8Array>(),
    /** Master data as the manager's saves returned it. */
    records: {
      vehicles: new Map([[fleet.vehicle.id, fleet.vehicle]]),
      drivers: new Map([[fleet.driver.id, fleet.driver]]),
      templates: new Map([fleet.template, shortTemplate].map((template) => [template.id, template])),
      sheets: new Map(),
    },
    serial: 0,
  };
}

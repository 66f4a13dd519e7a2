import { randomBytes, randomUUID } from 'node:crypto';
import { RECORD_KINDS, type RecordKind } from '@loadgate/shared';
import type { RawRequest } from './test-client';
import { plainImage, registerTablet, setUpGate, sha256, uploadFiles } from './test-gate';
import type { TestServer } from './test-server';

/** An organisation that has one of everything. */
export async function createWorld(server: TestServer, plate: string) {
  const org = await server.createOrg();
  const { api } = org.admin;
  const gate = await setUpGate(org, { plate });
  const picture = new Blob([await plainImage('png'), plate]);
  const { path: libraryPath } = await api.library.upload({ files: { file: picture } });
  const sheet = await api.sheets.create({
    body: { title: { en: `Sheet of ${plate}` }, mediaPaths: [libraryPath] },
  });
  const sections = gate.template.sections.map((section) => ({
    ...section,
    points: section.points.map((point) => ({ ...point, sheetId: sheet.id })),
  }));
  await api.templates.update({ params: gate.template, body: { sections } });
  await api.templates.publish({ params: gate.template });
  const sent = await gate.submit({ nok: ['tyres'], templateVersion: 2, sheetRevisions: { [sheet.id]: 1 } });
  await uploadFiles(org.inspector, sent);

  const ids = {
    org: org.id,
    branch: org.branchId,
    user: org.inspector.id,
    carriers: gate.carrier.id,
    vehicles: gate.vehicle.id,
    trailer: (
      await api.vehicles.create({
        body: { carrierId: gate.carrier.id, plate: `T ${plate}`, type: 'trailer' },
      })
    ).id,
    drivers: gate.driver.id,
    depots: gate.depot.id,
    products: (await api.products.create({ body: { name: `Product of ${plate}` } })).id,
    documentTypes: (
      await api.documentTypes.create({ body: { name: { en: `Permit of ${plate}` }, appliesTo: ['trailer'] } })
    ).id,
    ownField: (
      await api.ownFields.create({ body: { kind: 'vehicles', type: 'text', label: `Tag of ${plate}` } })
    ).id,
    template: gate.template.id,
    sheet: sheet.id,
    libraryPath,
    report: sent.id,
    photoPath: (await api.reports.get({ params: sent })).photos[0].originalPath,
    alert: (await api.alerts.list()).items[0].id,
    action: (await api.actions.list()).items[0].id,
  };
  return { org, api, gate, sent, sections, picture, ids };
}

export type World = Awaited<ReturnType<typeof createWorld>>;

export interface AccessRule {
  /** The initials of the roles that may call it: inspector, manager, carrier, admin. Stated apart from the route table on purpose. */
  roles: 'public' | 'imca' | 'ima' | 'ma' | 'a';
  /** Whose the record is that the request names. Without one, anyone of those roles gets an answer about their own. */
  owner?: 'organisation' | 'branch';
  request?: (world: World) => RawRequest | Promise<RawRequest>;
}

type Ids = World['ids'];
const unique = () => randomUUID().slice(0, 8);
const byId =
  (name: keyof Ids, body?: (ids: Ids) => object) =>
  ({ ids }: World) => ({ params: { id: ids[name] }, body: body?.(ids) });
const made = async (record: Promise<{ id: string }>) => ({ params: { id: (await record).id } });
const own = (roles: AccessRule['roles'], request?: AccessRule['request']): AccessRule => ({ roles, request });
const ofOrg = (roles: AccessRule['roles'], request: AccessRule['request']): AccessRule => ({
  roles,
  request,
  owner: 'organisation',
});
const ofBranch = (roles: AccessRule['roles'], request: AccessRule['request']): AccessRule => ({
  roles,
  request,
  owner: 'branch',
});

const FIELDS: Record<RecordKind, (ids: Ids) => object> = {
  vehicles: (ids) => ({
    carrierId: ids.carriers,
    plate: unique(),
    type: 'trailer',
    usualDriverId: ids.drivers,
    documents: [{ typeId: ids.documentTypes, expiresOn: '2099-01-01', scanPath: ids.libraryPath }],
  }),
  drivers: (ids) => ({
    carrierId: ids.carriers,
    fullName: unique(),
    licenceNo: unique(),
    licenceExpiry: '2099-01-01',
  }),
  depots: (ids) => ({ branchId: ids.branch, name: unique() }),
  carriers: () => ({ name: unique() }),
  products: () => ({ name: unique() }),
  documentTypes: () => ({ name: { en: unique() }, appliesTo: ['tractor'] }),
};
const newRecord = ({ api, ids }: World, kind: RecordKind) =>
  api[kind].create({ body: FIELDS[kind](ids) as never });

function recordRules(kind: RecordKind) {
  const owned = kind === 'depots' ? ofBranch : ofOrg;
  const creating = ['vehicles', 'drivers', 'depots'].includes(kind) ? owned : own;
  return {
    [`${kind}.list`]: own('ima'),
    [`${kind}.create`]: creating('ma', ({ ids }) => ({ body: FIELDS[kind](ids) })),
    [`${kind}.get`]: owned('ima', byId(kind)),
    [`${kind}.update`]: owned('ma', async (world) => ({
      ...(await made(newRecord(world, kind))),
      body: FIELDS[kind](world.ids),
    })),
    [`${kind}.remove`]: owned('ma', (world) => made(newRecord(world, kind))),
  };
}

const newUser = (ids: Ids) => ({
  email: `${unique()}@test.example`,
  displayName: 'New',
  password: 'long enough',
  role: 'carrier',
  branchIds: [ids.branch],
  carrierId: ids.carriers,
});
const newTemplate = ({ ids, sections }: World) => ({ name: unique(), sections, branchIds: [ids.branch] });
const newField = () => ({ kind: 'products', type: 'text', label: unique() }) as const;
const newSheet = (ids: Ids) => ({ title: { en: unique() }, mediaPaths: [ids.libraryPath] });
const newAction = (ids: Ids) => ({ inspectionId: ids.report, ownerId: ids.user });
const newTablet = (ids: Ids) => ({
  id: randomUUID(),
  branchId: ids.branch,
  publicKey: sha256(randomBytes(8)),
});
const clearAnotherTruck = async (world: World) =>
  world.gate.submit({
    vehicleId: (await newRecord(world, 'vehicles')).id,
    driverId: (await newRecord(world, 'drivers')).id,
  });
const ofDepot = ({ ids }: World) => ({ params: { kind: 'depots', id: ids.depots } });
const sheetRevision = ({ ids }: World) => ({ params: { id: ids.sheet, revision: 1 } });
const csv = () => ({ params: { kind: 'products' }, files: { file: new Blob(['Name\nDiesel\n']) } });

export const ACCESS_RULES: Record<string, AccessRule | AccessRule[]> = {
  'auth.login': own('public'),
  'auth.refresh': own('public'),
  'auth.logout': own('public'),
  'imports.progress': own('public'),
  'me.get': own('imca'),
  'me.update': own('imca', () => ({ body: { language: 'en' } })),
  'me.changePassword': own(
    'imca',
    ({
      org: {
        admin: { password },
      },
    }) => ({ body: { currentPassword: password, newPassword: password } }),
  ),
  'devices.register': own('imca', () => ({ body: { token: unique(), platform: 'ios' } })),

  'ownFields.list': own('ima'),
  'ownFields.create': own('ma', () => ({ body: newField() })),
  'ownFields.get': ofOrg('ima', byId('ownField')),
  'ownFields.update': ofOrg(
    'ma',
    byId('ownField', () => ({ label: unique() })),
  ),
  'ownFields.remove': ofOrg('ma', ({ api }) =>
    made(api.ownFields.create({ body: { ...newField(), kind: 'carriers' } })),
  ),

  'branches.list': own('ima'),
  'branches.create': own('a', () => ({ body: { name: unique() } })),
  'branches.get': ofBranch('ima', byId('branch')),
  'branches.update': ofOrg(
    'a',
    byId('branch', () => ({ name: unique() })),
  ),
  'branches.remove': ofOrg('a', ({ api }) => made(api.branches.create({ body: { name: unique() } }))),
  'users.list': own('ma'),
  'users.create': ofOrg('a', ({ ids }) => ({ body: newUser(ids) })),
  'users.get': ofBranch('ma', byId('user')),
  'users.update': ofOrg(
    'a',
    byId('user', (ids) => ({ branchIds: [ids.branch] })),
  ),
  'users.remove': ofOrg('a', ({ org }) => made(org.addUser('inspector'))),

  ...Object.assign({}, ...RECORD_KINDS.map(recordRules)),
  'records.overview': own('ma'),
  'records.dueDocuments': own('ma'),
  'records.bulk': ofBranch('ma', ({ ids }) => ({
    params: { kind: 'depots' },
    body: { action: 'restore', ids: [ids.depots] },
  })),
  'records.merge': ofBranch('ma', async (world) => ({
    params: { kind: 'depots', id: (await newRecord(world, 'depots')).id },
    body: { intoId: world.ids.depots },
  })),
  'records.links': ofBranch('ma', ofDepot),
  'records.changes': ofBranch('ma', ofDepot),
  'sync.master': ofBranch('ima', ({ ids }) => ({ query: { branchId: ids.branch } })),
  'sync.history': own('ima'),
  'sync.defects': ofBranch('ima', ({ ids }) => ({ query: { branchId: ids.branch } })),

  'templates.list': own('ima'),
  'templates.create': ofOrg('ma', (world) => ({ body: newTemplate(world) })),
  'templates.get': ofOrg('ima', byId('template')),
  'templates.update': ofOrg('ma', (world) => ({
    params: { id: world.ids.template },
    body: newTemplate(world),
  })),
  'templates.remove': ofOrg('ma', (world) => made(world.api.templates.create({ body: newTemplate(world) }))),
  'templates.publish': ofOrg('ma', byId('template')),
  'templateLibrary.summaries': own('ima'),
  'templateLibrary.versions': ofOrg('ima', byId('template')),
  'templateLibrary.version': ofOrg('ima', ({ ids }) => ({ params: { id: ids.template, version: 1 } })),
  'templateLibrary.checks': own('ma'),
  'templateLibrary.checkLinks': ofOrg('ma', byId('template')),
  'templateLibrary.discardDraft': ofOrg('ma', ({ api, ids }) =>
    made(api.templates.update({ params: { id: ids.template }, body: { name: unique() } })),
  ),
  'templateLibrary.duplicate': ofOrg(
    'ma',
    byId('template', () => ({ name: unique() })),
  ),
  'templateLibrary.exportTable': ofOrg('ma', byId('template')),
  'templateLibrary.previewTable': ofOrg('ma', ({ ids }) => ({
    params: { id: ids.template },
    files: { file: new Blob(['Label\nHorn']) },
  })),
  'templateLibrary.installStarter': own('ma', () => ({ params: { starter: 'site' } })),
  'templateLibrary.starterCorrections': own('ma'),
  'templateLibrary.correctStarter': ofOrg('ma', byId('template')),

  'sheets.list': own('ima'),
  'sheets.create': ofOrg('ma', ({ ids }) => ({ body: newSheet(ids) })),
  'sheets.get': ofOrg('ima', byId('sheet')),
  'sheets.update': ofOrg('ma', byId('sheet', newSheet)),
  'sheets.remove': ofOrg('ma', ({ api, ids }) => made(api.sheets.create({ body: newSheet(ids) }))),
  'library.upload': own('ma', ({ picture }) => ({ files: { file: picture } })),
  'library.copyPhoto': ofBranch('ma', ({ ids }) => ({ body: { path: ids.photoPath } })),
  'library.usage': own('ma'),
  'library.revisions': ofOrg('ma', byId('sheet')),
  'library.revision': ofOrg('ma', sheetRevision),
  'library.restore': ofOrg('ma', sheetRevision),
  'library.reportSheet': ofBranch('imca', ({ ids }) => ({ params: { id: ids.report, sheetId: ids.sheet } })),
  'library.reportSheetFile': ofBranch('imca', ({ ids }) => ({
    params: { id: ids.report, sheetId: ids.sheet, '*': ids.libraryPath },
  })),

  'imports.run': own('ma', csv),
  'imports.rejected': own('ma', csv),
  'imports.template': own('ma', () => ({ params: { kind: 'vehicles' }, query: { format: 'csv' } })),
  'imports.export': own('ma', () => ({ params: { kind: 'depots' }, query: { format: 'csv' } })),

  'inspections.submit': [
    ofBranch('ima', ({ gate, ids }) => ({
      body: gate.fill({
        trailerId: ids.trailer,
        productId: ids.products,
        follows: { kind: 'repeat', inspectionId: ids.report },
      }).body,
    })),
    ofBranch('ma', async ({ gate, org }) => ({
      body: gate.fill({ onBehalfOf: (await org.addUser('inspector')).id }).body,
    })),
  ],
  'inspections.missing': own('ima', () => ({ body: { ids: [randomUUID()] } })),
  'inspections.uploadPhoto': ofBranch(
    'ima',
    ({
      sent: {
        id,
        files: [file],
      },
    }) => ({ fields: { id: file.id, inspectionId: id }, files: { original: new Blob([file.original]) } }),
  ),
  'inspections.uploadPhotos': ofBranch(
    'ima',
    ({
      sent: {
        id,
        files: [file],
      },
    }) => ({
      fields: { ids: file.id, inspectionId: id },
      files: { original0: new Blob([file.original]) },
    }),
  ),
  'media.get': [
    ofBranch('imca', ({ ids }) => ({ params: { '*': ids.photoPath } })),
    ofOrg('ima', ({ ids }) => ({ params: { '*': ids.libraryPath } })),
  ],
  'reports.list': [
    own('imca'),
    own('imca', ({ ids }) => ({
      query: { branchId: ids.branch, carrierId: ids.carriers, pointId: 'tyres' },
    })),
  ],
  'reports.choices': own('imca', () => ({ query: { filter: 'depotId' } })),
  'reports.get': ofBranch('imca', byId('report')),
  'reports.pdf': ofBranch('imca', byId('report')),
  'reports.setAsidePdfs': own('ma'),
  'reports.retryPdf': ofBranch('ma', byId('report')),
  // Each try voids a report of its own, so that the world's stays as it is.
  'reports.void': ofBranch('ma', async ({ gate }) => ({
    ...(await made(gate.submit())),
    body: { reason: 'Wrong truck' },
  })),
  'reports.close': ofBranch('ma', byId('report')),

  'passes.clearance': own('imca', ({ gate }) => ({ query: { plate: gate.vehicle.plate } })),
  'passes.markLoaded': ofBranch('ima', async (world) => made(clearAnotherTruck(world))),
  'passes.noteLoading': ofBranch('ima', ({ ids }) => ({
    body: {
      id: randomUUID(),
      inspectionId: randomUUID(),
      branchId: ids.branch,
      depotId: randomUUID(),
      plate: unique(),
      trailerPlate: null,
      loadedAt: new Date().toISOString(),
    },
  })),
  // An unknown inspection is no error here, since it may still be on a tablet.
  'passes.lookUp': ofBranch('ima', ({ ids, gate }) => ({
    query: { branchId: ids.branch, plate: gate.vehicle.plate },
  })),
  'passes.sync': ofBranch('ima', ({ ids }) => ({ query: { branchId: ids.branch } })),
  'tabletKeys.register': ofBranch('ima', ({ ids }) => ({ body: newTablet(ids) })),
  'tabletKeys.end': ofOrg('a', ({ api, ids }) => made(api.tabletKeys.register({ body: newTablet(ids) }))),

  'alerts.list': [own('imca'), own('imca', ({ ids }) => ({ query: { branchId: ids.branch } }))],
  'alerts.acknowledge': ofBranch('ma', byId('alert')),
  'alerts.reach': ofBranch('ima', byId('report')),
  'stuckInspections.note': ofOrg('ima', ({ ids, gate }) => ({
    body: {
      id: randomUUID(),
      branchId: ids.branch,
      inspectorId: ids.user,
      plate: gate.depot.name.slice(0, 32),
      result: 'fail',
      submittedAt: new Date().toISOString(),
    },
  })),
  'stuckInspections.list': own('ma'),
  'gate.board': ofBranch('ma', ({ ids }) => ({ query: { branchId: ids.branch } })),
  'gate.acknowledgeLoading': ofBranch('ma', ({ api, ids }) =>
    made(
      api.passes.noteLoading({
        body: {
          id: randomUUID(),
          inspectionId: ids.report,
          branchId: ids.branch,
          depotId: ids.depots,
          plate: unique(),
          trailerPlate: null,
          loadedAt: new Date().toISOString(),
        },
      }),
    ),
  ),
  'gate.openElsewhere': ofBranch('ima', ({ ids }) => ({ query: { branchId: ids.branch, plate: unique() } })),
  'tablets.list': own('ma'),
  'tablets.retire': ofBranch('ma', ({ org }) => made(registerTablet(org.inspector, org.branchId))),
  'actions.list': [own('imca'), own('imca', ({ ids }) => ({ query: { inspectionId: ids.report } }))],
  'actions.create': ofBranch('ma', ({ ids }) => ({ body: newAction(ids) })),
  'actions.get': ofBranch('imca', byId('action')),
  'actions.update': ofBranch(
    'ma',
    byId('action', (ids) => ({ ownerId: ids.user })),
  ),
  'actions.remove': ofBranch('ma', ({ api, ids }) => made(api.actions.create({ body: newAction(ids) }))),
  'kpis.get': [
    own('ma', () => ({ query: { from: '2000-01-01', to: '2999-01-01' } })),
    ofBranch('ma', ({ ids }) => ({ query: { from: '2000-01-01', to: '2999-01-01', branchId: ids.branch } })),
  ],
};

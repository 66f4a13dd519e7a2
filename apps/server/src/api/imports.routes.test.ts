import { randomUUID } from 'node:crypto';
import { MASTER_KINDS, routes, TABLE_FORMATS } from '@loadgate/shared';
import { sql } from 'drizzle-orm';
import iconv from 'iconv-lite';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { takeTurn } from '../services/master-data/imports/import-turns';
import { errorOf, startTestServer } from '../testing';

let server, org, api, carrier;
beforeAll(async () => void (server = await startTestServer()));
afterAll(() => server.close());
beforeEach(async () => {
  org = await server.createOrg();
  api = org.manager.api;
  carrier = await api.carriers.create({ body: { name: 'Acme Haulage' } });
});

const request = (kind, content, options) => ({
  params: { kind },
  fields: { options: JSON.stringify(options) },
  files: { file: new Blob([content]) },
});
const preview = (kind, content, options = {}, user = org.manager) =>
  user.api.imports.run(request(kind, content, options));
const commit = (kind, content, options = {}, user = org.manager) =>
  preview(kind, content, { ...options, commit: true }, user);
const tally = ({ counts }) => [counts.created, counts.updated, counts.unchanged, counts.rejected];
const faults = ({ problems }) => problems.map(({ row, field }) => `${row} ${field}`.trim());
const stored = async (kind) => (await api[kind].list()).items;
const addVehicle = (plate, fields = {}) =>
  api.vehicles.create({ body: { plate, type: 'tanker', carrierId: carrier.id, ...fields } });
const addDriver = (fullName, licenceNo) =>
  api.drivers.create({ body: { fullName, licenceNo, licenceExpiry: '2030-01-01', carrierId: carrier.id } });
const tankers = () => ({ defaults: { carrierId: carrier.id, type: 'tanker' } });

describe('tanks and densities', () => {
  const capacities = async () => (await stored('vehicles')).map(({ compartmentLitres }) => compartmentLitres);

  it('reads capacities from one cell, in order, and takes its own export back unchanged', async () => {
    const cells = ['5000/7000', '"5 000, 7 000"', '5/7 m³', '5000 L + 7000 L', '5000/7000/0'];
    const file = [
      'Plate,Compartment capacities',
      ...cells.map((cell, row) => `T-${row},${cell}`),
      'U-1,5000//7000',
    ];
    expect(faults(await commit('vehicles', file.join('\n'), tankers()))).toEqual(['7 compartmentLitres']);
    expect(await capacities()).toEqual(cells.map(() => [5000, 7000]));
    for (const format of TABLE_FORMATS) {
      const { bytes } = await api.imports.export({ params: { kind: 'vehicles' }, query: { format } });
      expect(tally(await preview('vehicles', bytes))).toEqual([0, 0, 5, 0]);
    }
    expect(tally(await preview('vehicles', 'Plate,compartmentLitres\nT-0,7000/5000'))).toEqual([0, 1, 0, 0]);
  });

  it('reads numbered columns, and refuses a gap or another count', async () => {
    const file =
      'Plate,Compartments,Comp 1,Comp 2,Comp 3\nA-1,2,5000,7000,\nA-2,,5000,,9000\nA-3,3,5000,7000,';
    expect(faults(await commit('vehicles', file, tankers()))).toEqual([
      '3 compartment:2',
      '4 compartmentLitres',
    ]);
    expect(await capacities()).toEqual([[5000, 7000]]);
    const refused = await errorOf(addVehicle('B-1', { compartments: 3, compartmentLitres: [5000] }));
    expect(refused.fields).toHaveProperty('compartmentLitres');
  });

  it('takes 840 for 0.84 only where the file or the user says that it is in kg/m³', async () => {
    const unclear = await preview('products', 'Name,Density\nDiesel,840\nPetrol,"0,745"');
    expect(faults(unclear)).toEqual(['2 densityKgPerLitre']);
    await commit('products', 'Name,Density\nDiesel,840', { answers: { [unclear.questions[0].id]: 'yes' } });
    await commit('products', 'Name,Density (kg/m³)\nJet,804\nPetrol,0.745 kg/L');
    await commit('products', 'Name,Density (kg/L)\nResidual oil,0.95\nSolvent,810g/L');
    expect((await stored('products')).map(({ densityKgPerLitre }) => densityKgPerLitre)).toEqual([
      0.84, 0.804, 0.745, 0.95, 0.81,
    ]);
    const refused = await errorOf(api.products.create({ body: { name: 'Oil', densityKgPerLitre: 840 } }));
    expect(refused.fields).toHaveProperty('densityKgPerLitre');
  });
});

describe('field cases', () => {
  it('separators and encodings give identical records', async () => {
    const texts = [
      'Plate,Carrier,Type,Capacity\nM-1,München,tanker,"32000,5"\n',
      'Plate;Carrier;Type;Capacity\r\nM-1;München;tanker;32000,5\r\n',
    ];
    const western = { answers: { encoding: 'windows-1252' } };
    const files = texts.flatMap((text) => [text, `\ufeff${text}`, iconv.encode(text, 'windows-1252')]);
    expect(tally(await commit('vehicles', files.pop(), western))).toEqual([1, 0, 0, 0]);
    for (const file of files) expect(tally(await commit('vehicles', file, western))).toEqual([0, 0, 1, 0]);
    const [vehicle] = await stored('vehicles');
    expect(vehicle.capacityLitres).toBe(32000.5);
    expect((await api.carriers.get({ params: { id: vehicle.carrierId } })).name).toBe('München');
  });

  it('blocks a driver for "No licence", and does not take a "missing" date for the stored one', async () => {
    await addDriver('Eva Roy', 'L-1');
    const rows = [
      'L-1,Eva Roy,missing,',
      'L-2,Ana,2030-01-01,No licence',
      'L-3,Bob,2030-01-01,n/a',
      'L-4,Cem,2030-01-01,Sans permis',
    ];
    const file = ['licenceNo,fullName,licenceExpiry,blockedReason', ...rows].join('\n');
    const result = await commit('drivers', file, { defaults: { carrierId: carrier.id } });
    expect(faults(result)).toEqual(['2 licenceExpiry']);
    const reasons = (await stored('drivers')).map(({ blockedReason }) => blockedReason);
    expect(reasons).toEqual(['No licence', null, 'Sans permis', null]);
  });

  it('keeps short names that resemble a word for "none", and creates each once', async () => {
    const file = 'firstName,fullName,licenceNo\nNan,Li,1\nNil,Puig,2\nSo,Kim,3\nn/a,Sukarno,4';
    await commit('drivers', file, { defaults: { carrierId: carrier.id, licenceExpiry: '2030-01-01' } });
    const names = (await stored('drivers')).map(({ fullName }) => fullName);
    expect(names).toEqual(['Nan Li', 'Nil Puig', 'So Kim', 'Sukarno']);
    expect(faults(await commit('carriers', 'Name\nNan\nNan\nX\nX\nNaN'))).toEqual([
      '3 name',
      '5 name',
      '6 name',
    ]);
  });

  it('refuses a tanker with no compartment, and reads the digits of any script', async () => {
    await addVehicle('T-1', { compartments: 4 });
    const file = 'Plate,Type,Compartments\nT-1,,0\nT-2,tanker,0\nT-3,tanker,५\nT-4,tractor,0\n';
    const outcome = await commit('vehicles', file, tankers());
    expect(faults(outcome)).toEqual(['2 compartments', '3 compartments']);
    expect(outcome.problems[0].message).toBe('A tanker has at least 1 compartment');
    expect((await stored('vehicles')).map(({ compartments }) => compartments)).toEqual([4, 5, 0]);
  });

  it('writes nothing from a file in a code page until its encoding is given', async () => {
    const file = iconv.encode('Name\nAcme Two\nKovač\n', 'windows-1250');
    const choices = expect.arrayContaining([
      { value: 'windows-1252', label: 'Kovaè (windows-1252)' },
      { value: 'windows-1250', label: 'Kovač (windows-1250)' },
    ]);
    const message = expect.stringMatching(/not in UTF-8.*Kovač \(windows-1250\)/);
    expect(await preview('carriers', file)).toMatchObject({
      questions: [{ id: 'encoding', answer: null, choices }],
      problems: [{ message }],
    });
    await expect(commit('carriers', file)).rejects.toMatchObject({
      status: 422,
      code: 'encodingNeeded',
      message,
      details: { choices },
    });
    expect(await stored('carriers')).toHaveLength(1);

    const saved = await commit('carriers', file, { answers: { encoding: 'windows-1250' } });
    expect(saved.questions).toMatchObject([{ id: 'encoding', answer: 'windows-1250' }]);
    expect((await stored('carriers')).map(({ name }) => name)).toContain('Kovač');
  });

  it('an ambiguous date is asked, an impossible one refused, and zeros are kept', async () => {
    const file =
      'Name,Licence no,Licence expiry,Carrier\nAnn Lee,001230,03/04/2027,Acme Haulage\nBo Ray,77,31/02/2027,Acme Haulage\n';
    const asked = await commit('drivers', file);
    expect(asked.questions).toMatchObject([{ id: 'dateOrder', answer: null }]);
    expect(tally(asked)).toEqual([0, 0, 0, 2]);
    expect(faults(await commit('drivers', file, { dateOrder: 'dmy' }))).toEqual(['3 licenceExpiry']);
    expect(await stored('drivers')).toMatchObject([{ licenceNo: '001230', licenceExpiry: '2027-04-03' }]);

    const settled = file.replace('31/02', '12/31');
    expect(faults(await preview('drivers', settled, { dateOrder: 'dmy' }))).toEqual(['3 licenceExpiry']);
    expect((await preview('drivers', `${settled}Cy Orr,78,31/12/2027,Acme Haulage`)).questions).toHaveLength(
      1,
    );
    expect((await commit('drivers', settled)).questions).toEqual([]);
    expect((await stored('drivers'))[0].licenceExpiry).toBe('2027-03-04');
  });

  it('a preview writes nothing, blanks keep values, and a second import changes nothing', async () => {
    await addVehicle('CHANGED-1', { capacityLitres: 9000, fleetNumber: 'F1' });
    await addVehicle('SAME-1', { capacityLitres: 5000 });
    const file =
      'Plate,Type,Carrier,Capacity,Fleet no\nNEW-1,Rigid,Nord Fret,,\nCHANGED-1,,,12000,\nSAME-1,tanker,ACME  haulage.,n/a,\n,tanker,Ghost,100,\n';
    const before = await stored('vehicles');
    const planned = await preview('vehicles', file);
    expect(tally(planned)).toEqual([1, 1, 1, 1]);
    expect(planned).toMatchObject({
      problems: [{ row: 5, field: 'plate', message: 'Required' }],
      newCarriers: { names: ['Nord Fret'] },
    });
    expect(planned.changes).toEqual([
      {
        row: 3,
        name: 'CHANGED-1',
        outcome: 'updated',
        values: [{ field: 'capacityLitres', from: '9,000', to: '12,000' }],
      },
      {
        row: 2,
        name: 'NEW-1',
        outcome: 'created',
        values: [
          { field: 'type', from: '', to: 'Rigid' },
          { field: 'carrierId', from: '', to: 'Nord Fret' },
        ],
      },
    ]);
    expect(await stored('vehicles')).toEqual(before);

    await commit('vehicles', file, { previewId: planned.previewId, defaults: { type: 'trailer' } });
    const after = await stored('vehicles');
    expect(after[0]).toMatchObject({ capacityLitres: 12000, fleetNumber: 'F1', type: 'tanker', revision: 2 });
    expect(tally(await commit('vehicles', file))).toEqual([0, 0, 3, 1]);
    expect(await stored('vehicles')).toEqual(after);
    expect((await stored('carriers')).map(({ name }) => name)).toEqual(['Acme Haulage', 'Nord Fret']);
  });

  it('another spelling of a plate is the same vehicle, even from two managers at once', async () => {
    await addVehicle('AB-123-CD');
    const file = 'Plate,Carrier,Type\nab 123 cd,,\nZZ-9,Nord Fret,rigid\nzz9,,\n';
    const outcomes = await Promise.all([commit('vehicles', file), commit('vehicles', file, {}, org.admin)]);
    expect(outcomes.map(tally).sort()).toEqual([
      [0, 0, 2, 1],
      [1, 0, 1, 1],
    ]);
    expect((await stored('vehicles')).map(({ plate }) => plate)).toEqual(['AB-123-CD', 'ZZ-9']);
    expect(await stored('carriers')).toHaveLength(2);
  });
});

describe('vehicles', () => {
  it('reads French headings, units, pairings and document dates', async () => {
    const type = await api.documentTypes.create({
      body: { name: { en: 'Tank test', fr: 'Épreuve citerne' }, appliesTo: ['tanker'] },
    });
    const driver = await addDriver('Jean Dupont', 'P1');
    await addVehicle('CI-1', { documents: [{ typeId: type.id, expiresOn: '2026-01-01', reference: 'R7' }] });
    const outcome = await commit(
      'vehicles',
      [
        'Parc au 6 janvier',
        "N° d'immatriculation;Genre;Transporteur;Capacité (m³);PTAC;Nb essieux;Remorque;Chauffeur;Date de validité épreuve citerne",
        'TR-1;Tracteur routier;Acme Haulage;;19 t;2,0;sr 1;DUPONT Jean;',
        'SR-1;Semi-remorque;Acme Haulage;32,5;38 000;3;XX-0;;',
        'CI-1;;;;;;;;31 mars 2027',
        'Total;;;32,5;;5;;;',
      ].join('\n'),
    );
    expect(faults(outcome)).toEqual(['6']);
    expect(outcome.warnings).toMatchObject([{ row: 4, field: 'usualTrailerId' }]);
    const [tanker, trailer, tractor] = await stored('vehicles');
    expect(tanker.documents).toMatchObject([{ expiresOn: '2027-03-31', reference: 'R7' }]);
    expect(trailer).toMatchObject({ type: 'trailer', capacityLitres: 32500, permittedMassKg: 38000 });
    expect(tractor).toMatchObject({
      permittedMassKg: 19000,
      axles: 2,
      usualTrailerId: trailer.id,
      usualDriverId: driver.id,
    });
  });

  it('applies an answer about dates only to columns that do not show their own order', async () => {
    for (const en of ['Insurance', 'Permit'])
      await api.documentTypes.create({ body: { name: { en }, appliesTo: ['tanker'] } });
    await commit('vehicles', 'Plate,Insurance,Permit\nA-1,03/04/2027,03/04/2027\nA-2,,12/31/2027\n', {
      ...tankers(),
      answers: { dateOrder: 'dmy' },
    });
    expect((await stored('vehicles'))[0].documents.map(({ expiresOn }) => expiresOn)).toEqual([
      '2027-04-03',
      '2027-03-04',
    ]);
  });

  it('asks about a doubtful mark, unit or word, and uses the answers', async () => {
    const file = 'Plate;Type;Capacity;GVW\nA-1;Truck;32,000;44\n';
    const asked = await preview('vehicles', file, tankers());
    expect(asked.questions.map(({ id }) => id)).toEqual([
      'word:type:TRUCK',
      'decimalMark:capacityLitres',
      'unit:permittedMassKg',
    ]);
    expect(tally(asked)).toEqual([0, 0, 0, 1]);
    await commit('vehicles', file, {
      ...tankers(),
      answers: {
        'word:type:TRUCK': 'rigid',
        'decimalMark:capacityLitres': 'point',
        'unit:permittedMassKg': 'tonne',
      },
    });
    expect(await stored('vehicles')).toMatchObject([
      { type: 'rigid', capacityLitres: 32000, permittedMassKg: 44000 },
    ]);
    expect((await preview('vehicles', `${file}A-2;rigid;1,200.5;7500\n`, tankers())).questions).toHaveLength(
      1,
    );
  });

  it('rejects rows with their reasons, as a file that can be fixed and sent again', async () => {
    const file =
      'EquipID,License#,Capacity\n1,+31A,900\n2,NONE,\n3,31a,\n4,B-1,#REF!\n5,B-2,32000,5\n6,1.2E+11,\n7,B-3,-1\nEquipID,License#,Capacity\n';
    expect(faults(await commit('vehicles', file, tankers()))).toEqual([
      '3 plate',
      '4 plate',
      '5 capacityLitres',
      '6',
      '7 plate',
      '8 capacityLitres',
      '9',
    ]);
    const rejected = Buffer.from(
      (await api.imports.rejected(request('vehicles', file, tankers()))).bytes,
    ).toString();
    expect(rejected).toContain('4,Plate: Already given in row 2.,3,31a');
    expect(tally(await commit('vehicles', rejected.replace(',3,31a', ',3,32a'), tankers()))[0]).toBe(1);
  });

  it('asks which column is the plate, and refuses options that do not fit', async () => {
    const file = 'EquipID\tMake\tCode\n1\tVolvo\tK-1\n';
    const outcome = await commit('vehicles', file, tankers());
    expect([outcome.mapping, faults(outcome), tally(outcome)]).toEqual([
      { fleetNumber: 'EquipID' },
      ['1 plate'],
      [0, 0, 0, 1],
    ]);
    expect(
      (await commit('vehicles', file, { ...tankers(), mapping: { plate: 'code', fleetNumber: '' } })).mapping,
    ).toEqual({ plate: 'Code' });
    const foreign = await (
      await server.createOrg()
    ).manager.api.carriers.create({ body: { name: 'Theirs' } });
    const wrong = [
      { mapping: { plate: 'Nope' } },
      { mapping: { colour: 'Make' } },
      { defaults: { type: 'boat' } },
      { defaults: { plate: 'A-1' } },
      { defaults: { carrierId: foreign.id } },
    ];
    for (const options of wrong) expect((await errorOf(preview('vehicles', file, options))).status).toBe(422);
    expect(
      (await org.manager.send(routes.imports.run, { ...request('vehicles', file), fields: { options: '{' } }))
        .status,
    ).toBe(400);
    expect((await errorOf(preview('vehicles', file, {}, org.inspector))).status).toBe(403);
  });

  it('refuses a commit once a record has changed since its preview', async () => {
    const { id } = await addVehicle('A-1');
    const file = 'Plate,Axles\nA-1,3\n';
    const { previewId } = await preview('vehicles', file);
    await org.admin.api.vehicles.update({ params: { id }, body: { axles: 4 } });
    expect((await errorOf(commit('vehicles', file, { previewId }))).code).toBe('importOutdated');
    expect((await stored('vehicles'))[0].axles).toBe(4);
  });

  it('writes all accepted rows or none', async () => {
    const file = `Plate,Carrier,Type\n${Array.from({ length: 2100 }, (_, index) => `ALL-${index},Nord Fret,rigid`).join('\n')}`;
    await server.ctx.db.execute(
      sql`alter table vehicles add constraint fails_late check (plate <> 'ALL-2099')`,
    );
    await errorOf(commit('vehicles', file));
    await server.ctx.db.execute(sql`alter table vehicles drop constraint fails_late`);
    expect([await stored('vehicles'), await stored('carriers')]).toEqual([[], [carrier]]);

    expect(tally(await commit('vehicles', file))).toEqual([2100, 0, 0, 0]);
    expect(tally(await preview('vehicles', file))).toEqual([0, 0, 2100, 0]);
  });
});

it('reports progress under the sender’s id while the work lasts', async () => {
  const id = randomUUID();
  const read = () => server.api.imports.progress({ params: { id } });
  const during = await takeTurn(server.ctx, id, (progress) => {
    progress.fraction = 0.5;
    return read();
  });
  expect([during, await read()]).toEqual([
    { stage: 'reading', fraction: 0.5 },
    { stage: null, fraction: 0 },
  ]);
  const stranger = () => server.api.imports.progress({ params: { id: randomUUID() } });
  expect(await takeTurn(server.ctx, id, stranger)).toEqual({ stage: null, fraction: 0 });
  const guessable = { progressId: '00000000-0000-0000-0000-000000000001' };
  expect((await errorOf(preview('products', 'Name\nA\n', guessable))).fields).toHaveProperty('progressId');
});

it('matches drivers by licence or name, and never gives a licence to someone else', async () => {
  for (const [name, licence] of [
    ['Ann Lee', 'L-1'],
    ['Bo Ray', 'L-2'],
    ['Cy Orr', 'L-3'],
    ['Di Fox', 'L-4'],
  ])
    await addDriver(name, licence);
  const file =
    'Nom,Prénom,N° permis,Validité permis\nLeigh,Ann,l 1,\nKhan,Sam,L-2,\nOrr,Cy,,2031-05-06\nFox,Di,L-9,2031-05-06\n';
  const outcome = await commit('drivers', file, { defaults: { carrierId: 'Acme Haulage' } });
  expect([tally(outcome), faults(outcome)]).toEqual([[1, 2, 0, 1], ['3 licenceNo']]);
  expect(outcome.warnings).toMatchObject([{ row: 5, field: 'fullName' }]);
  expect((await stored('drivers')).slice(0, 3)).toMatchObject([
    { fullName: 'Ann Leigh', licenceNo: 'L-1' },
    { fullName: 'Bo Ray' },
    { licenceExpiry: '2031-05-06' },
  ]);
});

describe('depots', () => {
  it('never merges different sites that share a name', async () => {
    const file =
      'Name;Longitude;Latitude\nBRAND;-2,519194;42,842917\nBrand;-2,519100;42,843000\nbrand;-2,519194;42,842917\nGrid;768049,88;6280920,57\nHalf;;42\n';
    const separate = { answers: { sameName: 'separate' } };
    expect(faults(await commit('depots', file))).toEqual(['3 name', '4 name', '5 lat', '5 lng', '6 lng']);
    expect(await stored('depots')).toMatchObject([
      { name: 'BRAND', lat: 42.842917, lng: -2.519194, branchId: org.branchId },
    ]);
    expect(tally(await commit('depots', file, separate))).toEqual([1, 0, 1, 3]);
    expect(tally(await commit('depots', file))).toEqual([0, 0, 2, 3]);
  });

  it('corrects a near position, asks about a far one, and keeps to the manager’s branches', async () => {
    const other = await org.admin.api.branches.create({ body: { name: 'South' } });
    await org.admin.api.depots.create({ body: { name: 'Quay', branchId: other.id, lat: 1, lng: 1 } });
    expect(tally(await commit('depots', 'Name,Position\nQuay,"48.85, 2.35"\n'))).toEqual([1, 0, 0, 0]);
    expect(tally(await commit('depots', 'Name,Lat,Lon\nQuay,48.8501,2.35\n'))).toEqual([0, 1, 0, 0]);
    expect((await commit('depots', 'Name,Lat,Lon\nQuay,45,2\n')).questions).toMatchObject([{ id: 'moved' }]);
    expect(
      tally(await commit('depots', 'Name,Lat,Lon\nQuay,45,2\n', { answers: { moved: 'moved' } })),
    ).toEqual([0, 1, 0, 0]);
    expect(faults(await commit('depots', 'Name,Branch\nYard,South\n'))).toEqual(['2 branchId']);
    expect(
      (await errorOf(commit('depots', 'Name\nYard\n', { defaults: { branchId: other.id } }))).status,
    ).toBe(422);
    expect(
      Buffer.from(
        (await api.imports.export({ params: { kind: 'depots' }, query: { format: 'csv' } })).bytes,
      ).toString(),
    ).not.toContain('South');
  });
});

it('reads every export and template back unchanged, in every format and language', async () => {
  const type = await api.documentTypes.create({
    body: { name: { en: 'Insurance', ar: 'التأمين' }, appliesTo: ['tanker', 'driver', 'carrier'] },
  });
  const documents = [{ typeId: type.id, expiresOn: '2027-04-03', reference: 'R1' }];
  await api.carriers.create({
    body: {
      name: '=SUM(A1);@x',
      phone: '+33 1 23',
      alertEmails: ['b@x.example', 'a@x.example'],
      ownFleet: true,
      documents,
      active: false,
    },
  });
  await api.carriers.create({ body: { name: 'acme haulage', phone: '0012' } });
  const driver = await addDriver('Ann\u00a0Lée', '001230');
  await addDriver('Ann Lée', '001231');
  const trailer = await addVehicle('+31603D', { capacityLitres: 1.234, documents, archived: true });
  await addVehicle('NONE', {
    permittedMassKg: 44,
    usualTrailerId: trailer.id,
    usualDriverId: driver.id,
    blockedReason: '- brakes\n- "lights"',
  });
  for (const lat of [58.838347933537698, 58.8384])
    await api.depots.create({ body: { name: 'Quay', branchId: org.branchId, lat, lng: -3.121 } });
  await api.depots.create({ body: { name: 'Yard', branchId: org.branchId } });
  for (const hazardClass of ['none', '6.1'])
    await api.products.create({ body: { name: `-${hazardClass}`, unNumber: 'UN 81', hazardClass } });

  for (const language of ['en', 'fr', 'ar']) {
    const { imports } = (await org.addUser('manager', { language })).api;
    for (const kind of MASTER_KINDS) {
      for (const format of TABLE_FORMATS) {
        const call = { params: { kind }, query: { format } };
        const outcome = await preview(kind, (await imports.export(call)).bytes);
        const { counts, problems, warnings, columns, mapping } = outcome;
        expect({ kind, counts, problems, warnings }).toMatchObject({
          kind,
          counts: { created: 0, updated: 0, rejected: 0 },
          problems: [],
          warnings: [],
        });
        expect(counts.unchanged).toBeGreaterThan(1);
        expect(Object.values(mapping).sort()).toEqual(columns.toSorted());
        expect((await preview(kind, (await imports.template(call)).bytes)).columns).toEqual(columns);
      }
    }
  }

  const copy = await server.createOrg();
  await commit(
    'vehicles',
    (await api.imports.export({ params: { kind: 'vehicles' }, query: { format: 'csv' } })).bytes,
    {},
    copy.manager,
  );
  expect((await copy.manager.api.vehicles.list({ query: { archived: true } })).items).toMatchObject([
    { plate: '+31603D', capacityLitres: 1.234 },
  ]);
});

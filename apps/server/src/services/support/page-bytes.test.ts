import { beforeAll, expect, test } from 'vitest';
import { setUpGate, sharedTestServer } from '../../testing';
import { answersTo, prose, publishRepeated, upTo } from '../../testing/large-inputs';

/** A label or a sheet's body of this many thousand characters. */
const textOf = (thousands: number) =>
  Object.fromEntries(upTo(thousands).map((n) => [`en-x${n}`, prose(n, 1000)]));

let org, api, gates;
beforeAll(async () => {
  org = await (await sharedTestServer()).createOrg();
  api = org.manager.api;
  const template = await publishRepeated(org, 1, () => ({ label: textOf(1500) }));
  gates = [];
  for (const n of upTo(3)) {
    await api.sheets.create({ body: { title: { en: `${n}` }, body: textOf(1500) } });
    if (n > 1) await publishRepeated(org, 1, () => ({ label: textOf(1500) }));
    const gate = await setUpGate(org, { plate: `AB-${n}` });
    await gate.submit({ ...template, answers: answersTo(1, 2, () => ({ value: 'nok', comment: 'Worn' })) });
    gates.push(gate);
  }
});

async function pagesOf(read, nextOf) {
  const pages = [await read(undefined)];
  while (nextOf(pages.at(-1))) pages.push(await read(nextOf(pages.at(-1))));
  return pages;
}
const megabytes = (value) => JSON.stringify(value).length / 2 ** 20;
const idsIn = (pages, field) => pages.flatMap((page) => page[field].map(({ id }) => id));
const syncCursor = ({ hasMore, cursor }) => hasMore && cursor;

test.each([
  ['templates', 6],
  ['sheets', 3],
  ['actions', 6],
])('a page of large %s ends at 4 MB, and the pages hold each once', async (kind, total) => {
  const pages = await pagesOf(
    (cursor) => api[kind].list({ query: { cursor } }),
    ({ nextCursor }) => nextCursor,
  );
  expect(Math.max(...pages.map(megabytes))).toBeLessThan(4.1);
  expect([idsIn(pages, 'items').length, new Set(idsIn(pages, 'items')).size]).toEqual([total, total]);
});

test('a sync page holds 4 MB of sheets or of templates, and the pages hold each once', async () => {
  const pages = await pagesOf(
    (since) => api.sync.master({ query: { branchId: org.branchId, since } }),
    syncCursor,
  );
  expect(
    Math.max(...pages.flatMap(({ sheets, templates }) => [sheets, templates].map(megabytes))),
  ).toBeLessThan(4.1);
  expect(['sheets', 'templates', 'vehicles'].map((kind) => idsIn(pages, kind).length)).toEqual([3, 6, 3]);
});

test('a page of history ends with the vehicle that fills it, and no defect is left out', async () => {
  const pages = await pagesOf((since) => api.sync.history({ query: { since } }), syncCursor);
  expect(pages.length).toBeGreaterThan(1);
  expect(idsIn(pages, 'items')).toEqual(gates.map(({ vehicle }) => vehicle.id).sort());
  for (const { openDefects } of pages.flatMap(({ items }) => items))
    expect(openDefects).toMatchObject(Array(2).fill({ comment: 'Worn', label: { 'en-x1': prose(1, 1000) } }));
});

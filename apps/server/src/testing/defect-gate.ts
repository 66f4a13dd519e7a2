import { randomUUID } from 'node:crypto';
import { setUpGate, type FillOptions } from './test-gate';
import type { TestOrganisation } from './test-organisation';

/** The test gate, with a trailer and a second checklist. That one asks only about the horn. */
export async function setUpDefectGate(org: TestOrganisation) {
  const gate = await setUpGate(org);
  const { api } = org.admin;
  const addUnit = (plate: string, type: 'trailer' | 'rigid' = 'trailer') =>
    api.vehicles.create({ body: { carrierId: gate.carrier.id, plate, type } });

  async function checklist(...points: object[]) {
    const sections = [{ id: 'all', title: { en: 'All' }, points: points as never }];
    const draft = await api.templates.create({ body: { name: randomUUID(), sections } });
    const { id, version } = await api.templates.publish({ params: { id: draft.id } });
    return { templateId: id, templateVersion: version };
  }
  const hornOnly = {
    ...(await checklist({ id: 'horn', label: { en: 'Horn' }, type: 'okNokNa' })),
    answers: [{ pointId: 'horn', value: 'ok' }],
  } satisfies FillOptions;

  const start = Date.now() - 86_400_000;
  const timeOf = (minute: number) => new Date(start + minute * 60_000).toISOString();
  return {
    ...gate,
    addUnit,
    checklist,
    hornOnly,
    timeOf,
    /** Sends an inspection that was made that many minutes into the last 24 hours. */
    at: (minute: number, options: FillOptions = {}) =>
      gate.submit({ startedAt: timeOf(minute), submittedAt: timeOf(minute), ...options }),
    voidReport: (id: string) => api.reports.void({ params: { id }, body: { reason: 'Wrong truck' } }),
    openDefects: async () =>
      (await org.inspector.api.sync.defects({ query: { branchId: org.branchId } })).items.flatMap(
        ({ defects }) => defects,
      ),
  };
}

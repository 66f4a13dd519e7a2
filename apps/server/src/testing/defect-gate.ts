import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Db } from '../database/connection';
import { inspections } from '../models/inspections.table';
import { redoDefects } from '../services/defects/redo-defects';
import { setUpGate, type FillOptions } from './test-gate';
import type { TestOrganisation } from './test-organisation';

/** The test gate, with a trailer and a second checklist. That one has only the horn, and tyres if asked for as a lesser point. */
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
    openDefects: async () =>
      (await org.inspector.api.sync.defects({ query: { branchId: org.branchId } })).items.flatMap(
        ({ defects }) => defects,
      ),
  };
}

export const voidInDatabase = (db: Db, id: string) =>
  db.transaction(async (tx) => {
    await tx.update(inspections).set({ voidedAt: new Date() }).where(eq(inspections.id, id));
    await redoDefects(tx, id);
  });

import { randomUUID } from 'node:crypto';
import { writeXlsx } from 'hucre/xlsx';
import type { TestOrganisation } from './test-organisation';
import { type Filled, sha256, type TestGate } from './test-gate';

type Org = Pick<TestOrganisation, 'manager'>;

export const upTo = (length: number) => Array.from({ length }, (_, index) => index + 1);

/** Words that begin with `start`, to exactly this length. */
export const prose = (start: string | number, length: number) =>
  `${start} `.padEnd(length, 'worn tyre on the left side ');

/** Publishes one section that is repeated by hand, with the points p1, p2 and so on. */
export async function publishRepeated({ manager }: Org, pointCount: number, fieldsOf = (_n: number) => ({})) {
  const points = upTo(pointCount).map((n) => ({
    id: `p${n}`,
    label: { en: `Point ${n}` },
    type: 'okNokNa' as const,
    ...fieldsOf(n),
  }));
  const sections = [{ id: 'all', title: { en: 'All' }, repeat: { kind: 'manual' as const }, points }];
  const { id } = await manager.api.templates.create({ body: { name: randomUUID(), sections } });
  const { version } = await manager.api.templates.publish({ params: { id } });
  return { templateId: id, templateVersion: version };
}

export const answersTo = (pointCount: number, repeats: number, fieldsOf = (_key: string) => ({})) =>
  upTo(repeats).flatMap((instance) =>
    upTo(pointCount).map((n) => ({
      pointId: `p${n}`,
      instance: String(instance),
      value: 'ok',
      ...fieldsOf(`${n}.${instance}`),
    })),
  );

/** An inspection whose tyres have these photos. */
export function withPhotos(gate: TestGate, photos: Buffer[]): Filled {
  const { body, files } = gate.fill();
  const added = photos.map((original) => ({ id: randomUUID(), original }));
  const listed = added.map(({ id, original }) => ({ id, kind: 'photo' as const, sha256: sha256(original) }));
  const photoIds = added.map(({ id }) => id);
  const answers = body.answers.map((answer) =>
    answer.pointId === 'tyres' ? { ...answer, photoIds } : answer,
  );
  return {
    body: { ...body, answers, media: [...(body.media ?? []), ...listed] },
    files: [...files, ...added],
  };
}

/** A small file, since a workbook stores each distinct text once. */
export const workbookSharing = (headings: string[], text: string, rowCount: number) =>
  writeXlsx({
    sheets: [{ name: 'Sheet', rows: [headings, ...upTo(rowCount).map((n) => [`AB-${n}`, text])] }],
  });

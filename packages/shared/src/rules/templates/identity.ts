import { dequal } from 'dequal';
import type { TemplateSnapshot } from '../../types/template.types';

const withSortedKeys = (_key: string, value: unknown) =>
  value instanceof Object && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** What a draft and a report keep of a version. */
export const snapshotOf = ({
  id,
  version,
  name,
  sections,
  validMinutes,
  checkIds,
}: TemplateSnapshot): TemplateSnapshot => ({
  id,
  version,
  name,
  sections,
  ...(validMinutes && { validMinutes }),
  ...(checkIds && { checkIds }),
});

/** What tells published versions apart. Their number does not: after a restore, it can be published a second time. */
export const templateIdentity = (template: TemplateSnapshot): string =>
  // Versions that were published before checks had ids were given theirs later.
  JSON.stringify({ ...snapshotOf(template), checkIds: undefined }, withSortedKeys);

/** The same test, without writing either of them out. */
export const isSameVersion = (one: TemplateSnapshot, other: TemplateSnapshot): boolean =>
  one.id === other.id &&
  one.version === other.version &&
  one.name === other.name &&
  (one.validMinutes ?? null) === (other.validMinutes ?? null) &&
  dequal(one.sections, other.sections);

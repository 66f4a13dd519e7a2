import { dequal } from 'dequal';
import type { TemplateSnapshot } from '../../types/template.types';

const withSortedKeys = (_key: string, value: unknown) =>
  value instanceof Object && !Array.isArray(value)
    ? Object.fromEntries(Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)))
    : value;

/** What tells published versions apart. Their number does not: after a restore, it can be published a second time. */
export const templateIdentity = ({ id, version, name, sections }: TemplateSnapshot): string =>
  JSON.stringify({ id, version, name, sections }, withSortedKeys);

/** The same test, without writing either of them out. */
export const isSameVersion = (one: TemplateSnapshot, other: TemplateSnapshot): boolean =>
  one.id === other.id &&
  one.version === other.version &&
  one.name === other.name &&
  dequal(one.sections, other.sections);

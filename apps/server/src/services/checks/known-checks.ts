import { CheckRegister, localize, type Routes, type Section, wordingKey } from '@loadgate/shared';
import { desc, eq } from 'drizzle-orm';
import type { Db } from '../../database/connection';
import { checkedPoints } from '../../models/templates.table';
import type { Caller } from '../access/policy';
import type { QueryOf } from '../support/request-types';
import { readTemplate } from '../templates/read-templates';

const MOST_CHOICES = 100;

export async function loadCheckRegister(
  db: Db,
  { orgId, defaultLanguage }: Pick<Caller, 'orgId' | 'defaultLanguage'>,
) {
  const published = await db
    .select()
    .from(checkedPoints)
    .where(eq(checkedPoints.orgId, orgId))
    .orderBy(checkedPoints.publishedAt, checkedPoints.version, checkedPoints.position);
  return new CheckRegister(defaultLanguage, published);
}

interface Version {
  orgId: string;
  templateId: string;
  version: number;
  publishedAt: Date;
  sections: readonly Section[];
}

/** Gives a version's points their checks, and records them for the versions to come. Returns its `checkIds`. */
export async function recordChecks(tx: Db, register: CheckRegister, { sections, ...version }: Version) {
  const { checkIds, changed } = register.assign(version.templateId, sections);
  if (changed.length > 0)
    await tx
      .insert(checkedPoints)
      .values(changed.map((point, position) => ({ ...version, ...point, position })));
  return checkIds;
}

/** What publishing would make of the template as it stands. Nothing is written. */
export async function listCheckLinks(db: Db, caller: Caller, templateId: string) {
  const { sections } = await readTemplate(db, caller, templateId);
  const register = await loadCheckRegister(db, caller);
  return { items: register.assign(templateId, sections).links };
}

/** The checks that a manager can say a point is, each by its newest wording. */
export async function listChecks(
  db: Db,
  caller: Caller,
  { search }: QueryOf<Routes['templateLibrary']['checks']>,
) {
  const { checkId, label } = checkedPoints;
  const checks = await db
    .selectDistinctOn([checkId], { checkId, label })
    .from(checkedPoints)
    .where(eq(checkedPoints.orgId, caller.orgId))
    .orderBy(checkId, desc(checkedPoints.publishedAt), checkedPoints.position);
  const wanted = wordingKey(search);
  const { compare } = new Intl.Collator(caller.language);
  const items = checks
    .map((check) => ({ ...check, name: localize(check.label, [caller.language, caller.defaultLanguage]) }))
    .filter(({ name }) => wordingKey(name).includes(wanted))
    .sort((a, b) => compare(a.name, b.name));
  return { items: items.slice(0, MOST_CHOICES) };
}

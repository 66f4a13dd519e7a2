import { localize, nameKey, type LocalizedText, type Routes } from '@loadgate/shared';
import { and, desc, eq, inArray, sql } from 'drizzle-orm';
import { isEqual } from 'es-toolkit';
import { LRUCache } from 'lru-cache';
import { perServer, type Resources } from '../../context';
import type { Db } from '../../database/connection';
import { type ReportValueKind, reportValues } from '../../models/inspections.table';
import { insertFromJson } from '../../database/json-rows';
import { prepared } from '../../database/prepared';
import { type Caller, type Owned, visibleTo } from '../access/policy';
import type { QueryOf } from '../support/request-types';

export type ReportValue = Owned & { kind: ReportValueKind; value: string; label: LocalizedText };

const MOST_CHOICES = 100;

export function reportValue(
  { orgId, branchId, carrierId }: Owned,
  kind: ReportValueKind,
  value: string,
  label: string | LocalizedText,
): ReportValue {
  return {
    orgId,
    branchId,
    carrierId,
    kind,
    value,
    label: typeof label === 'string' ? { und: label } : label,
  };
}

export const NIL_ID = '00000000-0000-0000-0000-000000000000';

/** For what is searched but never listed as a filter's choices: one row serves the organisation, however many branches see it. */
export const organisationValue = (orgId: string, kind: ReportValueKind, value: string) =>
  reportValue({ orgId, branchId: NIL_ID, carrierId: NIL_ID }, kind, value, value);

export const plateValue = (orgId: string, key: string) => organisationValue(orgId, 'plate', key);

const keyOf = ({ orgId, kind, value, branchId, carrierId }: ReportValue) =>
  `${orgId} ${kind} ${branchId} ${carrierId} ${value}`;

// Nearly every inspection cites values that are already there, and then none is written.
const savedLabels = perServer(() => new LRUCache<string, LocalizedText>({ max: 50_000 }));

const upsert = prepared<never, { values: string }>(
  'save_report_values',
  sql`${insertFromJson(reportValues, 'values')} order by sent."orgId", sent.kind, sent.value, sent."branchId", sent."carrierId"
      on conflict (org_id, kind, value, branch_id, carrier_id) do update
      set label = excluded.label, labelled_at = now()
      where report_values.label <> excluded.label`,
);

/** Of a value that is given twice, the last label counts. */
const distinct = (values: ReportValue[]) => [
  ...new Map(values.map((value) => [keyOf(value), value])).values(),
];

export async function writeReportValues(tx: Db, values: ReportValue[]) {
  if (values.length > 0) await upsert(tx, { values: JSON.stringify(distinct(values)) });
}

/** Those that this server has not yet saved with the same label. */
export function unsavedReportValues(ctx: Resources, values: ReportValue[]): ReportValue[] {
  const saved = savedLabels(ctx);
  const byKey = new Map(values.map((value) => [keyOf(value), value]));
  return [...byKey].flatMap(([key, value]) => (isEqual(saved.get(key), value.label) ? [] : value));
}

/** Call only once the transaction that saved them has committed. */
export function rememberReportValues(ctx: Resources, values: ReportValue[]) {
  for (const value of values) savedLabels(ctx).set(keyOf(value), value.label);
}

const valuesVisibleTo = (caller: Caller, kind: ReportValueKind) =>
  and(visibleTo(caller, reportValues), eq(reportValues.kind, kind));

/** The newest label of each of these values, or of all. */
export async function labelsOf(
  db: Db,
  caller: Caller,
  kind: ReportValueKind,
  values?: string[],
): Promise<Map<string, LocalizedText>> {
  const rows = await db
    .selectDistinctOn([reportValues.value], { value: reportValues.value, label: reportValues.label })
    .from(reportValues)
    .where(and(valuesVisibleTo(caller, kind), values && inArray(reportValues.value, values)))
    .orderBy(reportValues.value, desc(reportValues.labelledAt));
  return new Map(rows.map(({ value, label }) => [value, label]));
}

export async function listChoices(
  db: Db,
  caller: Caller,
  { filter, search }: QueryOf<Routes['reports']['choices']>,
) {
  const wanted = nameKey(search);
  const { compare } = new Intl.Collator(caller.language);
  const items = [...(await labelsOf(db, caller, filter))]
    .map(([id, label]) => ({ id, name: localize(label, [caller.language, caller.defaultLanguage]) }))
    .filter(({ name }) => nameKey(name).includes(wanted))
    .sort((a, b) => compare(a.name, b.name));
  return { items: items.slice(0, MOST_CHOICES) };
}

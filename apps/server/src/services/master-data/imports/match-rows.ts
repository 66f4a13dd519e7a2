import {
  type AnyFields,
  type Depot,
  isPlaceholder,
  type MasterKind,
  metresBetween,
  namesNothing,
  positionOf,
  recordName,
  type RecordOf,
} from '@loadgate/shared';
import { type Directory, groupBy, keyOfCode, keyOfName } from './directory';
import { type Fault, type Interview, quoted, type RowValues } from './import-field';
import { differences, isEmpty, keyOfPerson, wordsOfName } from './merge-values';
import type { RowFault } from './read-rows';
import { rounded } from './values/numbers';

export type StoredRecord = RecordOf[MasterKind];

/** With neither a record nor a fault, the row is a new record. */
interface Match {
  record?: StoredRecord;
  /** The row fits other records too, so it must not change this one. */
  isOneOfSeveral?: boolean;
  fault?: RowFault;
  warning?: RowFault;
}
type Matcher = (values: RowValues, row: number) => Match;

/** Two surveys of one site differ by less than this. */
const SAME_SITE_METRES = 250;
/** How many namesakes a row is compared with, which keeps the work in step with the rows. */
const MOST_COMPARED = 50;

/** Lets each record, stored or new, be claimed by one row only. A row claims even if it is then rejected. */
function keyedMatcher(directory: Directory, { t }: Interview, field: string) {
  const claims = new Map<string, number>();
  const refuse = (message: Fault): Match => ({ fault: { field, message } });
  const repeated = (row: number) => refuse(() => t('imports.problem.repeated', { row }));

  return (key: string, candidates: StoredRecord[], values: RowValues, row: number): Match => {
    // Of stored duplicates, a row can only mean one that it agrees with, as an export's rows do.
    const record =
      candidates.length < 2
        ? candidates[0]
        : candidates
            .slice(0, MOST_COMPARED)
            .find((each) => !claims.has(each.id) && isEmpty(differences(directory.kind, each, values)));
    if (candidates.length > 1 && !record) return refuse(() => t('imports.problem.severalRecords'));
    const claimed = claims.get(record?.id ?? key);
    if (claimed) return repeated(claimed);
    claims.set(record?.id ?? key, row);
    return { record, isOneOfSeveral: candidates.length > 1 };
  };
}

async function byField(
  directory: Directory,
  interview: Interview,
  field: 'plate' | 'name',
  keyOf: (text: string) => string,
): Promise<Matcher> {
  const stored = await groupBy<StoredRecord>(directory[directory.kind].values(), (record) =>
    keyOf(recordName(directory.kind, record)),
  );
  const match = keyedMatcher(directory, interview, field);
  const meansNone = field === 'plate' ? isPlaceholder : namesNothing;
  return (values, row) => {
    const key = keyOf(values[field] ?? '');
    const alike = stored.get(key) ?? [];
    // An export lists each duplicate under its own spelling, so that one is compared first.
    const isSpeltAlike = (record: StoredRecord) =>
      Number(recordName(directory.kind, record) === values[field]);
    const candidates = alike.slice(0, MOST_COMPARED).sort((a, b) => isSpeltAlike(b) - isSpeltAlike(a));
    return !key || (candidates.length === 0 && meansNone(values[field] ?? ''))
      ? {}
      : match(key, candidates, values, row);
  };
}

/** By licence number or, in a row without one, by name. */
async function driverMatcher(directory: Directory, interview: Interview): Promise<Matcher> {
  const { t } = interview;
  const byLicence = await groupBy(directory.drivers.values(), ({ licenceNo }) => keyOfCode(licenceNo));
  const byName = await groupBy(directory.drivers.values(), ({ fullName }) => keyOfPerson(fullName));
  const match = keyedMatcher(directory, interview, 'licenceNo');

  return (values, row) => {
    const { licenceNo = '', fullName } = values;
    const namesakes = byName.get(keyOfPerson(fullName ?? '')) ?? [];
    if (isPlaceholder(licenceNo)) {
      if (namesakes.length > 0) delete values.licenceNo;
      return namesakes.length > 0 ? match('', namesakes, values, row) : {};
    }
    const key = keyOfCode(licenceNo);
    const found = match(key, byLicence.get(key) ?? [], values, row);
    const holder = found.record && recordName('drivers', found.record);
    // A corrected name keeps a word of the old one. A name that keeps none is someone else's.
    if (holder && fullName && !wordsOfName(holder).some((word) => wordsOfName(fullName).includes(word))) {
      return {
        fault: { field: 'licenceNo', message: () => t('imports.problem.licenceHeld', { name: holder }) },
      };
    }
    const [namesake] = namesakes;
    if (found.record || found.fault || !namesake) return found;
    return {
      warning: {
        field: 'fullName',
        message: () => t('imports.warning.namesake', { licence: namesake.licenceNo }),
      },
    };
  };
}

const positionIn = ({ lat = null, lng = null }: AnyFields) => positionOf({ lat, lng });
const siteKey = (name: string, { lat, lng }: AnyFields) =>
  `${name}|${rounded(lat ?? NaN)}|${rounded(lng ?? NaN)}`;

/** By name within a branch. A namesake somewhere else is another site, unless the user says that it has moved. */
async function depotMatcher(
  directory: Directory,
  interview: Interview,
  defaults: RowValues,
): Promise<Matcher> {
  const { t } = interview;
  const byName = await groupBy(directory.depots.values(), ({ name }) => keyOfName(name));
  const bySite = await groupBy(directory.depots.values(), (depot) => siteKey(keyOfName(depot.name), depot));
  const match = keyedMatcher(directory, interview, 'name');
  const firstRows = new Map<string, number>();
  const siteRows = new Map<string, number>();
  const taken = new Set<string>();
  const choices = (['separate', 'moved'] as const).map((value) => ({
    value,
    label: t(`imports.question.${value}`),
  }));

  function claim(key: string, candidates: Depot[], values: RowValues, row: number) {
    const found = match(key, candidates, values, row);
    if (found.record) taken.add(found.record.id);
    return found;
  }

  return (values, row) => {
    const { name = '', branchId = defaults.branchId } = values;
    if (!name) return {};
    const key = keyOfName(name);
    const inBranch = (depots: Depot[] = []) =>
      depots.slice(0, 20 * MOST_COMPARED).filter((depot) => !branchId || depot.branchId === branchId);
    const ownKey = `${branchId}|${key}`;
    const site = siteKey(ownKey, values);
    const firstRow = firstRows.get(ownKey);
    const sameSiteRow = siteRows.get(site);
    firstRows.set(ownKey, firstRow ?? row);
    siteRows.set(site, sameSiteRow ?? row);

    const exact = inBranch(bySite.get(siteKey(key, values)));
    if (exact.length > 0) return claim(site, exact, values, row);
    const position = positionIn(values);
    const earlierRow = position ? sameSiteRow : firstRow;
    if (earlierRow)
      return { fault: { field: 'name', message: () => t('imports.problem.repeated', { row: earlierRow }) } };
    const namesakes = inBranch(byName.get(key));
    if (!position || (namesakes.length === 0 && !firstRow)) return claim(site, namesakes, values, row);

    // Among several sites of one name, nearness proves nothing: two may face each other across a road.
    const only = namesakes.length === 1 && !firstRow ? namesakes.filter(({ id }) => !taken.has(id)) : [];
    const known = only[0] && positionOf(only[0]);
    if (only[0] && (!known || metresBetween(known, position) <= SAME_SITE_METRES))
      return claim(site, only, values, row);

    const question = only[0] ? 'moved' : 'sameName';
    const answer = interview.ask(question, only[0] ? choices : choices.slice(0, 1), () =>
      t(`imports.question.${question}Site`, { name: quoted(name) }),
    );
    if (answer) return claim(site, answer === 'moved' ? only : [], values, row);
    return {
      fault: { field: 'name', message: () => t('imports.problem.otherSite', { name: quoted(name) }) },
    };
  };
}

/** Finds the stored record that each row, taken in order, is about. */
export function createMatcher(
  directory: Directory,
  interview: Interview,
  defaults: RowValues,
): Promise<Matcher> {
  if (directory.kind === 'vehicles') return byField(directory, interview, 'plate', keyOfCode);
  if (directory.kind === 'drivers') return driverMatcher(directory, interview);
  if (directory.kind === 'depots') return depotMatcher(directory, interview, defaults);
  return byField(directory, interview, 'name', keyOfName);
}

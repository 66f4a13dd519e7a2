import { expect, test } from 'vitest';
import { defaultsOf, fieldsOf, RECORD_LINKS } from '../rules/records';
import { MASTER_FIELDS } from './master-fields';
import { RECORD_FIELDS, RECORD_KINDS } from './record.types';

test('descriptors are plain data, which could be stored as JSON', () => {
  expect(JSON.parse(JSON.stringify(MASTER_FIELDS))).toStrictEqual(MASTER_FIELDS);
});

test.each(RECORD_KINDS)('the defaults of %s are within their own limits', (kind) => {
  const shape = new Map(Object.entries(RECORD_FIELDS[kind].shape));
  const refused = Object.entries(defaultsOf(kind)).filter(
    ([key, value]) => !shape.get(key)?.safeParse(value).success,
  );
  expect(refused).toEqual([]);
});

test.each(RECORD_KINDS)('the form of %s asks for every required field', (kind) => {
  const builtIn = fieldsOf(kind).filter(({ type }) => type !== 'ownValues');
  expect(builtIn.filter((field) => field.default === undefined && !field.form)).toEqual([]);
});

// Merging and deleting a record follow only one link to its kind.
test('no two link fields lead to the same kind', () => {
  const kinds = RECORD_LINKS.map(({ kind }) => kind);
  expect(kinds).toEqual([...new Set(kinds)]);
});

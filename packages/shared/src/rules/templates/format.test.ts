import { createHash } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { z } from 'zod';
import { samplePoint } from '../../testing';
import { contentWith, editedTemplate, sampleSection } from '../../testing/template-arbitraries';
import { TEMPLATE_FORMAT } from '../../types/template-format';
import { templateContentSchema } from '../../types/template.types';
import { FORMAT_SCHEMAS, formatNeededBy } from './format';

const describeTemplates = () =>
  z.toJSONSchema(templateContentSchema, {
    io: 'input',
    override({ jsonSchema }) {
      if (jsonSchema.properties) jsonSchema.additionalProperties = false;
      // The pattern beside it is the exact rule.
      delete jsonSchema.format;
    },
  });

const withPoint = (settings, section = {}) =>
  contentWith([sampleSection('outside', [{ ...samplePoint('tread'), ...settings }], section)]);

test('the newest format describes exactly what a template may hold', async () => {
  // After a change, raise TEMPLATE_FORMAT: this test then writes the new file, to be added to FORMAT_SCHEMAS.
  await expect(`${JSON.stringify(describeTemplates(), null, 1)}\n`).toMatchFileSnapshot(
    `formats/${TEMPLATE_FORMAT}.json`,
  );
  expect(FORMAT_SCHEMAS).toHaveLength(TEMPLATE_FORMAT);
});

test('a released format never changes', () => {
  const released = ['f52109bc6762'];
  const fingerprint = (schema) =>
    createHash('sha256').update(JSON.stringify(schema)).digest('hex').slice(0, 12);
  expect(FORMAT_SCHEMAS.slice(0, released.length).map(fingerprint)).toEqual(released);
});

test('a template that uses nothing new stays in the first format when it is saved again', () => {
  // A new setting with a default would be written into every template, and take them all from older apps.
  fc.assert(
    fc.property(editedTemplate, (template) => formatNeededBy(templateContentSchema.parse(template)) === 1),
    { seed: 1, numRuns: 50 },
  );
});

test.each([
  ['a type of point', withPoint({ type: 'hologram' })],
  ['a limit', withPoint({ type: 'number', minOnSteeredAxles: 1.6 })],
  ['a wider range', withPoint({ type: 'number', decimals: 60 })],
  ["an option's setting", withPoint({ type: 'choice', options: [{ id: 'a', label: {}, fatal: true }] })],
  ['a kind of condition', withPoint({ condition: { match: 'all', rules: [{ kind: 'moonPhase' }] } })],
  [
    "a condition's setting",
    withPoint({ condition: { match: 'all', rules: [{ kind: 'trailer', present: true, times: 2 }] } }),
  ],
  ['a kind of repeat', withPoint({}, { repeat: { kind: 'sail' } })],
  ['a type of vehicle', { ...withPoint({}), vehicleTypes: ['airship'] }],
])('%s that no format lists is beyond every app', (_what, template) => {
  expect(formatNeededBy(template)).toBe(Infinity);
});

test('a draft that keeps an unreadable limit needs the second format', () => {
  expect(formatNeededBy(withPoint({ type: 'number', unreadable: { max: '7,500' } }))).toBe(2);
});

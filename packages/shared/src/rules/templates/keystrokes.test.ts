import { expect, test } from 'vitest';
import { typedPath } from './keystrokes';

const wet = { id: 'a', label: { en: 'Wet' } };

test.each([
  [{}, { hint: { fr: 'V' } }, 'hint.fr.'],
  [{ hint: { fr: 'V' } }, { hint: {} }, 'hint.fr.'],
  [{ min: null }, { min: 0 }, 'min.'],
  [{ options: [wet] }, { options: [{ ...wet, label: { en: 'We' } }] }, 'options.0.label.en.'],
  [{ options: [wet] }, { options: [{ ...wet, nok: true }] }, undefined],
  [{ nokComments: [{ en: 'Cut' }] }, { nokComments: [] }, undefined],
  [{ critical: false }, { critical: true }, undefined],
  [{ type: 'text' }, { type: 'date' }, undefined],
  [{ min: 1, max: 2 }, { min: 2, max: 3 }, undefined],
])('from %j to %j is a keystroke in %s', (before, after, path) => {
  expect(typedPath(before, after)).toBe(path);
});

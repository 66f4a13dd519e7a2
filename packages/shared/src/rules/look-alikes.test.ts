import confusables from 'unhomoglyph/data.json';
import { expect, test } from 'vitest';
import { unifyLookAlikes } from './look-alikes';
import { plateKey } from './plates';
import { searchKey } from './records';
import { capitals } from './text';

// Scripts that run right to left are left out: Unicode likens alef to I and heh to O, which no plate does.
const SCRIPTS = 'Latin Greek Cyrillic Armenian Coptic Cherokee Thai Lao Hiragana Katakana Han'.split(' ');
const inScript = (script) => {
  const pattern = new RegExp(`\\p{Script=${script}}`, 'u');
  return (letter) => pattern.test(letter);
};

/** As UTS #39 defines it: texts with the same skeleton look alike. */
const skeleton = (text) =>
  [...text.normalize('NFD')]
    .map((character) => confusables[character] ?? character)
    .join('')
    .normalize('NFD');

const characters = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));

function groupsByUnicode() {
  const alike = new Map();
  for (const letter of characters) {
    if (!/[\p{Lu}\p{Lo}]/u.test(letter) || capitals(letter).normalize('NFKC') !== letter) continue;
    // A search drops accents, so a letter with one is never grouped with a letter without.
    const key = `${skeleton(letter)} ${letter.normalize('NFD').length}`;
    alike.set(key, [...(alike.get(key) ?? []), letter]);
  }
  const [scripts, isArabic] = [SCRIPTS.map(inScript), inScript('Arabic')];
  return [...alike.values()]
    .filter((letters) => letters.length > 1)
    .flatMap((letters) => [
      scripts.flatMap((isOfScript) => letters.find(isOfScript) ?? []),
      // A longer skeleton has dots, and says nothing of where they sit: peh and theh share one.
      skeleton(letters[0]).length === 1 ? letters.filter(isArabic) : [],
    ]);
}

const changed = characters.filter((character) => unifyLookAlikes(character) !== character);

test("the look-alike letters are those of Unicode's data, and no others", () => {
  const expected = groupsByUnicode().flatMap(([first, ...others]) => others.map((other) => [other, first]));
  expect(Object.fromEntries(changed.map((letter) => [letter, unifyLookAlikes(letter)]))).toEqual(
    Object.fromEntries(expected),
  );
});

test('a search finds every spelling that counts as the same plate', () => {
  expect(changed.filter((letter) => searchKey(letter) !== searchKey(plateKey(letter)))).toEqual([]);
});

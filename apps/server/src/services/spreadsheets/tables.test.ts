import { LIMITS } from '@loadgate/shared';
import fc from 'fast-check';
import { writeOds } from 'hucre/ods';
import { writeXlsx } from 'hucre/xlsx';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { EncodingNeeded } from './decode-text';
import { readTable } from './read-table';
import { cleanText } from './table';
import { TableError } from './table-error';
import { writeTable } from './write-table';

const isHeading = (text) => ['plate', 'carrier', 'litres'].includes(text.toLowerCase());
const read = (content, options = {}) => readTable(Buffer.from(content), { isHeading, ...options });
const cellsOf = (table) => table.rows.map((row) => row.cells);
const codeOf = (content, options) =>
  read(content, options).then(
    () => 'read',
    (error) => error.code,
  );
const workbook = async (...sheets) =>
  Buffer.from(await writeXlsx({ sheets: sheets.map((sheet, at) => ({ name: `S${at}`, ...sheet })) }));

/** Rewrites the unpacked size that the archive's directory declares for the first sheet. */
function declareSheetSize(bytes, size) {
  bytes.writeUInt32LE(size, bytes.lastIndexOf('xl/worksheets/sheet1.xml') - 46 + 24);
  return bytes;
}

describe('delimited text', () => {
  it.each(['utf8', 'utf16', 'utf16be'])('reads accents saved as %s with no question', async (saved) => {
    const bytes = iconv.encode('Plate;Carrier\nMÜ-1;Łódź L’Œuf €\n', saved, { addBOM: saved !== 'utf8' });
    for (const encoding of [undefined, 'windows-1251']) {
      const table = await read(bytes, { encoding });
      expect(cellsOf(table)).toEqual([['MÜ-1', 'Łódź L’Œuf €']]);
      expect(table.encodingChoices).toBeUndefined();
    }
  });

  const endingWith = (name, encoding) =>
    iconv.encode(`Plate;Carrier\n${'AB-123-CD;Acme\n'.repeat(2000)}1;${name}\n`, encoding);
  const choicesFor = (bytes) => read(bytes).catch((error) => error.choices);

  it.each([
    ['München', 'windows-1252'],
    ['40€', 'windows-1252'],
    ['Kovač', 'windows-1250'],
    ['Şahin', 'windows-1254'],
    ['Šiaulių', 'windows-1257'],
    ['محمد', 'windows-1256'],
    ['Иванов', 'windows-1251'],
    ['Αθήνα', 'windows-1253'],
    ['חיפה', 'windows-1255'],
    ['Château', 'macintosh'],
  ])('shows %s under %s, and reads it only once that is chosen', async (name, encoding) => {
    const bytes = endingWith(name, encoding);
    expect(await choicesFor(bytes)).toContainEqual({ value: encoding, label: `${name} (${encoding})` });
    expect(cellsOf(await read(bytes, { encoding })).at(-1)).toEqual(['1', name]);
  });

  it('shows a word that tells two code pages apart, though thousands of others come first', async () => {
    const bytes = endingWith(`${'Noël\n1;'.repeat(2500)}Wałęsa`, 'windows-1250');
    const shown = (await choicesFor(bytes)).filter(({ label }) => label.includes('Wałęsa'));
    expect(shown).toMatchObject([{ value: 'windows-1250' }]);
  });

  it.each(['utf-8', 'klingon', 'windows-1253'])(
    'asks again when %s cannot read the file',
    async (encoding) => {
      expect(await codeOf(endingWith('Haÿ', 'windows-1252'), { encoding })).toBe('encodingNeeded');
    },
  );

  it('refuses a file that breaks the encoding of its byte order mark', async () => {
    const bytes = Buffer.concat([Buffer.from('\ufeffPlate\n'), iconv.encode('Noël\n', 'windows-1252')]);
    expect(await codeOf(bytes, { encoding: 'windows-1252' })).toBe('tableEncoding');
  });

  it('does not take UTF-16 with no byte order mark for a table', async () => {
    expect(await codeOf(endingWith('Acme', 'utf16le'))).toBe('tableUnknownFormat');
  });

  it.each([',', ';', '\t', '|'])(
    'finds headings under titles and numbers rows truly, with %j',
    async (mark) => {
      const text =
        'Fleet list, January\r\nCarrier:~Acme\n\nPlate~Carrier~Litres~Note\r001230~ Acme ~5\n~~\n="007"~ "B"~6\n';
      const table = await read(text.replaceAll('~', mark));
      expect(table).toMatchObject({ headerRow: 4, columns: ['Plate', 'Carrier', 'Litres', 'Note'] });
      expect(table.rows).toMatchObject([
        { number: 5, cells: ['001230', 'Acme', '5'] },
        { number: 7, cells: ['007', 'B', '6'] },
      ]);
    },
  );

  it('finds unknown headings by their width, or where it is told', async () => {
    const text = 'Lista\nMatrícula;Litros;;Litros\n1,5;2,5;3,5;4,5\n';
    expect((await read(text)).columns).toEqual(['Matrícula', 'Litros', '(C)', 'Litros (2)']);
    expect((await read(text, { headerRow: 1 })).columns[0]).toBe('Lista');
    expect(await codeOf(text, { headerRow: 9 })).toBe('tableNoSuchHeaderRow');
  });

  it('marks a row with more values than headings', async () => {
    const table = await read('Plate,Litres\nA,32000,5\nB,1,\n');
    expect(table.rows.map((row) => row.overflows)).toEqual([true, undefined]);
  });

  it('names the row of a quote that is never closed', async () => {
    await expect(read('Plate,Carrier\nA,B\nC,"D\nE,F\n')).rejects.toMatchObject({
      code: 'tableBrokenQuotes',
      options: { values: { row: 3 } },
    });
  });

  it('reads as many rows as the limit allows, and refuses one more', async () => {
    const full = `Title\nPlate,Carrier\n${'"A\n1",B\n'.repeat(LIMITS.importRows)}`;
    expect((await read(full)).rows.at(-1)).toMatchObject({
      number: LIMITS.importRows + 2,
      cells: ['A\n1', 'B'],
    });
    expect(await codeOf(`${full}C,D\n`)).toBe('tableTooManyRows');
    expect(await codeOf(full + full)).toBe('tableTooManyRows');
  });

  it('refuses what is too large, too wide, empty or no table', async () => {
    expect(await codeOf(Buffer.alloc(LIMITS.fileBytes, `${'a'.repeat(999)}\n`))).toBe('read');
    expect(await codeOf(Buffer.alloc(LIMITS.fileBytes + 1, 'a\n'))).toBe('tableTooLarge');
    expect(await codeOf(`${'a,'.repeat(499)}a`)).toBe('read');
    expect(await codeOf(`${'a,'.repeat(500)}a`)).toBe('tableTooWide');
    expect(await codeOf(','.repeat(300_000))).toBe('tableTooWide');
    for (const blank of ['', ' \n,,\n']) expect(await codeOf(blank)).toBe('tableEmpty');
    for (const other of [
      '%PDF-1.7',
      '<html><table>',
      '[{"plate":1}]',
      Buffer.from('ffd8ffe000104a46', 'hex'),
    ]) {
      expect(await codeOf(other)).toBe('tableUnknownFormat');
    }
  });
});

describe('workbooks', () => {
  it('reads dates, numbers, errors and zeros that a format adds', async () => {
    const rows = [
      ['Fleet'],
      [],
      ['Plate', 'Litres', 'Due', 'Code', 'Sum'],
      [1230, 0.1 + 0.2, new Date('2027-03-31'), '007', '#REF!'],
    ];
    const plain = await read(await workbook({ rows, dateSystem: '1904' }));
    expect(plain.rows).toMatchObject([{ number: 4, cells: [1230, 0.3, '2027-03-31', '007', '#REF!'] }]);
    const padded = await read(
      await workbook({ rows, cells: new Map([['3,0', { style: { numFmt: '000000' } }]]) }),
    );
    expect(padded.rows).toMatchObject([{ number: 4, cells: ['001230', 0.3, '2027-03-31', '007', '#REF!'] }]);
  });

  it('passes over cover pages and hidden sheets, unless told which to read', async () => {
    const fleet = (plate) => [
      ['Plate', 'Carrier'],
      [plate, 'Acme'],
    ];
    const bytes = await workbook(
      { rows: [['Read me'], ['first']] },
      { rows: fleet('OLD'), hidden: true },
      { rows: fleet('NEW') },
    );
    expect(await read(bytes)).toMatchObject({
      sheets: ['S0', 'S2'],
      sheet: 'S2',
      rows: [{ cells: ['NEW', 'Acme'] }],
    });
    expect((await read(bytes, { sheet: 'S0' })).columns).toEqual(['Read me']);
    expect(await codeOf(bytes, { sheet: 'S9' })).toBe('tableNoSuchSheet');
  });

  it('refuses one that unpacks to too much, or to more than it declares', async () => {
    const small = () => workbook({ rows: [['Plate'], ['A']] });
    expect(await codeOf(declareSheetSize(await small(), 2 ** 30))).toBe('tableUnpacksTooLarge');
    expect(await codeOf(declareSheetSize(await small(), 20))).toBe('tableDamaged');
  });

  it('says what to do with .xls, .ods and cut-off files', async () => {
    expect(await codeOf(Buffer.from('d0cf11e0a1b11ae1', 'hex'))).toBe('tableOldWorkbook');
    expect(await codeOf(await writeOds({ sheets: [{ name: 'S', rows: [['Plate']] }] }))).toBe(
      'tableOpenDocument',
    );
    expect(await codeOf((await workbook({ rows: [['Plate']] })).subarray(0, 900))).toBe('tableDamaged');
  });
});

describe('any input', () => {
  const piece = fc.constantFrom(...'=+-@\'";,|\t\n aé0<&', '_x000D_', 'ش', '="1"', '🚚', '#N/A');
  const text = fc.string({ unit: piece, maxLength: 6 }).map(cleanText);
  const rows = fc.array(fc.tuple(text, text, fc.constant('end')), { maxLength: 8 });
  const columns = ['Plate', 'Carrier', 'Litres'].map((heading) => ({ heading }));

  it.each(['csv', 'xlsx'])('reads back from %s what was written', (format) =>
    fc.assert(
      fc.asyncProperty(rows, async (written) => {
        const { bytes } = await writeTable(format, { title: 'A/B', columns, rows: written });
        expect(cellsOf(await read(bytes))).toEqual(written);
      }),
      { seed: 5, numRuns: format === 'csv' ? 400 : 60 },
    ),
  );

  it('starts no CSV cell with a formula, whichever separator opens it', () =>
    fc.assert(
      fc.asyncProperty(rows, async (written) => {
        const csv = (await writeTable('csv', { title: 'T', columns, rows: written })).bytes.toString();
        for (const cell of Papa.parse(csv, { delimiter: ',' }).data.flat())
          expect(cell).not.toMatch(/(^|;)\s*[=+\-@]/);
      }),
      { seed: 5 },
    ));

  it('gives a table or an error for damaged bytes', async () => {
    const samples = [
      await workbook({
        rows: [
          ['Plate', 'Litres'],
          ['A', 1],
        ],
      }),
      Buffer.from('Plate;Litres\n"A";1\n'.repeat(3)),
    ];
    await fc.assert(
      fc.asyncProperty(
        fc.constantFrom(...samples),
        fc.array(fc.tuple(fc.nat(), fc.nat(255)), { maxLength: 4 }),
        async (sample, edits) => {
          const bytes = Buffer.from(sample);
          for (const [at, value] of edits) bytes[at % bytes.length] = value;
          const outcome = await read(bytes).catch((error) => error);
          expect(
            outcome instanceof TableError || outcome instanceof EncodingNeeded || Array.isArray(outcome.rows),
          ).toBe(true);
        },
      ),
      { seed: 5, numRuns: 150 },
    );
  });
});

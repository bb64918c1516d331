import fc from 'fast-check';

import { createTestRuntime } from '../../../test/createTestRuntime';
import {
  buildCard,
  buildFuellyFile,
  buildSalesFile,
  buildTodoistFile,
  createFileSource,
  previewFile,
} from '../../../test/importFixtures';
import { previewImport } from '../../services/imports/importData';
import { parseDecimal } from '../numbers/parseDecimal';
import { ImportError } from './importErrors';

const FUEL_FILE = buildFuellyFile('2026-03-14,8120,6.25,1.6');

test.each([
  ['semicolons and decimal commas', FUEL_FILE.replaceAll(',', ';').replaceAll('.', ',')],
  ['tabs', FUEL_FILE.replaceAll(',', '\t')],
  ['a byte order mark and CRLF', `\uFEFF${FUEL_FILE.replaceAll('\n', '\r\n')}`],
  ['CR line ends', FUEL_FILE.replaceAll('\n', '\r')],
  ['capitals', FUEL_FILE.toUpperCase()],
  ['title and blank rows', `My scooter; all years\n\n${FUEL_FILE}\n,,,\n \n`],
  ['a thousands separator', FUEL_FILE.replace('8120', '"8,120"')],
  ['exponent notation', FUEL_FILE.replace('8120', '8.12E+03')],
  ['a day-first date', FUEL_FILE.replace('2026-03-14', '14.03.2026')],
  ['a month-first date', FUEL_FILE.replace('2026-03-14', '3/14/2026')],
  ['a month name', FUEL_FILE.replace('2026-03-14', '14 Mar 2026')],
])('reads a file saved with %s', async (_, file) => {
  expect(await previewFile(file)).toMatchObject({
    records: [{ date: '2026-03-14', odometer: 8120, volume: 6.25, costMinor: 1000 }],
    skipped: [],
  });
});

test.each([
  ['empty', ' \n'],
  ['notUtf8', Buffer.from(buildCard('FN:Inés'), 'latin1')],
  ['notUtf8', Buffer.from(`\uFEFF${FUEL_FILE}`, 'utf16le')],
  ['unknownFormat', 'name,age\nNoor,4'],
  ['missingColumn', FUEL_FILE.replace('odometer', 'reading')],
  ['malformedQuotes', buildTodoistFile('"Sweep,', 'Mop,')],
  ['ambiguousDate', buildFuellyFile('01/02/2024,100,5,1')],
  ['ambiguousNumber', buildFuellyFile('2024-02-01,100,5,1.234')],
])('refuses a file as %s', async (refusal, file) => {
  await expect(previewFile(file)).rejects.toMatchObject({ refusal });
});

test('reads an ambiguous date as the other dates of the file are written', async () => {
  const { records } = await previewFile(buildFuellyFile('01/02/2024,100,5,1', '20/02/2024,200,5,1'));
  expect(records[0].date).toBe('2024-02-01');
});

test('reads ambiguous values as the user has answered', async () => {
  const notation = { dateOrder: 'monthFirst', decimalSeparator: 'comma' };
  const { records } = await previewFile(buildFuellyFile('01/02/2024,1.234,5,1'), { notation });
  expect(records).toMatchObject([{ date: '2024-01-02', odometer: 1234 }]);
});

test('keeps quoted line breaks and row numbers in a file of several chunks', async () => {
  const rows = Array.from({ length: 600 }, (_, index) => `"${'Sweep\n'.repeat(100)}${index}",`);
  const { records, skipped } = await previewFile(buildTodoistFile(...rows, ','));
  expect([records.length, skipped]).toEqual([600, [[602, 'missingValue']]]);
});

describe('for arbitrary input', () => {
  const VALID_FILES = [
    buildCard('FN;ENCODING=QUOTED-PRINTABLE:In=C3=A9s', 'N:a;b', 'BDAY:--0803', 'a.X-ABDATE:2001-01-01'),
    buildTodoistFile('Sweep,every Friday', 'Mop,4/5/2027', 'Dust,in 5 days'),
    buildFuellyFile('2026-03-14,8120,6.25,1.6', '4/13/2026,8300,6,1.7'),
    buildSalesFile(['1F', 10, '1.40', 'EUR'], ['7', 1, '0', 'USD']),
  ];
  const insertion = fc.oneof(
    fc.string({ unit: 'binary', maxLength: 6 }),
    fc.constantFrom('"', ',', ';', ':', '\n', '\t', '=', '\\', '.', '-', '/', '9999999999', 'e99', ' '),
  );
  const edits = fc.array(fc.tuple(fc.nat(), fc.nat(4), insertion), { maxLength: 4 });

  function applyEdit(text, [position, deletedLength, insertedText]) {
    const index = position % text.length;
    return text.slice(0, index) + insertedText + text.slice(index + deletedLength);
  }

  async function isHandled(runtime, content) {
    return previewImport(runtime, createFileSource(content)).then(
      () => true,
      (error) => error instanceof ImportError || Promise.reject(error),
    );
  }

  test('a damaged file gives a preview or a refusal', async () => {
    const { runtime } = await createTestRuntime();
    const damagedFile = fc
      .tuple(fc.constantFrom(...VALID_FILES), edits)
      .map(([file, list]) => list.reduce(applyEdit, file));
    const property = fc.asyncProperty(
      fc.oneof({ arbitrary: damagedFile, weight: 9 }, fc.uint8Array()),
      async (content) => {
        expect(await isHandled(runtime, content)).toBe(true);
      },
    );
    await fc.assert(property, { seed: 11, numRuns: 400 });
  });

  test.each([' ', '"', ';', '=', '1', '\\'])(
    'a long run of %j gives a preview or a refusal',
    async (character) => {
      const { runtime } = await createTestRuntime();
      const run = character.repeat(200_000);
      const files = [
        buildCard(`FN:a${run}b`),
        buildTodoistFile(`a${run}b,${run}x`),
        buildFuellyFile(`${run}x,1.234,${run}x,1`),
      ];
      expect(await Promise.all(files.map((file) => isHandled(runtime, file)))).toEqual([true, true, true]);
    },
  );

  test('parseDecimal returns a number', () => {
    const text = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[-\d.,' ]{0,40}$/));
    const property = fc.property(text, fc.constantFrom('en-US', 'es-ES'), (value, locale) => {
      expect(typeof parseDecimal(value, locale)).toBe('number');
    });
    fc.assert(property, { seed: 11, numRuns: 1000 });
  });
});

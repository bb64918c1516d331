import { buildCard, previewFile } from '../../../../test/importFixtures';

async function readPerson(...lines) {
  return (await previewFile(buildCard(...lines))).records[0];
}

test.each([
  ['BDAY;X-APPLE-OMIT-YEAR=1604:1604-07-21', { year: null, month: 7, day: 21 }],
  ['BDAY:--08-03', { year: null, month: 8, day: 3 }],
  ['BDAY:--0803', { year: null, month: 8, day: 3 }],
  ['BDAY:19911130', { year: 1991, month: 11, day: 30 }],
  ['bday;value=date-time:1991-11-30T23:00:00Z', { year: 1991, month: 11, day: 30 }],
])('reads the birthday %s', async (line, expected) => {
  expect((await readPerson('FN:Noor', line)).birthday).toEqual(expected);
});

test.each([
  ['FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:In=C3=A9s Mu=C3=B1oz', 'Inés Muñoz'],
  ['FN;QUOTED-PRINTABLE:In=C3=\r\n=A9s', 'Inés'],
  ['FN:Noor\r\n  Haddad', 'Noor Haddad'],
  ['FN:Haddad\\, Noor', 'Haddad, Noor'],
  ['FN:Ine\u0301s', 'Inés'],
  ['N:Haddad;Noor;;Dr;', 'Dr Noor Haddad'],
  ['ORG:Corner Bakery;Orders', 'Corner Bakery'],
])('reads the name in %j', async (line, expected) => {
  expect((await readPerson(line)).name).toBe(expected);
});

test('prefers the mobile number of a version 4.0 card with LF line ends', async () => {
  const card =
    'BEGIN:VCARD\nVERSION:4.0\nFN:Noor\nTEL;TYPE=work:1\nTEL;TYPE="voice,cell":tel:+1-555\nEND:VCARD';
  expect((await previewFile(card)).records[0].phone).toBe('+1-555');
});

test('labels other dates from their group', async () => {
  const person = await readPerson(
    'FN:Noor',
    'item2.X-ABDATE:2015-05-09',
    'item2.X-ABLabel:_$!<Anniversary>!$_',
  );
  expect(person.importantDates).toEqual([{ label: 'Anniversary', date: { year: 2015, month: 5, day: 9 } }]);
});

test.each(['1990-02-30', '01/02/1990', '2099-01-01'])(
  'keeps the person and reports the birthday %s',
  async (value) => {
    expect(await previewFile(buildCard('FN:Noor', `BDAY:${value}`))).toMatchObject({
      records: [{ name: 'Noor', birthday: null }],
      skipped: [[1, 'dateOmitted']],
    });
  },
);

test.each([
  ['cardNotUtf8', buildCard('FN;CHARSET=ISO-8859-1;ENCODING=QUOTED-PRINTABLE:In=E9s')],
  ['missingName', buildCard('TEL:555')],
  ['malformedCard', 'BEGIN:VCARD\nVERSION:3.0\nFN:Cut o\n'],
])('skips one card with the reason %s and reads the next', async (reason, card) => {
  expect(await previewFile(card + buildCard('FN:Noor'))).toMatchObject({
    records: [{ name: 'Noor' }],
    skipped: [[1, reason]],
  });
});

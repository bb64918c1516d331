import { createTestRuntime } from '../../../../test/createTestRuntime';
import { getHorizonRange } from '../../dates/horizon';
import { toDate } from '../../dates/localDate';
import { putRecord } from '../../records/changes';
import { deleteWithChildren } from '../../records/deletion';
import { annualDateSchema, formatAnnualDate, listAnnualOccurrences } from './annualDate';
import { logInteraction, savePerson } from './commands';
import { getContactStatus, listReconnects } from './contact';
import { listPeople, peopleQueries } from './queries';

const putPerson = (name, fields = {}) => putRecord('person', name, { name, ...fields });
const putCall = (personId, date) =>
  putRecord('interaction', `${personId}-${date}`, {
    personId,
    type: 'call',
    at: toDate(date, '23:30').toISOString(),
  });

async function listYearItems(fields) {
  const { context } = await createTestRuntime({ records: [putPerson('Ana', fields)] });
  return peopleQueries.listAgendaItems(context, getHorizonRange('year', context.today));
}

describe('dates', () => {
  test('moves a 29 February birthday to 28 February in a common year only', () => {
    const range = { from: '2027-01-12', to: '2028-12-31' };
    expect(listAnnualOccurrences({ year: 1996, month: 2, day: 29 }, range)).toEqual([
      '2027-02-28',
      '2028-02-29',
    ]);
  });

  test('shows a 29 February birthday without a year as 29 February', async () => {
    const birthday = { month: 2, day: 29, year: null };
    const { context, reader } = await createTestRuntime({ records: [putPerson('Ana', { birthday })] });
    const person = await reader.getRecord('person', 'Ana');
    expect(formatAnnualDate(context.formatter, person.birthday)).toBe('February 29');
  });

  test('gives no age to a birthday without a year', async () => {
    expect(await listYearItems({ birthday: { month: 2, day: 29 } })).toMatchObject([
      { title: 'Ana’s birthday', date: '2027-02-28' },
    ]);
  });

  test('counts the age in the year of the next birthday', async () => {
    expect(await listYearItems({ birthday: { year: 1990, month: 1, day: 11 } })).toMatchObject([
      { title: 'Ana turns 38', date: '2028-01-11' },
    ]);
  });

  test('lists no occurrence of an important date before its year', async () => {
    const importantDates = [{ label: 'Wedding', date: { year: 2029, month: 5, day: 1 } }];
    expect(await listYearItems({ importantDates })).toEqual([]);
  });

  test.each([
    [12, 'Birthday today'],
    [13, undefined],
  ])('gives a birthday on %i January the attention reason %s', async (day, expectedReason) => {
    const [item] = await listYearItems({ birthday: { month: 1, day } });
    expect(item.attentionReason).toBe(expectedReason);
  });

  test.each([
    { month: 2, day: 30 },
    { month: 4, day: 31 },
    { month: 2, day: 29, year: 1995 },
    { month: 2, day: 1, year: 95 },
  ])('rejects the annual date %j', (annualDate) => {
    expect(annualDateSchema.safeParse(annualDate).success).toBe(false);
  });

  test('rejects a birthday after today', async () => {
    const { context } = await createTestRuntime();
    const fields = { name: 'Ana', birthday: { year: 2027, month: 1, day: 13 } };
    expect(() => savePerson(context, 'Ana', fields)).toThrow('must not be after today');
  });
});

describe('contact', () => {
  test('keeps yesterday as the last contact when an older call is logged later', async () => {
    const { runtime, reader, context } = await createTestRuntime({
      records: [putPerson('Ana'), putCall('Ana', '2027-01-11')],
    });
    const at = toDate('2026-12-10', '18:00').toISOString();
    await runtime.commitChanges((commandContext) =>
      logInteraction(commandContext, 'older', { personId: 'Ana', type: 'call', at }),
    );
    const status = await getContactStatus(context, await reader.getRecord('person', 'Ana'));
    expect(status.lastContactDate).toBe('2027-01-11');
  });

  test.each([
    ['2027-01-06', 0],
    ['2027-01-05', 1],
  ])('with a 7-day interval and a call on %s, lists %i people to reconnect', async (date, expectedCount) => {
    const { context } = await createTestRuntime({
      records: [putPerson('Ana', { reconnectEveryDays: 7 }), putCall('Ana', date)],
    });
    expect(await listReconnects(context)).toHaveLength(expectedCount);
  });

  test('orders the reconnect list by days past the interval', async () => {
    const { context } = await createTestRuntime({
      records: [
        putPerson('Ana', { reconnectEveryDays: 90 }),
        putCall('Ana', '2026-10-10'),
        putPerson('Bea', { reconnectEveryDays: 7 }),
        putCall('Bea', '2026-12-20'),
        putPerson('Abel', { reconnectEveryDays: 30 }),
        putPerson('Dora'),
      ],
    });
    const reconnects = await listReconnects(context);
    expect(reconnects.map(({ person, overdueDayCount }) => [person.name, overdueDayCount])).toEqual([
      ['Bea', 16],
      ['Ana', 4],
      ['Abel', 0],
    ]);
  });

  test('rejects a contact dated after today', async () => {
    const { context } = await createTestRuntime({ records: [putPerson('Ana')] });
    const fields = { personId: 'Ana', type: 'visit', at: toDate('2027-01-13').toISOString() };
    await expect(logInteraction(context, 'visit', fields)).rejects.toMatchObject({ field: 'date' });
  });

  test('rejects a contact with a missing person', async () => {
    const { context } = await createTestRuntime();
    await expect(logInteraction(context, 'call', { personId: 'Ana', type: 'call' })).rejects.toThrow(
      'No record in collection "person"',
    );
  });
});

test('finds a name without its accents', async () => {
  const { context } = await createTestRuntime({ records: [putPerson('Inés Muñoz'), putPerson('Ana')] });
  expect(await listPeople(context, { limit: 50, offset: 0 }, 'munoz')).toMatchObject([
    { person: { name: 'Inés Muñoz' } },
  ]);
});

describe('deleting a person', () => {
  async function listRecordsAfterDeletion(collection, record) {
    const { runtime, reader } = await createTestRuntime({ records: [putPerson('Leo'), record] });
    await runtime.commitChanges((context) =>
      deleteWithChildren(context, { collection: 'person', id: 'Leo' }),
    );
    return reader.listRecords(collection);
  }

  test('deletes their history', async () => {
    expect(await listRecordsAfterDeletion('interaction', putCall('Leo', '2027-01-02'))).toEqual([]);
  });

  test('keeps their tasks', async () => {
    const task = putRecord('task', 'task', { title: 'Buy boots', personId: 'Leo' });
    expect(await listRecordsAfterDeletion('task', task)).toMatchObject([{ title: 'Buy boots' }]);
  });

  test('keeps the personId of their medication', async () => {
    const medication = putRecord('medication', 'syrup', { name: 'Syrup', personId: 'Leo' });
    expect(await listRecordsAfterDeletion('medication', medication)).toMatchObject([{ personId: 'Leo' }]);
  });
});

import { buildTodoistFile, previewFile } from '../../../../test/importFixtures';

// The clock is at Tuesday 2027-01-12 10:00.
test.each([
  ['9 Mar', '2027-03-09', null, 'none'],
  ['in 3 days', '2027-01-15', null, 'none'],
  ['2026-12-01 08:15', '2026-12-01', '08:15', 'none'],
  ['mañana', '2027-01-13', null, 'none'],
  ['25/02/2027', '2027-02-25', null, 'none'],
  ['every Thursday at 7pm', '2027-01-14', '19:00', 'weekly'],
  ['every! day', '2027-01-12', null, 'daily'],
  ['every 20th', '2027-01-20', null, 'monthly'],
  ['every month starting 3 Feb', '2027-02-03', null, 'monthly'],
  ['cada lunes', '2027-01-18', null, 'weekly'],
])('schedules "%s"', async (dateText, dueDate, dueTime, repeat) => {
  expect((await previewFile(buildTodoistFile(`Sweep,${dateText}`))).records).toMatchObject([
    { dueDate, dueTime, repeat },
  ]);
});

test.each(['every 3 days', 'every other Monday', 'every day until 5 June', 'jeden Montag'])(
  'keeps "%s" in the notes of an undated task and reports it',
  async (dateText) => {
    expect(await previewFile(buildTodoistFile(`Sweep,${dateText}`))).toMatchObject({
      records: [{ dueDate: null, repeat: 'none', notes: `Date in Todoist: ${dateText}` }],
      skipped: [[2, 'scheduleOmitted']],
    });
  },
);

test('asks about a date that could start with the day or the month', async () => {
  await expect(previewFile(buildTodoistFile('Sweep,03/04/2027'))).rejects.toMatchObject({
    refusal: 'ambiguousDate',
  });
});

test.each(['tomorrow at 9.30', 'mañana a las 17.00'])(
  'does not take the time in "%s" as evidence of the date order',
  async (dateText) => {
    await expect(previewFile(buildTodoistFile(`Call,${dateText}`, 'Sweep,03/04/2027'))).rejects.toMatchObject(
      {
        refusal: 'ambiguousDate',
      },
    );
  },
);

test('adds comments to the notes of the task above, and ignores sections', async () => {
  const file = 'TYPE,CONTENT,DESCRIPTION,DATE\nsection,Yard,,\ntask,Sweep,Patio,\nnote,"Broom, not rake",,';
  expect(await previewFile(file)).toMatchObject({
    records: [{ title: 'Sweep', notes: 'Patio\n\nBroom, not rake' }],
    skipped: [],
  });
});

test('uses the deadline of a task that has no date', async () => {
  const { records } = await previewFile('TYPE,CONTENT,DATE,DEADLINE\ntask,Sweep,,2027-03-01');
  expect(records[0].dueDate).toBe('2027-03-01');
});

test('keeps two tasks with one title', async () => {
  expect((await previewFile(buildTodoistFile('Review,', 'Review,'))).records).toHaveLength(2);
});

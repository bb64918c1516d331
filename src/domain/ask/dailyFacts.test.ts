import { createFixedContext } from '../../../test/ask/fixedRecords';
import { listDailyFacts } from './dailyFacts';

async function listSentences(context) {
  return (await listDailyFacts(context)).map(({ text }) => text);
}

test('lists the facts of the day', async () => {
  expect(await listSentences(await createFixedContext('en'))).toEqual([
    '1 event, at 10:00.',
    'You slept 5 h 40.',
    'Lucía turns 34.',
    'Overdue: Water and Send the lease.',
    'Due today: Buy stamps and Electricity.',
    'Rain from 14:00.',
  ]);
});

test('says when the calendar could not be read', async () => {
  const context = await createFixedContext('en');
  context.sources.calendar.listEvents = () => Promise.reject(new Error('The calendar is unavailable'));
  expect(await listSentences(context)).toContain('Couldn’t load Calendar, so this list may be incomplete.');
});

import { createFixedContext } from '../../../test/ask/fixedRecords';
import { loadDailyFacts } from './dailyFacts';

test('lists the facts of the day', async () => {
  const { facts } = await loadDailyFacts(await createFixedContext('en'));
  expect(facts.map(({ text }) => text)).toEqual([
    '1 event, at 10:00.',
    'You slept 5 h 40.',
    'Lucía turns 34.',
    'Overdue: Water and Send the lease.',
    'Due today: Buy stamps and Electricity.',
    'Rain from 14:00.',
  ]);
});

test('marks the facts as incomplete when the calendar cannot be read', async () => {
  const context = await createFixedContext('en');
  context.sources.calendar.listEvents = () => Promise.reject(new Error('The calendar is unavailable'));
  expect((await loadDailyFacts(context)).isComplete).toBe(false);
});

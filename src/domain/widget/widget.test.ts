import { createTestRuntime } from '../../../test/createTestRuntime';
import { updatePreferences } from '../../services/preferences';
import { loadWidgetSnapshot } from '../../services/widget/loadWidgetSnapshot';
import { widgetAreasValue } from '../../services/widget/widgetValues';
import { AREA_KEYS } from '../areas/areaKeys';
import { putRecord } from '../records/changes';
import { arrangeWidget } from './arrangeWidget';
import { buildDestinationUrl } from './links';

const putTask = (title, dueDate = '2027-01-12') => putRecord('task', title, { title, dueDate });
const putRoutine = (title) => putRecord('routine', title, { title });
const findSection = (snapshot, key, dayIndex = 0) =>
  snapshot.days[dayIndex].sections.find((section) => section.key === key);
const listTitles = (rows) => rows.map(({ title }) => title);

async function loadSnapshot({ widgetAreas, ...options }) {
  const { runtime } = await createTestRuntime(options);
  if (widgetAreas) await runtime.deviceValues.set(widgetAreasValue, widgetAreas);
  return loadWidgetSnapshot(runtime);
}

describe('snapshot', () => {
  test('covers today and the next three days', async () => {
    const { days } = await loadSnapshot({});
    expect(days.map(({ date }) => date)).toEqual(['2027-01-12', '2027-01-13', '2027-01-14', '2027-01-15']);
  });

  test("tomorrow's task enters Needs you tomorrow, and is overdue the day after", async () => {
    const snapshot = await loadSnapshot({ records: [putTask('Lease', '2027-01-13')] });
    const listDetails = (dayIndex) =>
      findSection(snapshot, 'needsYou', dayIndex).rows.map(({ detail }) => detail);
    expect([0, 1, 2].map(listDetails)).toEqual([[], [''], ['Overdue']]);
  });

  test('holds no medication, dose or appointment, even when widgetAreas names health', async () => {
    const records = [
      putRecord('medication', 'a', { name: 'Vitamin D', doseTimes: ['08:00'] }),
      putRecord('appointment', 'b', { name: 'Eye test', date: '2027-01-12' }),
    ];
    const snapshot = await loadSnapshot({ records, widgetAreas: ['needsYou', ...AREA_KEYS] });
    expect(JSON.stringify(snapshot)).not.toMatch(/vitamin|eye test|health|medication|appointment/i);
  });

  test('holds the standard sections and the chosen areas only', async () => {
    const { days } = await loadSnapshot({ widgetAreas: ['money'] });
    expect(days[0].sections.map(({ key }) => key)).toEqual([
      'needsYou',
      'calendar',
      'tasks',
      'routines',
      'timers',
      'money',
    ]);
  });

  test('leaves out an area that is switched off', async () => {
    const { runtime } = await createTestRuntime({ records: [putRoutine('Stretch')] });
    await updatePreferences(runtime.deviceValues, { disabledAreas: ['routines'] });
    expect(JSON.stringify(await loadWidgetSnapshot(runtime))).not.toContain('Stretch');
  });

  test('counts the rows that it has no room for', async () => {
    const records = Array.from({ length: 30 }, (_, index) => putTask(`Task ${index}`));
    const { rows, openCount } = findSection(await loadSnapshot({ records }), 'needsYou');
    expect([rows.length, openCount]).toEqual([12, 30]);
  });

  test('leaves out the events that have ended', async () => {
    const { runtime, services } = await createTestRuntime({ permissions: { calendar: 'granted' } });
    const event = { calendarId: 'work', startDate: '2027-01-12' };
    services.calendar.addEvent({
      ...event,
      id: 'a',
      title: 'Breakfast',
      startTime: '08:00',
      endTime: '09:00',
    });
    services.calendar.addEvent({ ...event, id: 'b', title: 'Review', startTime: '09:30', endTime: '10:30' });
    expect(listTitles(findSection(await loadWidgetSnapshot(runtime), 'calendar').rows)).toEqual(['Review']);
  });

  test('keeps the other areas when the calendar fails', async () => {
    const { runtime, environment } = await createTestRuntime({
      records: [putTask('Lease')],
      permissions: { calendar: 'granted' },
    });
    environment.failureModes.calendar = 'error';
    expect(listTitles(findSection(await loadWidgetSnapshot(runtime), 'needsYou').rows)).toEqual(['Lease']);
  });

  test('rejects when the records cannot be read', async () => {
    const { runtime, environment } = await createTestRuntime({ records: [putTask('Lease')] });
    environment.failureModes.database = 'error';
    await expect(loadWidgetSnapshot(runtime)).rejects.toThrow('failed to load for 2027-01-12');
  });
});

describe('arrangeWidget', () => {
  async function arrangeTitles(options, columnCount, rowsPerColumn) {
    const snapshot = await loadSnapshot(options);
    return arrangeWidget(snapshot, snapshot.days[0], 'selection', { columnCount, rowsPerColumn }).columns.map(
      listTitles,
    );
  }
  const tasks = ['A', 'B', 'C', 'D'].map((title) => putTask(title));

  test('leaves room for a later section', async () => {
    expect(await arrangeTitles({ records: [...tasks, putRoutine('Stretch')] }, 1, 3)).toEqual([
      ['A', 'B', 'Stretch'],
    ]);
  });

  test('gives every row to the only section that has any', async () => {
    expect(await arrangeTitles({ records: tasks }, 1, 3)).toEqual([['A', 'B', 'C']]);
  });

  test('lists a row once when two sections hold it', async () => {
    expect(
      await arrangeTitles({ records: [putTask('A')], widgetAreas: ['needsYou', 'tasks'] }, 1, 3),
    ).toEqual([['A']]);
  });

  test('balances two columns', async () => {
    expect(await arrangeTitles({ records: tasks }, 2, 9)).toEqual([
      ['A', 'B'],
      ['C', 'D'],
    ]);
  });
});

test('escapes the ID in a link', () => {
  expect(buildDestinationUrl({ type: 'event', id: 'A1:b/c', date: '2027-01-12' })).toBe(
    'mirador://event/A1%3Ab%2Fc/2027-01-12',
  );
});

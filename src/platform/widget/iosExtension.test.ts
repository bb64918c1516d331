import { createIosWidgetApp } from '../../../test/createIosWidgetApp';
import { widgetSystem } from '../../../test/fakeExpoWidgets';
import { createWidgetRuntime, findModifier, listNodes, listTexts } from '../../../test/widgetExtension';
import { putRecord } from '../../domain/records/changes';
import { updateLockSettings } from '../../services/lock/lockSettings';
import { loadWidgetSnapshot } from '../../services/widget/loadWidgetSnapshot';
import { updateWidgets } from '../../services/widget/updateWidgets';

jest.mock('expo-widgets', () => jest.requireActual('../../../test/fakeExpoWidgets'));

const HOME_FAMILIES = ['systemSmall', 'systemMedium', 'systemLarge', 'systemExtraLarge'];
const LOCK_FAMILIES = ['accessoryCircular', 'accessoryRectangular', 'accessoryInline'];
// From the cases of DynamicView.swift. Any other type draws nothing.
const DRAWN_TYPES =
  /^(Button|(Text|HStack|VStack|ZStack|Image|Link|Spacer|Divider|AccessoryWidgetBackground)View)$/;

const records = [
  putRecord('task', 'lease', { title: 'Send the lease', dueDate: '2027-01-11' }),
  putRecord('routine', 'stretch', { title: 'Stretch' }),
];

let widgetRuntime;
beforeAll(() => {
  widgetRuntime = createWidgetRuntime();
}, 300_000);

const createWidgetApp = (options = {}) => createIosWidgetApp(widgetRuntime, { records, ...options });

describe('families', () => {
  test.each([
    ['systemSmall', ['Today', '1', 'Send the lease', 'Stretch']],
    ['systemMedium', ['Tue, Jan 12', 'Today', '1', 'Send the lease', 'Overdue', 'Stretch']],
    ['systemLarge', ['Tuesday, January 12', 'Today', '1', 'Send the lease', 'Overdue', 'Stretch']],
    ['systemExtraLarge', ['Tuesday, January 12', 'Today', '1', 'Send the lease', 'Overdue', 'Stretch']],
    ['accessoryCircular', ['1']],
    ['accessoryRectangular', ['Needs you: 1', 'Send the lease · Overdue']],
    ['accessoryInline', ['Send the lease · Overdue']],
  ])('renders %s', async (family, expectedTexts) => {
    const { render } = await createWidgetApp();
    expect(listTexts(render(family))).toEqual(expectedTexts);
  });

  test('uses only views that the extension draws', async () => {
    const { render } = await createWidgetApp({ scenario: 'sample' });
    const types = [...HOME_FAMILIES, ...LOCK_FAMILIES].flatMap((family) =>
      listNodes(render(family)).map(({ type }) => type),
    );
    expect(types.filter((type) => !DRAWN_TYPES.test(type))).toEqual([]);
  });

  test.each([...HOME_FAMILIES, 'accessoryRectangular', 'accessoryInline'])(
    '%s says when nothing is open',
    async (family) => {
      const { render } = await createWidgetApp({ records: [] });
      expect(listTexts(render(family))).toContain('All clear');
    },
  );

  test("renders the system's placeholder, which has no props", async () => {
    await createWidgetApp();
    expect(listTexts(widgetRuntime.render(widgetSystem.layout, {}, { widgetFamily: 'systemSmall' }))).toEqual(
      ['Mirador'],
    );
  });

  test.each([
    ['light', '#ffffff'],
    ['dark', '#141416'],
  ])('has a %s background', async (colorScheme, expectedColor) => {
    const { render } = await createWidgetApp();
    expect(findModifier(render('systemSmall', { colorScheme }), 'containerBackground').style.color).toBe(
      expectedColor,
    );
  });

  test('acceptance 12: the iOS widget is in Spanish', async () => {
    const { render } = await createWidgetApp({ language: 'es' });
    expect(listTexts(render('systemLarge'))).toEqual([
      'Martes, 12 de enero',
      'Hoy',
      '1',
      'Send the lease',
      'Vencido',
      'Stretch',
    ]);
  });

  test('shows the content that one widget is configured for', async () => {
    const { render } = await createWidgetApp();
    expect(listTexts(render('systemSmall', { content: 'routines' }))).toEqual(['Routines', '1', 'Stretch']);
  });

  test('links the capture button and each row', async () => {
    const { render } = await createWidgetApp();
    expect(listNodes(render('systemMedium')).flatMap(({ props }) => props.destination ?? [])).toEqual([
      'mirador://capture',
      'mirador://record/task/lease',
      'mirador://record/routine/stretch',
    ]);
  });

  test.each([
    ['accessoryCircular', ['1']],
    ['accessoryRectangular', ['Needs you: 1', 'Routines: 1']],
    ['accessoryInline', ['Needs you: 1']],
  ])('with app lock on, %s shows counts and no titles', async (family, expectedTexts) => {
    const { render, runtime, services } = await createWidgetApp();
    await updateLockSettings(services.lock, { lockEnabled: true });
    await updateWidgets(runtime);
    expect(listTexts(render(family))).toEqual(expectedTexts);
  });
});

describe('check-offs', () => {
  test('a press reaches the database', async () => {
    const { press, runtime, reader } = await createWidgetApp();
    press('Check off: Send the lease');
    await updateWidgets(runtime);
    expect((await reader.getRecord('task', 'lease')).doneAt).toBe('2027-01-12T15:00:00.000Z');
  });

  test('a pressed row is drawn checked without the app', async () => {
    const { press, listButtonLabels } = await createWidgetApp();
    press('Check off: Stretch');
    expect(listButtonLabels()).toEqual(['Check off: Send the lease']);
  });

  test('a press lowers the count on the lock screen', async () => {
    const { press, render } = await createWidgetApp();
    press('Check off: Send the lease');
    expect(listTexts(render('accessoryCircular', { content: 'needsYou' }))).toEqual(['0']);
  });

  test('presses on two days are each logged on their own date', async () => {
    const { press, clock, runtime, reader } = await createWidgetApp();
    press('Check off: Stretch');
    clock.setLocalTime('2027-01-13T08:00');
    press('Check off: Stretch');
    await updateWidgets(runtime);
    expect(await reader.listDates('routineLog', { parentId: 'stretch' })).toEqual([
      '2027-01-12',
      '2027-01-13',
    ]);
  });

  test('a daily task pressed on one day and applied on the next is due on that next day', async () => {
    const dailyTask = putRecord('task', 'water', { title: 'Water', dueDate: '2027-01-12', repeat: 'daily' });
    const { press, clock, runtime, reader } = await createWidgetApp({ records: [dailyTask] });
    press('Check off: Water');
    clock.setLocalTime('2027-01-13T08:00');
    await updateWidgets(runtime);
    expect((await reader.getRecord('task', 'water')).dueDate).toBe('2027-01-13');
  });

  test('a press made while a snapshot is built survives its publication', async () => {
    const { press, runtime, services, reader } = await createWidgetApp();
    const snapshot = await loadWidgetSnapshot(runtime);
    press('Check off: Stretch');
    await services.widgets.publish(snapshot, []);
    await updateWidgets(runtime);
    expect(await reader.countRecords('routineLog')).toBe(1);
  });

  test('a press reaches the database when the app overwrites the timeline that held it', async () => {
    const { press, runtime, reader } = await createWidgetApp();
    press('Check off: Stretch');
    widgetSystem.timeline[0].props.checkOffJsons = [];
    await updateWidgets(runtime);
    expect(await reader.countRecords('routineLog')).toBe(1);
  });

  test('a press on a widget that still shows an earlier snapshot reaches the database', async () => {
    const { findTarget, pressTarget, runtime, reader } = await createWidgetApp();
    const target = findTarget('Check off: Stretch');
    await updateWidgets(runtime);
    pressTarget(target);
    await updateWidgets(runtime);
    expect(await reader.countRecords('routineLog')).toBe(1);
  });

  test('a press that only the timeline holds reaches the database', async () => {
    const { press, queuedJsons, runtime, reader } = await createWidgetApp();
    press('Check off: Stretch');
    queuedJsons.clear();
    await updateWidgets(runtime);
    expect(await reader.countRecords('routineLog')).toBe(1);
  });

  test('an applied press leaves the queue', async () => {
    const { press, runtime, services } = await createWidgetApp();
    press('Check off: Stretch');
    await updateWidgets(runtime);
    expect(await services.widgets.listCheckOffs()).toEqual([]);
  });
});

describe('with the app closed', () => {
  test('a routine checked on 12 January is unchecked and dated 13 January at 00:01', async () => {
    const { press, runtime, clock, render, listButtonLabels } = await createWidgetApp({
      records: records.slice(1),
    });
    press('Check off: Stretch');
    await updateWidgets(runtime);
    clock.setLocalTime('2027-01-13T00:01');
    expect([listTexts(render('systemMedium'))[0], ...listButtonLabels()]).toEqual([
      'Wed, Jan 13',
      'Check off: Stretch',
    ]);
  });

  test('a task checked on 12 January is gone on 13 January', async () => {
    const { press, clock, render } = await createWidgetApp();
    press('Check off: Send the lease');
    clock.setLocalTime('2027-01-13T00:01');
    expect(listTexts(render('systemMedium'))).toEqual(['Wed, Jan 13', 'Today', 'Stretch']);
  });

  test('says that nothing is open on the day after the last task was checked', async () => {
    const { press, clock, render } = await createWidgetApp({ records: records.slice(0, 1) });
    press('Check off: Send the lease');
    clock.setLocalTime('2027-01-13T00:01');
    expect(listTexts(render('systemSmall'))).toEqual(['Today', 'All clear']);
  });

  test('asks for the app once the last day has passed', async () => {
    const { clock, render } = await createWidgetApp();
    clock.setLocalTime('2027-01-16T00:01');
    expect(listTexts(render('systemMedium'))).toEqual(['Today', 'Open Mirador to update']);
  });
});

import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppRegistry, NativeModules, PixelRatio } from 'react-native';

import { createTestRuntime } from '../../../test/createTestRuntime';
import { putRecord } from '../../domain/records/changes';
import { updateNotifications } from '../../services/notifications/updateNotifications';
import { receiveCheckOffs } from '../../services/widget/updateWidgets';
import { createDeviceWidgets } from './deviceWidgets.android';
import { registerWidgets } from './registerWidgets.android';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

// The library's own JavaScript runs. It selects its native module at import, by Platform.OS.
jest.mock('react-native-android-widget', () => {
  const reactNative = jest.requireActual('react-native');
  reactNative.NativeModules.AndroidWidget = {
    drawWidgetById: jest.fn(),
    getWidgetInfo: jest.fn(),
    finishWidgetConfiguration: jest.fn(),
  };
  const platform = jest.replaceProperty(reactNative.Platform, 'OS', 'android');
  const library = jest.requireActual('react-native-android-widget');
  platform.restore();
  return library;
});

const mockAlarmModule = { scheduleUpdate: jest.fn() };
jest.mock('expo', () => ({ ...jest.requireActual('expo'), requireNativeModule: () => mockAlarmModule }));

const nativeModule = NativeModules.AndroidWidget;
const widgetInfo = { widgetName: 'MiradorWidget', widgetId: 7, width: 320, height: 220 };
const records = [
  putRecord('task', 'lease', { title: 'Send the lease', dueDate: '2027-01-12', dueTime: '17:00' }),
  putRecord('routine', 'stretch', { title: 'Stretch' }),
];

const listNodes = (node) => [node, ...node.children.flatMap(listNodes)];
const getDrawing = () => nativeModule.drawWidgetById.mock.lastCall[0];
const listProps = () => listNodes(getDrawing().light).map(({ props }) => props);
const listLines = () => listProps().filter(({ text, fontFamily }) => text && fontFamily !== 'Ionicons');
const listTexts = () => listLines().map(({ text }) => text);

async function createWidgetApp({ fontScale = 1, ...options } = {}) {
  jest.clearAllMocks();
  await AsyncStorage.clear();
  jest.spyOn(PixelRatio, 'getFontScale').mockReturnValue(fontScale);
  nativeModule.getWidgetInfo.mockResolvedValue([widgetInfo]);
  const registerTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent').mockImplementation();
  const app = await createTestRuntime({ records, services: { widgets: createDeviceWidgets() }, ...options });
  registerWidgets(app.services);

  const runTask = (widgetAction, data = {}) =>
    registerTask.mock.lastCall[1]()({ ...widgetInfo, widgetAction, ...data });
  await runTask('WIDGET_ADDED');
  return {
    ...app,
    runTask,
    ConfigurationScreen: registerComponent.mock.lastCall[1](),
    /** RNWidgetProvider.java sends the click's data as a JSON string. */
    click(label) {
      const { clickAction, clickActionData } = listProps().find(
        ({ accessibilityLabel }) => accessibilityLabel === label,
      );
      return runTask('WIDGET_CLICK', { clickAction, clickActionData: JSON.stringify(clickActionData) });
    },
  };
}

test('draws the day when a widget is added', async () => {
  await createWidgetApp();
  expect(listTexts()).toEqual([
    'Tuesday, January 12',
    'Today',
    '1',
    'Send the lease',
    expect.stringMatching(/5:00\sPM/),
    'Stretch',
  ]);
});

test('acceptance 12: the Android widget is in Spanish', async () => {
  await createWidgetApp({ language: 'es', records: [] });
  expect(listTexts()).toEqual(['Martes, 12 de enero', 'Hoy', 'Todo al día']);
});

test('draws a light and a dark version', async () => {
  await createWidgetApp();
  const { light, dark } = getDrawing();
  expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(['#ffffff', '#141416']);
});

test('drops rows and details that do not fit after a resize', async () => {
  const { runTask } = await createWidgetApp();
  nativeModule.getWidgetInfo.mockResolvedValue([{ ...widgetInfo, width: 150, height: 110 }]);
  await runTask('WIDGET_RESIZED');
  expect(listTexts()).toEqual(['Tue, Jan 12', 'Today', '1', 'Send the lease']);
});

test("follows the system's text size up to 150%", async () => {
  await createWidgetApp({ fontScale: 2 });
  expect(listLines().find(({ text }) => text === 'Send the lease').fontSize).toBe(21);
});

test('leaves no text or icon to be scaled by the system', async () => {
  await createWidgetApp();
  expect(listProps().filter(({ icon, allowFontScaling }) => icon || allowFontScaling)).toEqual([]);
});

test('links the heading, the capture button and each row', async () => {
  await createWidgetApp();
  expect(listProps().flatMap(({ clickActionData }) => clickActionData?.uri ?? [])).toEqual([
    'mirador://',
    'mirador://capture',
    'mirador://record/task/lease',
    'mirador://record/routine/stretch',
  ]);
});

test('a click on a check control reaches the database', async () => {
  const { click, reader } = await createWidgetApp();
  await click('Check off: Send the lease');
  expect((await reader.getRecord('task', 'lease')).doneAt).toBe('2027-01-12T15:00:00.000Z');
});

test('a click that cannot open the database is applied when the app next runs', async () => {
  const { click, services, runtime, reader } = await createWidgetApp();
  registerWidgets({ ...services, openDatabase: () => Promise.reject(new Error('database is locked')) });
  await expect(click('Check off: Send the lease')).rejects.toThrow('database is locked');
  await receiveCheckOffs(runtime);
  expect((await reader.getRecord('task', 'lease')).doneAt).toBe('2027-01-12T15:00:00.000Z');
});

test('a click whose write fails is applied by the next update', async () => {
  const { click, runTask, runtime, reader } = await createWidgetApp();
  const commitChanges = jest.spyOn(runtime, 'commitChanges').mockRejectedValue(new Error('disk is full'));
  await click('Check off: Send the lease');
  commitChanges.mockRestore();
  await runTask('WIDGET_UPDATE');
  expect((await reader.getRecord('task', 'lease')).doneAt).toBe('2027-01-12T15:00:00.000Z');
});

test('two concurrent clicks are both applied', async () => {
  const { click } = await createWidgetApp();
  await Promise.all([click('Check off: Send the lease'), click('Check off: Stretch')]);
  expect(listProps().filter(({ clickAction }) => clickAction === 'CHECK_OFF')).toEqual([]);
});

test('a double click advances a repeating task once', async () => {
  const task = putRecord('task', 'plants', { title: 'Water', dueDate: '2027-01-12', repeat: 'daily' });
  const { click, reader } = await createWidgetApp({ records: [task] });
  await Promise.all([click('Check off: Water'), click('Check off: Water')]);
  expect((await reader.getRecord('task', 'plants')).dueDate).toBe('2027-01-13');
});

test('an applied click leaves the queue', async () => {
  const { click, services } = await createWidgetApp();
  await click('Check off: Stretch');
  expect(await services.widgets.listCheckOffs()).toEqual([]);
});

test('a click redraws every widget', async () => {
  const { click } = await createWidgetApp();
  nativeModule.getWidgetInfo.mockResolvedValue([widgetInfo, { ...widgetInfo, widgetId: 8 }]);
  await click('Check off: Stretch');
  expect(nativeModule.drawWidgetById.mock.calls.slice(1).map(([, , widgetId]) => widgetId)).toEqual([7, 8]);
});

test("a click cancels the task's notification", async () => {
  const { click, runtime, services } = await createWidgetApp({ permissions: { notifications: 'granted' } });
  const countTaskNotifications = async () =>
    (await services.notifications.listPending()).filter(({ kind }) => kind === 'task').length;
  await updateNotifications(runtime);
  const countBefore = await countTaskNotifications();
  await click('Check off: Send the lease');
  expect([countBefore, await countTaskNotifications()]).toEqual([1, 0]);
});

test('the periodic update after midnight reopens a checked routine', async () => {
  const { click, clock, runTask } = await createWidgetApp({ records: records.slice(1) });
  await click('Check off: Stretch');
  clock.setLocalTime('2027-01-13T00:01');
  await runTask('WIDGET_UPDATE');
  expect(listProps().map(({ accessibilityLabel }) => accessibilityLabel)).toEqual(
    expect.arrayContaining(['Today · Wednesday, January 13', 'Check off: Stretch']),
  );
});

describe('configuration', () => {
  async function configureRoutines() {
    const app = await createWidgetApp();
    await render(<app.ConfigurationScreen widgetInfo={widgetInfo} />);
    await userEvent.press(await screen.findByRole('radio', { name: 'Routines' }));
    await userEvent.press(screen.getByRole('button', { name: 'Save' }));
    await waitFor(() => expect(nativeModule.finishWidgetConfiguration).toHaveBeenCalledWith(7, 'ok'));
    return app;
  }

  test('draws the chosen content', async () => {
    await configureRoutines();
    expect(listTexts()).toEqual(['Tuesday, January 12', 'Routines', '1', 'Stretch']);
  });

  test('leaves other widgets as they were', async () => {
    const { runTask } = await configureRoutines();
    nativeModule.getWidgetInfo.mockResolvedValue([widgetInfo, { ...widgetInfo, widgetId: 8 }]);
    await runTask('WIDGET_UPDATE', { widgetId: 8 });
    expect(listTexts()).toContain('Today');
  });

  test('is deleted with its widget', async () => {
    const { runTask } = await configureRoutines();
    await runTask('WIDGET_DELETED');
    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});

test('sets an alarm for the next midnight on each update', async () => {
  const { clock, runTask } = await createWidgetApp();
  clock.setLocalTime('2027-01-13T00:00');
  await runTask('WIDGET_UPDATE');
  expect(mockAlarmModule.scheduleUpdate).toHaveBeenLastCalledWith(Date.parse('2027-01-14T05:00:00Z'));
});

test('moves the alarm to the midnight of a new time zone', async () => {
  const { runTask } = await createWidgetApp();
  setTimeZone('Europe/Madrid');
  await runTask('WIDGET_UPDATE');
  expect(mockAlarmModule.scheduleUpdate).toHaveBeenLastCalledWith(Date.parse('2027-01-12T23:00:00Z'));
});

test('sets no alarm without a widget', async () => {
  const { runTask } = await createWidgetApp();
  mockAlarmModule.scheduleUpdate.mockClear();
  nativeModule.getWidgetInfo.mockResolvedValue([]);
  await runTask('WIDGET_UPDATE');
  expect(mockAlarmModule.scheduleUpdate).not.toHaveBeenCalled();
});

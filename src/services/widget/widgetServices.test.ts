import { createTestRuntime } from '../../../test/createTestRuntime';
import { reopenTask } from '../../domain/areas/tasks/commands';
import { putRecord } from '../../domain/records/changes';
import { deleteAllData } from '../backup/deleteAllData';
import { updateLockSettings } from '../lock/lockSettings';
import { updatePreferences } from '../preferences';
import { refreshInBackground } from '../refreshInBackground';
import { openRuntime } from '../runtime';
import { applyCheckOffs, retryCheckOffs } from './applyCheckOffs';
import { startWidgetPublishing } from './startWidgetPublishing';
import { updateWidgets } from './updateWidgets';
import { widgetAreasValue } from './widgetValues';

const records = [putRecord('task', 'lease', { title: 'Send the lease', dueDate: '2027-01-12' })];
const taskCheckOff = {
  id: 'press-1',
  completion: { area: 'tasks', id: 'lease', date: '2027-01-12', time: null },
};
const reminderCheckOff = {
  id: 'press-2',
  completion: { area: 'calendar', id: 'parcel', date: '2027-01-12', time: null },
};

async function createApp() {
  const app = await createTestRuntime({ records, permissions: { reminders: 'granted' } });
  return {
    ...app,
    widgets: app.services.widgets,
    isTaskDone: async () => (await app.reader.getRecord('task', 'lease')).doneAt !== null,
  };
}

async function createAppWithFailingCalendar() {
  const app = await createApp();
  app.services.calendar.addReminder({ id: 'parcel', title: 'Post the parcel', dueDate: '2027-01-12' });
  app.environment.failureModes.calendar = 'error';
  return app;
}

afterEach(() => jest.useRealTimers());

describe('applyCheckOffs', () => {
  test('a second delivery after a restart does not override Undo', async () => {
    const { runtime, services, isTaskDone } = await createApp();
    await applyCheckOffs(runtime, [taskCheckOff]);
    await runtime.commitChanges(reopenTask('lease'));
    await applyCheckOffs(await openRuntime(services), [taskCheckOff]);
    expect(await isTaskDone()).toBe(false);
  });

  test('a new press after Undo is applied', async () => {
    const { runtime, widgets, isTaskDone } = await createApp();
    async function pressFirstRow() {
      await updateWidgets(runtime);
      await applyCheckOffs(runtime, [widgets.snapshot.days[0].sections[0].rows[0].checkOff]);
    }
    await pressFirstRow();
    await runtime.commitChanges(reopenTask('lease'));
    await pressFirstRow();
    expect(await isTaskDone()).toBe(true);
  });

  test('a failed check-off does not block the next', async () => {
    const { runtime, isTaskDone } = await createAppWithFailingCalendar();
    await applyCheckOffs(runtime, [reminderCheckOff, taskCheckOff]);
    expect(await isTaskDone()).toBe(true);
  });

  test('a failed check-off is applied by a retry after a restart', async () => {
    const { runtime, services, environment } = await createAppWithFailingCalendar();
    await applyCheckOffs(runtime, [reminderCheckOff]);
    environment.failureModes.calendar = undefined;
    await retryCheckOffs(await openRuntime(services));
    expect(services.calendar.reminders[0].isCompleted).toBe(true);
  });

  test('a press that cannot be stored stays in the widget, and is applied later', async () => {
    const { runtime, services, widgets, isTaskDone } = await createApp();
    widgets.queuedCheckOffs.push(taskCheckOff);
    jest.spyOn(services.keyValueStore, 'setItem').mockRejectedValueOnce(new Error('The disk is full'));
    await expect(updateWidgets(runtime)).rejects.toThrow('The disk is full');
    await refreshInBackground(await openRuntime(services));
    expect(await isTaskDone()).toBe(true);
  });
});

describe('startWidgetPublishing', () => {
  const waitForDebounce = () => jest.advanceTimersByTimeAsync(400);

  async function startPublishing(app) {
    jest.useFakeTimers();
    startWidgetPublishing(app.runtime);
    await waitForDebounce();
    return { ...app, publish: jest.spyOn(app.widgets, 'publish') };
  }

  test('a commit does not wait for a publication', async () => {
    const { runtime, publish } = await startPublishing(await createApp());
    await runtime.commitChanges(reopenTask('lease'));
    await jest.advanceTimersByTimeAsync(399);
    expect(publish).not.toHaveBeenCalled();
  });

  test('a burst of commits is published once', async () => {
    const { runtime, publish } = await startPublishing(await createApp());
    for (const title of ['A', 'B', 'C'])
      await runtime.commitChanges([putRecord('routine', title, { title })]);
    await waitForDebounce();
    expect(publish).toHaveBeenCalledTimes(1);
  });

  test('a waiting publication runs when the app leaves the foreground', async () => {
    const { runtime, services, publish } = await startPublishing(await createApp());
    await runtime.commitChanges([putRecord('routine', 'stretch', { title: 'Stretch' })]);
    services.lifecycle.emit('background');
    await jest.advanceTimersByTimeAsync(0);
    expect(publish).toHaveBeenCalledTimes(1);
  });

  test('queued presses are applied on return to the foreground, without the debounce', async () => {
    const { services, widgets, isTaskDone } = await startPublishing(await createApp());
    widgets.queuedCheckOffs.push(taskCheckOff);
    services.lifecycle.emit('active');
    await jest.advanceTimersByTimeAsync(0);
    expect(await isTaskDone()).toBe(true);
  });

  test('a failing check-off does not cause endless publications', async () => {
    const app = await createAppWithFailingCalendar();
    app.widgets.queuedCheckOffs.push(reminderCheckOff);
    const { publish } = await startPublishing(app);
    await jest.advanceTimersByTimeAsync(10_000);
    expect(publish).not.toHaveBeenCalled();
  });

  test.each([
    [
      'the language',
      ({ deviceValues }) => updatePreferences(deviceValues, { language: 'es' }),
      { language: 'es' },
    ],
    [
      'app lock',
      ({ services }) => updateLockSettings(services.lock, { lockEnabled: true }),
      { isLockEnabled: true },
    ],
    [
      'widgetAreas',
      ({ deviceValues }) => deviceValues.set(widgetAreasValue, ['money']),
      { selection: ['money'] },
    ],
  ])('follows %s', async (_name, changeSetting, expectedFields) => {
    const { runtime, widgets } = await startPublishing(await createApp());
    await changeSetting(runtime);
    await waitForDebounce();
    expect(widgets.snapshot).toMatchObject(expectedFields);
  });

  test('republishes after Delete all', async () => {
    const { runtime, widgets } = await startPublishing(await createApp());
    const showsTask = () => JSON.stringify(widgets.snapshot).includes('Send the lease');
    const wasShown = showsTask();
    await deleteAllData(runtime, 'device');
    await waitForDebounce();
    expect([wasShown, showsTask()]).toEqual([true, false]);
  });
});

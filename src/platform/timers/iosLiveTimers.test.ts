import { createIosWidgetApp } from '../../../test/createIosWidgetApp';
import { widgetSystem } from '../../../test/fakeExpoWidgets';
import { createWidgetRuntime, listNodes, listTexts } from '../../../test/widgetExtension';
import { startNewTimer } from '../../domain/areas/timers/commands';
import { liveTimerStateValue, updateLiveTimers } from '../../services/timers/updateLiveTimers';
import { updateWidgets } from '../../services/widget/updateWidgets';

jest.mock('expo-widgets', () => jest.requireActual('../../../test/fakeExpoWidgets'));

let widgetRuntime;
beforeAll(() => {
  widgetRuntime = createWidgetRuntime();
}, 300_000);

const END_MS = Date.parse('2027-01-12T15:01:00Z');

async function createAppWithTimer(startError = undefined) {
  const app = await createIosWidgetApp(widgetRuntime, { records: [] });
  widgetSystem.startError = startError;
  await app.runtime.commitChanges((context) => startNewTimer(context, { label: 'Tea', durationSec: 60 }));
  await updateLiveTimers(app.runtime);
  return app;
}

function renderActivity(environment = {}) {
  const [{ props }] = widgetSystem.activities;
  return widgetRuntime.render(widgetSystem.activityLayout, props, environment);
}

const findCountdown = (node) =>
  listNodes(node).find(({ type, props }) => type === 'TextView' && props.timerInterval).props.timerInterval;

test('a timer row in the widget counts down by itself', async () => {
  const { runtime, render } = await createAppWithTimer();
  await updateWidgets(runtime);
  expect(findCountdown(render('systemSmall')).upper).toBe(END_MS);
});

test.each(['banner', 'bannerSmall', 'compactTrailing', 'expandedTrailing'])(
  'the Live Activity counts down in %s',
  async (region) => {
    await createAppWithTimer();
    expect(findCountdown(renderActivity()[region])).toEqual({ lower: END_MS - 60_000, upper: END_MS });
  },
);

test('the Live Activity becomes stale when the timer ends', async () => {
  await createAppWithTimer();
  expect([...widgetSystem.activities][0].staleDate.getTime()).toBe(END_MS);
});

test('a stale Live Activity reads "Finished"', async () => {
  await createAppWithTimer();
  expect(listTexts(renderActivity({ isStale: true }).banner)).toEqual(['Tea', 'Finished']);
});

test('the Live Activity is dismissed at once when its timer stops running', async () => {
  const { runtime, clock } = await createAppWithTimer();
  clock.advanceBy(60_000);
  await updateLiveTimers(runtime);
  expect(widgetSystem.activities.size).toBe(0);
});

test.each([
  ['ERR_LIVE_ACTIVITIES_NOT_SUPPORTED', true],
  ['ERR_START_LIVE_ACTIVITY', false],
])('after %s, isUnavailable is %s', async (code, isUnavailable) => {
  const { runtime } = await createAppWithTimer(
    Object.assign(new Error('Calling the start function has failed'), { code }),
  );
  expect(runtime.deviceValues.get(liveTimerStateValue).isUnavailable).toBe(isUnavailable);
});

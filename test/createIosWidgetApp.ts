import { createDeviceLiveTimers } from '../src/platform/timers/deviceLiveTimers';
import { createDeviceWidgets } from '../src/platform/widget/deviceWidgets';
import { updateWidgets } from '../src/services/widget/updateWidgets';
import { createTestRuntime } from './createTestRuntime';
import { resetWidgetSystem, widgetSystem } from './fakeExpoWidgets';
import { findModifier, listNodes } from './widgetExtension';

/** The app with its real iOS adapters, and the widget extension beside it. Mock expo-widgets with `fakeExpoWidgets`. */
export async function createIosWidgetApp(widgetRuntime, options) {
  resetWidgetSystem();
  const queuedJsons = new Set();
  const queue = { listCheckOffs: () => [...queuedJsons], removeCheckOff: (json) => queuedJsons.delete(json) };
  const services = { widgets: createDeviceWidgets(queue), liveTimers: createDeviceLiveTimers() };
  const app = await createTestRuntime({ services, ...options });
  await updateWidgets(app.runtime);

  const getEntry = () => widgetSystem.timeline.findLast(({ date }) => date <= app.clock.getNow());
  const buildEnvironment = (widgetFamily, { content = 'selection', colorScheme = 'light' } = {}) => ({
    widgetFamily,
    colorScheme,
    configuration: { content },
    timestamp: getEntry().date.getTime(),
    checkOffJsons: queue.listCheckOffs(),
  });
  const render = (...parameters) =>
    widgetRuntime.render(widgetSystem.layout, getEntry().props, buildEnvironment(...parameters));
  const listButtons = () => listNodes(render('systemMedium')).filter(({ type }) => type === 'Button');
  const getLabel = (button) => findModifier(button, 'accessibilityLabel').label;
  const findTarget = (label) => listButtons().find((button) => getLabel(button) === label).props.target;

  /** Merges the result into the entry on screen as AppIntent.swift does, and queues as CheckOffQueue.swift does. */
  function pressTarget(target) {
    const entry = getEntry();
    const environment = { ...buildEnvironment('systemMedium'), target };
    entry.props = {
      ...entry.props,
      ...widgetRuntime.handlePress(widgetSystem.layout, entry.props, environment),
    };
    queuedJsons.add(target);
  }

  return {
    ...app,
    queuedJsons,
    render,
    findTarget,
    pressTarget,
    press: (label) => pressTarget(findTarget(label)),
    listButtonLabels: () => listButtons().map(getLabel),
  };
}

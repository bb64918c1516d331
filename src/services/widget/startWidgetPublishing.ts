import type { Unsubscribe } from '../../utils/emitter';
import { startDebouncedUpdate } from '../debouncedUpdate';
import type { Runtime } from '../runtime';
import { subscribeToWidgetInputs } from './subscribeToWidgetInputs';
import { receiveCheckOffs, updateWidgets } from './updateWidgets';

export function startWidgetPublishing(runtime: Runtime): Unsubscribe {
  const { lifecycle } = runtime.services;
  const update = startDebouncedUpdate(lifecycle, () => updateWidgets(runtime));

  // Not debounced, so that Today opens without the rows that were checked off in a widget.
  function receiveAndPublish() {
    receiveCheckOffs(runtime).catch(() => undefined);
    update.request();
  }

  const stopFunctions = [
    update.stop,
    subscribeToWidgetInputs(runtime, update.request),
    lifecycle.subscribe((state) => state === 'active' && receiveAndPublish()),
  ];
  receiveAndPublish();
  return () => stopFunctions.forEach((stop) => stop());
}

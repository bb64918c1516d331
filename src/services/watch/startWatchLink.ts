import type { Unsubscribe } from '../../utils/emitter';
import { startDebouncedUpdate } from '../debouncedUpdate';
import type { Runtime } from '../runtime';
import { subscribeToWidgetInputs } from '../widget/subscribeToWidgetInputs';
import { getWatchLink } from './watchLink';

export function startWatchLink(runtime: Runtime): Unsubscribe {
  const { watch, lifecycle } = runtime.services;
  const link = getWatchLink(runtime);
  const update = startDebouncedUpdate(lifecycle, link.publishState);

  const stopFunctions = [
    update.stop,
    subscribeToWidgetInputs(runtime, update.request),
    watch.subscribeToInstallation(update.request),
    // A failure publishes nothing: the watch answers each state by sending its queue again.
    watch.subscribeToCommands((json) => link.receiveCommand(json).then(update.request, () => undefined)),
  ];
  update.request();
  return () => stopFunctions.forEach((stop) => stop());
}

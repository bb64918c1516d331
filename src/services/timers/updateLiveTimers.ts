import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { Unsupported } from '../../domain/errors';
import { listLiveTimers } from '../../domain/widget/liveTimers';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { defineDeviceValue } from '../deviceValues';
import { readLockSettings } from '../lock/lockSettings';
import type { Runtime } from '../runtime';

export const liveTimerStateValue = defineDeviceValue(
  'liveTimerState',
  z.object({
    /** The system does not return a countdown's content, so `timerJson` records what each handle shows. */
    started: z.array(z.object({ handle: z.string(), timerJson: z.string() })),
    isUnavailable: z.boolean(),
  }),
  { started: [], isUnavailable: false },
);

// Two updates at once would both start a countdown for the same timer.
const getUpdateLock = memoizeByObject((_runtime: Runtime) => new Mutex());

async function applyTimers({ services, deviceValues, createContext }: Runtime): Promise<void> {
  const { liveTimers } = services;
  const { lockEnabled } = await readLockSettings(services.lock);
  const context = createContext();
  const timers = await listLiveTimers(context, { hidesLabels: lockEnabled });
  const expectedJsons = timers.map((timer) => JSON.stringify(timer));
  const handles = await liveTimers.listHandles();
  const previousState = deviceValues.get(liveTimerStateValue);
  const started = previousState.started.filter(
    ({ handle, timerJson }) => handles.includes(handle) && expectedJsons.includes(timerJson),
  );

  for (const handle of handles) {
    if (!started.some((entry) => entry.handle === handle)) await liveTimers.end(handle);
  }
  let isUnavailable = false;
  for (const timer of timers) {
    const timerJson = JSON.stringify(timer);
    if (started.some((entry) => entry.timerJson === timerJson)) continue;
    try {
      started.push({
        handle: await liveTimers.start(timer, context.t('widget.liveTimers.channelName')),
        timerJson,
      });
    } catch (error) {
      // Any other refusal, such as a start from the background on iOS, is retried on the next foreground.
      isUnavailable ||= error instanceof Unsupported;
    }
  }

  const state = { started, isUnavailable };
  if (JSON.stringify(state) !== JSON.stringify(previousState))
    await deviceValues.set(liveTimerStateValue, state);
}

/** Makes the system's countdowns match the running timers, changing only those that differ. */
export function updateLiveTimers(runtime: Runtime): Promise<void> {
  return getUpdateLock(runtime).runExclusive(() => applyTimers(runtime));
}

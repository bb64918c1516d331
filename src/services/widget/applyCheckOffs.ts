import { Mutex } from 'async-mutex';

import type { LocalDate } from '../../domain/dates/localDate';
import type { CheckOff } from '../../domain/widget/snapshot';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { applyCompletion } from '../applyCompletion';
import type { Runtime } from '../runtime';
import { checkOffLogValue } from './widgetValues';

const MAX_RECEIVED_ID_COUNT = 500;

const getLogLock = memoizeByObject((_runtime: Runtime) => new Mutex());

/** Commands take `shownOn` as today. Otherwise a daily task that is applied a day late would skip a day. */
function backdateCommands(runtime: Runtime, shownOn: LocalDate | undefined): Runtime {
  if (!shownOn || shownOn >= runtime.createContext().today) return runtime;
  return {
    ...runtime,
    commitChanges: (command) =>
      runtime.commitChanges((context) =>
        typeof command === 'function' ? command({ ...context, today: shownOn }) : [...command],
      ),
  };
}

/** A check-off leaves `pending` only after it is applied. One that fails stays for `retryCheckOffs`. */
async function applyPending(runtime: Runtime, checkOffs: readonly CheckOff[]): Promise<void> {
  const { deviceValues } = runtime;
  for (const { id, completion, shownOn } of checkOffs) {
    const isApplied = await applyCompletion(backdateCommands(runtime, shownOn), completion).then(
      () => true,
      () => false,
    );
    if (!isApplied) continue;
    const log = deviceValues.get(checkOffLogValue);
    await deviceValues.set(checkOffLogValue, {
      ...log,
      pending: log.pending.filter((other) => other.id !== id),
    });
  }
}

/**
 * Stores and applies check-offs from a widget or a watch. Once it resolves, the sender may discard them.
 * An ID that was received before is ignored, so a second delivery cannot override the user's Undo.
 */
export function applyCheckOffs(runtime: Runtime, checkOffs: readonly CheckOff[]): Promise<void> {
  return getLogLock(runtime).runExclusive(async () => {
    if (checkOffs.length === 0) return;
    const { receivedIds, pending } = runtime.deviceValues.get(checkOffLogValue);
    const newCheckOffs = checkOffs.filter(
      ({ id }, index) =>
        !receivedIds.includes(id) && checkOffs.findIndex((other) => other.id === id) === index,
    );
    // Written even when nothing is new: an earlier write may have reached memory and not storage.
    await runtime.deviceValues.set(checkOffLogValue, {
      receivedIds: [...receivedIds, ...newCheckOffs.map(({ id }) => id)].slice(-MAX_RECEIVED_ID_COUNT),
      pending: [...pending, ...newCheckOffs],
    });
    await applyPending(runtime, newCheckOffs);
  });
}

/** Applies the stored check-offs that failed or were interrupted. */
export function retryCheckOffs(runtime: Runtime): Promise<void> {
  return getLogLock(runtime).runExclusive(() =>
    applyPending(runtime, runtime.deviceValues.get(checkOffLogValue).pending),
  );
}

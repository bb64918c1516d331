import { Mutex } from 'async-mutex';

import { memoizeByObject } from '../../utils/memoizeByObject';
import type { Runtime } from '../runtime';
import { applyCheckOffs, retryCheckOffs } from './applyCheckOffs';
import { loadWidgetSnapshot } from './loadWidgetSnapshot';

// Of two concurrent updates, the one with the older snapshot could publish last.
const getUpdateLock = memoizeByObject((_runtime: Runtime) => new Mutex());

/** Applies the queued check-offs, then publishes a snapshot that includes them. */
export function updateWidgets(runtime: Runtime): Promise<void> {
  const { widgets } = runtime.services;
  return getUpdateLock(runtime).runExclusive(async () => {
    const checkOffs = await widgets.listCheckOffs();
    await applyCheckOffs(runtime, checkOffs);
    await widgets.publish(await loadWidgetSnapshot(runtime), checkOffs);
  });
}

/**
 * Retries the failed check-offs and applies the queued ones. It must not follow data changes: a failed
 * reminder write emits one, and would be retried without end.
 */
export async function receiveCheckOffs(runtime: Runtime): Promise<void> {
  await retryCheckOffs(runtime);
  await applyCheckOffs(runtime, await runtime.services.widgets.listCheckOffs());
}

import { Mutex } from 'async-mutex';
import { z } from 'zod';

import { addDays } from '../../domain/dates/localDate';
import { parseWatchCommand, saveWatchCapture, type WatchCommand } from '../../domain/watch/watchCommand';
import { buildWatchState } from '../../domain/watch/watchState';
import { memoizeByObject } from '../../utils/memoizeByObject';
import { defineDeviceValue } from '../deviceValues';
import type { Runtime } from '../runtime';
import { applyCheckOffs } from '../widget/applyCheckOffs';
import { loadWidgetSnapshot } from '../widget/loadWidgetSnapshot';

const MAX_ACKNOWLEDGED_ID_COUNT = 100;

const acknowledgedIdsValue = defineDeviceValue('watchAcknowledgedIds', z.array(z.string()), []);

interface WatchLink {
  /** Ignores a malformed command. One that rejects is not acknowledged, so the watch sends it again. */
  receiveCommand(json: string): Promise<void>;
  /** Reads nothing when no watch has the app. */
  publishState(): Promise<void>;
}

async function applyCommand(runtime: Runtime, command: WatchCommand): Promise<void> {
  if (command.type === 'checkOff') await applyCheckOffs(runtime, [command.checkOff]);
  else await runtime.commitChanges((context) => saveWatchCapture(context, command));
}

export function createWatchLink(runtime: Runtime): WatchLink {
  const { deviceValues, services } = runtime;
  // A state must reflect every command that it acknowledges, and an older one must not be published last.
  const lock = new Mutex();
  // Held here and stored again with each state, so that the IDs outlive Delete all: otherwise a second
  // delivery would restore a deleted capture.
  let acknowledgedIds = deviceValues.get(acknowledgedIdsValue);

  async function receiveCommand(json: string) {
    const command = parseWatchCommand(json);
    if (!command || acknowledgedIds.includes(command.id)) return;
    await applyCommand(runtime, command);
    acknowledgedIds = [...acknowledgedIds, command.id].slice(-MAX_ACKNOWLEDGED_ID_COUNT);
  }

  async function publishState() {
    if (!(await services.watch.isAppInstalled())) return;
    const snapshot = await loadWidgetSnapshot(runtime);
    const { sources, today } = runtime.createContext();
    const range = { from: today, to: addDays(today, snapshot.days.length) };
    const events = await sources.calendar.listEvents(range).catch(() => []);
    services.watch.publishState(buildWatchState(snapshot, events, acknowledgedIds));
    if (deviceValues.get(acknowledgedIdsValue) !== acknowledgedIds) {
      await deviceValues.set(acknowledgedIdsValue, acknowledgedIds);
    }
  }

  return {
    receiveCommand: (json) => lock.runExclusive(() => receiveCommand(json)),
    publishState: () => lock.runExclusive(publishState),
  };
}

export const getWatchLink = memoizeByObject(createWatchLink);

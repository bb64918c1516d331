import { isDue } from '../../domain/notifications/notification';
import { preferencesSchema } from '../../domain/settings';
import { preferencesValue } from '../preferences';
import type { Runtime } from '../runtime';

/** The next plan cancels only future notifications, and Android can hold one past its time. */
async function removeDueNotifications({ notifications, getNow }: Runtime['services']): Promise<void> {
  await notifications.dismissDelivered();
  const overdue = (await notifications.listPending()).filter(({ fireAt }) => isDue(fireAt, getNow()));
  await Promise.all(overdue.map(({ id }) => notifications.cancel(id)));
}

/** Never rejects: a TV has neither service, and the erasure itself has already succeeded. */
async function removeExternalCopies({ services }: Runtime): Promise<void> {
  const removals = [() => removeDueNotifications(services), () => services.files.deleteSharedFiles?.()];
  await Promise.allSettled(removals.map(async (remove) => remove()));
}

/** Follows an erasure of the records: drops caches, drafts and history, and has every surface republish. */
export async function clearDeviceData(runtime: Runtime): Promise<void> {
  const { deviceValues, dataChanges } = runtime;
  try {
    const { language, isOnboarded } = deviceValues.get(preferencesValue);
    await deviceValues.clear([preferencesValue]);
    await deviceValues.set(preferencesValue, preferencesSchema.parse({ language, isOnboarded }));
  } finally {
    dataChanges.emit({ origin: 'local', topics: 'all', isErasure: true });
    await removeExternalCopies(runtime);
  }
}

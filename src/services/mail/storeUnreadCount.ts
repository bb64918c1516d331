import { z } from 'zod';

import { CommandError } from '../../domain/errors';
import { instantSchema } from '../../domain/records/fieldSchemas';
import { describeSourceChange } from '../dataChange';
import { defineDeviceValue } from '../deviceValues';
import type { Runtime } from '../runtime';

const countSchema = z.int().min(0);

export const unreadMailValue = defineDeviceValue(
  'unreadMail',
  z.object({ count: countSchema, countedAt: instantSchema }).nullable(),
  null,
);

/** Keeps a count that a shortcut supplied. A count older than the stored one is ignored. */
export async function storeUnreadCount(
  { services, deviceValues, dataChanges, createContext }: Runtime,
  count: number,
  countedAt: Date = services.getNow(),
): Promise<void> {
  if (!countSchema.safeParse(count).success) {
    throw new CommandError(`count (${count}) must be a non-negative integer`, {
      userMessage: createContext().t('email.invalidCount'),
    });
  }
  const storedMail = deviceValues.get(unreadMailValue);
  if (storedMail && storedMail.countedAt > countedAt.toISOString()) return;
  await deviceValues.set(unreadMailValue, { count, countedAt: countedAt.toISOString() });
  dataChanges.emit(describeSourceChange('mail'));
}

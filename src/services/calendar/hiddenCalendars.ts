import { z } from 'zod';

import { describeSourceChange } from '../dataChange';
import { defineDeviceValue } from '../deviceValues';
import type { Runtime } from '../runtime';

/** The hidden ones are stored, so that a calendar added to the device later is shown. */
export const hiddenCalendarIdsValue = defineDeviceValue('hiddenCalendarIds', z.array(z.string()), []);

export async function setCalendarShown(
  { deviceValues, dataChanges }: Runtime,
  calendarId: string,
  isShown: boolean,
): Promise<void> {
  const hiddenIds = deviceValues.get(hiddenCalendarIdsValue);
  const wasShown = !hiddenIds.includes(calendarId);
  if (wasShown === isShown) return;
  await deviceValues.set(
    hiddenCalendarIdsValue,
    isShown ? hiddenIds.filter((id) => id !== calendarId) : [...hiddenIds, calendarId],
  );
  dataChanges.emit(describeSourceChange('calendar'));
}

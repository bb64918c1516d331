import { z } from 'zod';

import { checkOffSchema } from '../../domain/widget/snapshot';
import { defineDeviceValue } from '../deviceValues';

/** The keys of the sections that the user chose for the widget. */
export const widgetAreasValue = defineDeviceValue('widgetAreas', z.array(z.string()), [
  'needsYou',
  'calendar',
  'weather',
  'routines',
  'timers',
]);

/** The IDs of the latest check-offs received, oldest first, and those among them that are not applied yet. */
export const checkOffLogValue = defineDeviceValue(
  'checkOffLog',
  z.object({ receivedIds: z.array(z.string()), pending: z.array(checkOffSchema) }),
  { receivedIds: [], pending: [] },
);

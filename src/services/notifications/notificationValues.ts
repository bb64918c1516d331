import { z } from 'zod';

import { notificationPreferencesSchema } from '../../domain/notifications/notification';
import { instantSchema } from '../../domain/records/fieldSchemas';
import { defineDeviceValue } from '../deviceValues';

export const notificationPreferencesValue = defineDeviceValue(
  'notificationPreferences',
  notificationPreferencesSchema,
  notificationPreferencesSchema.parse({}),
);

/** Stored, so that a restart does not repeat the day's weather alerts. */
export const alertLogValue = defineDeviceValue('weatherAlertLog', z.record(z.string(), instantSchema), {});

import { preferencesSchema, type Preferences } from '../domain/settings';
import { defineDeviceValue, type DeviceValues } from './deviceValues';

export const preferencesValue = defineDeviceValue(
  'preferences',
  preferencesSchema,
  preferencesSchema.parse({}),
);

export function updatePreferences(deviceValues: DeviceValues, changes: Partial<Preferences>): Promise<void> {
  return deviceValues.set(preferencesValue, { ...deviceValues.get(preferencesValue), ...changes });
}

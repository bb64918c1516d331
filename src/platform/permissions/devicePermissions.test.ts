import * as Calendar from 'expo-calendar';
import { openSettings } from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';

import { createDevicePermissions } from './devicePermissions';

jest.mock('expo-calendar', () => ({
  getCalendarPermissions: jest.fn(),
  requestCalendarPermissions: jest.fn(),
}));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-location', () => ({}));
jest.mock('expo-notifications', () => ({ getPermissionsAsync: jest.fn() }));
jest.mock('expo-speech-recognition', () => ({}));
jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('@react-native-async-storage/async-storage', () => ({}));

function createResponse(status, canAskAgain) {
  return { status, canAskAgain, granted: status === 'granted', expires: 'never' };
}

afterEach(() => jest.restoreAllMocks());

test.each(['granted', 'denied', 'undetermined'])(
  'reports a calendar permission that is %s',
  async (status) => {
    Calendar.getCalendarPermissions.mockResolvedValue(createResponse(status, true));
    expect(await createDevicePermissions().getStatus('calendar')).toBe(status);
  },
);

test('requests full calendar access, not write-only access', async () => {
  Calendar.requestCalendarPermissions.mockResolvedValue(createResponse('granted', true));
  await createDevicePermissions().request('calendar');
  expect(Calendar.requestCalendarPermissions).toHaveBeenCalledWith(false);
});

test.each([
  [true, 'undetermined'],
  [false, 'denied'],
])('reports denied notifications with canAskAgain %s as %s', async (canAskAgain, expectedStatus) => {
  Notifications.getPermissionsAsync.mockResolvedValue(createResponse('denied', canAskAgain));
  expect(await createDevicePermissions().getStatus('notifications')).toBe(expectedStatus);
});

test('reports reminders as unavailable on Android', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(await createDevicePermissions().getStatus('reminders')).toBe('unavailable');
});

test('opens the settings page of the app for a denied permission', async () => {
  await createDevicePermissions().openSettings('location');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

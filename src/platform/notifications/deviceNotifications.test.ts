import * as Notifications from 'expo-notifications';
import { Linking, Platform } from 'react-native';

import { createDeviceNotifications } from './deviceNotifications';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 5, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove: jest.fn() })),
  cancelScheduledNotificationAsync: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getAllScheduledNotificationsAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(() => null),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}));

const target = { type: 'record', collection: 'timer', id: 'tea' };
const data = { kind: 'timer', fireAt: '2027-01-12T15:04:00.000Z', target };
const notification = { id: 'timer:tea', title: 'Tea', body: 'Time’s up', ...data };
const request = {
  identifier: 'timer:tea',
  content: { title: 'Tea', subtitle: null, body: 'Time’s up', data, sound: 'default' },
  trigger: { type: 'timeInterval', seconds: 240, repeats: false },
};
const response = {
  actionIdentifier: 'expo.modules.notifications.actions.DEFAULT',
  notification: { date: 0, request },
};

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-12T15:00:00.000Z') }));
afterEach(() => {
  jest.useRealTimers();
  jest.clearAllMocks();
});

test('schedules a date trigger under the notification’s ID', async () => {
  await createDeviceNotifications().schedule(notification, 'Timers');
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'timer:tea',
    content: { title: 'Tea', body: 'Time’s up', data, sound: true },
    trigger: { type: 'date', date: 1_799_766_240_000, channelId: 'timer' },
  });
});

test('delivers at once what iOS would refuse as a past date', async () => {
  await createDeviceNotifications().schedule(
    { ...notification, fireAt: '2027-01-12T15:00:00.900Z' },
    'Timers',
  );
  expect(Notifications.scheduleNotificationAsync.mock.calls[0][0].trigger).toEqual({ channelId: 'timer' });
});

test('creates the kind’s channel on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await createDeviceNotifications().schedule(notification, 'Timers');
  platform.restore();
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledWith('timer', {
    name: 'Timers',
    importance: 6,
  });
});

test('lists only its own pending notifications', async () => {
  const otherRequest = {
    identifier: 'other',
    content: { title: null, body: null, data: null },
    trigger: null,
  };
  Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request, otherRequest]);
  expect(await createDeviceNotifications().listPending()).toEqual([notification]);
});

test('reports the tap that launched the app', () => {
  Notifications.getLastNotificationResponse.mockReturnValueOnce(response);
  const listener = jest.fn();
  createDeviceNotifications().subscribeToTaps(listener);
  expect(listener.mock.calls).toEqual([[target]]);
});

test('clears a reported tap, so that a later subscriber does not repeat it', () => {
  createDeviceNotifications().subscribeToTaps(() => undefined);
  Notifications.addNotificationResponseReceivedListener.mock.calls[0][0](response);
  expect(Notifications.clearLastNotificationResponse).toHaveBeenCalledTimes(1);
});

describe('exact alarms', () => {
  function createOnAndroid(apiLevel) {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const version = jest.spyOn(Platform, 'Version', 'get').mockReturnValue(apiLevel);
    const notifications = createDeviceNotifications();
    platform.restore();
    version.mockRestore();
    return notifications;
  }

  beforeEach(() => Notifications.getAllScheduledNotificationsAsync.mockResolvedValue([request]));

  test('offers no setting before Android 12', () => {
    expect(createOnAndroid(30).openExactAlarmSettings).toBeUndefined();
  });

  test('opens the Alarms & reminders setting', async () => {
    await createOnAndroid(34).openExactAlarmSettings();
    expect(Linking.sendIntent).toHaveBeenCalledWith('android.settings.REQUEST_SCHEDULE_EXACT_ALARM');
  });

  test('sets the stored alarms again once after a launch', async () => {
    const notifications = createOnAndroid(34);
    await notifications.listPending();
    await notifications.listPending();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1);
  });

  test('sets the stored alarms again after a visit to the setting', async () => {
    const notifications = createOnAndroid(34);
    await notifications.listPending();
    await notifications.openExactAlarmSettings();
    await notifications.listPending();
    expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(2);
  });
});

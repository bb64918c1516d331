import { openURL } from 'expo-linking';
import notifee, { AuthorizationStatus, EventType } from 'react-native-notify-kit';

import { Unsupported } from '../../domain/errors';
import { createDeviceLiveTimers } from './deviceLiveTimers.android';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('react-native-notify-kit', () => jest.requireActual('react-native-notify-kit/jest-mock'));

const END_MS = Date.parse('2027-01-12T15:01:00Z');
const timer = {
  id: 'tea',
  title: 'Tea',
  detail: 'Ends at 10:01',
  endsAt: '2027-01-12T15:01:00.000Z',
  url: 'mirador://record/timer/tea',
};

beforeEach(() => {
  jest.spyOn(Date, 'now').mockReturnValue(END_MS - 60_000);
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.AUTHORIZED });
  notifee.isChannelBlocked.mockResolvedValue(false);
});
afterEach(() => Date.now.mockRestore());

test('posts an ongoing chronometer that the system removes at zero', async () => {
  await createDeviceLiveTimers().start(timer, 'Running timers');
  expect(notifee.displayNotification.mock.lastCall[0].android).toMatchObject({
    ongoing: true,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: END_MS,
    timeoutAfter: 60_000,
  });
});

test('keeps markup in a label as text', async () => {
  await createDeviceLiveTimers().start({ ...timer, title: '<b>Rice & beans' }, 'Running timers');
  expect(notifee.displayNotification.mock.lastCall[0].title).toBe('&lt;b>Rice &amp; beans');
});

test('is unsupported without the notification permission', async () => {
  notifee.getNotificationSettings.mockResolvedValue({ authorizationStatus: AuthorizationStatus.DENIED });
  await expect(createDeviceLiveTimers().start(timer, 'Running timers')).rejects.toThrow(Unsupported);
});

test('is unsupported when its channel is blocked', async () => {
  notifee.isChannelBlocked.mockResolvedValue(true);
  await expect(createDeviceLiveTimers().start(timer, 'Running timers')).rejects.toThrow(Unsupported);
});

test("does not list the app's other notifications", async () => {
  notifee.getDisplayedNotifications.mockResolvedValue([{ id: '0' }, { id: 'liveTimer:tea' }]);
  expect(await createDeviceLiveTimers().listHandles()).toEqual(['liveTimer:tea']);
});

test('a press opens the timer', async () => {
  createDeviceLiveTimers();
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  await handleEvent({ type: EventType.PRESS, detail: { notification: { data: { url: timer.url } } } });
  expect(openURL).toHaveBeenCalledWith('mirador://record/timer/tea');
});

import { allowScreenCaptureAsync, preventScreenCaptureAsync } from 'expo-screen-capture';

import { createDeviceLock } from './deviceLock.android';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

let isWindowSecure;

beforeEach(() => {
  isWindowSecure = false;
  preventScreenCaptureAsync.mockImplementation(async () => void (isWindowSecure = true));
  allowScreenCaptureAsync.mockImplementation(async () => void (isWindowSecure = false));
});

test('secures the window', () => {
  createDeviceLock().blockScreenCapture();
  expect(isWindowSecure).toBe(true);
});

test('allows screen capture again when the block is lifted', () => {
  const liftBlock = createDeviceLock().blockScreenCapture();
  liftBlock();
  expect(isWindowSecure).toBe(false);
});

test('secures the next activity after the previous one was destroyed', () => {
  allowScreenCaptureAsync.mockRejectedValue(new Error('The current activity is no longer available'));
  const lock = createDeviceLock();
  const liftBlock = lock.blockScreenCapture();
  isWindowSecure = false;
  liftBlock();
  lock.blockScreenCapture();
  expect(isWindowSecure).toBe(true);
});

import { authenticateAsync } from 'expo-local-authentication';
import { getItemAsync } from 'expo-secure-store';

import { createSystemLock } from './systemLock';

jest.mock('expo-local-authentication', () => ({ authenticateAsync: jest.fn() }));
jest.mock('expo-secure-store', () => ({ getItemAsync: jest.fn() }));

const PROMPT = { reason: 'Unlock Mirador', cancelLabel: 'Cancel' };

test('offers the device passcode, so that removing every fingerprint locks nobody out', async () => {
  authenticateAsync.mockResolvedValue({ success: true });
  await createSystemLock().authenticate(PROMPT);
  expect(authenticateAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ disableDeviceFallback: false }),
  );
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'passcode_not_set' }, 'noPasscode'],
  [{ success: false, error: 'not_enrolled' }, 'noPasscode'],
  [{ success: false, error: 'lockout' }, 'failed'],
])('maps %j to %s', async (reply, expectedResult) => {
  authenticateAsync.mockResolvedValue(reply);
  expect(await createSystemLock().authenticate(PROMPT)).toBe(expectedResult);
});

test.each(['{"lockEna', '{}'])(
  'rejects the stored settings %s instead of reading them as unlocked',
  async (json) => {
    getItemAsync.mockResolvedValue(json);
    await expect(createSystemLock().readSettings()).rejects.toThrow();
  },
);

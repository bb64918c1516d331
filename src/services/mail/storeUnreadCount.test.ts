import { createTestRuntime } from '../../../test/createTestRuntime';
import { storeUnreadCount } from './storeUnreadCount';

test('reads a stored count with its time', async () => {
  const { runtime, context } = await createTestRuntime();
  await storeUnreadCount(runtime, 0);
  expect(await context.sources.mail.getUnreadMail()).toEqual({
    count: 0,
    countedAt: '2027-01-12T15:00:00.000Z',
  });
});

test('ignores a count that is older than the stored one', async () => {
  const { runtime, context } = await createTestRuntime();
  await storeUnreadCount(runtime, 3);
  await storeUnreadCount(runtime, 9, new Date('2027-01-11T15:00:00Z'));
  expect(await context.sources.mail.getUnreadCount()).toBe(3);
});

test.each([-1, 2.5, NaN])('rejects the count %s', async (count) => {
  const { runtime } = await createTestRuntime();
  await expect(storeUnreadCount(runtime, count)).rejects.toThrow('must be a non-negative integer');
});

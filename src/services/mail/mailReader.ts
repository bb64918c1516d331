import type { MailReader, UnreadMail } from '../../domain/areas/email/types';
import { applyTimeout } from '../../utils/timeout';
import { SOURCE_TIMEOUT_MS } from '../readSource';
import type { SourceDependencies } from '../runtime';
import { unreadMailValue } from './storeUnreadCount';

export function createMailReader({ services, deviceValues }: SourceDependencies): MailReader {
  async function getUnreadMail(): Promise<UnreadMail | null> {
    const count = await applyTimeout(services.mail.getUnreadCount(), SOURCE_TIMEOUT_MS);
    if (count === null) return deviceValues.get(unreadMailValue);
    return { count, countedAt: services.getNow().toISOString() };
  }
  return { getUnreadMail, getUnreadCount: async () => (await getUnreadMail())?.count ?? null };
}

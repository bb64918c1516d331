import type { MailReader } from '../../domain/areas/email/types';
import type { SourceDependencies } from '../runtime';

export function createMailReader(_dependencies: SourceDependencies): MailReader {
  return { getUnreadCount: async () => null };
}

import type { MailSource } from '../../services/mail/mailSource';

/** Neither iOS nor Android has a general API for the unread count. See `storeUnreadCount`. */
export function createDeviceMail(): MailSource {
  return { getUnreadCount: async () => null };
}

import type { Instant } from '../../dates/localDate';

export interface UnreadMail {
  count: number;
  countedAt: Instant;
}

export interface MailReader {
  /** Null when the device has not supplied a count. */
  getUnreadCount(): Promise<number | null>;
  /** The same count with its time. */
  getUnreadMail(): Promise<UnreadMail | null>;
}

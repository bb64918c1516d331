export interface MailReader {
  /** Null when the device has not supplied a count. */
  getUnreadCount(): Promise<number | null>;
}

export interface MailSource {
  /** Null when the device does not share its unread count. */
  getUnreadCount(): Promise<number | null>;
}

export function NotificationTapHandler() {
  return null;
}

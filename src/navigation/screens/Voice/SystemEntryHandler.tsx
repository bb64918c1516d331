export function SystemEntryHandler() {
  return null;
}

export function FailedVoiceActions() {
  return null;
}

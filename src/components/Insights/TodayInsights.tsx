export function TodayInsights() {
  return null;
}

/** A platform model that gives one answer for every text. */
export function createFakeClassifier(kind, confidence) {
  return { classify: async () => ({ kind, confidence }) };
}

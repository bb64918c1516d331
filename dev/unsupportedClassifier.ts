import type { Classifier } from '../src/services/capture/classifier';

export function createUnsupportedClassifier(): Classifier {
  return {};
}

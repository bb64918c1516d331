import { Unsupported } from '../src/domain/errors';
import type { Classifier } from '../src/services/capture/classifier';

export function createUnsupportedClassifier(): Classifier {
  return { classify: () => Promise.reject(new Unsupported('on-device model')) };
}

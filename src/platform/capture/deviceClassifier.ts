import { Unsupported } from '../../domain/errors';
import type { Classifier } from '../../services/capture/classifier';

export function createDeviceClassifier(): Classifier {
  return { classify: () => Promise.reject(new Unsupported('on-device model')) };
}

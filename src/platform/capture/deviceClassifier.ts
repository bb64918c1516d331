import type { Classifier } from '../../services/capture/classifier';

export function createDeviceClassifier(): Classifier {
  return {};
}

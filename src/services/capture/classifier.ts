import type { CaptureKind } from '../../domain/capture/schema';

export interface Classifier {
  /** Throws `Unsupported` when the device has no model. `confidence` is 0 to 1. */
  classify(text: string): Promise<{ kind: CaptureKind; confidence: number }>;
}

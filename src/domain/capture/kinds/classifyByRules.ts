import { sumBy } from '../../../utils/collections';
import { CAPTURE_KINDS, type CaptureKind } from '../schema';
import type { Cue } from './cue';
import { ideaCues } from './ideaCues';
import { noteCues } from './noteCues';
import { personCues } from './personCues';
import { quoteCues } from './quoteCues';
import { taskCues } from './taskCues';
import { extractFeatures } from './textFeatures';

export interface Classification {
  kind: CaptureKind;
  /** 0 to 1. */
  confidence: number;
}

const KIND_CUES: Record<CaptureKind, readonly Cue[]> = {
  task: taskCues,
  note: noteCues,
  idea: ideaCues,
  quote: quoteCues,
  person: personCues,
};

const MIN_CONFIDENCE = 0.5;
/** The score that the best kind must beat when no other kind has any evidence. */
const BASELINE_SCORE = 1.2;

export function isConfident({ confidence }: Classification): boolean {
  return confidence >= MIN_CONFIDENCE;
}

/** Adds up the cues of each kind. Under the confidence threshold, the kind is note. */
export function classifyByRules(text: string, hasDate: boolean): Classification {
  // Capture opens empty, and should not wait for the patterns to compile.
  if (text === '') return { kind: 'note', confidence: 0 };
  const features = extractFeatures(text, hasDate);
  const [best, runnerUp] = CAPTURE_KINDS.map((kind) => ({
    kind,
    score: sumBy(KIND_CUES[kind], ([weight, ...conditions]) =>
      conditions.every((isTrue) => isTrue(features)) ? weight : 0,
    ),
  })).sort((left, right) => right.score - left.score);
  const { kind = 'note', score = 0 } = best ?? {};
  const confidence = score / (score + Math.max(runnerUp?.score ?? 0, BASELINE_SCORE));
  return { kind: confidence >= MIN_CONFIDENCE ? kind : 'note', confidence };
}

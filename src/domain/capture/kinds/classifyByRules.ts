import { sumBy } from '../../../utils/collections';
import { normalizeText } from '../../../utils/text';
import { CAPTURE_KINDS, type CaptureKind } from '../schema';
import { KIND_CUES, type CueInput } from './kindCues';

export interface Classification {
  kind: CaptureKind;
  /** 0 to 1. */
  confidence: number;
}

const MIN_CONFIDENCE = 0.5;
/** The score that the best kind must beat when no other kind has any evidence. */
const BASELINE_SCORE = 1.2;
/** The cues are at the two ends of a text, so the middle of a long one is skipped. */
const END_LENGTH = 200;

export function isConfident({ confidence }: Classification): boolean {
  return confidence >= MIN_CONFIDENCE;
}

/** Adds up the cues of each kind. Under the confidence threshold, the kind is note. */
export function classifyByRules(text: string, hasDate: boolean): Classification {
  const line = text.trim().replace(/\s+/g, ' ').replace(/’/g, "'");
  const original =
    line.length > 2 * END_LENGTH ? `${line.slice(0, END_LENGTH)} ${line.slice(-END_LENGTH)}` : line;
  const input: CueInput = {
    original,
    plain: normalizeText(original),
    wordCount: line.split(' ').length,
    hasDate,
  };
  const [best, runnerUp] = CAPTURE_KINDS.map((kind) => ({
    kind,
    score: sumBy(KIND_CUES[kind], ([weight, isPresent]) => (isPresent(input) ? weight : 0)),
  })).sort((left, right) => right.score - left.score);
  const { kind = 'note', score = 0 } = best ?? {};
  const confidence = score / (score + Math.max(runnerUp?.score ?? 0, BASELINE_SCORE));
  return { kind: confidence >= MIN_CONFIDENCE ? kind : 'note', confidence };
}

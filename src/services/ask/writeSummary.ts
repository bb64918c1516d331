import { hasUnsupportedFigure, takeWithinContextLimit } from '../../domain/ask/evidence';
import type { Language } from '../../domain/settings';
import { applyTimeout } from '../../utils/timeout';
import { ASSISTANT_TIMEOUT_MS, type Assistant } from './assistant';

/** The model's paragraph, or null when it states a figure that `facts` do not. */
export async function writeSummary(
  assistant: Assistant,
  facts: readonly string[],
  language: Language,
): Promise<string | null> {
  const summary = await applyTimeout(
    assistant.summarizeDay(takeWithinContextLimit(facts), language),
    ASSISTANT_TIMEOUT_MS,
  );
  return hasUnsupportedFigure(summary, facts) ? null : summary;
}

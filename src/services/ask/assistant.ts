import type { Evidence } from '../../domain/ask/evidence';
import type { LocalDate } from '../../domain/dates/localDate';
import type { Language } from '../../domain/settings';

export const ASSISTANT_TIMEOUT_MS = 20_000;

interface AssistantQuestion {
  question: string;
  today: LocalDate;
  language: Language;
  evidence: Evidence[];
}

interface AssistantReply {
  text: string;
  /** The `number` of each piece of evidence that the model says it used. The caller verifies them. */
  citedNumbers: number[];
}

/** The on-device language model. Both requests throw `Unsupported` when the device has none. */
export interface Assistant {
  isAvailable(): boolean;
  answerQuestion(request: AssistantQuestion): Promise<AssistantReply>;
  /** Rewrites `facts` as a short paragraph. */
  summarizeDay(facts: readonly string[], language: Language): Promise<string>;
}

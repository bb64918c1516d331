import { Unsupported } from '../src/domain/errors';
import type { Assistant } from '../src/services/ask/assistant';
import { simulateFailure, type DevEnvironment } from './environment';

const FAKE_LABELS = { en: '(Fake model)', es: '(Modelo simulado)' };

/** Not a model: it repeats the text that it is given, and labels every reply as a fake. */
export function createFakeAssistant(environment: DevEnvironment): Assistant {
  const isAvailable = () => environment.scenario !== 'unsupported';

  async function startRequest() {
    if (!isAvailable()) throw new Unsupported('on-device model');
    await simulateFailure(environment, 'assistant');
  }

  return {
    isAvailable,
    async answerQuestion({ evidence: [first], language }) {
      await startRequest();
      if (!first) return { text: '', citedNumbers: [] };
      const quotation = [first.title, first.text].filter(Boolean).join(': ');
      return { text: `${quotation} ${FAKE_LABELS[language]}`, citedNumbers: [first.number] };
    },
    async summarizeDay(facts, language) {
      await startRequest();
      return [...facts, FAKE_LABELS[language]].join(' ');
    },
  };
}

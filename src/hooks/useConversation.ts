import { useRef, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

import { askQuestion } from '../services/ask/askQuestion';
import { appendExchange, conversationValue, type Exchange } from '../services/ask/conversation';
import { TimeoutError } from '../utils/timeout';
import { useDeviceValue } from './useDeviceValue';
import { useRuntime } from './useRuntime';

/** The stored chat, with at most one question in progress. */
export function useConversation() {
  const { services, createContext, deviceValues } = useRuntime();
  const [exchanges, setExchanges] = useDeviceValue(conversationValue);
  const [pendingId, setPendingId] = useState<string | null>(null);
  // The model cannot be interrupted, so cancelling discards the reply when it arrives.
  const currentRequest = useRef<Exchange | null>(null);

  function setRequest(request: Exchange | null) {
    currentRequest.current = request;
    setPendingId(request?.id ?? null);
  }

  /** Pass the `id` of an unanswered exchange to retry it. */
  async function submitQuestion(question: string, id = services.createId()) {
    const context = createContext();
    const request: Exchange = { id, question, date: context.today, outcome: 'cancelled' };
    setRequest(request);
    setExchanges(appendExchange(deviceValues.get(conversationValue), request));

    const outcome = await askQuestion(context, services.assistant, question).catch((error: unknown) =>
      error instanceof TimeoutError ? ('timeout' as const) : ('failed' as const),
    );
    if (currentRequest.current !== request) return;
    setExchanges(
      deviceValues
        .get(conversationValue)
        .map((exchange) => (exchange.id === id ? { ...request, outcome } : exchange)),
    );
    setRequest(null);
    AccessibilityInfo.announceForAccessibility(
      typeof outcome === 'string' ? context.t(`ask.outcomes.${outcome}`) : outcome.text,
    );
  }

  function clearConversation() {
    setRequest(null);
    setExchanges([]);
  }

  return { exchanges, pendingId, submitQuestion, cancelQuestion: () => setRequest(null), clearConversation };
}

import { useEffect, useState } from 'react';

import type { Classification } from '../../domain/capture/kinds/classifyByRules';
import { useServices } from '../../hooks/useRuntime';

const DEBOUNCE_MS = 350;

/** The platform model's answer for exactly `text`. Null until it arrives, and when the model fails or is absent. */
export function useModelClassification(text: string): Classification | null {
  const { classifier } = useServices();
  const [answer, setAnswer] = useState<{ text: string; classification: Classification } | null>(null);

  useEffect(() => {
    if (text === '') return;
    let isCurrent = true;
    const timer = setTimeout(async () => {
      // Any failure leaves the rule classifier's answer in place.
      const classification = await classifier.classify(text).catch(() => null);
      if (isCurrent && classification) setAnswer({ text, classification });
    }, DEBOUNCE_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [classifier, text]);

  return answer?.text === text ? answer.classification : null;
}

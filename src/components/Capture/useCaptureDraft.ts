import { useState } from 'react';

import { useDeviceValue } from '../../hooks/useDeviceValue';
import { captureDraftValue } from '../../services/capture/captureDraft';

/** The sheet's text, stored as it is typed. Text from a link is edited apart from an earlier draft, which stays. */
export function useCaptureDraft(linkedText: string | undefined) {
  const [storedDraft, storeDraft] = useDeviceValue(captureDraftValue);
  const [earlierDraft] = useState(linkedText ? storedDraft : '');
  const [text, setText] = useState(linkedText || storedDraft);
  return {
    text,
    changeText(nextText: string) {
      setText(nextText);
      storeDraft([earlierDraft, nextText].filter(Boolean).join('\n'));
    },
    clearDraft: () => storeDraft(earlierDraft),
  };
}

import type { ReactNode } from 'react';
import { FullWindowOverlay } from 'react-native-screens';

/** Drawn above native modals, and hides them from VoiceOver. iOS cannot present a second `Modal` from the root. */
export function WindowOverlay({ children }: { label: string; children: ReactNode }) {
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal>{children}</FullWindowOverlay>;
}

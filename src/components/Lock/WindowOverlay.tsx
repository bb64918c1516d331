import type { ReactNode } from 'react';
import { BackHandler, Modal } from 'react-native';

/** A window of its own, above the app and any open dialog. iOS has its own file. */
export function WindowOverlay({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={BackHandler.exitApp}
    >
      {children}
    </Modal>
  );
}

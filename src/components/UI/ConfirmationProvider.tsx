import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { ConfirmContext, type Confirmation } from '../../hooks/useConfirm';
import { Button } from './Button';
import { SheetPanel } from './SheetPanel';
import { TouchBlocker } from './TouchBlocker';
import { Typography } from './Typography';

interface PendingConfirmation extends Confirmation {
  resolve(isConfirmed: boolean): void;
}

/** Every root route has its own provider, because iOS presents a modal only from the topmost screen. */
export function ConfirmationProvider({ children }: { children: ReactNode }) {
  const { t } = useTranslation();
  const [pending, setPending] = useState<PendingConfirmation | null>(null);
  const confirm = useCallback(
    (confirmation: Confirmation) =>
      new Promise<boolean>((resolve) => setPending({ ...confirmation, resolve })),
    [],
  );

  function submitAnswer(isConfirmed: boolean) {
    setPending(null);
    pending?.resolve(isConfirmed);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {pending && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          aria-label={pending.title}
          onRequestClose={() => submitAnswer(false)}
        >
          <GestureHandlerRootView>
            <SheetPanel
              title={pending.title}
              onClose={() => submitAnswer(false)}
              footer={
                <>
                  <Button
                    label={pending.confirmLabel}
                    variant={pending.isDestructive === false ? 'primary' : 'danger'}
                    onPress={() => submitAnswer(true)}
                  />
                  <Button
                    label={pending.cancelLabel ?? t('common.cancel')}
                    variant="muted"
                    onPress={() => submitAnswer(false)}
                  />
                </>
              }
            >
              <Typography tone="secondaryText">{pending.message}</Typography>
            </SheetPanel>
            <TouchBlocker />
          </GestureHandlerRootView>
        </Modal>
      )}
    </ConfirmContext>
  );
}

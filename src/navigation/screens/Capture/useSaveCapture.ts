import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { CommandContext } from '../../../domain/context';
import { CommandError } from '../../../domain/errors';
import type { RecordChange } from '../../../domain/records/changes';
import { showToast } from '../../../hooks/toast';
import { useRuntime } from '../../../hooks/useRuntime';

type CaptureCommand = (
  context: CommandContext,
) => Promise<{ changes: RecordChange[]; successMessage: string }>;

interface SaveCaptureListeners {
  onSaved(): void;
  /** `field` is the entry's field that the command refused. */
  onFieldError(field: string): void;
}

/** Commits once, closes the sheet and offers Undo. A failure stays in the sheet, beside the text. */
export function useSaveCapture({ onSaved, onFieldError }: SaveCaptureListeners) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { commitChanges, services } = useRuntime();
  const [isSaving, setIsSaving] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string>();
  // State is not yet updated when a second tap lands in the same frame.
  const hasStarted = useRef(false);

  async function commitCapture(command: CaptureCommand) {
    if (hasStarted.current) return;
    hasStarted.current = true;
    setIsSaving(true);
    try {
      let successMessage = '';
      const inverseChanges = await commitChanges(async (context) => {
        const result = await command(context);
        successMessage = result.successMessage;
        return result.changes;
      });
      onSaved();
      services.haptics.playSuccess();
      if (navigation.isFocused()) navigation.goBack();
      showToast(successMessage, {
        label: t('common.undo'),
        onPress: () => void commitChanges(inverseChanges).catch(() => showToast(t('common.saveFailed'))),
      });
    } catch (error) {
      hasStarted.current = false;
      setIsSaving(false);
      setErrorMessage(error instanceof CommandError ? error.userMessage : t('form.saveFailed'));
      if (error instanceof CommandError && error.field) onFieldError(error.field);
    }
  }

  return { commitCapture, isSaving, errorMessage, clearError: () => setErrorMessage(undefined) };
}

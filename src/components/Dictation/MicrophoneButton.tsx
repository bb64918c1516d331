import { useTranslation } from 'react-i18next';

import { IconButton, type IconButtonProps } from '../UI/IconButton';
import type { DictationControls } from './useDictation';

export interface MicrophoneButtonProps {
  dictation: DictationControls;
  /** The look at rest. While listening, the button is filled. */
  variant?: IconButtonProps['variant'];
}

/** Starts and stops dictation. It draws nothing where dictation is unavailable. */
export function MicrophoneButton({ dictation, variant }: MicrophoneButtonProps) {
  const { t } = useTranslation();
  if (!dictation.isAvailable) return null;
  return dictation.isListening ? (
    <IconButton
      icon="stop"
      variant="primary"
      accessibilityLabel={t('capture.dictation.stop')}
      onPress={dictation.stop}
    />
  ) : (
    <IconButton
      icon="mic-outline"
      variant={variant}
      accessibilityLabel={t('capture.dictation.start')}
      onPress={dictation.start}
    />
  );
}

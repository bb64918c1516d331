import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CaptureTextInput } from '../../../components/Capture/CaptureTextInput';
import { DetailChipGroup } from '../../../components/Capture/DetailChip';
import { EntryChips } from '../../../components/Capture/EntryChips';
import { TargetPicker } from '../../../components/Capture/TargetPicker';
import { useCaptureDraft } from '../../../components/Capture/useCaptureDraft';
import { useCaptureEntry } from '../../../components/Capture/useCaptureEntry';
import { DictationCapsule } from '../../../components/Dictation/DictationCapsule';
import { useDictation } from '../../../components/Dictation/useDictation';
import { FieldError } from '../../../components/Form/FieldFrame';
import { Button } from '../../../components/UI/Button';
import { SheetPanel } from '../../../components/UI/SheetPanel';
import { Typography } from '../../../components/UI/Typography';
import { MAX_CAPTURE_LENGTH } from '../../../domain/capture/analyzeCapture';
import type { CaptureEntry } from '../../../domain/capture/captureEntry';
import { saveCapture, type CaptureSource } from '../../../domain/capture/commands';
import { REQUIRED_FIELDS } from '../../../domain/capture/saveEntry';
import type { Localizer } from '../../../domain/records/defineCollection';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { MIN_TOUCH_SIZE, space } from '../../../theme/measurements';
import { countCodePoints } from '../../../utils/text';
import type { RouteProps } from '../../routeDefinition';
import { useSaveCapture } from './useSaveCapture';

function describeSavedEntry({ t, formatter }: Localizer, entry: CaptureEntry): string {
  if (entry.target !== 'task' || entry.date === null) return t(`capture.saved.${entry.target}`);
  return t('capture.saved.datedTask', { day: formatter.formatDayInline(entry.date) });
}

function CaptureForm({ linkedText }: { linkedText: string | undefined }) {
  const { t } = useEnvironment();
  const navigation = useNavigation();
  const { text, changeText, clearDraft } = useCaptureDraft(linkedText);
  const trimmedText = text.trim();
  const isEmpty = trimmedText === '';
  const canSave = !isEmpty && countCodePoints(trimmedText) <= MAX_CAPTURE_LENGTH;
  const capture = useCaptureEntry(trimmedText);
  const [openChipLabel, setOpenChipLabel] = useState<string | null>(null);
  const { commitCapture, isSaving, errorMessage, clearError } = useSaveCapture({
    onSaved: clearDraft,
    onFieldError: openFieldEditor,
  });
  const [source, setSource] = useState<CaptureSource>('typed');
  const dictation = useDictation(text, (dictatedText) => {
    setSource('dictated');
    resetDetails();
    changeText(dictatedText);
  });

  function openFieldEditor(field: string) {
    const requiredField = REQUIRED_FIELDS.find((name) => name === field);
    if (requiredField) setOpenChipLabel(t(`capture.fields.${requiredField}`));
  }

  /** The error and the open editor belong to the entry that a new text or kind replaces. */
  function resetDetails() {
    clearError();
    setOpenChipLabel(null);
  }

  function typeText(typedText: string) {
    dictation.cancel();
    resetDetails();
    changeText(typedText);
  }

  function submitCapture() {
    if (!canSave) return;
    dictation.cancel();
    void commitCapture(async (context) => {
      const finalEntry = await capture.loadFinalEntry(context);
      return {
        changes: await saveCapture(context, { ...finalEntry, text, source }),
        successMessage: describeSavedEntry(context, finalEntry.entry),
      };
    });
  }

  const hint = isEmpty ? t('capture.examples') : canSave && capture.isUncertain && t('capture.uncertain');
  return (
    <SheetPanel
      title={t('capture.title')}
      onClose={navigation.goBack}
      footer={
        <>
          <FieldError message={errorMessage} />
          <Button label={t('common.save')} isDisabled={!canSave} isBusy={isSaving} onPress={submitCapture} />
        </>
      }
    >
      <CaptureTextInput text={text} dictation={dictation} onChangeText={typeText} onSubmit={submitCapture} />
      <DictationCapsule dictation={dictation} />
      <View>
        <TargetPicker
          targets={capture.targets}
          value={capture.selectedTarget}
          onChange={(target) => {
            resetDetails();
            capture.chooseTarget(target);
          }}
        />
        <View style={styles.details}>
          {hint ? (
            <Typography variant="caption" tone="secondaryText" style={styles.hint}>
              {hint}
            </Typography>
          ) : (
            <DetailChipGroup openLabel={openChipLabel} onChangeOpenLabel={setOpenChipLabel}>
              <EntryChips
                entry={capture.entry}
                known={capture.known}
                onChange={(changes) => {
                  clearError();
                  capture.editEntry(changes);
                }}
              />
            </DetailChipGroup>
          )}
        </View>
      </View>
    </SheetPanel>
  );
}

export function CaptureSheet({ route }: RouteProps<'Capture'>) {
  // A link can repeat a parameter, which makes it an array.
  const linkedText = typeof route.params?.text === 'string' ? route.params.text : undefined;
  return <CaptureForm key={linkedText} linkedText={linkedText} />;
}

const styles = StyleSheet.create({
  // The row keeps its height while empty, so that the sheet does not jump as the kind changes.
  details: { minHeight: MIN_TOUCH_SIZE, marginTop: space.xs, justifyContent: 'center' },
  hint: { paddingVertical: space.xs },
});

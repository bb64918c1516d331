import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState, type ReactNode } from 'react';
import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { CommandError } from '../../domain/errors';
import { useConfirm } from '../../hooks/useConfirm';
import { useIsWide } from '../../hooks/useLayout';
import { Button } from '../UI/Button';
import { SheetPanel } from '../UI/SheetPanel';
import { FieldError } from './FieldFrame';
import { ReturnKeyContext } from './TextBox';

export interface FormSheetProps<Input extends FieldValues, Output> {
  title: string;
  form: UseFormReturn<Input, unknown, Output>;
  /** A `CommandError` appears under its field and any other failure above Save. Both keep the sheet open. */
  onSubmit(values: Output): Promise<unknown>;
  /** Runs once the sheet has closed after saving, for example to open the new record. */
  onSaved?(): void;
  /** For a record without a detail screen. Resolves to whether it was deleted. */
  onDelete?(): Promise<boolean>;
  submitLabel?: string;
  children: ReactNode;
}

export function FormSheet<Input extends FieldValues, Output>({
  title,
  form,
  onSubmit,
  onSaved,
  onDelete,
  submitLabel,
  children,
}: FormSheetProps<Input, Output>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { dirtyFields, isSubmitting, errors } = useFormState({ control: form.control });
  const [outcome, setOutcome] = useState<'saved' | 'deleted' | null>(null);
  const isBusy = isSubmitting || outcome !== null;
  const isWide = useIsWide();
  // A second tap can arrive before the render that disables Save.
  const hasStartedSaving = useRef(false);

  usePreventRemove(outcome === null && Object.keys(dirtyFields).length > 0, async ({ data }) => {
    const isDiscarded = await confirm({
      title: t('form.discard.title'),
      message: t('form.discard.message'),
      confirmLabel: t('form.discard.confirm'),
      cancelLabel: t('form.discard.cancel'),
    });
    if (isDiscarded) navigation.dispatch(data.action);
  });

  // Closing waits for the render that lifts the guard above.
  const closeSheet = useEffectEvent(() => {
    navigation.goBack();
    if (outcome === 'saved') onSaved?.();
  });
  useEffect(() => {
    if (outcome) closeSheet();
  }, [outcome]);

  async function saveValues(values: Output) {
    if (hasStartedSaving.current) return;
    hasStartedSaving.current = true;
    try {
      await onSubmit(values);
      setOutcome('saved');
    } catch (error) {
      hasStartedSaving.current = false;
      const refusal = error instanceof CommandError ? error : null;
      form.setError((refusal?.field as Path<Input> | null) ?? 'root', {
        message: refusal?.userMessage ?? t('form.saveFailed'),
      });
    }
  }

  const submitForm = () => form.handleSubmit(saveValues)();

  async function deleteAndClose() {
    if (await onDelete?.()) setOutcome('deleted');
  }

  return (
    <SheetPanel
      title={title}
      onClose={navigation.goBack}
      footer={
        <>
          <FieldError message={errors.root?.message} />
          <Button label={submitLabel ?? t('common.save')} isBusy={isBusy} onPress={submitForm} />
        </>
      }
    >
      <ReturnKeyContext value={isWide && !isBusy ? submitForm : undefined}>{children}</ReturnKeyContext>
      {onDelete && (
        <Button
          label={t('common.delete')}
          variant="danger"
          icon="trash-outline"
          onPress={() => void deleteAndClose()}
        />
      )}
    </SheetPanel>
  );
}

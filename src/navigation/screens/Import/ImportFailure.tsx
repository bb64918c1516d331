import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/UI/Button';
import { StatusCard } from '../../../components/UI/StatusCard';
import { describeImportError, ImportError } from '../../../domain/imports/importErrors';
import { DATE_ORDERS, DECIMAL_SEPARATORS, type Notation } from '../../../domain/imports/importTypes';
import { showToast } from '../../../hooks/toast';
import { useServices } from '../../../hooks/useRuntime';
import type { ImportSource } from '../../../services/imports/importData';
import type { ImportFlow } from './useImportFlow';

const QUESTIONS = {
  ambiguousDate: {
    titleKey: 'imports.question.dateTitle',
    answers: DATE_ORDERS.map((dateOrder) => ({ key: dateOrder, notation: { dateOrder } })),
  },
  ambiguousNumber: {
    titleKey: 'imports.question.numberTitle',
    answers: DECIMAL_SEPARATORS.map((decimalSeparator) => ({
      key: decimalSeparator,
      notation: { decimalSeparator },
    })),
  },
} as const;

interface ImportFailureProps {
  flow: ImportFlow;
  source: ImportSource | null;
  error: unknown;
}

function ContactsFailure({ flow, error }: Omit<ImportFailureProps, 'source'>) {
  const { t } = useTranslation();
  const { contacts } = useServices();
  const isDenied = error instanceof ImportError;
  return (
    <StatusCard
      icon={isDenied ? 'lock-closed-outline' : 'alert-circle-outline'}
      tone="warning"
      title={t(isDenied ? 'imports.failure.deniedTitle' : 'imports.failure.contactsTitle')}
      message={isDenied ? describeImportError(t, error) : t('imports.failure.contactsUnreadable')}
    >
      {isDenied && (
        <Button
          label={t('imports.failure.openSettings')}
          onPress={() => void contacts.openSettings().catch(() => showToast(t('common.openFailed')))}
        />
      )}
      <Button
        label={t('common.retry')}
        variant={isDenied ? 'muted' : 'primary'}
        onPress={() => void flow.readSource({ type: 'contacts' })}
      />
    </StatusCard>
  );
}

/** Why a source was not read, and what to do next. An ambiguous file becomes a question. */
export function ImportFailure({ flow, source, error }: ImportFailureProps) {
  const { t } = useTranslation();
  if (source?.type === 'contacts') return <ContactsFailure flow={flow} error={error} />;

  const refusal = error instanceof ImportError ? error.refusal : null;
  const message =
    error instanceof ImportError ? describeImportError(t, error) : t('imports.failure.unreadable');
  if (source && (refusal === 'ambiguousDate' || refusal === 'ambiguousNumber')) {
    const { titleKey, answers } = QUESTIONS[refusal];
    const readAgain = (answer: Notation) =>
      flow.readSource({ ...source, notation: { ...source.notation, ...answer } });
    return (
      <StatusCard icon="help-circle-outline" tone="info" title={t(titleKey)} message={message}>
        {answers.map(({ key, notation }) => (
          <Button
            key={key}
            label={t(`imports.question.${key}`)}
            variant="outlined"
            onPress={() => void readAgain(notation)}
          />
        ))}
      </StatusCard>
    );
  }
  return (
    <StatusCard
      icon="alert-circle-outline"
      tone="warning"
      title={t('imports.failure.fileTitle')}
      message={message}
    >
      <Button label={t('imports.failure.chooseAnother')} onPress={() => void flow.pickFile()} />
    </StatusCard>
  );
}

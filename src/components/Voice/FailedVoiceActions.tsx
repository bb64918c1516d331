import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toClockTime, toLocalDate } from '../../domain/dates/localDate';
import { parseVoiceAction } from '../../domain/voice/actions';
import { buildFormLink } from '../../domain/voice/links';
import { showToast } from '../../hooks/toast';
import { useUndoableAction } from '../../hooks/useCommit';
import { useDeviceValue } from '../../hooks/useDeviceValue';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useRuntime } from '../../hooks/useRuntime';
import {
  failedEntriesValue,
  retryFailedEntry,
  storeOutcome,
  type FailedEntry,
} from '../../services/voice/actionQueue';
import { space } from '../../theme/measurements';
import { joinDetails } from '../../utils/text';
import { Button } from '../UI/Button';
import { Card } from '../UI/Card';
import { Section } from '../UI/Section';
import { Typography } from '../UI/Typography';
import { ActionSummary } from './ActionSummary';
import { useCorrectionForm } from './useCorrectionForm';

function FailureCard({ entry }: { entry: FailedEntry }) {
  const { t } = useTranslation();
  const { formatter } = useEnvironment();
  const runtime = useRuntime();
  const runAction = useUndoableAction();
  const openForm = useCorrectionForm(entry);
  const action = parseVoiceAction(entry.json);
  const title = t(action ? `voice.actions.${action.type}` : 'voice.failures.unknownAction');
  const formLink = action && buildFormLink(action);

  async function retryAction() {
    const reason = await retryFailedEntry(runtime, entry).catch(() => t('common.saveFailed'));
    showToast(reason ?? t('voice.saved'));
  }

  async function dismissFailure() {
    await storeOutcome(runtime, entry, null);
    return () => storeOutcome(runtime, entry, entry.reason);
  }

  const formatSpokenTime = (spokenAt: Date) =>
    joinDetails(formatter.formatDay(toLocalDate(spokenAt)), formatter.formatTime(toClockTime(spokenAt)));

  const renderButton = (label: string, onPress: () => void, variant?: 'muted') => (
    <Button
      size="small"
      variant={variant}
      label={label}
      accessibilityLabel={`${label}: ${title}`}
      onPress={onPress}
    />
  );

  return (
    <Card style={styles.card}>
      {action ? (
        <ActionSummary action={action} caption={formatSpokenTime(new Date(action.spokenAt))} />
      ) : (
        <>
          <Typography weight="semibold">{title}</Typography>
          <Typography selectable>{entry.json}</Typography>
        </>
      )}
      <Typography variant="label" weight="regular" tone="danger">
        {entry.reason}
      </Typography>
      <View style={styles.buttons}>
        {formLink && renderButton(t('common.edit'), () => openForm(formLink))}
        {action && !formLink && renderButton(t('common.retry'), () => void retryAction())}
        {renderButton(
          t('voice.failures.dismiss'),
          () => void runAction(dismissFailure, t('voice.failures.dismissed')),
          'muted',
        )}
      </View>
    </Card>
  );
}

/** The spoken actions that could not be saved: what was said, when, and why it failed. */
export function FailedVoiceActions() {
  const { t } = useTranslation();
  const [entries] = useDeviceValue(failedEntriesValue);
  if (entries.length === 0) return null;
  return (
    <Section title={t('voice.failures.title')}>
      {entries.map((entry) => (
        <FailureCard key={entry.id} entry={entry} />
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.md },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});

import { useLinkTo } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { toClockTime, toLocalDate } from '../../domain/dates/localDate';
import { parseVoiceAction } from '../../domain/voice/actions';
import { describeVoiceAction } from '../../domain/voice/describeAction';
import { buildFormPath } from '../../domain/voice/links';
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
import { Stack } from '../UI/Stack';
import { Typography } from '../UI/Typography';

function FailureCard({ entry }: { entry: FailedEntry }) {
  const { t } = useTranslation();
  const { formatter } = useEnvironment();
  const runtime = useRuntime();
  const runAction = useUndoableAction();
  const openPath = useLinkTo();
  const action = parseVoiceAction(entry.json);
  const description = action && describeVoiceAction({ t, formatter }, action);
  const title = description?.title ?? t('voice.failures.unknownAction');
  const spokenAt = action && new Date(action.spokenAt);
  const formPath = action && buildFormPath(action);

  async function retryAction() {
    const reason = await retryFailedEntry(runtime, entry).catch(() => t('common.saveFailed'));
    showToast(reason ?? t('voice.saved'));
  }

  async function dismissFailure() {
    await storeOutcome(runtime, entry, null);
    return () => storeOutcome(runtime, entry, entry.reason);
  }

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
      <Stack gap="xs">
        <Typography weight="semibold">{title}</Typography>
        <Typography selectable>{description?.details ?? entry.json}</Typography>
        {spokenAt && (
          <Typography variant="caption" tone="secondaryText">
            {joinDetails(
              formatter.formatDay(toLocalDate(spokenAt)),
              formatter.formatTime(toClockTime(spokenAt)),
            )}
          </Typography>
        )}
      </Stack>
      <Typography variant="label" weight="regular" tone="danger">
        {entry.reason}
      </Typography>
      <View style={styles.buttons}>
        {formPath && renderButton(t('common.edit'), () => openPath(formPath))}
        {action && !formPath && renderButton(t('common.retry'), () => void retryAction())}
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
  card: { paddingBottom: space.sm },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { FieldError } from '../../../components/Form/FieldFrame';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Page, PageScroll } from '../../../components/UI/Page';
import { Stack } from '../../../components/UI/Stack';
import { StatusCard } from '../../../components/UI/StatusCard';
import { Typography } from '../../../components/UI/Typography';
import { showToast } from '../../../hooks/toast';
import { useReauthentication } from '../../../hooks/useAppLock';
import { useConfirm } from '../../../hooks/useConfirm';
import { useRuntime } from '../../../hooks/useRuntime';
import { useSyncReport } from '../../../hooks/useSync';
import { deleteAllData, type DeletionScope } from '../../../services/backup/deleteAllData';
import { space } from '../../../theme/measurements';

/** `onlyCopy` is the device scope in the words for a device that does not sync. */
function DeletionCard({ scope, wording }: { scope: DeletionScope; wording: DeletionScope | 'onlyCopy' }) {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const reauthenticate = useReauthentication();
  const [status, setStatus] = useState<'idle' | 'deleting' | 'failed'>('idle');

  async function confirmAndDelete() {
    const isConfirmed = await confirm({
      title: t(`backup.deleteAll.${wording}.question`),
      message: t(`backup.deleteAll.${wording}.warning`),
      confirmLabel: t('backup.deleteAll.confirm'),
    });
    if (!isConfirmed || !(await reauthenticate(t('lock.reasons.deleteAll')))) return;
    setStatus('deleting');
    try {
      await deleteAllData(runtime, scope);
      showToast(t('backup.deleteAll.done'));
      if (navigation.isFocused()) navigation.goBack();
      setStatus('idle');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <Card style={styles.card}>
      <Stack gap="xs">
        <Typography role="heading" variant="heading">
          {t(`backup.deleteAll.${wording}.title`)}
        </Typography>
        <Typography variant="label" weight="regular" tone="secondaryText">
          {t(`backup.deleteAll.${wording}.message`)}
        </Typography>
      </Stack>
      <FieldError message={status === 'failed' ? t(`backup.deleteAll.failures.${scope}`) : undefined} />
      <Button
        label={t(`backup.deleteAll.actions.${scope}`)}
        variant="danger"
        isBusy={status === 'deleting'}
        onPress={() => void confirmAndDelete()}
      />
    </Card>
  );
}

export function DeleteAllDataScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { lastSuccessAt } = useSyncReport();
  const hasSynced = lastSuccessAt !== null;
  return (
    <Page title={t('backup.deleteAll.title')}>
      <PageScroll>
        <StatusCard
          icon="warning-outline"
          tone="danger"
          title={t('backup.deleteAll.heading')}
          message={t('backup.deleteAll.message')}
        >
          <Button
            label={t('backup.deleteAll.exportFirst')}
            variant="muted"
            onPress={() => navigation.navigate('Backup')}
          />
        </StatusCard>
        <DeletionCard scope="device" wording={hasSynced ? 'device' : 'onlyCopy'} />
        {hasSynced && <DeletionCard scope="everywhere" wording="everywhere" />}
      </PageScroll>
    </Page>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
});

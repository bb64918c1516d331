import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { FieldError } from '../../../components/Form/FieldFrame';
import { Button } from '../../../components/UI/Button';
import { Page, PageScroll } from '../../../components/UI/Page';
import { StatusCard } from '../../../components/UI/StatusCard';
import { ExportFileError, MAX_EXPORT_MEGABYTES } from '../../../domain/backup/exportFormat';
import { showToast } from '../../../hooks/toast';
import { useReauthentication } from '../../../hooks/useAppLock';
import { useRuntime } from '../../../hooks/useRuntime';
import { exportData } from '../../../services/backup/exportData';
import {
  previewRestore,
  readExportFile,
  restoreData,
  type ExportFile,
} from '../../../services/backup/restoreData';
import type { Runtime } from '../../../services/runtime';
import { RestorePreview } from './RestorePreview';

async function pickAndPreview(runtime: Runtime) {
  const pickedFile = await runtime.services.files.pickFile();
  if (!pickedFile) return null;
  const file = await readExportFile(pickedFile).finally(pickedFile.release);
  return { file, plan: await previewRestore(runtime, file) };
}

function ExportCard() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  const reauthenticate = useReauthentication();
  const exporting = useMutation({
    gcTime: 0,
    async mutationFn() {
      if (await reauthenticate(t('lock.reasons.export'))) await exportData(runtime);
    },
  });
  return (
    <StatusCard icon="share-outline" title={t('backup.export.title')} message={t('backup.export.message')}>
      <FieldError message={exporting.isError ? t('backup.export.failed') : undefined} />
      <Button
        label={t('backup.export.action')}
        isBusy={exporting.isPending}
        onPress={() => exporting.mutate()}
      />
    </StatusCard>
  );
}

export function BackupScreen() {
  const { t } = useTranslation();
  const runtime = useRuntime();
  // Without `gcTime`, the cache would hold the content of the file for five more minutes.
  const picking = useMutation({ mutationFn: () => pickAndPreview(runtime), gcTime: 0 });
  const restoring = useMutation({
    mutationFn: (file: ExportFile) => restoreData(runtime, file),
    gcTime: 0,
    onError: () => showToast(t('backup.restore.failed')),
    onSuccess() {
      picking.reset();
      showToast(t('backup.restore.done'));
    },
  });
  const preview = picking.data;
  const refusal = picking.error instanceof ExportFileError ? picking.error.refusal : 'unreadable';
  const refusalMessage = t(`backup.refusals.${refusal}`, { megabytes: MAX_EXPORT_MEGABYTES });

  return (
    <Page title={t('backup.title')}>
      {preview ? (
        <PageScroll key="preview">
          <RestorePreview
            exportedAt={preview.file.exportedAt}
            plan={preview.plan}
            isRestoring={restoring.isPending}
            onRestore={() => restoring.mutate(preview.file)}
            onCancel={picking.reset}
          />
        </PageScroll>
      ) : (
        <PageScroll>
          <ExportCard />
          <StatusCard
            icon="download-outline"
            title={t('backup.restore.title')}
            message={t('backup.restore.message')}
          >
            <FieldError message={picking.isError ? refusalMessage : undefined} />
            <Button
              label={t('backup.restore.action')}
              variant="muted"
              isBusy={picking.isPending}
              onPress={() => picking.mutate()}
            />
          </StatusCard>
        </PageScroll>
      )}
    </Page>
  );
}

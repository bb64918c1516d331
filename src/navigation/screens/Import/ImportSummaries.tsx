import { useState } from 'react';

import { Button } from '../../../components/UI/Button';
import { StatusCard } from '../../../components/UI/StatusCard';
import type { AreaKey } from '../../../domain/areas/areaKeys';
import type { ImportBatch, ImportPlan } from '../../../domain/imports/importTypes';
import type { Localizer } from '../../../domain/records/defineCollection';
import { useDoubleTapGuard } from '../../../hooks/useDoubleTapGuard';
import { useEnvironment } from '../../../hooks/useEnvironment';
import { useOpenDestination } from '../../../hooks/useOpenDestination';
import type { ImportPreview } from '../../../services/imports/importData';

const DESTINATIONS: Record<ImportBatch['kind'], { area: AreaKey; section?: string }> = {
  people: { area: 'people' },
  tasks: { area: 'tasks' },
  sales: { area: 'money', section: 'sales' },
  fuel: { area: 'garage' },
};

function describeCount({ t, formatter }: Localizer, { batch, plan }: ImportPreview): string {
  const count = plan.newRecords.filter(({ collection }) => collection !== 'vehicle').length;
  return t(`imports.counts.${batch.kind}`, { count, total: formatter.formatNumber(count) });
}

function getNothingNewKey({ skippedRows }: ImportPlan) {
  if (skippedRows.length === 0) return 'noRows';
  return skippedRows.every(({ reason }) => reason === 'duplicate') ? 'allSaved' : 'allSkipped';
}

interface PreviewSummaryProps {
  preview: ImportPreview;
  onConfirm(): void;
  onClose(): void;
}

export function PreviewSummary({ preview, onConfirm, onClose }: PreviewSummaryProps) {
  const environment = useEnvironment();
  const { t, settings } = environment;
  const confirmOnce = useDoubleTapGuard(onConfirm);
  if (preview.plan.newRecords.length === 0) {
    return (
      <StatusCard
        icon="file-tray-outline"
        title={t('imports.preview.nothingNewTitle')}
        message={t(`imports.preview.${getNothingNewKey(preview.plan)}`)}
      >
        <Button label={t('common.done')} onPress={onClose} />
      </StatusCard>
    );
  }
  const messageKey = preview.batch.kind === 'fuel' ? 'fuelMessage' : 'message';
  return (
    <StatusCard
      icon="download-outline"
      tone="info"
      title={t('imports.preview.title', { items: describeCount(environment, preview) })}
      message={t(`imports.preview.${messageKey}`, { currency: settings.currency })}
    >
      <Button label={t('imports.preview.confirm')} onPress={confirmOnce} />
      <Button label={t('common.cancel')} variant="muted" onPress={onClose} />
    </StatusCard>
  );
}

interface ResultSummaryProps {
  result: ImportPreview;
  onUndo(): Promise<void>;
  onClose(): void;
}

export function ResultSummary({ result, onUndo, onClose }: ResultSummaryProps) {
  const environment = useEnvironment();
  const { t } = environment;
  const openDestination = useOpenDestination();
  const [isUndoing, setIsUndoing] = useState(false);
  const destination = DESTINATIONS[result.batch.kind];

  function startUndo() {
    setIsUndoing(true);
    void onUndo().finally(() => setIsUndoing(false));
  }

  return (
    <StatusCard
      icon="checkmark-circle-outline"
      tone="success"
      title={t('imports.result.title', { items: describeCount(environment, result) })}
      message={t('imports.result.message')}
    >
      <Button
        label={t('imports.result.open', { area: t(`areas.${destination.area}`) })}
        onPress={() => openDestination({ type: 'area', ...destination })}
      />
      <Button
        label={t('imports.result.importMore')}
        variant="muted"
        isDisabled={isUndoing}
        onPress={onClose}
      />
      <Button label={t('imports.result.undo')} variant="plain" isBusy={isUndoing} onPress={startUndo} />
    </StatusCard>
  );
}

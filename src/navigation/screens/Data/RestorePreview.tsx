import { useTranslation } from 'react-i18next';

import { Button } from '../../../components/UI/Button';
import { Row } from '../../../components/UI/Row';
import { RowGroup } from '../../../components/UI/RowGroup';
import { Section } from '../../../components/UI/Section';
import { StatusCard } from '../../../components/UI/StatusCard';
import { AREA_KEYS } from '../../../domain/areas/areaKeys';
import { RESTORE_OUTCOMES, type RestoreOutcome } from '../../../domain/backup/restoreRules';
import { toLocalDate, type Instant } from '../../../domain/dates/localDate';
import { useFormatter } from '../../../hooks/useEnvironment';
import type { RestorePlan } from '../../../services/backup/restoreData';
import type { IconName } from '../../../theme/icons';

const OUTCOME_ICONS: Record<RestoreOutcome, IconName> = {
  added: 'add-circle-outline',
  updated: 'refresh-outline',
  recovered: 'arrow-undo-outline',
  kept: 'checkmark-circle-outline',
};

export interface RestorePreviewProps {
  exportedAt: Instant;
  plan: RestorePlan;
  isRestoring: boolean;
  onRestore(): void;
  onCancel(): void;
}

export function RestorePreview({ exportedAt, plan, isRestoring, onRestore, onCancel }: RestorePreviewProps) {
  const { t } = useTranslation();
  const { formatDate, formatNumber } = useFormatter();
  const hasChanges = plan.recordsToWrite.length > 0;
  const areas = AREA_KEYS.filter((area) => plan.countsByArea[area]);
  return (
    <>
      <StatusCard
        icon="document-text-outline"
        tone="info"
        title={t('backup.preview.title', {
          date: formatDate(toLocalDate(new Date(exportedAt)), 'longWithYear'),
        })}
        message={t(hasChanges ? 'backup.preview.message' : 'backup.preview.noChanges')}
      />
      <RowGroup>
        {RESTORE_OUTCOMES.filter((outcome) => plan.counts[outcome] > 0).map((outcome) => (
          <Row
            key={outcome}
            icon={OUTCOME_ICONS[outcome]}
            title={t(`backup.outcomes.${outcome}.title`)}
            subtitle={t(`backup.outcomes.${outcome}.detail`)}
            value={formatNumber(plan.counts[outcome])}
          />
        ))}
      </RowGroup>
      {hasChanges && <Button label={t('backup.preview.restore')} isBusy={isRestoring} onPress={onRestore} />}
      <Button
        label={t(hasChanges ? 'common.cancel' : 'common.done')}
        variant="muted"
        isDisabled={isRestoring}
        onPress={onCancel}
      />
      {areas.length > 0 && (
        <Section title={t('backup.preview.contents')}>
          <RowGroup>
            {areas.map((area) => (
              <Row
                key={area}
                area={area}
                title={t(`areas.${area}`)}
                detail={formatNumber(plan.countsByArea[area] ?? 0)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
    </>
  );
}

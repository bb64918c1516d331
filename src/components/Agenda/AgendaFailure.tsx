import { useTranslation } from 'react-i18next';

import type { AgendaState } from '../../hooks/useAgenda';
import { useFormatter } from '../../hooks/useEnvironment';
import { Card } from '../UI/Card';
import { InlineNotice } from '../UI/InlineNotice';

/** Says which areas are missing from an agenda, so that a short list is not mistaken for a free day. */
export function AgendaFailure({ agenda }: { agenda: AgendaState }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (agenda.failedAreas.length === 0) return null;
  const areas = formatter.formatList(agenda.failedAreas.map((area) => t(`areas.${area}`)));
  return (
    <Card variant="muted">
      <InlineNotice
        message={t('agenda.areasMissing', { areas })}
        action={{ label: t('common.retry'), onPress: agenda.retry }}
      />
    </Card>
  );
}

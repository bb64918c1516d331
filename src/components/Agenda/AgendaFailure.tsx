import { useTranslation } from 'react-i18next';

import type { AgendaState } from '../../hooks/useAgenda';
import { useFormatter } from '../../hooks/useEnvironment';
import { PartialFailure } from '../UI/LoadFailureScope';

const MAX_NAMED_AREA_COUNT = 3;

/** Says which areas are missing from an agenda, so that a short list is not mistaken for a free day. */
export function AgendaFailure({ agenda: { failedAreas, retry } }: { agenda: AgendaState }) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  if (failedAreas.length === 0) return null;
  if (failedAreas.length > MAX_NAMED_AREA_COUNT) return <PartialFailure onRetry={retry} />;
  const areas = formatter.formatList(failedAreas.map((area) => t(`areas.${area}`)));
  return <PartialFailure message={t('agenda.areasMissing', { areas })} onRetry={retry} />;
}

import { StyleSheet, View } from 'react-native';

import { loadHealthWeek, type HealthWeek } from '../../domain/areas/health/healthViews';
import { listOpenDoses } from '../../domain/areas/health/queries';
import { toDate } from '../../domain/dates/localDate';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { MINUTE_MS, useNow } from '../../hooks/useNow';
import { usePermission } from '../../hooks/usePermission';
import { space } from '../../theme/measurements';
import { AgendaRow } from '../Agenda/AgendaRow';
import { AreaCard } from '../Areas/AreaCard';
import { CardPermissionGate } from '../Areas/CardPermissionGate';
import { Figure } from '../UI/Figure';
import { InlineNotice } from '../UI/InlineNotice';
import { QueryContent } from '../UI/QueryContent';
import { RowGroup } from '../UI/RowGroup';
import { Stack } from '../UI/Stack';
import { ActivityRings } from './ActivityRings';
import { formatMetric } from './formatMetric';

const DOSE_LEAD_TIME_MS = 60 * MINUTE_MS;

function TodayFigures({ rings, days }: HealthWeek) {
  const { t, formatter } = useEnvironment();
  const isNarrow = useIsNarrowScreen();
  const isStacked = useIsLargeText();
  const size = isNarrow ? 'heading' : 'title';
  const day = days.at(-1);
  return (
    <View style={[styles.content, !isStacked && styles.sideBySide]}>
      <ActivityRings rings={rings} size={isNarrow ? 60 : 72} thickness={isNarrow ? 6 : 8} />
      <View style={[styles.figures, !isStacked && styles.figuresBesideRings]}>
        <Figure
          size={size}
          value={formatMetric(formatter, 'stepCount', day?.stepCount)}
          detail={t('health.units.steps')}
        />
        <Figure
          size={size}
          value={formatMetric(formatter, 'sleepMinutes', day?.sleepMinutes)}
          detail={t('health.units.sleep')}
        />
        <Figure
          size={size}
          value={formatMetric(formatter, 'restingHeartRate', day?.restingHeartRate)}
          detail={t('health.units.heartRate')}
        />
      </View>
    </View>
  );
}

function ConnectedCard() {
  const { t } = useEnvironment();
  const { openSettings } = usePermission('health');
  const query = useDataQuery(['health', 'week'], loadHealthWeek);
  const settingsAction = { label: t('permissionStates.enableInSettings'), onPress: openSettings };
  return (
    <AreaCard area="health">
      <QueryContent query={query} variant="inline">
        {(week) =>
          week ? (
            <TodayFigures {...week} />
          ) : (
            <InlineNotice message={t('common.nothingYet')} action={settingsAction} />
          )
        }
      </QueryContent>
    </AreaCard>
  );
}

/** The doses that were missed today or are due within the hour. */
function DueDoses() {
  const { data: doses = [] } = useDataQuery(['health', 'openDoses'], listOpenDoses);
  const latestMs = useNow().getTime() + DOSE_LEAD_TIME_MS;
  return (
    <RowGroup>
      {doses
        .filter(({ date, time }) => toDate(date, time).getTime() <= latestMs)
        .map((dose) => (
          <AgendaRow key={dose.key} item={dose} />
        ))}
    </RowGroup>
  );
}

export function HealthCard() {
  return (
    <Stack gap="sm">
      <CardPermissionGate area="health" permission="health">
        <ConnectedCard />
      </CardPermissionGate>
      <DueDoses />
    </Stack>
  );
}

const styles = StyleSheet.create({
  content: { gap: space.lg, paddingVertical: space.xs },
  sideBySide: { flexDirection: 'row', alignItems: 'center' },
  figures: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', gap: space.sm },
  figuresBesideRings: { flex: 1, maxWidth: 230 },
});

import { View } from 'react-native';

import { toClockTime } from '../domain/dates/localDate';
import { useEnvironment } from '../hooks/useEnvironment';
import { useNow } from '../hooks/useNow';
import { useSyncReport } from '../hooks/useSync';
import { cornerRadius } from '../theme/measurements';
import { createStyleHook } from '../theme/theme';
import { tvSpace } from '../theme/tv';
import { capitalizeText } from '../utils/text';
import { Focusable } from './Focusable';
import { TvText } from './TvText';

const BOARD_HORIZONS = ['today', 'week'] as const;
export type BoardHorizon = (typeof BOARD_HORIZONS)[number];

interface BoardHeaderProps {
  horizon: BoardHorizon;
  onChangeHorizon(horizon: BoardHorizon): void;
}

function ClockAndSyncStatus() {
  const styles = useStyles();
  const { t, formatter } = useEnvironment();
  const now = useNow();
  const { phase, lastSuccessAt } = useSyncReport();
  const age = lastSuccessAt && formatter.formatAge(new Date(lastSuccessAt), now);
  const isFailed = phase === 'failed';
  return (
    <View style={styles.clock}>
      <TvText variant="caption" tone={isFailed ? 'warning' : 'secondaryText'}>
        {age && t(isFailed ? 'tv.syncFailedSince' : 'tv.syncedAge', { age })}
      </TvText>
      <TvText variant="display" weight="light" isTabular>
        {formatter.formatTime(toClockTime(now))}
      </TvText>
    </View>
  );
}

export function BoardHeader({ horizon, onChangeHorizon }: BoardHeaderProps) {
  const styles = useStyles();
  const { t, formatter, today } = useEnvironment();
  return (
    <View style={styles.header}>
      <View style={styles.title}>
        <TvText variant="caption" tone="secondaryText">
          {capitalizeText(formatter.formatDate(today, 'weekdayLong'))}
        </TvText>
        <TvText role="heading" variant="display">
          {t(`today.horizons.${horizon}`)}
        </TvText>
      </View>
      <View role="tablist" aria-label={t('today.horizon')} style={styles.tabs}>
        {BOARD_HORIZONS.map((key) => (
          <Focusable
            key={key}
            role="tab"
            aria-selected={key === horizon}
            onPress={() => onChangeHorizon(key)}
            style={[styles.tab, key === horizon && styles.selectedTab]}
          >
            <TvText
              weight={key === horizon ? 'semibold' : 'regular'}
              tone={key === horizon ? 'text' : 'secondaryText'}
            >
              {t(`today.horizons.${key}`)}
            </TvText>
          </Focusable>
        ))}
      </View>
      <ClockAndSyncStatus />
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  header: { flexDirection: 'row', alignItems: 'center' },
  title: { flex: 1 },
  clock: { flex: 1, alignItems: 'flex-end' },
  tabs: {
    flexDirection: 'row',
    padding: tvSpace.xs,
    borderRadius: cornerRadius.full,
    backgroundColor: palette.muted,
  },
  tab: { width: 220, alignItems: 'center', paddingVertical: 14, borderRadius: cornerRadius.full },
  // A filled pill means focus on a TV, so the selection is the page's own colour.
  selectedTab: { backgroundColor: palette.background },
}));

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AreaListPage } from '../../../components/Records/AreaListPage';
import { TimerAlertNotice } from '../../../components/Timers/TimerAlertNotice';
import { TimerPresets } from '../../../components/Timers/TimerPresets';
import { TimerRow } from '../../../components/Timers/TimerRow';
import { LiveTimerNotice } from '../../../components/Widget/LiveTimerNotice';
import { listTimers } from '../../../domain/areas/timers/queries';
import { isTimerActive } from '../../../domain/areas/timers/schema';
import { usePagedQuery } from '../../../hooks/useDataQuery';

export function TimersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['timers', 'list'], listTimers);

  return (
    <AreaListPage
      area="timers"
      query={query}
      addAction={{ label: t('timers.add'), onPress: () => navigation.navigate('TimerForm') }}
      emptyMessage={t('timers.empty')}
      renderHeader={(timers) => (
        <>
          <TimerPresets />
          {timers.some(isTimerActive) && <TimerAlertNotice />}
          <LiveTimerNotice />
        </>
      )}
      getSections={(timers) => [
        { key: 'active', items: timers.filter(isTimerActive) },
        { key: 'recent', title: t('timers.recent'), items: timers.filter((timer) => !isTimerActive(timer)) },
      ]}
      getKey={(timer) => timer.id}
      renderItem={(timer) => <TimerRow timer={timer} />}
    />
  );
}

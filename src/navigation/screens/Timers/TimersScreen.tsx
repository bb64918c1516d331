import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { AddButton } from '../../../components/Records/HeaderButtons';
import { TimerAlertNotice } from '../../../components/Timers/TimerAlertNotice';
import { TimerPresets } from '../../../components/Timers/TimerPresets';
import { TimerRow } from '../../../components/Timers/TimerRow';
import { Notice } from '../../../components/UI/Notice';
import { Page } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { RecordList } from '../../../components/UI/RecordList';
import { listTimers } from '../../../domain/areas/timers/queries';
import { isTimerActive } from '../../../domain/areas/timers/schema';
import { usePagedQuery } from '../../../hooks/useDataQuery';

export function TimersScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const query = usePagedQuery(['timers', 'list'], listTimers);
  const addAction = { label: t('timers.add'), onPress: () => navigation.navigate('TimerForm') };

  return (
    <Page title={t('areas.timers')} actions={<AddButton {...addAction} />}>
      <QueryContent query={query}>
        {(timers) => (
          <RecordList
            header={
              <>
                <TimerPresets />
                {timers.some(isTimerActive) && <TimerAlertNotice />}
              </>
            }
            sections={[
              { key: 'active', items: timers.filter(isTimerActive) },
              {
                key: 'recent',
                title: t('timers.recent'),
                items: timers.filter((timer) => !isTimerActive(timer)),
              },
            ]}
            getKey={(timer) => timer.id}
            renderItem={(timer) => <TimerRow timer={timer} />}
            empty={<Notice area="timers" message={t('timers.empty')} action={addAction} />}
            onEndReached={query.loadMore}
          />
        )}
      </QueryContent>
    </Page>
  );
}

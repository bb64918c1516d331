import { useNavigation } from '@react-navigation/native';

import { DeleteButton } from '../../../components/Records/DeleteButton';
import { EditButton } from '../../../components/Records/HeaderButtons';
import { HistoryGrid } from '../../../components/Routines/HistoryGrid';
import { useRoutineDeletionText, useRoutineLog } from '../../../components/Routines/routineHooks';
import { Button } from '../../../components/UI/Button';
import { Card } from '../../../components/UI/Card';
import { Columns } from '../../../components/UI/Columns';
import { Figure } from '../../../components/UI/Figure';
import { Page, PageScroll } from '../../../components/UI/Page';
import { QueryContent } from '../../../components/UI/QueryContent';
import { Inline } from '../../../components/UI/Stack';
import { Tag } from '../../../components/UI/Tag';
import { Typography } from '../../../components/UI/Typography';
import { loadRoutineHistory, type RoutineHistory } from '../../../domain/areas/routines/queries';
import { useDataQuery } from '../../../hooks/useDataQuery';
import { useEnvironment } from '../../../hooks/useEnvironment';
import type { DetailProps } from '../../routeDefinition';

function RoutineDetail({ history }: { history: RoutineHistory }) {
  const { routine, logDates, streaks } = history;
  const { t, today } = useEnvironment();
  const setLogged = useRoutineLog(routine);
  const deletionText = useRoutineDeletionText(logDates.length);
  const isDone = logDates.includes(today);
  const formatLength = (count: number) =>
    t(routine.schedule === 'weekly' ? 'routines.weekCount' : 'routines.dayCount', { count });

  return (
    <PageScroll>
      <Typography variant="title" selectable>
        {routine.title}
      </Typography>
      <Inline>
        <Tag label={t(`routines.schedules.${routine.schedule}`)} />
        {isDone && <Tag tone="success" label={t('routines.loggedToday')} />}
      </Inline>
      <Columns>
        <Card>
          <Figure label={t('routines.currentStreak')} value={formatLength(streaks.current)} />
        </Card>
        <Card>
          <Figure label={t('routines.longestStreak')} value={formatLength(streaks.longest)} />
        </Card>
      </Columns>
      <HistoryGrid history={history} />
      {!isDone && (
        <Button label={t('routines.logToday')} icon="checkmark" onPress={() => setLogged(today, true)} />
      )}
      <DeleteButton record={routine} {...deletionText} />
    </PageScroll>
  );
}

export function RoutineDetailScreen({ record: routine }: DetailProps<'routine'>) {
  const { t } = useEnvironment();
  const navigation = useNavigation();
  const query = useDataQuery(['routines', 'history', routine.id, routine.updatedAt], (context) =>
    loadRoutineHistory(context, routine),
  );
  return (
    <Page
      title={t('routines.routine')}
      actions={<EditButton onPress={() => navigation.navigate('RoutineForm', { id: routine.id })} />}
    >
      <QueryContent query={query}>{(history) => <RoutineDetail history={history} />}</QueryContent>
    </Page>
  );
}

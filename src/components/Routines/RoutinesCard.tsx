import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';

import { loadRoutinesToday, type DueRoutine } from '../../domain/areas/routines/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { AreaCard, NothingYet } from '../Areas/AreaCard';
import { CheckCircle } from '../UI/CheckCircle';
import { InlineNotice } from '../UI/InlineNotice';
import { memoByValue } from '../UI/memoByValue';
import { QueryContent } from '../UI/QueryContent';
import { Typography } from '../UI/Typography';
import { useRoutineLog } from './routineHooks';

const MAX_ROUTINE_COUNT = 3;

const RoutineCheck = memoByValue(function RoutineCheck({ routine, isDone }: DueRoutine) {
  const { today } = useEnvironment();
  const setLogged = useRoutineLog(routine);
  return (
    <View style={styles.row}>
      <CheckCircle
        accessibilityLabel={routine.title}
        isChecked={isDone}
        onChange={(isChecked) => setLogged(today, isChecked)}
      />
      <View aria-hidden style={styles.title}>
        <Typography numberOfLines={2}>{routine.title}</Typography>
      </View>
    </View>
  );
});

function RoutineChecks({ dueRoutines }: { dueRoutines: DueRoutine[] }) {
  const { t } = useEnvironment();
  if (dueRoutines.length === 0) return <InlineNotice message={t('routines.noneDue')} />;
  const hiddenCount = dueRoutines.length - MAX_ROUTINE_COUNT;
  // Rows keep their position while all of them fit. Otherwise the open ones take the space.
  const sortedRoutines =
    hiddenCount > 0
      ? [...dueRoutines].sort((left, right) => Number(left.isDone) - Number(right.isDone))
      : dueRoutines;
  return (
    <View style={styles.list}>
      {sortedRoutines.slice(0, MAX_ROUTINE_COUNT).map((dueRoutine) => (
        <RoutineCheck key={dueRoutine.routine.id} {...dueRoutine} />
      ))}
      {hiddenCount > 0 && (
        <Typography variant="caption" tone="secondaryText" style={styles.more}>
          {t('common.moreCount', { count: hiddenCount })}
        </Typography>
      )}
    </View>
  );
}

export function RoutinesCard() {
  const navigation = useNavigation();
  const query = useDataQuery(['routines', 'today'], loadRoutinesToday);
  return (
    <AreaCard area="routines">
      <QueryContent query={query} variant="inline">
        {(progress) =>
          progress ? (
            <RoutineChecks dueRoutines={progress.dueRoutines} />
          ) : (
            <NothingYet area="routines" onAdd={() => navigation.navigate('RoutineForm')} />
          )
        }
      </QueryContent>
    </AreaCard>
  );
}

const styles = StyleSheet.create({
  list: { marginTop: -4, marginBottom: -6 },
  // Aligns the circle, not its 44-point target, with the card's gutter.
  row: { flexDirection: 'row', alignItems: 'center', marginLeft: -10 },
  title: { flex: 1, paddingVertical: 4 },
  more: { marginBottom: 6 },
});

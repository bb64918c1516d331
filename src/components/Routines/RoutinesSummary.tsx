import { StyleSheet } from 'react-native';

import { loadRoutinesToday } from '../../domain/areas/routines/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { capitalizeText } from '../../utils/text';
import { Card } from '../UI/Card';
import { Figure } from '../UI/Figure';
import { Icon } from '../UI/Icon';
import { ProgressRing } from '../UI/ProgressRing';
import { QueryContent } from '../UI/QueryContent';

export function RoutinesSummary() {
  const { t, formatter, today } = useEnvironment();
  const color = usePalette().areas.routines;
  const query = useDataQuery(['routines', 'today'], loadRoutinesToday);
  return (
    <Card style={styles.card}>
      <QueryContent query={query} variant="inline">
        {(progress) => {
          const count = progress?.doneCount ?? 0;
          const total = progress?.dueRoutines.length ?? 0;
          return (
            <>
              <ProgressRing progress={total > 0 ? count / total : 0} color={color} size={64} thickness={8}>
                <Icon name={count === total ? 'checkmark' : 'flame'} size={24} color={color} />
              </ProgressRing>
              <Figure
                label={capitalizeText(formatter.formatDate(today, 'weekdayLong'))}
                value={total > 0 ? t('routines.doneToday', { count, total }) : t('routines.noneDue')}
              />
            </>
          );
        }}
      </QueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: space.lg, minHeight: 98 },
});

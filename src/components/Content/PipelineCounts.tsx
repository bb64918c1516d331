import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { countContentByStatus } from '../../domain/areas/content/queries';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { space } from '../../theme/measurements';
import { Card } from '../UI/Card';
import { QueryContent } from '../UI/QueryContent';
import { Typography } from '../UI/Typography';
import { StageBar } from './StageBar';

// In a narrower window, the longest status label does not fit a quarter of the card.
const MIN_ONE_ROW_WIDTH = 385;

/** The number of items in each status. */
export function PipelineCounts() {
  const { t, formatter } = useEnvironment();
  const { width, fontScale } = useWindowDimensions();
  const query = useDataQuery(['content', 'counts'], countContentByStatus);
  const flexBasis = width / fontScale < MIN_ONE_ROW_WIDTH ? '40%' : 0;
  return (
    <Card>
      <QueryContent query={query} variant="inline">
        {(counts) => (
          <View style={styles.stages}>
            {counts.map(({ status, count }, index) => (
              <View key={status} accessible style={[styles.stage, { flexBasis }]}>
                <Typography variant="title" isTabular>
                  {formatter.formatNumber(count)}
                </Typography>
                <StageBar opacity={(index + 1) / counts.length} />
                <Typography variant="caption" tone="secondaryText" numberOfLines={1} adjustsFontSizeToFit>
                  {t(`content.groups.${status}`)}
                </Typography>
              </View>
            ))}
          </View>
        )}
      </QueryContent>
    </Card>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs, rowGap: space.md },
  stage: { flexGrow: 1, minWidth: 0, gap: space.xs },
});

import { StyleSheet, View } from 'react-native';

import { countContentByStatus } from '../../domain/areas/content/queries';
import { CONTENT_STATUSES, type ContentStatus } from '../../domain/areas/content/schema';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { cornerRadius, space } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';
import { Card } from '../UI/Card';
import { QueryContent } from '../UI/QueryContent';
import { Typography } from '../UI/Typography';

interface StageProps {
  label: string;
  /** Of the area's colour, 0 to 1. */
  opacity: number;
  count?: number;
  isCurrent?: boolean;
}

function Stage({ label, opacity, count, isCurrent }: StageProps) {
  const { formatter } = useEnvironment();
  const backgroundColor = tintColor(usePalette().areas.content, opacity);
  const isLargeText = useIsLargeText();
  return (
    <View accessible style={[styles.stage, isLargeText && styles.halfWidth]}>
      {count !== undefined && (
        <Typography variant="title" isTabular numberOfLines={1} adjustsFontSizeToFit>
          {formatter.formatNumber(count)}
        </Typography>
      )}
      <View style={[styles.bar, { backgroundColor }]} />
      <Typography
        variant="micro"
        tone={isCurrent ? 'text' : 'secondaryText'}
        numberOfLines={1}
        adjustsFontSizeToFit
        style={styles.label}
      >
        {label}
      </Typography>
    </View>
  );
}

/** The number of items in each status. */
export function PipelineCounts() {
  const { t } = useEnvironment();
  const query = useDataQuery(['content', 'counts'], countContentByStatus);
  return (
    <Card style={styles.card}>
      <QueryContent query={query} variant="inline">
        {(counts) => (
          <View style={styles.stages}>
            {counts.map(({ status, count }, index) => (
              <Stage
                key={status}
                label={t(`content.groups.${status}`)}
                count={count}
                opacity={(index + 1) / counts.length}
              />
            ))}
          </View>
        )}
      </QueryContent>
    </Card>
  );
}

/** How far one item has come. */
export function PipelinePosition({ currentStatus }: { currentStatus: ContentStatus }) {
  const { t } = useEnvironment();
  const currentIndex = CONTENT_STATUSES.indexOf(currentStatus);
  return (
    <Card
      style={styles.card}
      accessible
      role="img"
      aria-label={`${t('fields.status')}: ${t(`content.statuses.${currentStatus}`)}`}
    >
      <View aria-hidden style={styles.stages}>
        {CONTENT_STATUSES.map((status, index) => (
          <Stage
            key={status}
            label={t(`content.statuses.${status}`)}
            opacity={index <= currentIndex ? 1 : 0.18}
            isCurrent={index === currentIndex}
          />
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: space.md },
  stages: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 3, rowGap: space.md },
  stage: { flexGrow: 1, flexBasis: 0, minWidth: 0, gap: 6 },
  halfWidth: { flexBasis: '40%' },
  label: { letterSpacing: -0.3 },
  bar: { height: 5, borderRadius: cornerRadius.full },
});

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { CONTENT_STATUSES, type ContentStatus } from '../../domain/areas/content/schema';
import { space } from '../../theme/measurements';
import { Card } from '../UI/Card';
import { Figure } from '../UI/Figure';
import { StageBar } from './StageBar';

const PENDING_STAGE_OPACITY = 0.18;

/** The status of one item among all statuses. */
export function PipelinePosition({ currentStatus }: { currentStatus: ContentStatus }) {
  const { t } = useTranslation();
  const currentIndex = CONTENT_STATUSES.indexOf(currentStatus);
  return (
    <Card>
      <Figure
        size="heading"
        label={t('content.step', { step: currentIndex + 1, stepCount: CONTENT_STATUSES.length })}
        value={t(`content.statuses.${currentStatus}`)}
      />
      <View style={styles.stages}>
        {CONTENT_STATUSES.map((status, index) => (
          <View key={status} style={styles.stage}>
            <StageBar opacity={index <= currentIndex ? 1 : PENDING_STAGE_OPACITY} />
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  stages: { flexDirection: 'row', gap: space.xs },
  stage: { flex: 1 },
});

import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Insight } from '../../domain/insights/insight';
import { dismissInsight } from '../../domain/insights/loadInsights';
import { useCheckOff, useCommit } from '../../hooks/useCommit';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { MIN_TOUCH_SIZE, space } from '../../theme/measurements';
import { Button } from '../UI/Button';
import { Card } from '../UI/Card';
import { IconButton } from '../UI/IconButton';
import { IconTile } from '../UI/IconTile';
import { Inline } from '../UI/Stack';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

const TILE_INSET = 8;

function useInsightAction({ key, date, action }: Insight): () => void {
  const navigation = useNavigation();
  const openDestination = useOpenDestination();
  const checkOff = useCheckOff();
  return () => {
    switch (action.type) {
      case 'complete':
        return void checkOff(action.completion, action.title);
      case 'createTask':
        return navigation.navigate('TaskForm', {
          title: action.title,
          dueDate: action.dueDate,
          personId: action.personId,
          insightKey: key,
          insightDate: date,
        });
      case 'open':
        return openDestination(action.destination);
    }
  };
}

export function InsightCard({ insight }: { insight: Insight }) {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const runAction = useInsightAction(insight);
  const commit = useCommit();
  const { text, evidence, references, action, link } = insight;
  const isStacked = useIsLargeText();
  const evidenceText = (
    <Typography variant="caption" tone="secondaryText">
      {evidence}
    </Typography>
  );
  return (
    <Card variant="muted" style={styles.card}>
      <View style={styles.header}>
        {references.map(({ area, title, destination }) => (
          <Touchable
            key={area}
            aria-label={t('insights.open', { title })}
            onPress={() => openDestination(destination)}
            style={styles.reference}
          >
            <IconTile area={area} />
          </Touchable>
        ))}
        <View style={styles.evidence}>{!isStacked && evidenceText}</View>
        <IconButton
          icon="close"
          variant="subtle"
          accessibilityLabel={t('insights.dismiss')}
          onPress={() => commit(dismissInsight(insight), t('insights.dismissed'))}
        />
      </View>
      <Typography>{text}</Typography>
      {isStacked && evidenceText}
      <Inline style={isStacked ? styles.stackedActions : styles.actions}>
        <Button label={action.label} size="small" onPress={runAction} />
        {link && (
          <Button
            label={link.label}
            size="small"
            variant="outlined"
            onPress={() => openDestination(link.destination)}
          />
        )}
      </Inline>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingTop: space.sm, paddingBottom: space.sm },
  header: { flexDirection: 'row', alignItems: 'center', marginLeft: -TILE_INSET, marginRight: -space.md },
  reference: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  evidence: { flex: 1, marginLeft: space.xs },
  actions: { marginTop: space.xs },
  stackedActions: { marginTop: space.md, marginBottom: space.sm, rowGap: space.sm },
});

import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Insight } from '../../domain/insights/insight';
import { useInsights } from '../../hooks/useInsights';
import { space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { Card } from '../UI/Card';
import { Icon } from '../UI/Icon';
import { IconTile } from '../UI/IconTile';
import { Section } from '../UI/Section';
import { Stack } from '../UI/Stack';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';
import { InsightCard } from './InsightCard';

const VISIBLE_INSIGHT_COUNT = 3;

function CollapsedInsight({ insight, onExpand }: { insight: Insight; onExpand(): void }) {
  const palette = usePalette();
  const [reference] = insight.references;
  return (
    <Touchable aria-label={insight.text} aria-expanded={false} onPress={onExpand}>
      <Card variant="muted" style={styles.collapsed}>
        {reference && <IconTile area={reference.area} />}
        <Typography variant="label" weight="regular" style={styles.text}>
          {insight.text}
        </Typography>
        <Icon name="chevron-down" size={16} color={palette.secondaryText} />
      </Card>
    </Touchable>
  );
}

/** The three nearest insights. One is expanded, at first the nearest, and the others show only their sentence. */
export function TodayInsights() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { insights } = useInsights();
  const [expandedKey, setExpandedKey] = useState<string>();
  if (insights.length === 0) return null;

  const visibleInsights = insights.slice(0, VISIBLE_INSIGHT_COUNT);
  const expandedInsight = visibleInsights.find(({ key }) => key === expandedKey) ?? visibleInsights[0];
  const showAllAction = {
    label: t('common.showAll', { count: insights.length }),
    onPress: () => navigation.navigate('Insights'),
  };
  return (
    <Section
      title={t('insights.title')}
      action={insights.length > VISIBLE_INSIGHT_COUNT ? showAllAction : undefined}
    >
      <Stack gap="sm" testID="insights">
        {visibleInsights.map((insight) =>
          insight === expandedInsight ? (
            <InsightCard key={insight.key} insight={insight} />
          ) : (
            <CollapsedInsight
              key={insight.key}
              insight={insight}
              onExpand={() => setExpandedKey(insight.key)}
            />
          ),
        )}
      </Stack>
    </Section>
  );
}

const styles = StyleSheet.create({
  collapsed: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  text: { flex: 1 },
});

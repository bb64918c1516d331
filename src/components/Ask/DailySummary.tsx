import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { loadDailyFacts, type DailyFact } from '../../domain/ask/dailyFacts';
import { useDataQuery } from '../../hooks/useDataQuery';
import { useSettings } from '../../hooks/useEnvironment';
import { useServices } from '../../hooks/useRuntime';
import { writeSummary } from '../../services/ask/writeSummary';
import { areaIcons } from '../../theme/icons';
import { MIN_TOUCH_SIZE, space, textStyles } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { Card } from '../UI/Card';
import { Icon } from '../UI/Icon';
import { PartialFailure } from '../UI/LoadFailureScope';
import { QueryContent } from '../UI/QueryContent';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

const MAX_HEIGHT_FRACTION = 0.24;

function FactList({ facts }: { facts: DailyFact[] }) {
  const palette = usePalette();
  const { fontScale } = useWindowDimensions();
  return facts.map(({ area, text }) => (
    <View key={text} style={styles.fact}>
      <View style={[styles.factIcon, { height: textStyles.body.lineHeight * fontScale }]}>
        <Icon name={areaIcons[area]} size={15} color={palette.areas[area]} />
      </View>
      <Typography style={[styles.text, styles.fill]}>{text}</Typography>
    </View>
  ));
}

function SummaryText({ facts }: { facts: DailyFact[] }) {
  const { t } = useTranslation();
  const { assistant } = useServices();
  const { language } = useSettings();
  const sentences = facts.map(({ text }) => text);
  // Keyed by the facts, so the model runs again only when one changes. Until then, and on failure, the list shows.
  const { data: paragraph } = useQuery({
    queryKey: ['dailySummary', language, sentences],
    queryFn: () => writeSummary(assistant, sentences, language),
    enabled: facts.length > 0 && assistant.isAvailable(),
    staleTime: Infinity,
    retry: false,
  });

  if (facts.length === 0) return <Typography style={styles.text}>{t('ask.summary.empty')}</Typography>;
  if (paragraph) return <Typography style={styles.text}>{paragraph}</Typography>;
  return <FactList facts={facts} />;
}

interface DailySummaryProps {
  /** Limits the height, so that the chat below stays in view. */
  isPinned: boolean;
  isExpanded: boolean;
  onToggle(): void;
}

export function DailySummary({ isPinned, isExpanded, onToggle }: DailySummaryProps) {
  const { t } = useTranslation();
  const palette = usePalette();
  const { height } = useWindowDimensions();
  const query = useDataQuery(['dailyFacts'], loadDailyFacts);
  return (
    <Card variant="muted" style={styles.card}>
      <Touchable
        aria-label={t('ask.summary.title')}
        aria-expanded={isExpanded}
        onPress={onToggle}
        style={styles.header}
      >
        <Icon name="sparkles" size={16} />
        <Typography variant="label" weight="semibold" style={styles.fill}>
          {t('ask.summary.title')}
        </Typography>
        <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={16} color={palette.secondaryText} />
      </Touchable>
      {isExpanded && (
        <ScrollView
          tabIndex={0}
          scrollEnabled={isPinned}
          style={isPinned && { maxHeight: height * MAX_HEIGHT_FRACTION }}
          contentContainerStyle={styles.body}
        >
          <QueryContent query={query} variant="inline">
            {({ facts, isComplete }) =>
              isComplete ? (
                <SummaryText facts={facts} />
              ) : (
                <>
                  <PartialFailure onRetry={query.refetch} />
                  <FactList facts={facts} />
                </>
              )
            }
          </QueryContent>
        </ScrollView>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0 },
  header: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
  },
  body: { gap: 2, paddingHorizontal: space.lg, paddingBottom: space.lg - 2 },
  text: { fontSize: 15 },
  fact: { flexDirection: 'row', gap: space.sm },
  factIcon: { justifyContent: 'center' },
  fill: { flex: 1 },
});

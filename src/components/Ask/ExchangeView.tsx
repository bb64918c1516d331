import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { useFormatter } from '../../hooks/useEnvironment';
import type { Exchange } from '../../services/ask/conversation';
import { space } from '../../theme/measurements';
import { createStyleHook, usePalette } from '../../theme/theme';
import { InlineNotice } from '../UI/InlineNotice';
import { Typography } from '../UI/Typography';
import { AnswerView } from './AnswerView';

export interface ExchangeViewProps {
  exchange: Exchange;
  hasDateHeading: boolean;
  isPending: boolean;
  onRetry(): void;
}

/** One question and what became of it. */
export function ExchangeView({ exchange, hasDateHeading, isPending, onRetry }: ExchangeViewProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const palette = usePalette();
  const formatter = useFormatter();
  const { id, question, date, outcome } = exchange;

  function renderOutcome() {
    if (isPending) {
      return (
        <View style={styles.thinking}>
          <ActivityIndicator aria-label={t('common.loading')} color={palette.secondaryText} />
          <Typography tone="secondaryText">{t('ask.thinking')}</Typography>
        </View>
      );
    }
    if (typeof outcome !== 'string') return <AnswerView key={id} answer={outcome} />;
    return (
      <InlineNotice
        message={t(`ask.outcomes.${outcome}`)}
        action={{ label: t(outcome === 'redacted' ? 'ask.askAgain' : 'common.retry'), onPress: onRetry }}
      />
    );
  }

  return (
    <View style={styles.exchange}>
      {hasDateHeading && (
        <Typography variant="caption" tone="secondaryText" isCentered>
          {formatter.formatDay(date)}
        </Typography>
      )}
      <View style={styles.bubble}>
        <Typography tone="onPrimary">{question}</Typography>
      </View>
      {renderOutcome()}
    </View>
  );
}

const useStyles = createStyleHook((palette) => ({
  exchange: { gap: space.md, paddingTop: space.sm, paddingBottom: space.lg },
  bubble: {
    alignSelf: 'flex-end',
    maxWidth: '85%',
    paddingHorizontal: space.lg,
    paddingVertical: 10,
    borderRadius: 21,
    borderBottomRightRadius: 6,
    backgroundColor: palette.primary,
  },
  thinking: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
}));

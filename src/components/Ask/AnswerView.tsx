import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, Text, View } from 'react-native';

import type { Answer } from '../../domain/ask/answer';
import { useIsLargeText } from '../../hooks/useIsLargeText';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { fontFamilies, space } from '../../theme/measurements';
import { Button } from '../UI/Button';
import { Row } from '../UI/Row';
import { RowGroup } from '../UI/RowGroup';
import { Typography } from '../UI/Typography';

const COLLAPSED_CITATION_COUNT = 4;

function AnswerText({ text, figure }: Pick<Answer, 'text' | 'figure'>) {
  const figureIndex = figure ? text.indexOf(figure) : -1;
  if (!figure || figureIndex < 0) return <Typography selectable>{text}</Typography>;
  return (
    <Typography selectable>
      {text.slice(0, figureIndex)}
      <Text style={styles.figure}>{figure}</Text>
      {text.slice(figureIndex + figure.length)}
    </Typography>
  );
}

export function AnswerView({ answer: { text, figure, citations, omittedCount } }: { answer: Answer }) {
  const { t } = useTranslation();
  const openDestination = useOpenDestination();
  const isLargeText = useIsLargeText();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleCitations = isExpanded ? citations : citations.slice(0, COLLAPSED_CITATION_COUNT);
  const hiddenCount = citations.length - visibleCitations.length;
  return (
    <View style={styles.answer}>
      <AnswerText text={text} figure={figure} />
      {citations.length > 0 && (
        <View style={[styles.citations, !isLargeText && styles.inset]}>
          {visibleCitations.map(({ destination, ...rowProps }, index) => (
            <RowGroup key={index}>
              <Row {...rowProps} hasChevron onPress={() => openDestination(destination)} />
            </RowGroup>
          ))}
          {hiddenCount > 0 && (
            <View style={styles.more}>
              <Button
                variant="muted"
                size="small"
                label={t('ask.showMore', { count: hiddenCount })}
                onPress={() => setIsExpanded(true)}
              />
            </View>
          )}
          {isExpanded && omittedCount > 0 && (
            <Typography variant="caption" tone="secondaryText">
              {t('ask.omitted', { count: omittedCount })}
            </Typography>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  answer: { gap: space.md },
  figure: { fontFamily: fontFamilies.semibold },
  citations: { gap: space.sm },
  inset: { width: '86%', maxWidth: 420 },
  more: { alignSelf: 'flex-start', marginVertical: -space.xs },
});

import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { useSettings } from '../../hooks/useEnvironment';
import { space } from '../../theme/measurements';
import { Chip } from '../UI/Chip';

const SUGGESTED_AREAS = [
  'people',
  'money',
  'calendar',
  'garage',
  'travel',
  'tasks',
  'health',
  'weather',
  'deliveries',
] as const;

export interface SuggestionChipsProps {
  /** Already asked today, so not suggested again. */
  askedQuestions: readonly string[];
  onSelect(question: string): void;
}

/** One built-in question for each area that is switched on. */
export function SuggestionChips({ askedQuestions, onSelect }: SuggestionChipsProps) {
  const { t } = useTranslation();
  const { enabledAreas } = useSettings();
  const questions = SUGGESTED_AREAS.filter((area) => enabledAreas.includes(area))
    .map((area): string => t(`ask.suggestions.${area}`))
    .filter((question) => !askedQuestions.includes(question));
  return (
    <ScrollView
      // Returns to the first suggestion once one has been asked.
      key={questions.length}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {questions.map((question) => (
        <Chip key={question} label={question} onPress={() => onSelect(question)} />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingVertical: space.xs },
});

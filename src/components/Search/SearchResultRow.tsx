import { StyleSheet, View } from 'react-native';

import { citeHit } from '../../domain/ask/answer';
import type { Localizer } from '../../domain/records/defineCollection';
import { createExcerpt, hasMatch } from '../../domain/search/highlight';
import type { AreaSearchEntry } from '../../domain/search/searchAreas';
import { describeCalendarEntry, type CalendarSearchEntry } from '../../domain/search/searchCalendar';
import type { SearchHit } from '../../domain/search/searchHit';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenDestination } from '../../hooks/useOpenDestination';
import { MIN_ROW_HEIGHT, space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { Icon } from '../UI/Icon';
import { IconTile } from '../UI/IconTile';
import { Touchable } from '../UI/Touchable';
import { HighlightedText } from './HighlightedText';

const EXCERPT_LENGTH = 80;

export type SearchResult = SearchHit | CalendarSearchEntry | AreaSearchEntry;

function describeResult(localizer: Localizer, result: SearchResult) {
  if ('subtitle' in result) {
    const { area, section, title, subtitle } = result;
    return { area, destination: { type: 'area', area, section } as const, title, subtitle, body: '' };
  }
  if (!('record' in result)) {
    const subtitle = describeCalendarEntry(localizer, result);
    return {
      area: 'calendar' as const,
      destination: result.destination,
      title: result.title,
      subtitle,
      body: '',
    };
  }
  return { ...citeHit(localizer, result), body: result.document.body };
}

export function SearchResultRow({ result, terms }: { result: SearchResult; terms: readonly string[] }) {
  const palette = usePalette();
  const openDestination = useOpenDestination();
  const description = describeResult(useEnvironment(), result);

  const title = createExcerpt(description.title, terms, EXCERPT_LENGTH);
  // The second line shows why the record matched when its title does not.
  const bodyTerms = terms.filter((term) => !hasMatch(title, [term]));
  const subtitle = hasMatch(description.body, bodyTerms)
    ? createExcerpt(description.body, bodyTerms, EXCERPT_LENGTH)
    : description.subtitle;

  return (
    <Touchable
      aria-label={[title, subtitle].filter(Boolean).join(', ')}
      onPress={() => openDestination(description.destination)}
      style={styles.row}
    >
      <IconTile area={description.area} />
      <View style={styles.text}>
        <HighlightedText text={title} terms={terms} numberOfLines={2} />
        {subtitle ? (
          <HighlightedText
            text={subtitle}
            terms={terms}
            variant="caption"
            tone="secondaryText"
            numberOfLines={2}
          />
        ) : null}
      </View>
      <Icon name="chevron-forward" size={16} color={palette.control} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_ROW_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.lg,
    paddingVertical: 9,
  },
  text: { flex: 1 },
});

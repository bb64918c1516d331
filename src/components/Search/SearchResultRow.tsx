import { StyleSheet, View } from 'react-native';

import { describeRecord } from '../../domain/records/collections';
import { createExcerpt, hasMatch } from '../../domain/search/highlight';
import type { SearchHit } from '../../domain/search/searchHit';
import { useEnvironment } from '../../hooks/useEnvironment';
import { useOpenRecord } from '../../hooks/useOpenDestination';
import { MIN_ROW_HEIGHT, space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { Icon } from '../UI/Icon';
import { IconTile } from '../UI/IconTile';
import { Touchable } from '../UI/Touchable';
import { HighlightedText } from './HighlightedText';

const EXCERPT_LENGTH = 80;

export function SearchResultRow({ hit, terms }: { hit: SearchHit; terms: readonly string[] }) {
  const palette = usePalette();
  const openRecord = useOpenRecord();
  const description = describeRecord(hit.record, useEnvironment());
  if (!description) return null;

  const title = createExcerpt(description.title, terms, EXCERPT_LENGTH);
  // The second line shows why the record matched when its title does not.
  const bodyTerms = terms.filter((term) => !hasMatch(title, [term]));
  const subtitle = hasMatch(hit.document.body, bodyTerms)
    ? createExcerpt(hit.document.body, bodyTerms, EXCERPT_LENGTH)
    : description.subtitle;

  return (
    <Touchable
      aria-label={[title, subtitle].filter(Boolean).join(', ')}
      onPress={() => openRecord(hit.record)}
      style={styles.row}
    >
      <IconTile area={hit.area} />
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

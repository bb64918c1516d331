import { StyleSheet, View } from 'react-native';

import type { LibraryItem } from '../../domain/areas/library/commands';
import type { IconName } from '../../theme/icons';
import { tintColor } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';
import { Icon } from '../UI/Icon';

const FORMAT_ICONS: Record<LibraryItem['format'], IconName> = {
  book: 'book-outline',
  film: 'film-outline',
  series: 'tv-outline',
  article: 'newspaper-outline',
  podcast: 'headset-outline',
};

/** A drawn cover with the icon of the format. */
export function LibraryCover({ format, width }: { format: LibraryItem['format']; width: number }) {
  const color = usePalette().areas.library;
  return (
    <View style={[styles.cover, { width, borderRadius: width / 7, backgroundColor: tintColor(color) }]}>
      <View style={[styles.spine, { backgroundColor: tintColor(color, 0.3) }]} />
      <View style={styles.front}>
        <Icon name={FORMAT_ICONS[format]} size={Math.round(width * 0.48)} color={color} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { aspectRatio: 3 / 4, flexDirection: 'row', overflow: 'hidden' },
  spine: { width: '10%' },
  front: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});

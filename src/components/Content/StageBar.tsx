import { StyleSheet, View } from 'react-native';

import { cornerRadius } from '../../theme/measurements';
import { tintColor } from '../../theme/palettes';
import { usePalette } from '../../theme/theme';

/** One status of the pipeline. `opacity` applies to the area's colour, from 0 to 1. */
export function StageBar({ opacity }: { opacity: number }) {
  return <View style={[styles.bar, { backgroundColor: tintColor(usePalette().areas.content, opacity) }]} />;
}

const styles = StyleSheet.create({ bar: { height: 5, borderRadius: cornerRadius.full } });

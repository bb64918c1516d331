import { Children, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { space } from '../../theme/measurements';

const MAX_SIDE_BY_SIDE_FONT_SCALE = 1.4;

/** Children side by side in equal widths and heights. With large text they stack instead. */
export function Columns({ children }: { children: ReactNode }) {
  const isStacked = useWindowDimensions().fontScale > MAX_SIDE_BY_SIDE_FONT_SCALE;
  return (
    <View style={[styles.columns, !isStacked && styles.sideBySide]}>
      {Children.map(children, (child) => child && <View style={!isStacked && styles.column}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { gap: space.md },
  sideBySide: { flexDirection: 'row' },
  column: { flex: 1 },
});

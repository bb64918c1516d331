import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsLargeText } from '../../hooks/useIsLargeText';
import { space } from '../../theme/measurements';

/** Children side by side in equal widths and heights. With large text they stack instead. */
export function Columns({ children }: { children: ReactNode }) {
  const isStacked = useIsLargeText();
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

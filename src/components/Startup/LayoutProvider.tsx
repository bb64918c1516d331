import { useState, type ReactNode } from 'react';
import { Dimensions, StyleSheet, View } from 'react-native';

import { getLayoutClass, LayoutClassContext } from '../../hooks/useLayout';

/** Follows the width that the app is given, through rotation, split view and window resizing. */
export function LayoutProvider({ children }: { children: ReactNode }) {
  const [layoutClass, setLayoutClass] = useState(() => getLayoutClass(Dimensions.get('window').width));
  return (
    <View
      testID="app-window"
      style={styles.window}
      onLayout={({ nativeEvent }) => setLayoutClass(getLayoutClass(nativeEvent.layout.width))}
    >
      <LayoutClassContext value={layoutClass}>{children}</LayoutClassContext>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1 },
});

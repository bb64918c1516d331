import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { space } from '../../theme/measurements';

/** Two figures in equal columns. An amount too wide for its column takes a row instead of breaking. */
export function AmountPair({ children }: { children: ReactNode }) {
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={styles.figure}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.md },
  figure: { minWidth: '50%', maxWidth: '100%', paddingRight: space.md },
});

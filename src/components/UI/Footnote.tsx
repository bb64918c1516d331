import { StyleSheet } from 'react-native';

import { space } from '../../theme/measurements';
import { Typography } from './Typography';

/** A line of explanation above or below a group of rows. */
export function Footnote({ children }: { children: string }) {
  return (
    <Typography variant="caption" tone="secondaryText" style={styles.text}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  text: { paddingHorizontal: space.xs },
});

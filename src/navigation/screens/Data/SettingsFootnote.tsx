import { StyleSheet } from 'react-native';

import { Typography } from '../../../components/UI/Typography';
import { space } from '../../../theme/measurements';

/** The explanation below a group of rows. */
export function SettingsFootnote({ children }: { children: string }) {
  return (
    <Typography variant="caption" tone="secondaryText" style={styles.footnote}>
      {children}
    </Typography>
  );
}

const styles = StyleSheet.create({
  footnote: { marginTop: -space.xs, marginBottom: space.sm, paddingHorizontal: space.lg },
});

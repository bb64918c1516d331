import { StyleSheet, View } from 'react-native';

import { Typography } from './Typography';

export interface FigureProps {
  value: string;
  /** Above the value. */
  label?: string;
  /** Below the value. */
  detail?: string;
  size?: 'heading' | 'title' | 'display' | 'hero';
}

/** A headline number with its captions. */
export function Figure({ value, label, detail, size = 'title' }: FigureProps) {
  return (
    <View accessible style={styles.figure}>
      {label ? (
        <Typography variant="caption" tone="secondaryText">
          {label}
        </Typography>
      ) : null}
      <Typography variant={size} isTabular>
        {value}
      </Typography>
      {detail ? (
        <Typography variant="caption" tone="secondaryText">
          {detail}
        </Typography>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexShrink: 1, gap: 2 },
});

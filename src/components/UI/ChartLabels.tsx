import { StyleSheet, View } from 'react-native';

import { Typography } from './Typography';

export interface ChartLabelsProps {
  labels: readonly string[];
  /** Centres each label under an equal column. Without it they spread from edge to edge. */
  columnGap?: number;
}

export function ChartLabels({ labels, columnGap }: ChartLabelsProps) {
  if (labels.length === 0) return null;
  return (
    <View style={[styles.labels, { columnGap }]}>
      {labels.map((label, index) => (
        <Typography
          key={index}
          variant="caption"
          tone="secondaryText"
          numberOfLines={1}
          maxFontSizeMultiplier={1.3}
          style={columnGap !== undefined && styles.column}
        >
          {label}
        </Typography>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row', justifyContent: 'space-between' },
  column: { flex: 1, textAlign: 'center' },
});

import { StyleSheet, View } from 'react-native';

import { cornerRadius, space } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { Typography } from './Typography';

export interface TagProps {
  label: string;
  tone?: 'neutral' | 'info' | 'warning' | 'success' | 'danger';
}

/** A short, non-interactive status, such as "in 19 min". */
export function Tag({ label, tone = 'neutral' }: TagProps) {
  const palette = usePalette();
  return (
    <View
      style={[styles.tag, { backgroundColor: tone === 'neutral' ? palette.muted : palette[`${tone}Fill`] }]}
    >
      <Typography variant="caption" weight="medium" tone={tone === 'neutral' ? 'secondaryText' : tone}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { flexShrink: 1, paddingHorizontal: space.md, paddingVertical: 5, borderRadius: cornerRadius.full },
});

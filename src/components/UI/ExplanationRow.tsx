import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { IconName } from '../../theme/icons';
import { space, textStyles } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';
import { Icon } from './Icon';
import { Typography } from './Typography';

export interface ExplanationRowProps {
  icon: IconName;
  iconTone?: 'text' | 'warning';
  title: string;
  text: string;
}

/** A row whose text is never cut off, unlike the subtitle of `Row`. */
export function ExplanationRow({ icon, iconTone = 'text', title, text }: ExplanationRowProps) {
  const palette = usePalette();
  const firstLineHeight = textStyles.body.lineHeight * useWindowDimensions().fontScale;
  return (
    <View accessible style={styles.row}>
      <View style={[styles.icon, { height: firstLineHeight }]}>
        <Icon name={icon} size={22} color={palette[iconTone]} />
      </View>
      <View style={styles.text}>
        <Typography numberOfLines={3}>{title}</Typography>
        <Typography variant="caption" tone="secondaryText">
          {text}
        </Typography>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.md, paddingHorizontal: space.lg, paddingVertical: space.md },
  // As wide as an area's tile, so that the text lines up with that of neighbouring rows.
  icon: { width: 28, alignItems: 'center', justifyContent: 'center' },
  text: { flex: 1 },
});

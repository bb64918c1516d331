import { StyleSheet, Text, type TextProps } from 'react-native';

import { fontFamilies, textStyles } from '../../theme/measurements';
import { usePalette } from '../../theme/theme';

export type TextTone =
  'text' | 'secondaryText' | 'onPrimary' | 'onAccent' | 'danger' | 'info' | 'warning' | 'success';

export interface TypographyProps extends TextProps {
  variant?: keyof typeof textStyles;
  tone?: TextTone;
  weight?: keyof typeof fontFamilies;
  /** Equal-width digits, for times and money. */
  isTabular?: boolean;
  isCentered?: boolean;
}

// Text that is already large grows less, as it does in the system's own apps.
const MAX_FONT_SCALES: Partial<Record<keyof typeof textStyles, number>> = {
  hero: 1.2,
  display: 1.4,
  title: 1.6,
};

export function Typography({
  variant = 'body',
  tone = 'text',
  weight,
  isTabular,
  isCentered,
  style,
  ...props
}: TypographyProps) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant] ?? 2}
      {...props}
      style={[
        textStyles[variant],
        { color: palette[tone] },
        weight && { fontFamily: fontFamilies[weight] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});

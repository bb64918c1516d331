export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;

export const cornerRadius = { tile: 10, card: 16, sheet: 24, full: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MIN_ROW_HEIGHT = 52;
export const TAB_BAR_HEIGHT = 62;
export const MOTION_DURATION_MS = 220;

export const fontFamilies = {
  light: 'Inter_300Light',
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const textStyles = {
  hero: { fontSize: 44, lineHeight: 50, letterSpacing: -1.6, fontFamily: fontFamilies.bold },
  display: { fontSize: 30, lineHeight: 36, letterSpacing: -1.1, fontFamily: fontFamilies.bold },
  title: { fontSize: 22, lineHeight: 28, letterSpacing: -0.6, fontFamily: fontFamilies.semibold },
  heading: { fontSize: 18, lineHeight: 24, letterSpacing: -0.4, fontFamily: fontFamilies.semibold },
  body: { fontSize: 16, lineHeight: 22, letterSpacing: -0.2, fontFamily: fontFamilies.regular },
  label: { fontSize: 14, lineHeight: 20, letterSpacing: -0.1, fontFamily: fontFamilies.medium },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: fontFamilies.regular },
  micro: { fontSize: 11, lineHeight: 14, fontFamily: fontFamilies.regular },
} as const;

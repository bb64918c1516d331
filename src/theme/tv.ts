import { fontFamilies } from './measurements';

// tvOS lays out every screen at 1920×1080 points.

/** The margins that a TV's overscan may crop. */
export const tvSafeArea = { paddingHorizontal: 80, paddingVertical: 60 } as const;

export const tvSpace = { xs: 6, sm: 12, md: 20, lg: 28, xl: 48 } as const;

export const tvCornerRadius = { row: 20, card: 32 } as const;

/** No size is under 23 points, the smallest that reads from a sofa. */
export const tvTextStyles = {
  hero: { fontSize: 124, lineHeight: 132, letterSpacing: -5, fontFamily: fontFamilies.light },
  display: { fontSize: 60, lineHeight: 70, letterSpacing: -2, fontFamily: fontFamilies.bold },
  heading: { fontSize: 30, lineHeight: 38, letterSpacing: -0.6, fontFamily: fontFamilies.semibold },
  body: { fontSize: 29, lineHeight: 36, letterSpacing: -0.5, fontFamily: fontFamilies.regular },
  caption: { fontSize: 23, lineHeight: 30, letterSpacing: -0.2, fontFamily: fontFamilies.regular },
} as const;

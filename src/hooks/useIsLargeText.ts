import { useWindowDimensions } from 'react-native';

const LARGE_FONT_SCALE = 1.4;

/** True when the text is so large that things which sit side by side have to stack. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > LARGE_FONT_SCALE;
}

import { useWindowDimensions } from 'react-native';

const NARROW_SCREEN_WIDTH = 360;

/** True when half of the screen is too narrow for a card with a title such as "Temporizadores". */
export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < NARROW_SCREEN_WIDTH;
}

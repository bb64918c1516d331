import { createContext, useContext } from 'react';

/** `phone` is below 768 points, and `desktop` from 1,100. A tablet in split view can be any of them. */
export type LayoutClass = 'phone' | 'tablet' | 'desktop';

const TABLET_WIDTH = 768;
const DESKTOP_WIDTH = 1100;

export function getLayoutClass(width: number): LayoutClass {
  if (width >= DESKTOP_WIDTH) return 'desktop';
  return width >= TABLET_WIDTH ? 'tablet' : 'phone';
}

export const LayoutClassContext = createContext<LayoutClass>('phone');

export function useLayoutClass(): LayoutClass {
  return useContext(LayoutClassContext);
}

export function useIsWide(): boolean {
  return useLayoutClass() !== 'phone';
}

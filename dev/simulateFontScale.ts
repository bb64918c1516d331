import { Dimensions } from 'react-native';

interface Fiber {
  type: unknown;
  return: Fiber | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/** react-native-web drops these props, so they are read from the components between the element and its parent. */
function getMaximumScale(element: HTMLElement): number {
  const elementFiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1] as
    Fiber | undefined;
  for (let fiber = elementFiber?.return; fiber && typeof fiber.type !== 'string'; fiber = fiber.return) {
    const { allowFontScaling, maxFontSizeMultiplier } = fiber.memoizedProps ?? {};
    if (allowFontScaling === false) return 1;
    if (maxFontSizeMultiplier) return maxFontSizeMultiplier;
  }
  return Infinity;
}

/** Imitates the phone's text-size setting, which a browser does not have. */
export function simulateFontScale(fontScale: number): void {
  Dimensions.get('window').fontScale = fontScale;
  const scaledSizes = new WeakMap<HTMLElement, string>();

  // React sets an element's font size again when its variant changes.
  function scaleNewText() {
    for (const element of document.querySelectorAll<HTMLElement>('body [dir=auto]')) {
      if (scaledSizes.get(element) === element.style.fontSize) continue;
      const scale = Math.min(fontScale, getMaximumScale(element));
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.style.fontSize = `${parseFloat(fontSize) * scale}px`;
      if (lineHeight !== 'normal') element.style.lineHeight = `${parseFloat(lineHeight) * scale}px`;
      scaledSizes.set(element, element.style.fontSize);
    }
  }
  new MutationObserver(scaleNewText).observe(document.body, {
    childList: true,
    subtree: true,
    attributeFilter: ['style'],
  });
}

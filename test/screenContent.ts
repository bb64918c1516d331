import { screen, waitFor } from '@testing-library/react-native';

const TEXT_PROPS = ['aria-label', 'accessibilityLabel', 'accessibilityHint', 'placeholder'];

function listNodeTexts(node) {
  if (typeof node === 'string') return [node];
  const propTexts = TEXT_PROPS.flatMap((name) => node.props[name] || []);
  return [...propTexts, ...node.children.flatMap(listNodeTexts)];
}

/** Every mounted text, accessibility label and placeholder. */
export function listScreenTexts() {
  return listNodeTexts(screen.container);
}

/** Resolves once no skeleton or loading row is mounted. */
export function waitUntilLoaded(t) {
  return waitFor(() => expect(listScreenTexts()).not.toContain(t('common.loading')), { interval: 10 });
}

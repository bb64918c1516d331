import { screen, within } from '@testing-library/react-native';

/** Leaves out the tab bar, which the navigator renders again from a timer shortly after it mounts. */
function listTexts() {
  const tabLabels = within(screen.getByTestId('tab-bar')).getAllByText(/\w/);
  return screen
    .getAllByText(/\w/, { includeHiddenElements: true })
    .filter((text) => !tabLabels.includes(text));
}

/**
 * Returns a function that lists the distinct texts that have rendered again since this call. A `Profiler`
 * cannot be placed inside a screen, but `Typography` passes a new style array on each render.
 */
export function trackTextRenders() {
  const initialStyles = new Map(listTexts().map((text) => [text, text.props.style]));
  const hasRerendered = (text) => initialStyles.has(text) && initialStyles.get(text) !== text.props.style;
  return () => [
    ...new Set(
      listTexts()
        .filter(hasRerendered)
        .map((text) => text.children.join('')),
    ),
  ];
}

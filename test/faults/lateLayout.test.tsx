import { screen } from '@testing-library/react-native';

import { putRecord } from '../../src/domain/records/changes';
import { pressControl, renderApp, waitUntilTextIsGone } from '../renderApp';

const LAYOUT_EVENT = { nativeEvent: { layout: { x: 0, y: 0, width: 390, height: 56 } } };

function findListCell(element) {
  return element.props.index === undefined ? findListCell(element.parent) : element;
}

test('ignores the layout event of a row that has left its list', async () => {
  await renderApp({ path: 'area/tasks', records: [putRecord('task', 'stamps', { title: 'Buy stamps' })] });
  const { onLayout } = findListCell(await screen.findByRole('checkbox', { name: /Buy stamps/ })).props;
  await pressControl('checkbox', /Buy stamps/);
  await waitUntilTextIsGone('Buy stamps');
  expect(() => onLayout(LAYOUT_EVENT)).not.toThrow();
});

import { screen } from '@testing-library/react-native';

import { pressButton, pressControl, renderApp } from '../../../../test/renderApp';
import { deleteRecord, putRecord } from '../../../domain/records/changes';

function listCardAreas() {
  return screen.getAllByTestId(/^card-/).map(({ props }) => props.testID.replace('card-', ''));
}

test('removes the card of an area that is switched off', async () => {
  await renderApp({ path: 'settings/areas' });
  await pressControl('switch', 'Notes');
  await pressButton('Back');
  expect(listCardAreas()).not.toContain('notes');
});

test('shows the cards in the chosen order', async () => {
  await renderApp({ path: 'settings/areas' });
  await pressControl('tab', 'Order');
  await pressButton('Move Travel up');
  await pressButton('Back');
  expect(listCardAreas().filter((area) => ['tasks', 'travel'].includes(area))).toEqual(['travel', 'tasks']);
});

test('switches the language at once', async () => {
  await renderApp({ path: 'settings/language' });
  await pressControl('radio', 'Español');
  expect(await screen.findByText('Idioma y unidades')).toBeOnTheScreen();
});

test('stores the chosen theme', async () => {
  const { runtime } = await renderApp({ path: 'settings/theme' });
  await pressControl('radio', 'Dark');
  expect(runtime.createContext().settings.theme).toBe('dark');
});

test('asks for a skipped permission', async () => {
  await renderApp({ path: 'settings/permissions' });
  await pressButton(/^Calendar, Not asked/);
  expect(await screen.findByRole('button', { name: 'Calendar, Allowed' })).toBeOnTheScreen();
});

test('restores a project from the trash with its tasks', async () => {
  const records = [
    putRecord('project', 'kitchen', { title: 'Kitchen' }),
    putRecord('task', 'tiles', { title: 'Order tiles', projectId: 'kitchen' }),
    deleteRecord({ collection: 'project', id: 'kitchen' }),
    deleteRecord({ collection: 'task', id: 'tiles' }),
  ];
  const { reader } = await renderApp({ records, path: 'settings/trash' });
  await pressButton('Restore Kitchen');
  await screen.findByText('The trash is empty');
  expect(await reader.getRecords(['kitchen', 'tiles'])).toHaveLength(2);
});

import { render, screen } from '@testing-library/react-native';

import { createNodeServices } from '../dev/node/nodeServices';
import { pressButton } from '../test/renderApp';
import { App } from './App';

test('asks for an update when the database is from a newer version', async () => {
  const { services, database } = createNodeServices();
  await database.execAsync('PRAGMA user_version = 99');
  await render(<App services={services} />);
  expect(await screen.findByText('Update Mirador to continue')).toBeOnTheScreen();
});

test('opens after Retry when the database failed to open once', async () => {
  const { services, database } = createNodeServices();
  const openDatabase = jest
    .fn()
    .mockRejectedValueOnce(new Error('disk I/O error'))
    .mockResolvedValue(database);
  await render(<App services={{ ...services, openDatabase }} />);
  await screen.findByText('Mirador can’t open your data');
  await pressButton('Retry');
  expect(await screen.findByText('Your whole life, on one screen')).toBeOnTheScreen();
});

import { act, screen } from '@testing-library/react-native';

import { AREA_KEYS } from '../../src/domain/areas/areaKeys';
import { putRecord } from '../../src/domain/records/changes';
import { pressButton, renderApp } from '../renderApp';
import { listScreenTexts, waitUntilLoaded } from '../screenContent';

const TRUNCATED_JSON = '{"tit';

async function corruptRecords({ database, runtime }, condition) {
  await database.runAsync(`UPDATE record SET data = ? WHERE ${condition}`, [TRUNCATED_JSON]);
  await act(() => runtime.dataChanges.emit({ origin: 'source', topics: 'all' }));
}

test.each([
  ['first', 'min'],
  ['last', 'max'],
])('loads Today and every area when the %s record of each collection is corrupt', async (_, aggregate) => {
  const app = await renderApp({ scenario: 'sample', path: 'ask' });
  await screen.findByTestId('tab-bar');
  await corruptRecords(app, `row_id IN (SELECT ${aggregate}(row_id) FROM record GROUP BY collection)`);
  const failedLinks = [];
  for (const link of [...AREA_KEYS.map((area) => `ask/area/${area}`), 'areas', '']) {
    await app.openLink(link);
    await waitUntilLoaded(app.context.t);
    if (listScreenTexts().some((text) => text.startsWith('Couldn’t load'))) failedLinks.push(link);
  }
  expect(failedLinks).toEqual([]);
});

test('exports the intact records beside a corrupt one', async () => {
  const records = [
    putRecord('note', 'wifi', { title: 'Guest wifi' }),
    putRecord('note', 'paint', { title: 'Paint' }),
  ];
  const app = await renderApp({ path: 'settings/backup', records });
  await corruptRecords(app, `id = 'paint'`);
  await pressButton('Export all data');
  await screen.findByRole('button', { name: 'Export all data', busy: false });
  expect(app.services.files.sharedFiles[0].text).toContain('Guest wifi');
});

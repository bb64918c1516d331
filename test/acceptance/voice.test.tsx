import { waitFor } from '@testing-library/react-native';

import { pressControl, renderApp } from '../renderApp';
import { fixtureRecords } from '../voiceFixtures';

test('acceptance 8: voice returns the owner’s medication only with Include Health Records, and never a relative’s', async () => {
  const { services } = await renderApp({ records: fixtureRecords, path: 'settings/lock' });
  const listMedicationTitles = () =>
    services.voice
      .listEntities()
      .filter(({ type }) => type === 'medication')
      .map(({ title }) => title);
  await waitFor(() => expect(services.voice.pages.has('medication.0')).toBe(true));
  expect(listMedicationTitles()).toEqual([]);

  await pressControl('switch', 'Include Health Records');

  await waitFor(() => expect(listMedicationTitles()).toEqual(['Iron']));
});

import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';

defineScreenshots('settings', {
  settings: { path: 'settings', height: 1250 },
  areas: { path: 'settings/areas' },
  areaOrder: {
    path: 'settings/areas',
    prepare: (page, t) => page.getByRole('tab', { name: t('settings.areas.modes.order') }).click(),
  },
  theme: { path: 'settings/theme' },
  language: { path: 'settings/language' },
  permissions: { path: 'settings/permissions', scenario: 'denied' },
  permissionsSkipped: { path: 'settings/permissions', scenario: 'empty' },
  trashEmpty: { path: 'settings/trash' },
  trash: {
    path: `record/note/${getSampleId('note', 'paint')}`,
    async prepare(page, t) {
      await clickButton(page, t('record.delete.note'));
      await clickButton(page, t('settings.title'));
      await clickButton(page, t('settings.trash.title'));
    },
  },
  about: { path: 'settings/about' },
});

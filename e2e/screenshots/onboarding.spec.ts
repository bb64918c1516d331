import { PERMISSIONS } from '../../src/services/permissionService';
import { clickButton, defineScreenshots } from './defineScreenshots';

const permissionPages = PERMISSIONS.map((permission, index) => [
  permission,
  {
    scenario: 'fresh',
    async prepare(page, t) {
      await clickButton(page, t('onboarding.continue'));
      for (let skipCount = 0; skipCount < index; skipCount++) await clickButton(page, t('onboarding.skip'));
    },
  },
]);

defineScreenshots('onboarding', { language: { scenario: 'fresh' }, ...Object.fromEntries(permissionPages) });

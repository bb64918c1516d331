import { defineScreenshots } from './defineScreenshots';

defineScreenshots('email', {
  count: { path: 'area/email' },
  unavailable: { path: 'area/email', scenario: 'unsupported' },
});

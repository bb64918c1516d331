import { defineScreenshots } from './defineScreenshots';

defineScreenshots('insights', {
  today: { path: '', height: 1700 },
  list: { path: 'insights', height: 1300 },
  empty: { path: 'insights', scenario: 'empty' },
});

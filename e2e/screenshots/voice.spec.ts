import { defineScreenshots } from './defineScreenshots';

defineScreenshots('voice', {
  settings: { path: 'settings/voice', height: 2200 },
  unsupported: { path: 'settings/voice', scenario: 'unsupported' },
  failure: { path: '', fail: 'voice:refused' },
  confirmation: { path: 'confirm/setUnreadMailCount?count=12' },
  invalidLink: { path: 'confirm/finishTask?id=missing' },
});

import { getSampleId } from '../../dev/sample/sampleContext';
import { defineScreenshots } from './defineScreenshots';

const LONG_TEXT = encodeURIComponent(
  'Ask the shop on Calle Mayor whether they can match RAL 9010 in a washable matt',
);

defineScreenshots('voice', {
  settings: { path: 'settings/voice', height: 2200 },
  unsupported: { path: 'settings/voice', scenario: 'unsupported', height: 1900 },
  failure: { path: '', fail: 'voice:refused', height: 1400 },
  confirmation: { path: 'confirm/setUnreadMailCount?count=12' },
  longConfirmation: { path: `confirm/appendToNote?id=${getSampleId('note', 'paint')}&text=${LONG_TEXT}` },
  invalidLink: { path: 'confirm/finishTask?id=missing' },
});

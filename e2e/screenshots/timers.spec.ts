import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { buildSavedState, LONG_TITLE } from './savedRecords';

const recordId = getSampleId('timer', 'focus');

const longRecord = {
  form: 'timer',
  parameters: { label: LONG_TITLE, durationSec: '86400' },
  submitKey: 'timers.actions.start',
  area: 'timers',
};

defineScreenshots('timers', {
  list: { path: 'area/timers' },
  empty: { path: 'area/timers', scenario: 'empty' },
  detail: { path: `record/timer/${recordId}` },
  form: { path: `form/timer?id=${recordId}` },
  formError: { path: 'form/timer', prepare: (page, t) => clickButton(page, t('timers.actions.start')) },
  longName: buildSavedState(longRecord),
  longNameDetail: buildSavedState({ ...longRecord, isOpened: true }),
});

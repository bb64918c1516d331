import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';

const recordId = getSampleId('timer', 'focus');

defineScreenshots('timers', {
  list: { path: 'area/timers' },
  empty: { path: 'area/timers', scenario: 'empty' },
  detail: { path: `record/timer/${recordId}` },
  form: { path: `form/timer?id=${recordId}` },
  formError: { path: 'form/timer', prepare: (page, t) => clickButton(page, t('timers.actions.start')) },
});

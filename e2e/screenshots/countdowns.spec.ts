import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { buildSavedState, LONG_TITLE } from './savedRecords';

const countdownId = getSampleId('countdown', 'wedding');

defineScreenshots('countdowns', {
  list: { path: 'area/countdowns' },
  empty: { path: 'area/countdowns', scenario: 'empty' },
  detail: { path: `record/countdown/${countdownId}` },
  form: { path: `form/countdown?id=${countdownId}` },
  formError: { path: 'form/countdown', prepare: (page, t) => clickButton(page, t('common.save')) },
  longName: buildSavedState({
    form: 'countdown',
    parameters: { title: LONG_TITLE, targetDate: '2057-06-08' },
    area: 'countdowns',
  }),
});

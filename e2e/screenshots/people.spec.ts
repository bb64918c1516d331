import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { buildSavedState, LONG_NAME } from './savedRecords';

defineScreenshots('people', {
  list: { path: 'area/people' },
  dates: { path: 'area/people?section=dates' },
  reconnect: { path: 'area/people?section=reconnect' },
  empty: { path: 'area/people', scenario: 'empty' },
  detail: { path: `record/person/${getSampleId('person', 'ana')}`, height: 1100 },
  form: { path: `form/person?id=${getSampleId('person', 'mum')}`, height: 1400 },
  formError: { path: 'form/person', prepare: (page, t) => clickButton(page, t('common.save')) },
  interactionForm: { path: `form/interaction?personId=${getSampleId('person', 'ana')}` },
  noMatch: { path: 'area/people', prepare: (page) => page.getByRole('searchbox').fill('zzz') },
  longName: buildSavedState({
    form: 'person',
    parameters: { name: LONG_NAME },
    area: 'people',
    isOpened: true,
  }),
});

import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { buildSavedState, LONG_TITLE } from './savedRecords';

const recordId = getSampleId('routine', 'stretch');

defineScreenshots('routines', {
  list: { path: 'area/routines' },
  card: {
    prepare: (page) =>
      page.getByTestId('card-routines').evaluate((card) => card.scrollIntoView({ block: 'center' })),
  },
  empty: { path: 'area/routines', scenario: 'empty' },
  detail: { path: `record/routine/${recordId}` },
  form: { path: `form/routine?id=${recordId}` },
  formError: { path: 'form/routine', prepare: (page, t) => clickButton(page, t('common.save')) },
  longName: buildSavedState({ form: 'routine', parameters: { title: LONG_TITLE }, area: 'routines' }),
});

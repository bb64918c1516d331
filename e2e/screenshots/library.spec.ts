import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { createRecord, LONG_NAME } from './longNames';

const recordId = getSampleId('libraryItem', 'disquiet');

defineScreenshots('library', {
  list: { path: 'area/library' },
  empty: { path: 'area/library', scenario: 'empty' },
  detail: { path: `record/libraryItem/${recordId}` },
  form: { path: `form/libraryItem?id=${recordId}` },
  formError: { path: 'form/libraryItem', prepare: (page, t) => clickButton(page, t('common.save')) },
  finished: { path: 'area/library?section=finished' },
  finishedEmpty: { path: 'area/library?section=finished', scenario: 'empty' },
  longNames: {
    path: 'area/library',
    scenario: 'empty',
    prepare: createRecord('library.add', { 'fields.title': LONG_NAME, 'library.creator': LONG_NAME }),
  },
});

import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { buildSavedState, LONG_NAME, LONG_TITLE } from './savedRecords';

const noteId = getSampleId('note', 'tortilla');

defineScreenshots('notes', {
  list: { path: 'area/notes' },
  empty: { path: 'area/notes', scenario: 'empty' },
  detail: { path: `record/note/${noteId}` },
  form: { path: `form/note?id=${noteId}` },
  formError: { path: 'form/note?kind=quote', prepare: (page, t) => clickButton(page, t('common.save')) },
  quote: buildSavedState({
    form: 'note',
    parameters: { title: LONG_TITLE, kind: 'quote', body: LONG_NAME },
    area: 'notes',
    isOpened: true,
  }),
});

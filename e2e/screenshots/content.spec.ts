import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { createRecord, LONG_NAME } from './longNames';

const recordId = getSampleId('contentItem', 'newsletter');

defineScreenshots('content', {
  list: { path: 'area/content' },
  empty: { path: 'area/content', scenario: 'empty' },
  detail: { path: `record/contentItem/${recordId}` },
  form: { path: `form/contentItem?id=${recordId}` },
  formError: {
    path: 'form/contentItem?title=Launch&status=scheduled',
    prepare: (page, t) => clickButton(page, t('common.save')),
  },
  longNames: {
    path: 'area/content',
    scenario: 'empty',
    prepare: createRecord('content.add', { 'fields.title': LONG_NAME, 'content.channel': LONG_NAME }),
  },
});

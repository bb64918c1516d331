import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { createRecord, LONG_NAME } from './longNames';

const recordId = getSampleId('project', 'move');

defineScreenshots('projects', {
  list: { path: 'area/projects' },
  empty: { path: 'area/projects', scenario: 'empty' },
  detail: { path: `record/project/${recordId}` },
  form: { path: `form/project?id=${recordId}` },
  formError: { path: 'form/project', prepare: (page, t) => clickButton(page, t('common.save')) },
  longNames: {
    path: 'area/projects',
    scenario: 'empty',
    prepare: createRecord('projects.add', { 'fields.title': LONG_NAME }),
  },
  allTasksDone: {
    path: `record/project/${getSampleId('project', 'website')}`,
    prepare: (page) => page.getByRole('checkbox', { checked: false }).last().click(),
  },
});

import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';

const recordId = getSampleId('project', 'move');

defineScreenshots('projects', {
  list: { path: 'area/projects' },
  empty: { path: 'area/projects', scenario: 'empty' },
  detail: { path: `record/project/${recordId}` },
  form: { path: `form/project?id=${recordId}` },
  formError: { path: 'form/project', prepare: (page, t) => clickButton(page, t('common.save')) },
});

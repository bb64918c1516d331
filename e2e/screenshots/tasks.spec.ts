import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { buildSavedState, LONG_TITLE } from './savedRecords';

const taskId = getSampleId('task', 'lease');

defineScreenshots('tasks', {
  list: { path: 'area/tasks' },
  done: {
    path: 'area/tasks',
    prepare: (page, t) => page.getByRole('tab', { name: t('tasks.filters.done') }).click(),
  },
  empty: { path: 'area/tasks', scenario: 'empty' },
  detail: { path: `record/task/${taskId}` },
  form: { path: `form/task?id=${taskId}` },
  formError: { path: 'form/task', prepare: (page, t) => clickButton(page, t('common.save')) },
  discard: {
    path: 'form/task',
    async prepare(page, t) {
      await page.getByRole('textbox', { name: t('fields.title') }).fill('Buy stamps');
      await clickButton(page, t('common.close'));
    },
  },
  repeating: { path: `record/task/${getSampleId('task', 'plants')}` },
  doneDetail: { path: `record/task/${getSampleId('task', 'library')}` },
  longName: buildSavedState({
    form: 'task',
    parameters: { title: LONG_TITLE },
    area: 'tasks',
    isOpened: true,
  }),
});

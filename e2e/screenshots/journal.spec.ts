import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';

const recordId = getSampleId('journalEntry', 'flat');

defineScreenshots('journal', {
  list: { path: 'area/journal' },
  card: {
    prepare: (page) =>
      page.getByTestId('card-journal').evaluate((card) => card.scrollIntoView({ block: 'center' })),
  },
  empty: { path: 'area/journal', scenario: 'empty' },
  detail: { path: `record/journalEntry/${recordId}` },
  form: { path: `form/journalEntry?id=${recordId}` },
  newEntry: { path: 'form/journalEntry' },
  formError: {
    path: `form/journalEntry?id=${recordId}`,
    async prepare(page, t) {
      await page.getByRole('textbox', { name: t('journal.body') }).fill('Lorem ipsum dolor. '.repeat(5300));
      await clickButton(page, t('common.done'));
    },
  },
});

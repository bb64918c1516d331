import { defineScreenshots } from './defineScreenshots';
import { LONG_TITLE, saveLinkedForm } from './savedRecords';

const selectHorizon = (horizon) => (page, t) =>
  page
    .getByRole('tab', { name: t(`today.horizons.${horizon}`) })
    .first()
    .click();

defineScreenshots('today', {
  today: {},
  cards: { height: 3200 },
  week: { prepare: selectHorizon('week') },
  month: { prepare: selectHorizon('month') },
  year: { prepare: selectHorizon('year') },
  empty: { scenario: 'empty', height: 1700 },
  denied: { scenario: 'denied', height: 1400 },
  areas: { path: 'areas', height: 1400 },
  missingRecord: { path: 'record/task/unknown' },
  failedArea: { fail: 'calendar:error' },
  longNames: {
    scenario: 'empty',
    height: 1500,
    async prepare(page, t) {
      const parameters = { title: LONG_TITLE, dueDate: '2027-06-08', targetDate: '2027-06-08' };
      for (const form of ['task', 'routine', 'note', 'countdown'])
        await saveLinkedForm(page, form, parameters, t('common.save'));
      await saveLinkedForm(
        page,
        'timer',
        { label: LONG_TITLE, durationSec: '86400' },
        t('timers.actions.start'),
      );
    },
  },
});

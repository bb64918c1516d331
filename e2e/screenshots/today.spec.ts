import { defineScreenshots } from './defineScreenshots';

const selectHorizon = (horizon) => (page, t) =>
  page
    .getByRole('tab', { name: t(`today.horizons.${horizon}`) })
    .first()
    .click();

defineScreenshots('today', {
  today: {},
  cards: { height: 3000 },
  week: { prepare: selectHorizon('week') },
  month: { prepare: selectHorizon('month') },
  year: { prepare: selectHorizon('year') },
  empty: { scenario: 'empty', height: 1700 },
  denied: { scenario: 'denied', height: 1400 },
  areas: { path: 'areas', height: 1400 },
  missingRecord: { path: 'record/task/unknown' },
});

import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { LONG_NAME } from './longNames';

const tripId = getSampleId('trip', 'lisbon');

defineScreenshots('travel', {
  list: { path: 'area/travel' },
  empty: { path: 'area/travel', scenario: 'empty' },
  detail: { path: `record/trip/${tripId}` },
  emptyDetail: { path: `record/trip/${getSampleId('trip', 'summer')}` },
  whileAway: {
    path: `record/trip/${tripId}`,
    prepare: (page, t) => page.getByRole('tab', { name: t('travel.sections.away') }).click(),
  },
  copyPacking: { path: `copy-packing/${getSampleId('trip', 'summer')}` },
  form: { path: `form/trip?id=${tripId}` },
  formError: {
    path: 'form/trip?destination=Oporto&startDate=2027-07-10&endDate=2027-07-08',
    prepare: (page, t) => clickButton(page, t('common.save')),
  },
  todos: {
    path: `record/trip/${tripId}`,
    prepare: (page, t) => page.getByRole('tab', { name: t('travel.sections.todo') }).click(),
  },
  itemForm: { path: `form/tripItem?tripId=${tripId}` },
  longNames: {
    path: `form/trip?name=${LONG_NAME}&destination=Llanfairpwllgwyngyll, Anglesey&startDate=2027-12-27&endDate=2028-01-09`,
    prepare: (page, t) => clickButton(page, t('common.save')),
  },
});

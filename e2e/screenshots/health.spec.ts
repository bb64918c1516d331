import { getSampleId } from '../../dev/sample/sampleContext';
import { clickButton, defineScreenshots } from './defineScreenshots';
import { buildSavedState, LONG_TITLE } from './savedRecords';
import { scrollToCard } from './scrollToCard';

const medicationId = getSampleId('medication', 'vitaminD');
const appointmentId = getSampleId('appointment', 'paediatrician');

const showCard = (page) => scrollToCard(page, 'calendar', 'start');

defineScreenshots('health', {
  granted: { path: 'area/health', height: 1400 },
  skipped: { path: 'area/health', scenario: 'empty' },
  denied: { path: 'area/health', scenario: 'denied' },
  cards: { prepare: showCard },
  dueDose: { now: '2027-06-08T20:10:00+02:00', prepare: showCard },
  medication: { path: `record/medication/${medicationId}` },
  medicationForm: { path: `form/medication?id=${medicationId}` },
  medicationFormError: { path: 'form/medication', prepare: (page, t) => clickButton(page, t('common.save')) },
  appointment: { path: `record/appointment/${appointmentId}` },
  appointmentForm: { path: `form/appointment?id=${appointmentId}` },
  asNeeded: buildSavedState({
    form: 'medication',
    parameters: { name: LONG_TITLE },
    area: 'health',
    isOpened: true,
  }),
  doseLogForm: {
    path: `record/medication/${medicationId}`,
    prepare: (page, t) => clickButton(page, t('health.doses.new')),
  },
});

import { getDoseLogId, type Dose } from '../../src/domain/areas/health/commands';
import { putRecord } from '../../src/domain/records/changes';
import { getSampleId, repeatTimes, type AreaSample } from './sampleContext';

const LARGE_MEDICATION_COUNT = 8;

const vitaminId = getSampleId('medication', 'vitaminD');
const getLargeMedicationId = (index: number) =>
  getSampleId('medication', `large-${index % LARGE_MEDICATION_COUNT}`);

function putDoseLog(dose: Dose) {
  return putRecord('doseLog', getDoseLogId(dose), dose);
}

export const healthSample: AreaSample = {
  buildSample: ({ translate, getDate }) => [
    putRecord('medication', vitaminId, {
      name: translate('Vitamin D', 'Vitamina D'),
      doseTimes: ['08:00'],
      notes: translate('With breakfast.', 'Con el desayuno.'),
    }),
    putRecord('medication', getSampleId('medication', 'ibuprofen'), {
      name: translate('Ibuprofen', 'Ibuprofeno'),
      dosage: '400 mg',
    }),
    putRecord('medication', getSampleId('medication', 'cetirizine'), {
      name: translate('Cetirizine', 'Cetirizina'),
      dosage: '5 ml',
      doseTimes: ['21:00'],
      personId: getSampleId('person', 'leo'),
    }),
    ...[0, -1, -2, -4, -5, -6, -7].map((dayOffset) =>
      putDoseLog({ medicationId: vitaminId, date: getDate(dayOffset), time: '08:00' }),
    ),
    putRecord('appointment', getSampleId('appointment', 'eyeTest'), {
      name: translate('Eye test', 'Revisión de la vista'),
      date: getDate(14),
      time: '17:30',
      location: 'Óptica Goya',
      notes: translate('Bring the old glasses.', 'Llevar las gafas antiguas.'),
    }),
    putRecord('appointment', getSampleId('appointment', 'paediatrician'), {
      name: translate('Paediatrician', 'Pediatra'),
      date: getDate(9),
      time: '16:15',
      location: 'Centro de Salud Ibiza',
      personId: getSampleId('person', 'leo'),
    }),
    putRecord('appointment', getSampleId('appointment', 'bloodTest'), {
      name: translate('Blood test', 'Análisis de sangre'),
      date: getDate(-40),
      time: '08:30',
    }),
  ],

  buildActiveRecords: ({ createId, createRandomText, getDate, getRandomInteger }) => [
    ...repeatTimes(LARGE_MEDICATION_COUNT, (index) =>
      putRecord('medication', getLargeMedicationId(index), {
        name: createRandomText(1),
        doseTimes: ['08:00', '20:00'],
      }),
    ),
    ...repeatTimes(20, () =>
      putRecord('appointment', createId(), {
        name: createRandomText(2),
        date: getDate(getRandomInteger(0, 300)),
        time: '10:30',
      }),
    ),
  ],

  buildHistory: ({ createId, createRandomText, getDate }, count) =>
    repeatTimes(count, (index) => {
      const date = getDate(-1 - Math.floor(index / LARGE_MEDICATION_COUNT));
      return index % 25 === 0
        ? putRecord('appointment', createId(), { name: createRandomText(2), date })
        : putDoseLog({ medicationId: getLargeMedicationId(index), date, time: '08:00' });
    }),
};

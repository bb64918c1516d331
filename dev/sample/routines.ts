import { putRoutineLog } from '../../src/domain/areas/routines/commands';
import { isScheduledOn } from '../../src/domain/areas/routines/schedule';
import { ROUTINE_SCHEDULES, type RoutineSchedule } from '../../src/domain/areas/routines/schema';
import { putRecord } from '../../src/domain/records/changes';
import { getSampleId, repeatTimes, type AreaSample } from './sampleContext';

const SAMPLE_DAY_COUNT = 90;
const LARGE_ROUTINE_COUNT = 12;

function getLargeRoutineId(index: number): string {
  return getSampleId('routine', `large${index % LARGE_ROUTINE_COUNT}`);
}

export const routinesSample: AreaSample = {
  buildSample({ translate, getDate }) {
    function buildRoutine(
      name: string,
      fields: { title: string; schedule: RoutineSchedule },
      isLogged: (daysAgo: number) => boolean,
    ) {
      const id = getSampleId('routine', name);
      const logDates = repeatTimes(SAMPLE_DAY_COUNT, (daysAgo) => getDate(-daysAgo)).filter(
        (date, daysAgo) => isLogged(daysAgo) && isScheduledOn(fields.schedule, date),
      );
      return [putRecord('routine', id, fields), ...logDates.map((date) => putRoutineLog(id, date))];
    }

    return [
      ...buildRoutine(
        'stretch',
        { title: translate('Stretch', 'Estirar'), schedule: 'daily' },
        (daysAgo) => ![12, 13, 21, 48, 49, 60, 77].includes(daysAgo),
      ),
      ...buildRoutine(
        'read',
        { title: translate('Read', 'Leer'), schedule: 'weekdays' },
        (daysAgo) => daysAgo % 11 !== 0,
      ),
      ...buildRoutine(
        'swim',
        { title: translate('Swim', 'Nadar'), schedule: 'weekly' },
        (daysAgo) => daysAgo % 7 === 1 && daysAgo < 42,
      ),
    ];
  },

  buildActiveRecords: ({ createRandomText, pickRandom }) =>
    repeatTimes(LARGE_ROUTINE_COUNT, (index) =>
      putRecord('routine', getLargeRoutineId(index), {
        title: createRandomText(2),
        schedule: pickRandom(ROUTINE_SCHEDULES),
      }),
    ),

  buildHistory: ({ getDate }, count) =>
    repeatTimes(count, (index) =>
      putRoutineLog(getLargeRoutineId(index), getDate(-1 - Math.floor(index / LARGE_ROUTINE_COUNT))),
    ),
};

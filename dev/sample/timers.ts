import { putRecord } from '../../src/domain/records/changes';
import type { InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample } from './sampleContext';

function putTimer(name: string, fields: InputOf<'timer'>) {
  return putRecord('timer', getSampleId('timer', name), fields);
}

export const timersSample: AreaSample = {
  buildSample: ({ translate, now }) => [
    putTimer('focus', {
      label: translate('Focus', 'Concentración'),
      durationSec: 1500,
      remainingSec: 1500,
      state: 'running',
      endsAt: new Date(now.getTime() + 1_104_000).toISOString(),
    }),
    putTimer('laundry', {
      label: translate('Laundry', 'Lavadora'),
      durationSec: 5400,
      remainingSec: 2130,
      state: 'paused',
    }),
    putTimer('pasta', { label: 'Pasta', durationSec: 540, remainingSec: 540 }),
    putTimer('tea', { label: translate('Green tea', 'Té verde'), durationSec: 150, remainingSec: 150 }),
  ],

  buildActiveRecords: ({ createId, createRandomText }) =>
    repeatTimes(3, () =>
      putRecord('timer', createId(), {
        label: createRandomText(2),
        durationSec: 600,
        remainingSec: 240,
        state: 'paused',
      }),
    ),

  buildHistory: ({ createId, createRandomText, getRandomInteger }, count) =>
    repeatTimes(count, () =>
      putRecord('timer', createId(), {
        label: createRandomText(2),
        durationSec: getRandomInteger(1, 90) * 60,
        remainingSec: 0,
        state: 'finished',
      }),
    ),
};

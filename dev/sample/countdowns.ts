import { putRecord } from '../../src/domain/records/changes';
import type { InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample, type LargeContext } from './sampleContext';

function putCountdown(name: string, fields: InputOf<'countdown'>) {
  return putRecord('countdown', getSampleId('countdown', name), fields);
}

function putRandomCountdown({ createId, createRandomText, getDate }: LargeContext, dayOffset: number) {
  return putRecord('countdown', createId(), { title: createRandomText(3), targetDate: getDate(dayOffset) });
}

export const countdownsSample: AreaSample = {
  buildSample: ({ translate, getDate }) => [
    putCountdown('wedding', {
      title: translate('Marco’s wedding', 'Boda de Marco'),
      targetDate: getDate(39),
      targetTime: '18:00',
    }),
    putCountdown('marathon', {
      title: translate('Half marathon', 'Media maratón'),
      targetDate: getDate(138),
    }),
    putCountdown('flat', {
      title: translate('Moved to Madrid', 'Mudanza a Madrid'),
      targetDate: getDate(-412),
    }),
  ],
  buildActiveRecords: (context) =>
    repeatTimes(20, () => putRandomCountdown(context, context.getRandomInteger(1, 500))),
  buildHistory: (context, count) =>
    repeatTimes(count, () => putRandomCountdown(context, -context.getRandomInteger(1, 3000))),
};

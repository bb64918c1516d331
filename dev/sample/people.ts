import type { InteractionType } from '../../src/domain/areas/people/schema';
import { splitLocalDate } from '../../src/domain/dates/localDate';
import { putRecord } from '../../src/domain/records/changes';
import type { InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample, type SampleContext } from './sampleContext';

const LARGE_PERSON_COUNT = 400;
// prettier-ignore
const GIVEN_NAMES = ['Inés', 'Carmen', 'Pablo', 'Sofía', 'Hugo', 'Elena', 'Noah', 'Aisha', 'Mateo', 'Grace', 'Óscar', 'Nora', 'Iker', 'Priya', 'Tom', 'Vera', 'Raúl', 'Yuki', 'Berta', 'Jon'];
// prettier-ignore
const SURNAMES = ['Muñoz', 'García', 'Walsh', 'Ortega', 'Chen', 'Navarro', 'Byrne', 'Serrano', 'Khan', 'Molina', 'Doyle', 'Castro', 'Rossi', 'Ibáñez', 'Novak', 'Vidal', 'Kelly', 'Prieto', 'Sato', 'Luna'];

function putPerson(name: string, fields: InputOf<'person'>) {
  return putRecord('person', getSampleId('person', name), fields);
}

/** The annual date that recurs in `dayOffset` days, for the `yearCount`th time. */
function getAnnualDate({ getDate }: SampleContext, dayOffset: number, yearCount: number | null) {
  const { year, month, day } = splitLocalDate(getDate(dayOffset));
  const isLeapDay = month === 2 && day === 29;
  return { month, day, year: yearCount === null || isLeapDay ? null : year - yearCount };
}

function buildPeople(context: SampleContext) {
  const { translate } = context;
  return [
    putPerson('ana', {
      name: 'Ana Ruiz',
      birthday: getAnnualDate(context, 87, null),
      reconnectEveryDays: 30,
      phone: '+34 600 000 101',
    }),
    putPerson('lucia', {
      name: 'Lucía',
      birthday: getAnnualDate(context, 0, 34),
      reconnectEveryDays: 30,
      phone: '+34 600 000 102',
      notes: translate('Loves ceramics and crime novels.', 'Le encantan la cerámica y la novela negra.'),
    }),
    putPerson('dad', {
      name: translate('Dad', 'Papá'),
      birthday: getAnnualDate(context, 3, 68),
      reconnectEveryDays: 7,
      isFamily: true,
      phone: '+34 600 000 103',
    }),
    putPerson('mum', {
      name: translate('Mum', 'Mamá'),
      birthday: getAnnualDate(context, 158, 66),
      importantDates: [
        {
          label: translate('Wedding anniversary', 'Aniversario de boda'),
          date: getAnnualDate(context, 25, 40),
        },
      ],
      reconnectEveryDays: 7,
      isFamily: true,
      phone: '+34 600 000 104',
    }),
    putPerson('leo', { name: 'Leo', birthday: getAnnualDate(context, 121, 7), isFamily: true }),
    putPerson('marco', {
      name: 'Marco Bianchi',
      birthday: getAnnualDate(context, 240, 39),
      reconnectEveryDays: 90,
    }),
    putPerson('ines', {
      name: 'Inés Muñoz',
      birthday: getAnnualDate(context, 46, null),
      reconnectEveryDays: 60,
    }),
  ];
}

function buildInteractions({ translate, getInstant }: SampleContext) {
  const putInteraction = (name: string, type: InteractionType, dayOffset: number, note = '') =>
    putRecord('interaction', getSampleId('interaction', `${name}${dayOffset}`), {
      personId: getSampleId('person', name),
      type,
      at: getInstant(dayOffset, '19:30'),
      note,
    });
  return [
    putInteraction('ana', 'call', -34, translate('Starting a new job', 'Empieza en un trabajo nuevo')),
    putInteraction('ana', 'visit', -88),
    putInteraction('lucia', 'message', -5),
    putInteraction('dad', 'call', -9),
    putInteraction('mum', 'visit', -2, translate('Sunday lunch', 'Comida en casa')),
    putInteraction('marco', 'visit', -21),
    putInteraction('ines', 'call', -81, translate('Moving to Valencia', 'Se muda a Valencia')),
  ];
}

export const peopleSample: AreaSample = {
  buildSample: (context) => [...buildPeople(context), ...buildInteractions(context)],
  buildActiveRecords: (context) =>
    repeatTimes(LARGE_PERSON_COUNT, (index) =>
      putPerson(`large${index}`, {
        name: `${GIVEN_NAMES[index % GIVEN_NAMES.length]} ${SURNAMES[Math.floor(index / GIVEN_NAMES.length)]}`,
        birthday: getAnnualDate(
          context,
          context.getRandomInteger(0, 364),
          index % 3 === 0 ? null : 20 + (index % 60),
        ),
        reconnectEveryDays: index % 5 === 0 ? context.pickRandom([30, 90, 180]) : null,
      }),
    ),
  buildHistory({ createId, createRandomText, getInstant, getRandomInteger, pickRandom }, count) {
    const personIds = repeatTimes(LARGE_PERSON_COUNT / 5, (index) =>
      getSampleId('person', `large${index * 5}`),
    );
    return repeatTimes(count, (index) =>
      putRecord('interaction', createId(), {
        personId: pickRandom(personIds),
        type: pickRandom<InteractionType>(['call', 'visit', 'message']),
        at: getInstant(-getRandomInteger(1, 3000), '19:30'),
        note: index % 3 === 0 ? createRandomText(4) : '',
      }),
    );
  },
};

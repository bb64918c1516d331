import { PROJECT_STATUSES } from '../../src/domain/areas/projects/schema';
import { putRecord } from '../../src/domain/records/changes';
import type { InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample } from './sampleContext';

function putProject(name: string, fields: InputOf<'project'>, tasks: InputOf<'task'>[] = []) {
  const projectId = getSampleId('project', name);
  return [
    putRecord('project', projectId, fields),
    ...tasks.map((task, index) =>
      putRecord('task', getSampleId('task', `${name}${index}`), { ...task, projectId }),
    ),
  ];
}

export const projectsSample: AreaSample = {
  buildSample: ({ translate, getDate, getInstant }) => [
    ...putProject(
      'move',
      {
        title: translate('Move flat', 'Mudanza'),
        dueDate: getDate(22),
        body: translate(
          'Keys on the first of the month. The lift is booked from 9 to 12.',
          'Llaves el día 1. El ascensor está reservado de 9 a 12.',
        ),
      },
      [
        { title: translate('Book the removal van', 'Reservar la furgoneta'), dueDate: getDate(9) },
        { title: translate('Move the internet line', 'Trasladar la fibra') },
        { title: translate('Get three quotes', 'Pedir tres presupuestos'), doneAt: getInstant(-2, '12:30') },
        { title: translate('Give notice', 'Avisar al casero'), doneAt: getInstant(-9, '10:00') },
        { title: translate('Measure the rooms', 'Medir las habitaciones'), doneAt: getInstant(-12, '18:00') },
      ],
    ),
    ...putProject(
      'website',
      { title: translate('New portfolio site', 'Nueva web personal'), dueDate: getDate(54) },
      [
        { title: translate('Write the case studies', 'Redactar los casos de estudio'), dueDate: getDate(26) },
        { title: translate('Pick a domain', 'Elegir un dominio'), doneAt: getInstant(-15, '21:00') },
      ],
    ),
    ...putProject('balcony', {
      title: translate('Balcony garden', 'Huerto en el balcón'),
      status: 'planned',
    }),
    ...putProject('album', {
      title: translate('Family photo album', 'Álbum de fotos familiar'),
      status: 'onHold',
    }),
    ...putProject(
      'race',
      {
        title: translate('Run a half marathon', 'Correr una media maratón'),
        status: 'done',
        dueDate: getDate(-44),
      },
      [
        {
          title: translate('Collect the race number', 'Recoger el dorsal'),
          doneAt: getInstant(-45, '17:00'),
        },
      ],
    ),
  ],

  buildActiveRecords: ({ createRandomText, getDate, getInstant, getRandomInteger, pickRandom }) =>
    repeatTimes(15, (index) =>
      putProject(
        `large${index}`,
        {
          title: createRandomText(3),
          status: pickRandom(PROJECT_STATUSES.filter((status) => status !== 'done')),
          dueDate: getDate(getRandomInteger(-5, 300)),
        },
        repeatTimes(20, (taskIndex) => ({
          title: createRandomText(5),
          doneAt: taskIndex < 2 ? null : getInstant(-getRandomInteger(1, 200), '18:00'),
        })),
      ),
    ).flat(),

  buildHistory: ({ createId, createRandomText, getDate, getRandomInteger }, count) =>
    repeatTimes(count, () =>
      putRecord('project', createId(), {
        title: createRandomText(3),
        status: 'done',
        dueDate: getDate(-getRandomInteger(1, 3000)),
        body: createRandomText(20),
      }),
    ),
};

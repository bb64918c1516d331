import { putRecord } from '../../src/domain/records/changes';
import type { InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample } from './sampleContext';

function putTask(name: string, fields: InputOf<'task'>) {
  return putRecord('task', getSampleId('task', name), fields);
}

export const tasksSample: AreaSample = {
  buildSample: ({ translate, getDate, getInstant }) => [
    putTask('lease', {
      title: translate('Send the signed lease', 'Enviar el contrato firmado'),
      notes: translate('Both copies, initialled on every page.', 'Las dos copias, firmadas en cada página.'),
      dueDate: getDate(-1),
      personId: getSampleId('person', 'ana'),
    }),
    putTask('callAna', {
      title: translate('Call Ana about the deposit', 'Llamar a Ana por la fianza'),
      dueDate: getDate(3),
      personId: getSampleId('person', 'ana'),
    }),
    putTask('plants', {
      title: translate('Water the plants', 'Regar las plantas'),
      dueDate: getDate(5),
      repeat: 'weekly',
    }),
    putTask('passport', {
      title: translate('Renew passport', 'Renovar el pasaporte'),
      dueDate: getDate(19),
      dueTime: '09:30',
    }),
    putTask('taxes', {
      title: translate('File the tax return', 'Presentar la declaración de la renta'),
      dueDate: getDate(95),
      repeat: 'yearly',
    }),
    putTask('bike', {
      title: translate('Fix the bike’s rear brake', 'Arreglar el freno trasero de la bici'),
    }),
    putTask('library', {
      title: translate('Return the library books', 'Devolver los libros a la biblioteca'),
      doneAt: getInstant(-1, '18:10'),
    }),
    putTask('hotel', {
      title: translate('Book the hotel in Lisbon', 'Reservar el hotel de Lisboa'),
      doneAt: getInstant(-6, '21:00'),
    }),
  ],

  buildActiveRecords: ({ createId, createRandomText, getDate, getRandomInteger }) =>
    repeatTimes(400, (index) =>
      putRecord('task', createId(), {
        title: createRandomText(5),
        dueDate: index % 4 === 0 ? null : getDate(getRandomInteger(-20, 240)),
        repeat: index % 20 === 1 ? 'weekly' : 'none',
      }),
    ),

  buildHistory: ({ createId, createRandomText, getInstant, getRandomInteger }, count) =>
    repeatTimes(count, () =>
      putRecord('task', createId(), {
        title: createRandomText(5),
        doneAt: getInstant(-getRandomInteger(1, 3000), '18:00'),
      }),
    ),
};

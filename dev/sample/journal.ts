import { addMonths } from '../../src/domain/dates/localDate';
import { putRecord } from '../../src/domain/records/changes';
import type { InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample } from './sampleContext';

function putEntry(name: string, fields: InputOf<'journalEntry'>) {
  return putRecord('journalEntry', getSampleId('journalEntry', name), fields);
}

export const journalSample: AreaSample = {
  buildSample: ({ translate, getDate, today }) => [
    putEntry('flat', {
      date: getDate(-1),
      title: translate('We found the flat', 'Ya tenemos piso'),
      body: translate(
        'Third floor, two balconies, and the kitchen gets the morning sun. Ana knew the moment we walked in; I needed to open every cupboard first.\n\nWe walked home through the park, already arguing about where the bookshelves go. Too excited to sleep.',
        'Un tercero con dos balcones, y a la cocina le da el sol por la mañana. Ana lo supo nada más entrar; yo tuve que abrir antes todos los armarios.\n\nVolvimos por el parque, discutiendo ya dónde van las estanterías. No puedo dormir de la emoción.',
      ),
    }),
    putEntry('lunch', {
      date: getDate(-2),
      body: translate(
        'Long lunch at Mum and Dad’s. Leo lost a tooth and showed it to the whole street.',
        'Comida larga en casa de mis padres. A Leo se le cayó un diente y se lo enseñó a toda la calle.',
      ),
    }),
    putEntry('release', {
      date: getDate(-6),
      title: translate('Release day', 'Día de lanzamiento'),
      body: translate(
        'The update is out. I checked the numbers eleven times, then went for a swim and felt human again.',
        'Ya salió la actualización. Miré las cifras once veces, luego fui a nadar y volví a ser persona.',
      ),
    }),
    putEntry('mountains', {
      date: getDate(-17),
      title: translate('Above the clouds', 'Por encima de las nubes'),
      body: translate(
        'Up Peñalara before the heat. Sandwiches at the top, and nobody looked at a phone.',
        'Subimos Peñalara antes del calor. Bocadillos en la cima y nadie miró el móvil.',
      ),
    }),
    putEntry('lastYear', {
      date: addMonths(today, -12),
      title: translate('Lucía’s surprise party', 'La fiesta sorpresa de Lucía'),
      body: translate(
        'She suspected nothing, or acted very well. We stayed on the roof until two.',
        'No sospechaba nada, o disimuló muy bien. Nos quedamos en la azotea hasta las dos.',
      ),
    }),
  ],

  buildActiveRecords: () => [],

  buildHistory: ({ createId, createRandomText, getDate, getRandomInteger }, count) =>
    repeatTimes(count, (index) =>
      putRecord('journalEntry', createId(), {
        date: getDate(-1 - index),
        title: index % 2 === 0 ? createRandomText(3) : '',
        body: createRandomText(getRandomInteger(20, 120)),
      }),
    ),
};

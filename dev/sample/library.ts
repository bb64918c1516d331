import { LIBRARY_FORMATS } from '../../src/domain/areas/library/schema';
import { putRecord } from '../../src/domain/records/changes';
import type { InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample } from './sampleContext';

function putItem(name: string, fields: InputOf<'libraryItem'>) {
  return putRecord('libraryItem', getSampleId('libraryItem', name), fields);
}

export const librarySample: AreaSample = {
  buildSample({ translate, getDate }) {
    const finishedItems = [
      { title: 'Piranesi', creator: 'Susanna Clarke', daysAgo: 4 },
      { title: 'Perfect Days', creator: 'Wim Wenders', format: 'film', daysAgo: 17 },
      { title: 'Nada', creator: 'Carmen Laforet', daysAgo: 31 },
      { title: 'Alcarràs', creator: 'Carla Simón', format: 'film', daysAgo: 36 },
      { title: 'Stoner', creator: 'John Williams', daysAgo: 58 },
      { title: 'Shōgun', creator: '', format: 'series', daysAgo: 76 },
      { title: 'Pedro Páramo', creator: 'Juan Rulfo', daysAgo: 92 },
      { title: 'Hamnet', creator: 'Maggie O’Farrell', daysAgo: 120 },
      { title: 'Roma', creator: 'Alfonso Cuarón', format: 'film', daysAgo: 145 },
      { title: 'Dune', creator: 'Frank Herbert', daysAgo: 190 },
    ] as const;
    return [
      putItem('disquiet', {
        title: translate('The Book of Disquiet', 'Libro del desasosiego'),
        creator: 'Fernando Pessoa',
        status: 'inProgress',
        body: translate(
          'Ana’s tip before Lisbon. Best a few pages at a time. Look for Rua dos Douradores.',
          'Recomendación de Ana antes de Lisboa. Mejor a pocas páginas por día. Buscar la Rua dos Douradores.',
        ),
      }),
      putItem('bear', { title: 'The Bear', format: 'series', status: 'inProgress' }),
      putItem('papyrus', {
        title: translate('Papyrus', 'El infinito en un junco'),
        creator: 'Irene Vallejo',
      }),
      putItem('pastLives', {
        title: translate('Past Lives', 'Vidas pasadas'),
        creator: 'Celine Song',
        format: 'film',
      }),
      putItem('radio', { title: 'Radio Ambulante', format: 'podcast' }),
      ...finishedItems.map(({ daysAgo, ...fields }) =>
        putItem(fields.title, { ...fields, status: 'finished', finishedOn: getDate(-daysAgo) }),
      ),
    ];
  },

  buildActiveRecords: ({ createId, createRandomText, pickRandom }) =>
    repeatTimes(60, (index) =>
      putRecord('libraryItem', createId(), {
        title: createRandomText(3),
        creator: createRandomText(2),
        format: pickRandom(LIBRARY_FORMATS),
        status: index < 5 ? 'inProgress' : 'queued',
      }),
    ),

  buildHistory: ({ createId, createRandomText, getDate, getRandomInteger, pickRandom }, count) =>
    repeatTimes(count, () =>
      putRecord('libraryItem', createId(), {
        title: createRandomText(3),
        creator: createRandomText(2),
        format: pickRandom(LIBRARY_FORMATS),
        status: 'finished',
        finishedOn: getDate(-getRandomInteger(1, 3000)),
      }),
    ),
};

import { NOTE_KINDS } from '../../src/domain/areas/notes/schema';
import { putRecord } from '../../src/domain/records/changes';
import type { InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample } from './sampleContext';

function putNote(name: string, fields: InputOf<'note'>) {
  return putRecord('note', getSampleId('note', name), fields);
}

export const notesSample: AreaSample = {
  buildSample: ({ translate }) => [
    putNote('road', {
      kind: 'quote',
      title: translate(
        'Traveller, there is no road; the road is made by walking.',
        'Caminante, no hay camino, se hace camino al andar.',
      ),
      body: 'Antonio Machado',
    }),
    putNote('paint', {
      title: translate('Paint for the hallway', 'Pintura del pasillo'),
      body: translate(
        'Warm white, matt. Two coats took 5 litres.',
        'Blanco cálido, mate. Dos manos, 5 litros.',
      ),
      tags: [translate('home', 'casa')],
    }),
    putNote('tortilla', {
      title: translate('Mum’s tortilla', 'La tortilla de mamá'),
      body: translate(
        '6 eggs, 700 g of potatoes, one onion.\n\nCook the potatoes slowly, and rest them in the egg for ten minutes before they go back in the pan.',
        '6 huevos, 700 g de patatas y una cebolla.\n\nPochar las patatas despacio y dejarlas diez minutos en el huevo antes de cuajarla.',
      ),
      tags: [translate('recipes', 'recetas'), translate('family', 'familia')],
    }),
    putNote('lease', {
      title: translate('What we agreed about the lease', 'Lo acordado sobre el alquiler'),
      body: translate(
        'Two months’ deposit. Ana replaces the boiler before September.',
        'Dos meses de fianza. Ana cambia la caldera antes de septiembre.',
      ),
      tags: [translate('home', 'casa')],
    }),
    putNote('herbs', {
      kind: 'idea',
      title: translate('Grow herbs on the kitchen windowsill', 'Plantar hierbas en la ventana de la cocina'),
    }),
  ],

  buildActiveRecords: () => [],

  buildHistory: ({ createId, createRandomText, getRandomInteger, pickRandom }, count) =>
    repeatTimes(count, () =>
      putRecord('note', createId(), {
        kind: pickRandom(NOTE_KINDS),
        title: createRandomText(4),
        body: createRandomText(getRandomInteger(0, 40)),
      }),
    ),
};

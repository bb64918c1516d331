import { putRecord } from '../../src/domain/records/changes';
import type { InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample } from './sampleContext';

const CARRIERS = ['Correos', 'SEUR', 'DHL', 'MRW'];

function putDelivery(name: string, fields: InputOf<'delivery'>) {
  return putRecord('delivery', getSampleId('delivery', name), fields);
}

export const deliveriesSample: AreaSample = {
  buildSample: ({ translate, getDate }) => [
    putDelivery('shoes', {
      label: translate('Running shoes', 'Zapatillas de correr'),
      carrier: 'Correos',
      expectedDate: getDate(2),
      notes: translate(
        'Size 42. Free returns for 30 days.',
        'Talla 42. Devolución gratuita durante 30 días.',
      ),
    }),
    putDelivery('lamp', {
      label: translate('Desk lamp', 'Flexo'),
      carrier: 'SEUR',
      expectedDate: getDate(-2),
    }),
    putDelivery('prints', { label: translate('Photo prints', 'Fotos reveladas') }),
    putDelivery('coffee', {
      label: translate('Coffee beans', 'Café en grano'),
      carrier: 'MRW',
      expectedDate: getDate(-4),
      arrivedOn: getDate(-4),
    }),
    putDelivery('tyres', {
      label: translate('Bike tyres', 'Cubiertas de bici'),
      carrier: 'DHL',
      expectedDate: getDate(-19),
      arrivedOn: getDate(-18),
    }),
  ],
  buildActiveRecords: ({ createId, createRandomText, getDate, getRandomInteger, pickRandom }) =>
    repeatTimes(20, () =>
      putRecord('delivery', createId(), {
        label: createRandomText(2),
        carrier: pickRandom(CARRIERS),
        expectedDate: getDate(getRandomInteger(-3, 30)),
      }),
    ),
  buildHistory: ({ createId, createRandomText, getDate, getRandomInteger, pickRandom }, count) =>
    repeatTimes(count, () =>
      putRecord('delivery', createId(), {
        label: createRandomText(2),
        carrier: pickRandom(CARRIERS),
        arrivedOn: getDate(-getRandomInteger(1, 3000)),
      }),
    ),
};

import type { TripList } from '../../src/domain/areas/travel/schema';
import { putRecord } from '../../src/domain/records/changes';
import type { InputOf } from '../../src/domain/records/collections';
import { getSampleId, repeatTimes, type AreaSample, type LargeContext } from './sampleContext';

const RECORDS_PER_LARGE_TRIP = 20;
const DESTINATIONS = ['Oporto', 'Sevilla', 'Dublin', 'Roma', 'Kyoto', 'Bilbao', 'Oaxaca', 'Berlin'];

function putTrip(name: string, fields: InputOf<'trip'>) {
  return putRecord('trip', getSampleId('trip', name), fields);
}

/** The first `doneCount` of `texts` are done. */
function putItems(tripName: string, list: TripList, doneCount: number, texts: string[]) {
  return texts.map((text, index) =>
    putRecord('tripItem', getSampleId('tripItem', `${tripName}-${list}-${index}`), {
      tripId: getSampleId('trip', tripName),
      list,
      text,
      isDone: index < doneCount,
    }),
  );
}

function buildLargeTrip(
  { createId, createRandomText, getDate, pickRandom }: LargeContext,
  dayOffset: number,
) {
  const tripId = createId();
  const name = pickRandom(DESTINATIONS);
  return [
    putRecord('trip', tripId, {
      name,
      destination: name,
      startDate: getDate(dayOffset),
      endDate: getDate(dayOffset + 5),
    }),
    ...repeatTimes(RECORDS_PER_LARGE_TRIP - 1, (index) =>
      putRecord('tripItem', createId(), {
        tripId,
        list: index < 15 ? 'packing' : 'todo',
        text: createRandomText(2),
        isDone: dayOffset < 0,
      }),
    ),
  ];
}

export const travelSample: AreaSample = {
  buildSample: ({ translate, getDate }) => [
    putTrip('lisbon', {
      name: translate('Lisbon', 'Lisboa'),
      destination: translate('Lisbon', 'Lisboa'),
      startDate: getDate(1),
      endDate: getDate(4),
      notes: translate('Hotel in Alfama, check-in from 15:00.', 'Hotel en Alfama, entrada desde las 15:00.'),
    }),
    ...putItems('lisbon', 'packing', 7, [
      translate('Passport', 'Pasaporte'),
      translate('Walking shoes', 'Calzado cómodo'),
      translate('Four T-shirts', 'Cuatro camisetas'),
      translate('Light jacket', 'Chaqueta ligera'),
      translate('Swimsuit', 'Bañador'),
      translate('Sunglasses', 'Gafas de sol'),
      translate('Camera', 'Cámara'),
      translate('Phone charger', 'Cargador del móvil'),
      translate('Toothbrush', 'Cepillo de dientes'),
      translate('Sun cream', 'Crema solar'),
      translate('Headphones', 'Auriculares'),
      translate('A book', 'Un libro'),
    ]),
    ...putItems('lisbon', 'todo', 1, [
      translate('Book a table for Friday', 'Reservar mesa para el viernes'),
      translate('Check in online', 'Hacer el check-in en línea'),
      translate('Leave the keys with Ana', 'Dejar las llaves a Ana'),
    ]),
    putTrip('summer', {
      name: translate('Summer by the sea', 'Verano en la playa'),
      destination: 'Asturias',
      startDate: getDate(60),
      endDate: getDate(70),
    }),
    putTrip('pyrenees', {
      name: translate('Ski weekend', 'Fin de semana de esquí'),
      destination: 'Baqueira',
      startDate: getDate(-116),
      endDate: getDate(-114),
    }),
    ...putItems('pyrenees', 'packing', 4, [
      translate('Gloves', 'Guantes'),
      translate('Goggles', 'Gafas de ventisca'),
      translate('Phone charger', 'Cargador del móvil'),
      translate('Sun cream', 'Crema solar'),
    ]),
  ],
  buildActiveRecords: (context) =>
    repeatTimes(4, (index) => buildLargeTrip(context, 100 + index * 60)).flat(),
  buildHistory: (context, count) =>
    repeatTimes(Math.ceil(count / RECORDS_PER_LARGE_TRIP), () =>
      buildLargeTrip(context, -context.getRandomInteger(10, 3000)),
    )
      .flat()
      .slice(0, count),
};

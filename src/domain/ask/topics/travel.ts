import type { Trip } from '../../areas/travel/commands';
import {
  getPackingProgress,
  getTripRange,
  getTripStatus,
  listUpcomingTrips,
} from '../../areas/travel/queries';
import type { QueryContext } from '../../context';
import { citeRecord, createAnswer, type Answer } from '../answer';
import { createPattern, PAST_TENSE, type Question, type QuestionTopic } from '../questionTopic';
import { filterBySubject } from '../subject';

const TRIP_WORDS = 'trip|vacation|holiday|getaway|travel(?:l?ing)?|viaje|viajo|viajar|vacaciones|escapada';
const NEXT_WORDS = 'next|upcoming|coming|proxim[oa]s?|siguientes?';

/** The soonest current or future trip that the question names. "Next" skips one that is under way. */
export async function findAskedTrip(
  context: QueryContext,
  { text, subject }: Question,
): Promise<Trip | undefined> {
  const trips = filterBySubject(
    await listUpcomingTrips(context),
    subject,
    (trip) => `${trip.name} ${trip.destination}`,
  );
  const plannedTrip = trips.find((trip) => getTripStatus(trip, context.today) === 'planned');
  return (createPattern(NEXT_WORDS).test(text) ? plannedTrip : undefined) ?? trips[0];
}

export function answerTripDates(context: QueryContext, trip: Trip): Answer {
  const { t, formatter, today } = context;
  const figure = formatter.formatDateRange(getTripRange(trip));
  const text = t(getTripStatus(trip, today) === 'active' ? 'ask.trip.active' : 'ask.trip.planned', {
    name: trip.name,
    figure,
    distance: formatter.formatDayDistance(trip.startDate),
  });
  return createAnswer(text, [citeRecord(context, trip)], figure);
}

function answerWithoutTrip({ t }: QueryContext, { subject }: Question): Answer | null {
  return subject.length > 0 ? null : createAnswer(t('ask.trip.none'));
}

export const nextTripTopic: QuestionTopic = {
  triggers: [
    createPattern(
      TRIP_WORDS,
      'trips|viajes|(?:leave|leaving|go|going|fly|flying|off) (?:to|for|away)',
      '(?:voy|vamos|salgo|salimos) (?:a|para|hacia)',
    ),
  ],
  vocabulary: createPattern(
    NEXT_WORDS,
    'planned|booked|starts?|begins?|leave|dates?|days?|long|until|till|before|left|away|soon',
    '(?:previst|planead)[oa]s?|empieza|empiezan|comienza|salgo|fechas?|dias?|faltan?|quedan?|adonde|pronto|tiempo',
  ),
  hasBroadTriggers: true,
  async answer(context, question) {
    if (PAST_TENSE.test(question.text) || createPattern('many trips|cuantos viajes').test(question.text))
      return null;
    const trip = await findAskedTrip(context, question);
    if (trip) return answerTripDates(context, trip);
    return createPattern(TRIP_WORDS, 'trips|viajes').test(question.text)
      ? answerWithoutTrip(context, question)
      : null;
  },
};

export const packingTopic: QuestionTopic = {
  triggers: [
    createPattern(
      'pack|packing|unpacked|suitcase|luggage|packed (?:everything|it all)|(?:t|not|all|everything|am i)(?: i| yet| been)* packed',
      'maletas?|equipaje|empacar|preparar para el viaje',
    ),
  ],
  vocabulary: createPattern(
    TRIP_WORDS,
    NEXT_WORDS,
    'left|needs?|else|remain(?:s|ing)|missing|items?|should|must|haven|isn|bags?|finished|done|put|forgetting|before',
    'faltan?|quedan?|meter|hacer|llevar|guardar|poner|preparar|pendientes?|debo|no he metido|mas|hecha',
  ),
  async answer(context, question) {
    const { t, reader } = context;
    const trip = await findAskedTrip(context, question);
    if (!trip) return answerWithoutTrip(context, question);
    const [items, { totalCount }] = await Promise.all([
      reader.listRecords('tripItem', { parentId: trip.id, isActive: true, where: { list: 'packing' } }),
      getPackingProgress(context, trip.id),
    ]);
    const citations = [trip, ...items].map((record) => citeRecord(context, record));
    if (items.length === 0)
      return createAnswer(
        t(totalCount > 0 ? 'ask.packing.done' : 'ask.packing.empty', { name: trip.name }),
        citations,
      );
    const figure = t('ask.counts.things', { count: items.length });
    return createAnswer(
      t('ask.packing.left', { count: items.length, figure, name: trip.name }),
      citations,
      figure,
    );
  },
};

import type { Trip } from '../../areas/travel/commands';
import { countTripDays, getTripRange, getTripStatus, listUpcomingTrips } from '../../areas/travel/queries';
import type { QueryContext } from '../../context';
import { citeRecord, createAnswer, createListAnswer, type Answer } from '../answer';
import { describePeriod } from '../period';
import { createPattern, PAST_TENSE, type Question, type QuestionTopic } from '../questionTopic';
import { filterBySubject } from '../subject';

export const TRIP_WORDS =
  'trip|vacation|holiday|getaway|travel(?:l?ing)?|viaje|viajo|viajar|vacaciones|escapada';
export const NEXT_WORDS = 'next|upcoming|coming|proxim[oa]s?|siguientes?';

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
    length: t('ask.counts.days', { count: countTripDays(trip) }),
    distance: formatter.formatDayDistance(trip.startDate),
  });
  return createAnswer(text, [citeRecord(context, trip)], figure);
}

export function answerWithoutTrip({ t }: QueryContext, { subject }: Question): Answer | null {
  return subject.length > 0 ? null : createAnswer(t('ask.trip.none'));
}

export const nextTripTopic: QuestionTopic = {
  triggers: [
    createPattern(
      TRIP_WORDS,
      'trips|viajes|(?:leave|leaving|go|going|fly|flying|off) (?:to|for|away)|(?:back|return|home) from|(?:fly|flying|come|coming) back',
      '(?:voy|vamos|salgo|salimos) (?:a|para|hacia)|(?:vuelvo|volvemos|regreso)(?: de|$)',
    ),
  ],
  vocabulary: createPattern(
    NEXT_WORDS,
    'planned|booked|starts?|begins?|leave|dates?|days?|long|until|till|before|left|away|soon|come|ends?',
    '(?:previst|planead)[oa]s?|empieza|empiezan|comienza|salgo|fechas?|dias?|faltan?|quedan?|adonde|pronto|tiempo|dura|acaba|termina',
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

export const tripsInPeriodTopic: QuestionTopic = {
  triggers: [createPattern(TRIP_WORDS, 'trips|away|viajes|fuera')],
  vocabulary: createPattern('planned|booked|during|anywhere', '(?:previst|planead)[oa]s?|durante'),
  direction: 'future',
  hasBroadTriggers: true,
  async answer(context, { text, period, subject }) {
    const { t } = context;
    if (!period || subject.length > 0 || PAST_TENSE.test(text)) return null;
    const trips = (await listUpcomingTrips(context, period.from)).filter(
      (trip) => trip.startDate <= period.to,
    );
    const periodText = describePeriod(context, period);
    if (trips.length === 0) return createAnswer(t('ask.trip.noneInPeriod', { period: periodText }));
    const figure = t('ask.counts.trips', { count: trips.length });
    return createListAnswer(
      t('ask.agenda.some', { figure, period: periodText }),
      trips,
      (trip) => citeRecord(context, trip),
      figure,
    );
  },
};

import {
  describeDeliveryTiming,
  listDeliveries,
  listExpectedDeliveries,
} from '../../areas/deliveries/queries';
import { isInRange } from '../../dates/localDate';
import { citeRecord, createAnswer, createListAnswer, joinSentences } from '../answer';
import { describePeriod } from '../period';
import { createPattern, PAST_TENSE, type QuestionTopic } from '../questionTopic';
import { filterBySubject } from '../subject';

const DELIVERY_WORDS =
  'deliver(?:y|ies)|packages?|parcels?|orders?|shipments?|paquetes?|pedidos?|envios?|entregas?';
const ARRIVED_WORDS = 'arrived?|delivered|came|(?:turn|show)(?:ed)? up|llegado|llego|llegaron';
const RECENT_ARRIVALS = { limit: 50, offset: 0 };

export const deliveriesTopic: QuestionTopic = {
  triggers: [
    createPattern(
      DELIVERY_WORDS,
      'arriv(?:es?|ing)|(?:the|its|their) way|(?:be|being|getting) delivered|in transit|shipped',
      'llegan?|llegar|llegaran?|traen|camino|reparto',
    ),
  ],
  vocabulary: createPattern(
    'expect(?:ed|ing)?|waiting|coming|come|due|pending|outstanding|incoming|getting|should|supposed|here|next|status|(?:hasn t|haven t|not)(?: yet)? arrived',
    'esper(?:o|ando)|pendientes?|vienen?|quedan?|faltan?|recibir|previst[oa]s?|proxim[oa]s?',
  ),
  direction: 'future',
  acceptsTripPeriod: true,
  hasBroadTriggers: true,
  async answer(context, { text, period, subject }) {
    const { t } = context;
    if (PAST_TENSE.test(text)) return null;
    const named = filterBySubject(
      await listExpectedDeliveries(context),
      subject,
      ({ label, carrier }) => `${label} ${carrier}`,
    );
    if (subject.length > 0 && named.length === 0) return null;
    const deliveries = period
      ? named.filter(({ expectedDate }) => expectedDate && isInRange(expectedDate, period))
      : named;
    const periodText = period ? describePeriod(context, period) : t('ask.deliveries.now');
    const [first] = deliveries;
    if (!first) return createAnswer(t('ask.deliveries.none', { period: periodText }));
    const figure = t('ask.counts.deliveries', { count: deliveries.length });
    const timing = describeDeliveryTiming(context, first);
    return createAnswer(
      joinSentences(
        t('ask.deliveries.some', { figure, period: periodText }),
        deliveries.length === 1 && t('ask.deliveries.timing', { label: first.label, timing }),
      ),
      deliveries.map((delivery) => citeRecord(context, delivery)),
      figure,
    );
  },
};

/** "Has the lamp arrived?" and "Where are my headphones?" */
export const deliveryStatusTopic: QuestionTopic = {
  triggers: [createPattern(ARRIVED_WORDS, 'where|donde')],
  vocabulary: createPattern(DELIVERY_WORDS),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    if (subject.length === 0) return null;
    // Where something is kept once it has arrived is a question for the notes.
    const deliveries = createPattern(ARRIVED_WORDS).test(text)
      ? await listDeliveries(context, RECENT_ARRIVALS)
      : await listExpectedDeliveries(context);
    const [delivery] = filterBySubject(deliveries, subject, ({ label }) => label);
    if (!delivery) return null;
    const timing = describeDeliveryTiming(context, delivery);
    return createAnswer(
      context.t('ask.deliveries.timing', { label: delivery.label, timing }),
      [citeRecord(context, delivery)],
      timing,
    );
  },
};

export const arrivalsTopic: QuestionTopic = {
  triggers: [createPattern(ARRIVED_WORDS)],
  vocabulary: createPattern(DELIVERY_WORDS),
  direction: 'past',
  hasBroadTriggers: true,
  async answer(context, { period, subject }) {
    const { t, reader, today } = context;
    if (!period || period.from > today || subject.length > 0) return null;
    const deliveries = await reader.listRecords('delivery', { isActive: false, order: 'desc', ...period });
    const periodText = describePeriod(context, period);
    if (deliveries.length === 0) return createAnswer(t('ask.deliveries.noneArrived', { period: periodText }));
    const figure = t('ask.counts.deliveries', { count: deliveries.length });
    return createListAnswer(
      t('ask.deliveries.arrived', { count: deliveries.length, figure, period: periodText }),
      deliveries,
      (delivery) => citeRecord(context, delivery),
      figure,
    );
  },
};

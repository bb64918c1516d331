import { describeDeliveryTiming, listExpectedDeliveries } from '../../areas/deliveries/queries';
import { isInRange } from '../../dates/localDate';
import { citeRecord, createAnswer, joinSentences } from '../answer';
import { describePeriod } from '../period';
import { createPattern, PAST_TENSE, type QuestionTopic } from '../questionTopic';
import { filterBySubject } from '../subject';

export const deliveriesTopic: QuestionTopic = {
  triggers: [
    createPattern(
      'deliver(?:y|ies)|packages?|parcels?|orders?|shipments?|arriv(?:es?|ing)|(?:the|its|their) way|(?:be|being|getting) delivered|in transit|shipped',
      'paquetes?|pedidos?|envios?|entregas?|llegan?|llegar|llegaran?|traen|camino|reparto',
    ),
  ],
  vocabulary: createPattern(
    'expect(?:ed|ing)?|waiting|coming|come|due|pending|outstanding|incoming|getting|should|supposed|here|next|status|(?:hasn t|haven t|not)(?: yet)? arrived',
    'esper(?:o|ando)|pendientes?|vienen?|quedan?|faltan?|recibir|previst[oa]s?|proxim[oa]s?',
  ),
  direction: 'future',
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

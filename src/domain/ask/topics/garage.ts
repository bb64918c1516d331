import { formatDistance } from '../../areas/garage/format';
import { getLogCost, listVehicles, loadMileage } from '../../areas/garage/logs';
import { findMainVehicle } from '../../areas/garage/queries';
import type { QueryContext } from '../../context';
import type { DateRange } from '../../dates/localDate';
import { sumByCurrency } from '../../numbers/money';
import type { RecordOf } from '../../records/collections';
import { citeRecord, createAnswer, createListAnswer, type Answer } from '../answer';
import { describePeriod } from '../period';
import { createPattern, PAST_TENSE, type QuestionTopic } from '../questionTopic';
import { filterBySubject } from '../subject';
import { findNamedVehicle, VEHICLE_WORDS } from './vehicle';

const SERVICE_WORDS = 'serviced?|maintenance|mechanic|garage|revision|revise|mantenimiento|taller';

/** A distance is the odometer only when the question names a vehicle: "how many miles" may be about a walk. */
export const mileageTopic: QuestionTopic = {
  triggers: [createPattern('mileage|odometer|kms?|kilomet(?:re|er)s|miles', 'kilometraje|kilometros|millas')],
  vocabulary: createPattern(VEHICLE_WORDS, 'done|current|reading|clock', 'lleva|actual|marca'),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    const { t } = context;
    const named = await findNamedVehicle(context, subject);
    if (!named || named.otherWords.length > 0) return null;
    if (!named.vehicle && !createPattern(VEHICLE_WORDS, 'mileage|odometer|kilometraje').test(text))
      return null;
    const vehicle = named.vehicle ?? (await findMainVehicle(context));
    if (!vehicle) return createAnswer(t('ask.fuel.noVehicle'));
    const mileage = await loadMileage(context, vehicle.id);
    const citations = [citeRecord(context, vehicle)];
    if (mileage === null) return createAnswer(t('ask.mileage.none', { name: vehicle.name }), citations);
    const figure = formatDistance(context, mileage, vehicle);
    return createAnswer(t('ask.mileage.current', { name: vehicle.name, figure }), citations, figure);
  },
};

export const registrationTopic: QuestionTopic = {
  triggers: [createPattern('registration|mot|itv'), createPattern('when', 'cuando')],
  vocabulary: createPattern(
    VEHICLE_WORDS,
    'next|due|expires?|renew|need',
    'proxima|vence|caduca|toca|pasar|renovar',
  ),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    const { t, formatter } = context;
    const named = await findNamedVehicle(context, subject);
    if (!named || named.otherWords.length > 0 || PAST_TENSE.test(text)) return null;
    const vehicles = named.vehicle ? [named.vehicle] : await listVehicles(context);
    const datedVehicles = vehicles.filter(({ registrationDue }) => registrationDue !== null);
    if (datedVehicles.length === 0) return null;
    const sentences = vehicles.flatMap(({ name, registrationDue }) =>
      registrationDue
        ? t('ask.itemDate.sentence', {
            title: t('garage.registration.title', { name }),
            figure: formatter.formatOnDay(registrationDue),
          })
        : [],
    );
    return createAnswer(
      sentences.join(' '),
      datedVehicles.map((vehicle) => citeRecord(context, vehicle)),
    );
  },
};

function answerLogTotal(
  context: QueryContext,
  sentenceKey: 'vehicleSpend' | 'serviceSpend',
  logs: RecordOf<'fuelLog' | 'serviceLog'>[],
  range: DateRange,
): Answer {
  const { t, formatter } = context;
  const period = describePeriod(context, range);
  if (logs.length === 0) return createAnswer(t(`ask.${sentenceKey}.none`, { period }));
  const figure = formatter.formatTotals(sumByCurrency(logs.map(getLogCost)));
  return createListAnswer(
    t(`ask.${sentenceKey}.some`, { figure, period }),
    logs,
    (log) => citeRecord(context, log),
    figure,
  );
}

export const vehicleSpendTopic: QuestionTopic = {
  triggers: [createPattern('spen[dt]|spending|cost me', 'gast(?:e|os|ado|amos)|me (?:ha )?cost(?:o|ado)')],
  vocabulary: createPattern(VEHICLE_WORDS, 'money|during', 'dinero|llevo|durante'),
  direction: 'past',
  hasBroadTriggers: true,
  async answer(context, { text, period, subject }) {
    const { reader, today } = context;
    const named = await findNamedVehicle(context, subject);
    if (!named || named.otherWords.length > 0 || !period || period.from > today) return null;
    if (!named.vehicle && !createPattern(VEHICLE_WORDS).test(text)) return null;
    const filter = { ...period, parentId: named.vehicle?.id };
    const logs = [
      ...(await reader.listRecords('serviceLog', filter)),
      ...(await reader.listRecords('fuelLog', filter)),
    ];
    return answerLogTotal(context, 'vehicleSpend', logs, period);
  },
};

export const serviceSpendTopic: QuestionTopic = {
  triggers: [
    ...vehicleSpendTopic.triggers,
    createPattern(SERVICE_WORDS, 'services|servicing|repairs|reparaciones'),
  ],
  vocabulary: vehicleSpendTopic.vocabulary,
  direction: 'past',
  async answer(context, { period, subject }) {
    const named = await findNamedVehicle(context, subject);
    if (!named || named.otherWords.length > 0 || !period || period.from > context.today) return null;
    const logs = await context.reader.listRecords('serviceLog', { ...period, parentId: named.vehicle?.id });
    return answerLogTotal(context, 'serviceSpend', logs, period);
  },
};

export const lastServiceTopic: QuestionTopic = {
  triggers: [
    createPattern(
      'last|latest|most recent(?:ly)?|(?:when|how much) (?:did|was|were)|since|ago',
      'cuanto (?:me )?cost(?:o|aron)',
      'ultim[oa]s?|hace|cuando (?:se |le |les )*(?:fue|cambi(?:e|o|aron|amos)|hi(?:ce|zo|cieron)|pas[eo]|lleve|puse|revis(?:e|aron))',
    ),
  ],
  vocabulary: createPattern(
    VEHICLE_WORDS,
    SERVICE_WORDS,
    'changed?|replaced?|replacement|checked|done|new|take|took|time|long|date|cost',
    'cambi(?:o|e|aron|amos)|vez|fecha|tiempo|costo|hice|pase|lleve|nuev[oa]s?',
  ),
  hasBroadTriggers: true,
  async answer(context, { text, subject }) {
    const { t, formatter, reader } = context;
    const named = await findNamedVehicle(context, subject);
    if (!named || (named.otherWords.length === 0 && !createPattern(SERVICE_WORDS).test(text))) return null;
    const logs = await reader.listRecords('serviceLog', { parentId: named.vehicle?.id, order: 'desc' });
    const [log] = filterBySubject(logs, named.otherWords, ({ description }) => description);
    const vehicle = log && (await reader.getRecord('vehicle', log.vehicleId));
    if (!log || !vehicle) return named.otherWords.length > 0 ? null : createAnswer(t('ask.service.none'));
    const figure = formatter.formatCalendarDate(log.date);
    const sentence = t('ask.service.last', {
      description: log.description,
      name: vehicle.name,
      figure,
      distance: formatter.formatDayDistance(log.date),
      odometer: formatDistance(context, log.odometer, vehicle),
      cost: formatter.formatMoney(getLogCost(log)),
    });
    return createAnswer(sentence, [citeRecord(context, log)], figure);
  },
};

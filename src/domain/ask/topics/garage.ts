import { loadFuelEconomy } from '../../areas/garage/economy';
import { formatDistance, formatEconomy } from '../../areas/garage/format';
import { getLogCost, listVehicles, loadFuelSpend, type Vehicle } from '../../areas/garage/logs';
import { findMainVehicle, loadVehicleOverview } from '../../areas/garage/queries';
import type { QueryContext } from '../../context';
import { getMonthRange } from '../../dates/localDate';
import { splitWords } from '../../search/words';
import { citeRecord, createAnswer, createListAnswer } from '../answer';
import { describePeriod } from '../period';
import { createPattern, type QuestionTopic } from '../questionTopic';
import { filterBySubject } from '../subject';

export const VEHICLE_WORDS = 'car|vehicle|coche|vehiculo|auto|carro';
const FUEL_WORDS = 'fuel|gas|gasoline|petrol|diesel|gasolina|gasoil|gasoleo|combustible|carburante';
const SERVICE_WORDS = 'serviced?|maintenance|mechanic|garage|revision|revise|mantenimiento|taller';

/** Splits `subject` into the vehicle that it names and its other words. Null when it fits several. */
async function findNamedVehicle(context: QueryContext, subject: readonly string[]) {
  const vehicles = await listVehicles(context);
  const nameWords = subject.filter((word) => vehicles.some(({ name }) => splitWords(name).includes(word)));
  const matches = nameWords.length > 0 ? filterBySubject(vehicles, nameWords, ({ name }) => name) : [];
  if (nameWords.length > 0 && matches.length !== 1) return null;
  const vehicle: Vehicle | undefined = matches[0];
  return { vehicle, otherWords: subject.filter((word) => !nameWords.includes(word)) };
}

export const fuelSpendTopic: QuestionTopic = {
  triggers: [
    createPattern(
      FUEL_WORDS,
      'fill(?:ing)? ?ups?|refuel(?:l?ing)?|pump',
      'repost(?:ar|ando|ajes?)|gasolinera',
    ),
    createPattern(
      'spen[dt]|spending|costs?|pa(?:y|id)|expenses?|bill|how much (?:on|for|in)',
      'gast(?:e|o|os|ado|amos)|cost(?:o|e|ado)|pag(?:ue|ado)|ido|fue|dejado|eche|echado|cuanto (?:llevo )?(?:en|de)',
    ),
  ],
  vocabulary: createPattern(VEHICLE_WORDS, 'money|during|over|dinero|llevo|durante|sido'),
  direction: 'past',
  async answer(context, { text, period, subject }) {
    const { t, formatter, today } = context;
    const named = await findNamedVehicle(context, subject);
    const range = period ?? getMonthRange(today);
    // "The gas bill" is a household bill.
    if (!named || named.otherWords.length > 0 || range.from > today || text.includes('gas bill')) return null;
    const { logs, totals } = await loadFuelSpend(context, range, named.vehicle?.id);
    const periodText = describePeriod(context, range);
    if (logs.length === 0) return createAnswer(t('ask.fuel.none', { period: periodText }));
    const figure = formatter.formatTotals(totals);
    return createListAnswer(
      t('ask.fuel.spend', { count: logs.length, figure, period: periodText }),
      logs,
      (log) => citeRecord(context, log),
      figure,
    );
  },
};

export const economyTopic: QuestionTopic = {
  triggers: [
    createPattern(
      'economy|economical|efficien(?:cy|t)|consumption|consumes?|mpg|gas mileage|mileage(?=.* get)|(?:per|to the) (?:gallon|100 ?(?:km)?)',
      'consumo|consumiendo|consumido|consumio|gasta|(?:a los|cada|por) (?:100|cien) ?(?:km)?',
    ),
  ],
  vocabulary: createPattern(
    VEHICLE_WORDS,
    FUEL_WORDS,
    'average|averaging|getting|miles|lit(?:re|er)s|uses?|current|doing|good|lately',
    'medio|media|promedio|litros|kilometros|actual|hace|tenido|tuvo',
  ),
  direction: 'past',
  async answer(context, { period, subject }) {
    const { t } = context;
    const named = await findNamedVehicle(context, subject);
    if (!named || named.otherWords.length > 0) return null;
    const vehicle = named.vehicle ?? (await findMainVehicle(context));
    if (!vehicle) return createAnswer(t('ask.fuel.noVehicle'));
    const economy = period
      ? await loadFuelEconomy(context, vehicle, period)
      : (await loadVehicleOverview(context, vehicle)).economy;
    const citations = [citeRecord(context, vehicle)];
    if (economy === null) return createAnswer(t('ask.fuel.noEconomy', { name: vehicle.name }), citations);
    const figure = formatEconomy(context, economy, vehicle);
    const periodText = period ? describePeriod(context, period) : t('ask.fuel.recentFills');
    return createAnswer(
      t('ask.fuel.economy', { name: vehicle.name, figure, period: periodText }),
      citations,
      figure,
    );
  },
};

export const lastServiceTopic: QuestionTopic = {
  triggers: [
    createPattern(
      'last|latest|most recent(?:ly)?|when (?:did|was|were)|since|ago',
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

import { loadFuelEconomy } from '../../areas/garage/economy';
import { formatEconomy, formatVolume } from '../../areas/garage/format';
import { getLogCost, loadFuelSpend } from '../../areas/garage/logs';
import { findMainVehicle, loadVehicleOverview } from '../../areas/garage/queries';
import { getMonthRange } from '../../dates/localDate';
import { citeRecord, createAnswer, createListAnswer } from '../answer';
import { describePeriod } from '../period';
import { createPattern, type QuestionTopic } from '../questionTopic';
import { findNamedVehicle, VEHICLE_WORDS } from './vehicle';

const FUEL_WORDS = 'fuel|gas|gasoline|petrol|diesel|gasolina|gasoil|gasoleo|combustible|carburante';
const FILL_WORDS =
  'fill(?:ed|ing)? ?ups?|fill(?:ed)?|tank|refuel(?:l?ed|l?ing)?|pump|repost(?:e|ar|ado|ando|ajes?)|llene|gasolinera';
const SPEND_WORDS = createPattern(
  'spen[dt]|spending|costs?|pa(?:y|id)|expenses?|bill|how much (?:on|for|in)|many times|often',
  'gast(?:e|o|os|ado|amos)|cost(?:o|e|ado)|pag(?:ue|ado)|ido|fue|dej(?:e|ado)|eche|echado|cuanto (?:llevo )?(?:en|de)|cuantas veces',
);

export const fuelSpendTopic: QuestionTopic = {
  triggers: [createPattern(FUEL_WORDS, FILL_WORDS), SPEND_WORDS],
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

/** In a comparison, naming the fuel is enough. */
export const fuelComparisonTopic: QuestionTopic = {
  ...fuelSpendTopic,
  triggers: [createPattern(FUEL_WORDS, FILL_WORDS)],
  vocabulary: createPattern(fuelSpendTopic.vocabulary.source, SPEND_WORDS.source),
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

export const lastFillTopic: QuestionTopic = {
  triggers: [
    createPattern(FUEL_WORDS, FILL_WORDS, 'lit(?:re|er)s|gallons|litros'),
    createPattern('last|latest|when did', 'ultim[oa]|cuando (?:reposte|llene|eche|puse)'),
  ],
  vocabulary: createPattern(
    VEHICLE_WORDS,
    'time|put|buy|bought|cost|spen[dt]|pa(?:y|id)',
    'vez|eche|puse|costo|gaste|pague|deposito',
  ),
  hasBroadTriggers: true,
  async answer(context, { subject }) {
    const { t, formatter, reader } = context;
    const named = await findNamedVehicle(context, subject);
    if (!named || named.otherWords.length > 0) return null;
    const [log] = await reader.listRecords('fuelLog', {
      parentId: named.vehicle?.id,
      order: 'desc',
      limit: 1,
    });
    const vehicle = log && (await reader.getRecord('vehicle', log.vehicleId));
    if (!log || !vehicle) return createAnswer(t('ask.fuel.never'));
    const figure = formatter.formatCalendarDate(log.date);
    const sentence = t('ask.fuel.last', {
      name: vehicle.name,
      figure,
      distance: formatter.formatDayDistance(log.date),
      volume: formatVolume(context, log.volume, vehicle),
      cost: formatter.formatMoney(getLogCost(log)),
    });
    return createAnswer(sentence, [citeRecord(context, log)], figure);
  },
};

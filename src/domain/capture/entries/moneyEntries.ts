import { capitalizeText } from '../../../utils/text';
import { parseDecimal } from '../../numbers/parseDecimal';
import type { EntryOf } from '../captureEntry';
import { ACTION_VERB, CURRENCY_WORD } from '../kinds/lexicon';
import { findSpan, maskSpan, removeSpans, type TextSpan } from '../textSpan';
import { countWords, findDate, foldText, type CaptureInput } from './captureInput';
import { writeFiguresInDigits } from './spelledFigures';

const NUMBER = '(?<![\\d.,])\\d(?:[\\d.,]{0,14}\\d)?';
const MONEY_SOURCE = `[$€£] ?${NUMBER}|${NUMBER} ?(?:[$€£]|${CURRENCY_WORD}\\b)`;
const MONEY = new RegExp(MONEY_SOURCE);
const UNIT_PRICE = new RegExp(
  `(?:${MONEY_SOURCE}|${NUMBER})(?: ?/ ?| (?:a|per|el|por) )(?:l|lit(?:ro|re|er)|g|gal|gallon|galon)\\b`,
);
/** A price with no currency has two decimals and no unit. */
const BARE_PRICE =
  /(?<=^| )\d[\d.,]{0,8}[.,]\d\d(?=,?(?:$| (?!(?:l|lts?|lit[a-z]+|gal[a-z]*|kms?|mi|miles|millas)\b)))/;
/** A whole number is an amount only at the end of a bill's name: "rent 1450". */
const BARE_WHOLE_AMOUNT = /(?<=[a-z] )(?:\d{2,4}|\d{1,2}[.,]\d{3})(?=$| (?:due|vence)$)/;
const VOLUME = new RegExp(`${NUMBER} ?(?:l|lts?|litros?|litres?|liters?|gal|gallons?|galones)\\b`);
const DISTANCE = new RegExp(
  `${NUMBER} ?(?:kms?|kilometros|mi|miles|millas)\\b|\\b(?:odo|odometer|mileage|km|kilometraje|odometro):? ${NUMBER}`,
);
const FUEL_WORD =
  /\b(?:fuel(?:led|ed)?|gas|petrol|diesel|unleaded|bencina|fill(?:ed)?[ -]up|(?:the|full) tank|llen[a-z]+ el (?:tanque|deposito)|gasolina|gasoil|gasoleo|nafta|combustible|repost[a-z]+)\b/;
const BILL_NOUN =
  /\b(?:bill|rent|mortgage|insurance|subscription|factura|recibo|alquiler|renta|hipoteca|seguro|cuota|suscripcion|membership|arriendo|expensas|colegiatura|mensualidad)\b/;
const DUE_WORD = /\b(?:due|renews|vence|se renueva)\b/;
const BILL_FILLER =
  /^(?:pay|pagar)(?: the| my| el| la)? |(?: (?:is|of|due|de|es|son|vence|renews|se renueva))+$/g;
const NOT_A_BILL = new RegExp(
  `\\b(?:save|lose|ahorrar|paid|was|went|pague|pagad[oa]|fue|subio)\\b|^(?!pay |pagar )${ACTION_VERB} (?!bill\\b|[$€£\\d])`,
);
const MAX_BILL_NAME_WORDS = 5;
const DOLLAR_SIGN_CURRENCIES = [
  'USD',
  'CAD',
  'AUD',
  'NZD',
  'SGD',
  'HKD',
  'MXN',
  'ARS',
  'CLP',
  'COP',
  'UYU',
  'DOP',
];

const getSpanText = (text: string, span: TextSpan | null) => (span ? text.slice(span.start, span.end) : '');
const getDigits = (text: string) => /\d[\d.,]*/.exec(text)?.[0] ?? '';

const findPrice = (plainText: string) => findSpan(plainText, MONEY) ?? findSpan(plainText, BARE_PRICE);

/** For prices and odometers, where three digits after a separator are thousands in every region. */
function parseGroupedNumber(text: string, locale: string): number | null {
  const digits = getDigits(text);
  const value = /^\d{1,3}(?:[.,]\d{3})+$/.test(digits)
    ? Number(digits.replace(/\D/g, ''))
    : parseDecimal(digits, locale);
  return Number.isNaN(value) ? null : value;
}

function readMoney(moneyText: string, { settings, locale }: CaptureInput) {
  const amount = parseGroupedNumber(moneyText, locale);
  if (/€|eur/.test(moneyText)) return { amount, currency: 'EUR' };
  if (/£|pounds|quid|libras|gbp/.test(moneyText)) return { amount, currency: 'GBP' };
  const isOwnCurrency =
    !/\$|dol|bucks|usd/.test(moneyText) ||
    (!moneyText.includes('usd') && DOLLAR_SIGN_CURRENCIES.includes(settings.currency));
  return { amount, currency: isOwnCurrency ? settings.currency : 'USD' };
}

/** A pump shows up to three decimals, and never a thousand litres. */
const parsePumpFigure = (text: string) => Number(getDigits(text).replace(',', '.')) || null;

/** Null for a `unitPriceText` such as "$1.250", where three digits can be decimals or thousands. */
function calculateFuelCost(volume: number | null, unitPriceText: string): number | null {
  const unitPrice = /[.,]\d{3}/.test(unitPriceText) ? null : parsePumpFigure(unitPriceText);
  return volume && unitPrice && Math.round(volume * unitPrice * 100) / 100;
}

/** "Gasolina 38,5 L 61,20 € 50.420 km": a fuel word and any two of the three figures. */
export function readFuel(input: CaptureInput): EntryOf<'fuel'> | null {
  const { known, settings, today, locale } = input;
  const line = writeFiguresInDigits(input.line);
  const plainLine = foldText(line);
  const unitPriceSpan = findSpan(plainLine, UNIT_PRICE);
  const totalSpan = findPrice(unitPriceSpan ? maskSpan(plainLine, unitPriceSpan, ' ') : plainLine);
  const spans = [findSpan(plainLine, VOLUME), totalSpan ?? unitPriceSpan, findSpan(plainLine, DISTANCE)];
  const foundSpans = spans.filter((span) => span !== null);
  if (foundSpans.length + Number(FUEL_WORD.test(plainLine)) < 3) return null;

  const [volumeText = '', moneyText = '', distanceText = ''] = spans.map((span) =>
    getSpanText(plainLine, span),
  );
  const namedVehicle = known.vehicles.find(({ name }) =>
    foldText(name)
      .split(' ')
      .some((word) => word.length > 2 && plainLine.split(/[ ,]/).includes(word)),
  );
  const vehicle = namedVehicle ?? known.vehicles[0];
  const isImperial = settings.units === 'imperial';
  const typedVolumeUnit = volumeText && (volumeText.includes('gal') ? 'gal' : 'L');
  const typedDistanceUnit = /k/.test(distanceText) ? 'km' : /\d ?mi/.test(distanceText) && 'mi';
  const odometer = parseGroupedNumber(distanceText, locale);
  const volume = parsePumpFigure(volumeText);
  return {
    target: 'fuel',
    vehicleId: vehicle?.id ?? null,
    date: findDate(removeSpans(line, foundSpans), input, { direction: 'past' })?.date ?? today,
    volume,
    volumeUnit: typedVolumeUnit || (vehicle?.volumeUnit ?? (isImperial ? 'gal' : 'L')),
    ...readMoney(moneyText, input),
    ...(!totalSpan && { amount: calculateFuelCost(volume, moneyText) }),
    odometer: odometer && Math.round(odometer),
    distanceUnit: typedDistanceUnit || (vehicle?.distanceUnit ?? (isImperial ? 'mi' : 'km')),
  };
}

/** "Rent $1,250 every month on the 1st": an amount that repeats, or a bill word with an amount and a date. */
export function readBill(input: CaptureInput): EntryOf<'bill'> | null {
  const { plainLine, schedule, today } = input;
  const subject = writeFiguresInDigits(input.subject);
  const repeat = input.repeat?.rule ?? 'none';
  const plainSubject = foldText(subject);
  const hasBillNoun = BILL_NOUN.test(plainLine);
  const moneySpan =
    findPrice(plainSubject) ?? (hasBillNoun ? findSpan(plainSubject, BARE_WHOLE_AMOUNT) : null);
  if (!moneySpan || NOT_A_BILL.test(plainLine)) return null;
  if (repeat !== 'monthly' && repeat !== 'yearly' && repeat !== 'none') return null;
  if (repeat === 'none' && !(schedule && (hasBillNoun || DUE_WORD.test(plainLine)))) return null;

  const words = removeSpans(subject, [moneySpan]);
  const fillerSpans = [...foldText(words).matchAll(BILL_FILLER)].map(({ 0: filler, index }) => ({
    start: index,
    end: index + filler.length,
  }));
  const name = capitalizeText(removeSpans(words, fillerSpans));
  if (name === '' || countWords(name) > MAX_BILL_NAME_WORDS) return null;
  return {
    target: 'bill',
    name,
    ...readMoney(getSpanText(plainSubject, moneySpan), input),
    date: schedule?.date ?? today,
    repeat,
  };
}

import { capitalizeText } from '../../../utils/text';
import type { EntryOf } from '../captureEntry';
import { findSpan, removeSpans } from '../textSpan';
import { foldText, type CaptureInput } from './captureInput';

const CARRIERS = [
  'Amazon',
  'Correos',
  'DHL',
  'DPD',
  'Evri',
  'FedEx',
  'GLS',
  'InPost',
  'MRW',
  'Nacex',
  'Royal Mail',
  'SEUR',
  'UPS',
  'USPS',
];
const PARCEL_WORD = /\b(?:package|parcel|delivery|order|paquete|pedido|envio)\b/;
const ARRIVAL_VERB =
  /\b(?:is |will |should |me )?(?:arrives?|arriving|expected|coming|on its way|llegan?|llegaran?|en camino)\b/;
const ERRAND = /^(?:call|ask|check|order|llamar|preguntar|mirar)\b|\b(?:when|if|cuando|si)\b/;

/** "Package from Correos arrives Thursday": an arrival, with a parcel or a carrier. */
export function readDelivery({ subject, schedule }: CaptureInput): EntryOf<'delivery'> | null {
  const plainSubject = foldText(subject);
  const verbSpan = findSpan(plainSubject, ARRIVAL_VERB);
  if (!verbSpan || ERRAND.test(plainSubject)) return null;
  const carrier = CARRIERS.find((name) => ` ${plainSubject} `.includes(` ${name.toLowerCase()} `)) ?? '';
  const carrierEnding = new RegExp(` (?:by|via|with|por|con) ${carrier}$`, 'i');
  const label = capitalizeText(removeSpans(subject, [verbSpan]).replace(carrierEnding, ''));
  if (label === '' || (carrier === '' && !PARCEL_WORD.test(plainSubject))) return null;
  return { target: 'delivery', label, carrier, date: schedule?.date ?? null };
}

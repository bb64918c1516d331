import { capitalizeText } from '../../../utils/text';
import type { EntryOf } from '../captureEntry';
import { countWords, foldText, type CaptureInput } from './captureInput';

const TRIP_OPENING =
  /^(?:(?:work|business|road|family|weekend) )?(?:trip|travel|holiday|vacation|viaje|vacaciones|escapada) (?:to|in|a|al|en) /;
/** "Going to" also opens an errand, so it needs a capitalized destination and a range of dates. */
const TRAVEL_VERB_OPENING = /^(?:(?:i'm |we're )?(?:going|flying|off) to|(?:me |nos )?(?:voy|vamos) a) /;
const MAX_DESTINATION_WORDS = 4;

/** "Trip to Lisbon 9–12 June". */
export function readTrip({ subject, schedule }: CaptureInput): EntryOf<'trip'> | null {
  if (!schedule) return null;
  const plainSubject = foldText(subject);
  const verbOpening = schedule.endDate ? TRAVEL_VERB_OPENING.exec(plainSubject) : null;
  const opening = TRIP_OPENING.exec(plainSubject) ?? verbOpening;
  if (!opening) return null;
  const typedDestination = subject.slice(opening[0].length);
  const destination = capitalizeText(typedDestination);
  if (verbOpening && typedDestination !== destination) return null;
  if (countWords(destination) > MAX_DESTINATION_WORDS) return null;
  return {
    target: 'trip',
    destination,
    startDate: schedule.date,
    endDate: schedule.endDate ?? schedule.date,
  };
}

const ARTICLE = '(?:(?:the|my|an?|el|la|los|las|mis?|una?) )?';
const PACKING_PATTERNS = [
  `^((?:add|anadir|anade|meter|mete|poner|pon) ${ARTICLE})(.+) (?:to|a|en) ${ARTICLE}(?:packing list|(?:lista del? )?(?:maleta|equipaje))(?: (?:for|de|para) (.+))?$`,
  `^((?:pack|bring|llevar(?! a )|meter|empacar) ${ARTICLE})(.+) (?:for|to|para|a) (?:the |el viaje a )?(.+?)(?: trip)?$`,
].map((source) => new RegExp(source));

/** "Pack the charger for Lisbon", when that trip exists. With no trip named, it is the next one. */
export function readPackingItem({ line, plainLine, known }: CaptureInput): EntryOf<'packing'> | null {
  const match = PACKING_PATTERNS.map((pattern) => pattern.exec(plainLine)).find(Boolean);
  if (!match) return null;
  const [, opening = '', item = '', tripName] = match;
  const trip = known.trips.find(
    ({ name, destination }) =>
      tripName === undefined || [name, destination.split(',', 1).join('')].map(foldText).includes(tripName),
  );
  if (!trip) return null;
  return {
    target: 'packing',
    tripId: trip.id,
    item: capitalizeText(line.slice(opening.length, opening.length + item.length)),
  };
}

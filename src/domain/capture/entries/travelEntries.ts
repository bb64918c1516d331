import { capitalizeText } from '../../../utils/text';
import type { EntryOf } from '../captureEntry';
import { ACTION_VERB } from '../kinds/lexicon';
import { countWords, foldText, type CaptureInput } from './captureInput';

const TRIP_OPENING =
  /^(?:(?:work|business|road|family|weekend) )?(?:trip|travel|holiday|vacation|viaje|vacaciones|escapada) (?:to|in|a|al|en) /;
/** "Going to" also opens an errand, so it needs a capitalized destination and a range of dates. */
const TRAVEL_VERB_OPENING = /^(?:(?:i'm |we're )?(?:going|flying|off) to|(?:me |nos )?(?:voy|vamos) a) /;
/** "Berlin trip" has the form of "school trip", so it needs a range of dates. */
const TRIP_ENDING = new RegExp(
  `^(?:(?!(?:${ACTION_VERB}|business|road|family|school|the|my|our) )\\S+ ){1,2}trip$`,
);
const MAX_DESTINATION_WORDS = 4;

/** Empty when `subject` is not a trip. */
function findDestination(subject: string, isRange: boolean): string {
  const plainSubject = foldText(subject);
  const opening = TRIP_OPENING.exec(plainSubject);
  if (opening) return subject.slice(opening[0].length);
  if (!isRange) return '';
  if (TRIP_ENDING.test(plainSubject)) return subject.slice(0, -' trip'.length);
  const verbOpening = TRAVEL_VERB_OPENING.exec(plainSubject);
  const destination = verbOpening ? subject.slice(verbOpening[0].length) : '';
  return destination === capitalizeText(destination) ? destination : '';
}

/** "Trip to Lisbon 9–12 June". */
export function readTrip({ subject, schedule }: CaptureInput): EntryOf<'trip'> | null {
  if (!schedule) return null;
  const destination = capitalizeText(findDestination(subject, schedule.endDate !== null));
  if (destination === '' || countWords(destination) > MAX_DESTINATION_WORDS) return null;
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
  `^((?:pack|bring|llevar(?! a )|meter|empacar) ${ARTICLE})(.+)(?<! viaje| trip) (?:for|to|para|a) (?:(?:the|my) (?:trip to )?|(?:el|mi) viaje a )?(.+?)(?: trip)?$`,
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

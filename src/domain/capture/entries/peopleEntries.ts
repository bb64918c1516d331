import { capitalizeText } from '../../../utils/text';
import type { AnnualDate } from '../../areas/people/annualDate';
import { splitLocalDate } from '../../dates/localDate';
import type { EntryOf } from '../captureEntry';
import { MONTHS, WEEKDAYS } from '../dates/vocabulary';
import { GIVEN_NAMES } from '../kinds/givenNames';
import { ACTION_VERB, RELATION, SENTENCE_OPENER } from '../kinds/lexicon';
import { isFamilyName } from '../knownRecords';
import { findPersonMention } from '../personMention';
import { countWords, findDate, foldText, type CaptureInput } from './captureInput';

const CAPITALIZED_WORDS =
  /(?:(?:Dra?|Mrs?|Ms|Sra?)\.? )?(?:O['’])?[A-ZÀ-Þ][A-Za-zÀ-ž-]+(?: (?:de la |del? |van |von )?(?:O['’])?[A-ZÀ-Þ][A-Za-zÀ-ž-]+){0,3}/g;
const NOT_A_NAME = new RegExp(
  `^(?:${SENTENCE_OPENER}|${RELATION}|add|met|got|sat|conoci|anadir|nuev[oa]|cumple(?:anos)?|birthday|persona?)\\b ?`,
);
const NAME_MARKER = new RegExp(
  `\\b(?:called|named|name is|se llama|met|introduced to|conoci a|${RELATION}(?:,|:| is| es)?) $`,
);
const LOWER_CASE_NAME = new RegExp(
  [
    '\\b(?:add|anadir|anade|agregar?) (?:a )?([a-z]+(?: [a-z]+)?) (?:to|as|a|como) ',
    `\\b(?:met|conoci a|is called|name is|se llama) (?!(?:${SENTENCE_OPENER}|up)\\b)([a-z]+)`,
    "\\b([a-z]+)'s ",
    '\\b(?:cumple|cumpleanos|numero|telefono|celular|movil) de (?:mi )?([a-z]+)',
  ].join('|'),
);
const PHONE_NUMBER = /\+?\(?\d(?:[ ()-]{0,2}\d){6,14}/;
const BIRTHDAY_WORD = /\b(?:birthday|bday|born|turns \d+|cumple|cumpleanos|nacio|nacid[oa])\b/;
const OPENING_ACTION = new RegExp(`^${ACTION_VERB} `);
const BIRTHDAY_STATEMENT =
  /^(?!(?:(?:it's|es) )?(?:my|mi) (?:birthday|bday|cumple))(?:\S+ ){1,3}(?:birthday|bday|born|cumple(?: anos)?|nacio)(?: is| es)?\W*$|^(?:el )?(?:cumple|cumpleanos) de(?: \S+){1,3}$/;
const MAX_FALLBACK_NAME_WORDS = 3;

/** Also a possessive that was typed with no apostrophe: "jakes birthday". */
function findGivenName(plainLine: string): string | undefined {
  return (plainLine.match(/[a-z]+/g) ?? [])
    .flatMap((word) => [word, word.replace(/s$/, '')])
    .find((word) => GIVEN_NAMES.has(word) || isFamilyName(word));
}

/** The name that the text is about: one that it introduces, or else the first. */
function findName({ line, plainLine }: CaptureInput): string {
  const names = [...line.matchAll(CAPITALIZED_WORDS)].flatMap(({ 0: words, index }) => {
    const start = NOT_A_NAME.exec(foldText(words))?.[0].length ?? 0;
    const name = words.slice(start);
    const isDate =
      index > 0 && (WEEKDAYS.has(name.toLowerCase()) || (MONTHS.has(name.toLowerCase()) && /\d/.test(line)));
    return name === '' || isDate
      ? []
      : [{ name, isIntroduced: NAME_MARKER.test(plainLine.slice(0, index + start)) }];
  });
  const capitalizedName = (names.find(({ isIntroduced }) => isIntroduced) ?? names[0])?.name;
  if (capitalizedName) return capitalizedName;
  const plainName = LOWER_CASE_NAME.exec(plainLine)?.slice(1).find(Boolean) ?? findGivenName(plainLine);
  const start = plainName ? plainLine.search(new RegExp(`\\b${plainName}s?\\b`)) : 0;
  const name = plainName
    ? line.slice(start, start + plainName.length)
    : countWords(line) > MAX_FALLBACK_NAME_WORDS
      ? line.split(' ', 1).join('')
      : line;
  return name.split(' ').map(capitalizeText).join(' ');
}

function findBirthday({ plainLine, schedule, today }: CaptureInput): AnnualDate | null {
  if (!schedule || !BIRTHDAY_WORD.test(plainLine)) return null;
  const { year, month, day } = splitLocalDate(schedule.date);
  // "Yesterday" also has a year, which is not the year of birth.
  const isBirthYear = plainLine.includes(String(year)) && schedule.date <= today;
  return { month, day, year: isBirthYear ? year : null };
}

export function readPerson(input: CaptureInput): EntryOf<'person'> {
  const { text, line, details, subject, known } = input;
  const name = findName(input);
  const mention = findPersonMention(name, known);
  const birthday = findBirthday(input);
  const phone = birthday ? '' : (PHONE_NUMBER.exec(line)?.[0] ?? '');
  const hasOtherFacts = birthday
    ? !BIRTHDAY_STATEMENT.test(foldText(subject))
    : /[a-z]/.test(foldText(line.replace(phone, '')).replace(foldText(name), ''));
  return {
    target: 'person',
    personId: mention?.start === 0 && mention.end === name.length ? mention.personId : null,
    name,
    birthday,
    phone,
    notes: hasOtherFacts ? text : details,
  };
}

/** "Lucía's birthday is 8 June", but not "buy a cake for Lucía's birthday on Friday". */
export function readBirthday(input: CaptureInput): EntryOf<'person'> | null {
  const isStatement =
    BIRTHDAY_STATEMENT.test(foldText(input.subject)) && !OPENING_ACTION.test(input.plainLine);
  return input.schedule && isStatement ? readPerson(input) : null;
}

const INTERACTION_OPENINGS = Object.entries({
  call:
    'called|phoned|rang|facetimed|(?:spoke|talked|chatted) (?:to|with)|got off the phone with|' +
    '(?:llame|he llamado|le (?:marque|hable)) al?|(?:hable|he hablado|platique|charle) con|me (?:llamo|ha llamado)',
  visit:
    'visited|saw|went to (?:see|visit)|met(?: up)?(?: with)?|(?:caught up|hung out) with|' +
    'had (?:breakfast|brunch|lunch|dinner|(?:a )?coffee|drinks) with|(?:visite|vi|he visitado|he visto|fui a (?:ver|visitar)) al?|' +
    '(?:quede|desayune|almorce|comi|cene|estuve|he (?:comido|cenado|estado)|tome (?:un )?cafe) con',
  message:
    'texted|messaged|emailed|wrote to|(?:le )?(?:escribi|he escrito|(?:mande|envie) un (?:mensaje|whatsapp|audio|correo)) al?',
}).map(([type, source]) => ({
  type: type as EntryOf<'interaction'>['type'],
  pattern: new RegExp(`^(?:i )?(?:just )?(?:${source}) (?:my |mi |la )?`),
}));

/** A past contact with a known person, or with a relative such as "Mum", who is then added. */
export function readInteraction(input: CaptureInput): EntryOf<'interaction'> | null {
  const { line, plainLine, subject, known, today } = input;
  const opening = INTERACTION_OPENINGS.find(
    ({ pattern }) => pattern.test(plainLine) || pattern.test(foldText(subject)),
  );
  if (!opening) return null;
  const { date = today, remainder = line } = findDate(line, input, { direction: 'past' }) ?? {};
  const nameStart = opening.pattern.exec(foldText(remainder))?.[0].length ?? 0;
  const mention = findPersonMention(remainder, known);
  const isKnown = mention?.start === nameStart && mention.personId !== null;
  const name = isKnown
    ? remainder.slice(nameStart, mention.end)
    : (/^[^ ,.:]*/.exec(remainder.slice(nameStart))?.[0] ?? '');
  const rest = remainder.slice(nameStart + name.length);
  if (date > today || /^['’]s/.test(rest) || !(isKnown || isFamilyName(name))) return null;
  return {
    target: 'interaction',
    personId: isKnown ? mention.personId : null,
    name: capitalizeText(name),
    type: opening.type,
    date,
    note: capitalizeText(rest.replace(/^[ ,.:;–—-]+/, '')),
  };
}

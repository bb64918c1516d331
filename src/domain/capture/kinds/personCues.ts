import { matchLabel, matchOpening, matchOriginal, matchPlain, matchWords, type Cue } from './cue';
import { PERSONAL_PREDICATE } from './lexicon';

const PHONE_NUMBER =
  '(?:^|[ +(])\\d{3}[ )-]{0,2}\\d{2,4}(?:[ -]?\\d{2,4}){0,2}\\b(?<=\\d{4}|\\d{3} \\d{3}|\\d\\d \\d\\d)';

const hasClockTime = matchWords('\\d\\d?(?::\\d\\d| ?[ap]m)|a las \\d\\d?');

export const personCues: Cue[] = [
  [
    1.5,
    matchPlain('^[a-z]+(?<!ing|tion|ment|s) is '),
    (text) => text.mayOpenWithName && !text.isProse && !text.hasDigit,
  ],
  [2.75, matchOriginal(/ (?:is|es) [A-ZÁÉÍÓÚ][a-záéíóúñ]+$/), matchOpening('the|my|our|el|la|mi|nuestr[oa]')],
  [8, matchLabel('person|persona|contact|contacto')],
  [
    7,
    matchWords(
      '(?:new|a|my|to|in|as) contacts?|contact (?:list|info[a-z]*|details)|address book|(?:nuevo|mis|a) contactos?',
    ),
  ],
  [4, matchPlain('\\S+ \\S+ contact(?:o|s|os)?\\b|^(?:please )?(?:add|save) .*\\b(?:email|phone number)\\b')],
  [3.5, matchPlain('[a-z\\d]@[a-z]+\\.[a-z]')],
  [3, matchPlain(PHONE_NUMBER), (text) => text.mayOpenWithName],
  [
    4,
    matchWords(
      'is called|name is|goes by|pronounced|introduced (?:me )?to|se llama|se pronuncia|conoci a|me presentaron',
    ),
  ],
  [4, matchOpening('met')],
  [3, matchOriginal(/^(?:Dra?|Mrs?|Ms|Sra?|Prof|Doña|Don)\.? [A-ZÁÉÍÓÚ]/)],
  [
    4,
    matchOriginal(/^[A-ZÁÉÍÓÚ][a-záéíóúñ]+(?: [A-ZÁÉÍÓÚ][a-záéíóúñ'-]+){1,2}(?:$|[,:/(]| [/(\d+])/),
    (text) => text.mayOpenWithName,
  ],
  [3, matchOriginal(/^A [A-ZÁÉÍÓÚ]\S+ (?:no )?le /)],
  [4, matchPlain('^a [a-z]+ (?:no )?le (?:gusta|encanta)n?\\b')],
  [
    4.5,
    matchPlain('\\d(?:[ -]?\\d){7}'),
    matchWords(
      'number|cell|mobile|phone|numero|celular|cel|movil|telefono|plumber|electrician|mechanic|fontanero|plomero|electricista|mecanico',
    ),
    (text) => text.hasLaterName && !text.opensWithAction,
  ],
  [2.9, (text) => text.opensWithGivenName],
  [3.5, (text) => text.identifiesSomeone],
  [
    3,
    (text) => text.hasRelation && text.hasLaterName && !text.opensWithAction && !text.isProse,
    (text) => !hasClockTime(text),
  ],
  [3, matchPlain(`^(?:\\S+ ){1,3}${PERSONAL_PREDICATE}\\b`), (text) => text.mayOpenWithName],
  [
    2.75,
    matchPlain(
      "^[a-z]+(?:'s|,| (?:is (?:an?|my|our|from)|has|just|and|from|es|esta|tiene|se|no|y|va|el de|la de)\\b)",
    ),
    (text) => text.mayOpenWithName && !text.isProse,
  ],
  [1.5, matchPlain('^[a-z]+ (?:from|del?) [^,\\d]+,[^\\d]+$'), (text) => text.mayOpenWithName],
  [1.5, matchWords('named|born|met|lives in|nacid[oa]|vive en'), (text) => text.hasLaterName],
  [
    2.5,
    matchWords(
      "birthday is|allergic|'s (?:birthday|number|email)|cumpleanos de|cumple de|alergic[oa]|works (?:at|in|as)|trabaja (?:en|de)",
    ),
  ],
];

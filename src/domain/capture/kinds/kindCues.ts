import type { CaptureKind } from '../schema';
import {
  ABSTRACT_NOUN,
  ENGLISH_ACTION,
  INVENTION,
  PERSONAL_PREDICATE,
  RELATION,
  SENTENCE_OPENER,
  SPANISH_INFINITIVE,
} from './lexicon';

export interface CueInput {
  /** As typed, for capitals and punctuation. */
  original: string;
  /** Lower-case, without diacritics. */
  plain: string;
  wordCount: number;
  hasDate: boolean;
}

/** Evidence for a kind. A weight of 1 is a hint, 3 usually decides, and 8 is the user saying so. */
export type Cue = readonly [weight: number, isPresent: (input: CueInput) => boolean];
type Predicate = Cue[1];

function matchPlain(source: string): Predicate {
  const pattern = new RegExp(source);
  return ({ plain }) => pattern.test(plain);
}

const matchOriginal =
  (pattern: RegExp): Predicate =>
  ({ original }) =>
    pattern.test(original);
const matchWords = (source: string) => matchPlain(`\\b(?:${source})\\b`);
const matchOpening = (source: string) => matchPlain(`^[¿¡]?(?:${source})\\b`);
const matchLabel = (source: string) => matchPlain(`^(?:${source})(?: [a-z]+){0,3} ?[:–—-] `);
const requireAll =
  (...predicates: Predicate[]): Predicate =>
  (input) =>
    predicates.every((isTrue) => isTrue(input));
const negate =
  (isTrue: Predicate): Predicate =>
  (input) =>
    !isTrue(input);

const opensWithAction = matchOpening(
  `(?:please |por favor )?(?:${ENGLISH_ACTION}(?! (?:is|was|are|were|has)\\b)|${SPANISH_INFINITIVE}(?! (?:es|is|was|era)\\b))`,
);
const opensWithFunctionWord = matchOpening(SENTENCE_OPENER);
const opensWithCapital = matchOriginal(/^[¿¡]?[A-ZÁÉÍÓÚÑ]/);
const hasDigit = matchPlain('\\d');
const hasLaterName = matchOriginal(/[a-záéíóúñ,] [A-ZÁÉÍÓÚÑ][a-záéíóúñ]+/);
const hasStatementVerb = matchWords(
  "is|are|was|were|has|had|isn't|wasn't|es|son|era|fue|fueron|estan?|estaba|tienen?|hay|queda(?:n|ron)?",
);
const hasPastVerb: Predicate = (input) =>
  /[a-z]{2}(?:ó|é|í|aron|ieron)(?![a-zñ])/.test(input.original) ||
  /\b(?:[a-z]{2,}[^e\s]ed|went|came|did|got|paid|left|took|felt|saw|said|told|found|slept|spent|bought|dijo|hizo|dio|tuve|fui)\b/.test(
    input.plain,
  );
const mayOpenWithName = requireAll(opensWithCapital, negate(opensWithFunctionWord), negate(opensWithAction));
const isProse = requireAll(
  opensWithCapital,
  matchOriginal(/[.!?]$/),
  negate(hasDigit),
  ({ wordCount }) => wordCount >= 4,
);
const describesHabit = matchWords(
  '[a-z]+days|weekends|los (?:lunes|martes|miercoles|jueves|viernes|sabados|domingos)',
);
const hasAbstractNoun = matchWords(ABSTRACT_NOUN);
const hasInvention = matchWords(INVENTION);

const taskCues: Cue[] = [
  [8, matchLabel('todo|to do|to-do|task|tarea|pendiente|reminder|recordatorio')],
  [
    6,
    matchWords(
      'remind(?:er|ed)?s?|to ?-?do list|remember to|forget to|recuerdame|recordarme|acordarme|no (?:te )?olvid[a-z]+|tell me (?:later )?to',
    ),
  ],
  [
    3,
    matchWords(
      'needs? to|needs [a-z]+ing|have to|gotta|tengo que|hay que|tenemos que|necesito|me toca|que no se me',
    ),
  ],
  [3, matchOpening('must|need|i must|i need|falta|faltan|toca|debo|pendiente')],
  [3.5, opensWithAction],
  [
    2,
    matchPlain(
      `[,;!] (?:${ENGLISH_ACTION} (?:the|it|by|a|them)|${SPANISH_INFINITIVE} (?:el|la|los|las|antes|cita))\\b`,
    ),
  ],
  [
    2,
    matchWords(
      'appointment|appt|deadline|due|asap|urgente?|homework|laundry|dishes|groceries|cita (?:con|en|de|del|para)',
    ),
  ],
  [2, requireAll(({ hasDate }) => hasDate, negate(hasStatementVerb), negate(hasPastVerb))],
  // A bare label such as "car insurance" is how errands are usually jotted down.
  [
    1.5,
    requireAll(
      ({ wordCount }) => wordCount <= 4,
      matchPlain('[a-z]{3}'),
      negate(hasDigit),
      negate(opensWithFunctionWord),
      negate(hasStatementVerb),
      negate(hasPastVerb),
    ),
  ],
];

const noteCues: Cue[] = [
  [2.25, describesHabit],
  [2.25, matchWords('opens|closes|costs|means|happens|measures|abre|cierra|cuesta|mide|tarda|pasa|incluye')],
  [8, matchLabel('note|nota|fyi|apunte')],
  [3, matchOpening('turns out|apparently|til|fyi|resulta que|ojo|al parecer|parece que')],
  [
    2,
    matchWords(
      'password|code|pin|serial|confirmation|warranty|size|recipe|wifi|contrasena|clave|codigo|talla|garantia|receta|matricula',
    ),
  ],
  [1.5, requireAll(hasDigit, ({ hasDate }) => !hasDate)],
  [1.25, hasStatementVerb],
  [1.25, hasPastVerb],
  [1.25, matchOpening('the|our|my|el|la|los|las|mi|mis|me|nuestr[oa]')],
  [1, matchWords('today|yesterday|last (?:night|week|year)|this (?:morning|year)|hoy|ayer|anoche|este ano')],
];

const ideaCues: Cue[] = [
  [3, matchPlain('^(?:create|build|make|write|design|develop|implement) (?:an?|your own) (?:\\S+ ){6}')],
  [3, matchWords('(?:the|this|a) (?:program|app|application)|algorithm|optional|input|puede ser|podria ser')],
  [8, matchPlain('^(?:[a-z]+ ){0,2}ideas? ?(?:[:,–—-]|(?:for|para|de)\\b)|^idea\\b')],
  [
    6,
    matchOpening(
      "what if|how about|what about|why not|why don't we|imagine (?:an?|if)|y si|que tal|por que no|imagina(?:te)? (?:una?|que)|que pasaria",
    ),
  ],
  [
    4,
    matchWords(
      "wonder (?:if|whether)|side project|someone should|we could|i could|could (?:be|make|do|try|sell|work)|would be|it'd be|might be|but for|a business in|me pregunto si|se me ocurr[a-z]+|(?:estaria|seria) (?:bien|bueno|genial|guay|chulo|buena?)|molaria|alguien deberia|pero para",
    ),
  ],
  [3, matchOpening('maybe|perhaps|thinking|possible|concept|quizas?|tal vez|a lo mejor|igual|posible')],
  [2, matchWords('could|would|instead of|podria(?:mos|n)?|daria|seria|en vez de|en lugar de')],
  [2.5, matchPlain(`^(?:an? |una? )?(?:[a-z-]+ ){0,3}${INVENTION}\\b`)],
  [2, requireAll(hasInvention, matchWords('that|which|where|for|about|que|para|donde|sobre'))],
  [2.5, requireAll(matchOpening('create|build|make|write|design|develop|implement'), hasInvention)],
  [3, matchWords('users?|allows?|lets you|automatically|usuarios?')],
  [
    2,
    matchPlain(
      '^(?:an?|una?) (?:[a-z-]+ ){1,4}(?:that|which|where|for|with|made|que|para|donde|con|de|sobre)\\b',
    ),
  ],
  [2, matchOriginal(/^(?:[A-Z0-9][\w-]* ){1,4}- [A-Z]\w* [a-z]/)],
  // A noun phrase with a purpose and no verb of its own describes something that does not exist yet.
  [
    2,
    requireAll(
      matchWords('for|with|that|where|para|con|que|donde|sobre'),
      ({ wordCount, hasDate }) => wordCount >= 5 && !hasDate,
      negate(opensWithFunctionWord),
      negate(opensWithAction),
      negate(hasStatementVerb),
      negate(hasDigit),
      negate(hasPastVerb),
    ),
  ],
];

const quoteCues: Cue[] = [
  [2, requireAll(matchWords('said|wrote|dijo|decia|escribio'), hasLaterName, negate(hasDigit))],
  [8, matchLabel('quote|cita|frase|refran|proverb|proverbio|dicho|saying')],
  [8, matchOriginal(/^["“«‘'].{6,}["”»’']\.?(?: ?[–—(-].{2,60})?$/s)],
  [
    7,
    matchOriginal(
      /\S+ \S+ \S+ ?(?: -{1,2}|[–—~]) ?[A-ZÁÉÍÓÚ][^\s\d]*(?: (?:[A-ZÁÉÍÓÚ][^\s\d]*|de|la|del|von|van|da|proverb|chino|popular)){0,5}$/,
    ),
  ],
  [5, matchOriginal(/["“«]\S+(?: \S+){3,}["”»]/)],
  [
    4,
    matchWords(
      '(?:this|that) line|quote|overheard|(?:always|once) (?:said|says)|used to say|como (?:dice|decia|dijo)|siempre (?:dice|decia)|refran|frase',
    ),
  ],
  [2.75, isProse],
  [2, requireAll(hasAbstractNoun, negate(hasDigit), ({ wordCount }) => wordCount >= 5)],
  [
    1,
    requireAll(
      isProse,
      matchWords('you|your|we|who|never|always|nothing|cannot|quien|nunca|siempre|nada|nadie|sino|no|not'),
    ),
  ],
  [3, matchOpening('he who|those who|whoever|quien|el que|no hay (?:mal|peor|mejor)|mas vale|dime con')],
];

const personCues: Cue[] = [
  [4, matchPlain('\\S+ \\S+ contact(?:o|s|os)?\\b')],
  [3, matchOriginal(/^(?:Dra?|Mrs?|Ms|Sra?|Prof|Doña|Don)\.? [A-ZÁÉÍÓÚ]/)],
  [1.5, requireAll(matchWords('named|born|met|lives in|nacid[oa]|vive en'), hasLaterName)],
  [1.5, requireAll(mayOpenWithName, matchPlain('^[a-z]+ (?:from|del?) [^,\\d]+,[^\\d]+$'))],
  [8, matchLabel('person|persona|contact|contacto')],
  [
    7,
    matchWords(
      '(?:new|a|my|to|in|as) contacts?|contact (?:list|info[a-z]*|details)|address book|(?:nuevo|mis|a) contactos?',
    ),
  ],
  [3.5, matchPlain('[a-z\\d]@[a-z]+\\.[a-z]')],
  [
    3,
    requireAll(
      matchPlain(
        '(?:^|[ +(])\\d{3}[ )-]{0,2}\\d{2,4}(?:[ -]?\\d{2,4}){0,2}\\b(?<=\\d{4}|\\d{3} \\d{3}|\\d\\d \\d\\d)',
      ),
      mayOpenWithName,
    ),
  ],
  [
    4,
    matchWords(
      'is called|name is|goes by|pronounced|introduced (?:me )?to|se llama|se pronuncia|conoci a|me presentaron',
    ),
  ],
  [4, matchOpening('met')],
  [4, matchOriginal(/^[A-ZÁÉÍÓÚ][a-záéíóúñ]+(?: [A-ZÁÉÍÓÚ][a-záéíóúñ'’-]+){1,2}(?:$|[,:/(]| [/(\d+–—-])/)],
  [3, requireAll(matchWords(RELATION), hasLaterName, negate(opensWithAction), negate(isProse))],
  [3, matchOriginal(/^A [A-ZÁÉÍÓÚ]\S+ (?:no )?le /)],
  [3, requireAll(mayOpenWithName, matchPlain(`^(?:\\S+ ){1,3}${PERSONAL_PREDICATE}\\b`))],
  [
    2.75,
    requireAll(
      mayOpenWithName,
      matchPlain("^[a-z]*[^s ](?:'s|,| (?:is|has|just|and|from|es|esta|tiene|se|no|y|va|el de|la de)\\b)"),
      negate(isProse),
    ),
  ],
  [
    2.5,
    matchWords(
      "birthday is|allergic|'s (?:birthday|number|email)|cumpleanos de|cumple de|alergic[oa]|works (?:at|in|as)|trabaja (?:en|de)",
    ),
  ],
];

export const KIND_CUES: Record<CaptureKind, readonly Cue[]> = {
  task: taskCues,
  note: noteCues,
  idea: ideaCues,
  quote: quoteCues,
  person: personCues,
};

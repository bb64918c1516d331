import type { CaptureKind } from '../schema';
import { ENGLISH_ACTION, INVENTION, PERSONAL_PREDICATE, SPANISH_INFINITIVE } from './lexicon';
import type { TextFeatures } from './textFeatures';

type Predicate = (text: TextFeatures) => boolean;

/** Evidence for a kind, counted when every condition holds. A weight of 1 is a hint, 3 usually decides, 8 is explicit. */
type Cue = readonly [weight: number, ...conditions: Predicate[]];

function matchPlain(source: string): Predicate {
  const pattern = new RegExp(source);
  return ({ plain }) => pattern.test(plain);
}

function matchOriginal(pattern: RegExp): Predicate {
  return ({ original }) => pattern.test(original);
}

const matchWords = (source: string) => matchPlain(`\\b(?:${source})\\b`);
const matchOpening = (source: string) => matchPlain(`^[¿¡]?(?:${source})\\b`);
const matchLabel = (source: string) => matchPlain(`^(?:${source})(?: [a-z]+){0,3} ?[:–—-] `);

const taskCues: Cue[] = [
  [8, matchLabel('todo|to do|to-do|task|tarea|pendiente|reminder|recordatorio')],
  [
    6,
    matchWords(
      'remind(?:er|ed)?s?|to ?-?do list|(?:list of )?things to do|chores? list|task list|tell me (?:later )?to',
    ),
  ],
  [6, matchWords('recuerdame|recordarme|acordarme|no (?:te )?olvid[a-z]+|que no se me')],
  [4, matchWords('remember to|forget (?:to|the)'), (text) => !text.isProse || text.wordCount < 9],
  [
    3,
    matchWords(
      'needs? to|needs (?:an?|[a-z]+ing)|(?:have|got) to|gotta|(?:tengo|hay|tenemos) que|necesito|me toca|pendiente',
    ),
  ],
  [3, matchOpening('must|need|should|i (?:must|need|should)|falta|faltan|toca|debo|deberia')],
  [3.5, (text) => text.opensWithAction],
  [
    2,
    matchPlain(
      `[,;!] (?:${ENGLISH_ACTION} (?:the|it|by|a|them)|${SPANISH_INFINITIVE} (?:el|la|los|las|antes|cita))\\b`,
    ),
    (text) => !text.isProse,
  ],
  [
    2.25,
    matchWords(
      'appointment|appt|deadline|(?:over)?due|asap|urgente?|homework|laundry|dishes|groceries|cita (?:con|en|de|del|para)',
    ),
  ],
  [2, (text) => text.hasDate && !text.hasStatementVerb && !text.hasPastVerb],
  // Errands are often jotted down as a bare label ("car insurance") or as a list.
  [1.5, matchPlain('[a-z]{3}'), (text) => text.isFragment && text.wordCount <= 4],
  [1.5, matchOriginal(/^[a-zñ]+(?: \S+)?, [a-zñ].*(?:,| and| y) [a-zñ]/), (text) => text.isFragment],
];

const noteCues: Cue[] = [
  [8, matchLabel('note|nota|fyi|apunte')],
  [3, matchOpening('turns out|apparently|til|fyi|resulta que|ojo|al parecer|parece que')],
  [2.25, matchWords('[a-z]+days|weekends|los (?:lunes|martes|miercoles|jueves|viernes|sabados|domingos)')],
  [
    2.25,
    matchWords(
      'opens|closes|closed|ends|lasts|acaba a|dura|costs|takes about|happens|measures|abre|cierra|cuesta|mide|tarda|pasa|incluye',
    ),
    (text) => !text.hasAbstractNoun,
  ],
  [
    2,
    matchWords(
      'password|code|pin|serial|confirmation|warranty|size|wifi|contrasena|clave|codigo|talla|garantia|receta|matricula',
    ),
  ],
  [1.5, (text) => text.hasDigit && !text.hasDate],
  [1.25, (text) => text.hasStatementVerb],
  [1.25, (text) => text.hasPastVerb],
  [1.75, (text) => text.isProse && text.opensInPast && !text.hasAbstractNoun],
  [1.25, matchOpening('the|our|my|el|la|los|las|mi|mis|me|nuestr[oa]')],
  [1, matchWords('today|yesterday|last (?:night|week|year)|this (?:morning|year)|hoy|ayer|anoche|este ano')],
];

const opensWithMakingVerb = matchOpening('create|build|make|write|design|develop|implement|crear|montar');

const ideaCues: Cue[] = [
  [
    1.5,
    matchOpening('an?|una?'),
    (text) => !text.hasStatementVerb && !text.hasDigit && !text.isProse && text.wordCount >= 5,
  ],
  [8, matchPlain('^(?:[a-z]+ ){0,2}ideas? ?(?:[:,–—-]|(?:for|para|de)\\b)|^idea\\b')],
  [6, matchOpening("what if|how about|what about|why not|why don't we|imagine (?:an?|if)")],
  [6, matchOpening('y si|que tal|por que no|imagina(?:te)? (?:una?|que)|que pasaria')],
  [
    4,
    matchWords(
      "wonder (?:if|whether)|side project|someone should|(?:we|i) could|could (?:be|make|do|try|sell|work)|(?:would|might|it'd) be|but for|a business in",
    ),
  ],
  [
    4,
    matchWords(
      'me pregunto si|se me ocurr[a-z]+|(?:estaria|seria) (?:bien|bueno|genial|guay|chulo|buena?)|molaria|alguien deberia|pero para',
    ),
  ],
  [
    3,
    matchOpening(
      'maybe|perhaps|thinking|possible|concept|quizas?|tal vez|a lo mejor|igual|posible|seria|estaria|podria(?:mos)?',
    ),
  ],
  [2, matchWords('could|would|instead of|podria(?:mos|n)?|daria|seria|puede ser|en vez de|en lugar de')],
  [2, matchPlain('^(?!.*\\bsi\\b).*\\b(?:podria|daria|seria)\\b'), (text) => text.opensWithAction],
  [
    2.5,
    matchPlain(`^(?:an? |una? )?(?:[a-z-]+ ){0,3}${INVENTION}\\b`),
    (text) => text.wordCount >= 4 && !text.hasDigit,
  ],
  [2, matchWords('that|which|where|for|about|que|para|donde|sobre'), (text) => text.hasInvention],
  [2.5, opensWithMakingVerb, (text) => text.hasInvention],
  [3, opensWithMakingVerb, matchPlain('^\\S+ (?:an?|your own) (?:\\S+ ){6}')],
  [3, matchWords('users?|allows?|lets you|automatically|usuarios?')],
  [3, matchWords('(?:the|this|a) (?:program|app|application)|algorithm|optional|input')],
  [
    2,
    matchPlain(
      '^(?:an?|una?) (?:[a-z-]+ ){1,4}(?:that|which|where|for|with|made|que|para|donde|con|de|sobre)\\b',
    ),
  ],
  [
    2,
    matchPlain('^(?!tengo|tenemos|creo|dice|parece|ojo)(?:[a-z-]+ ){1,2}(?:that|where|que|donde) '),
    (text) => !text.opensWithFunctionWord && !text.opensWithAction && !text.opensInPast,
  ],
  // A product name and its pitch: "Recipe Scaler - Resize any recipe".
  [4, matchOriginal(/^(?:[A-Z0-9][\w-]* ){1,4}- [A-Z]\w* [a-z]/), (text) => !text.opensWithGivenName],
  // A noun phrase with a purpose describes something that does not exist yet.
  [
    2,
    matchWords('for|with|that|where|para|con|que|donde|sobre'),
    (text) => text.isFragment && text.wordCount >= 5 && !text.hasDate && !text.hasLaterName,
  ],
];

const ATTRIBUTION =
  /\S+ \S+ \S+ ?(?: -{1,2}|[–—~]) ?[A-ZÁÉÍÓÚ][^\s\d]*(?: (?:[A-ZÁÉÍÓÚ][^\s\d]*|de|la|del|von|van|da|y|the|of|proverb|chino|popular)){0,5}$/;

const quoteCues: Cue[] = [
  // Advice has the grammar of an errand, but names nothing to act on.
  [
    1,
    (text) =>
      text.isProse && text.opensWithAction && !text.hasDate && !text.hasLaterName && text.hasStatementVerb,
  ],
  [8, matchLabel('quote|frase|refran|proverb|proverbio|dicho|saying')],
  [8, matchOriginal(/^["“«‘'].{6,}["”»’']\.?(?: ?[–—(-].{2,60})?$/)],
  [7, matchOriginal(ATTRIBUTION), (text) => /[.!?"”»] ?[–—~-]/.test(text.original) || !text.opensWithAction],
  [5, matchOriginal(/["“«]\S+(?: \S+){3,}["”»]/)],
  [4, matchWords('(?:this|that) line|(?<!the |a )quote|overheard|(?:always|once) (?:said|says)|used to say')],
  [4, matchWords('como (?:dice|decia|dijo)|siempre (?:dice|decia)|refran|frase')],
  [2, matchWords('said|wrote|dijo|decia|escribio'), (text) => text.hasLaterName && !text.hasDigit],
  [
    3,
    matchOpening('he who|those who|whoever|quien|el que|no hay (?:mal|peor|mejor)|no por|mas vale|dime con'),
  ],
  [2.75, (text) => text.isProse],
  [2, (text) => text.hasAbstractNoun && !text.hasInvention && !text.hasDigit && text.wordCount >= 5],
  [
    1,
    matchWords('you|your|we|who|never|always|nothing|cannot|quien|nunca|siempre|nada|nadie|sino|no|not'),
    (text) => text.isProse && !text.opensInPast,
  ],
];

const PHONE_NUMBER =
  '(?:^|[ +(])\\d{3}[ )-]{0,2}\\d{2,4}(?:[ -]?\\d{2,4}){0,2}\\b(?<=\\d{4}|\\d{3} \\d{3}|\\d\\d \\d\\d)';

const personCues: Cue[] = [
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
  [2.9, (text) => text.opensWithGivenName],
  [3.5, (text) => text.identifiesSomeone],
  [3, (text) => text.hasRelation && text.hasLaterName && !text.opensWithAction && !text.isProse],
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

export const KIND_CUES: Record<CaptureKind, readonly Cue[]> = {
  task: taskCues,
  note: noteCues,
  idea: ideaCues,
  quote: quoteCues,
  person: personCues,
};

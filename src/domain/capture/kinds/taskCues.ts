import {
  isMaxim,
  isPitch,
  matchLabel,
  matchOpening,
  matchOriginal,
  matchPlain,
  matchWords,
  type Cue,
} from './cue';
import { ENGLISH_ACTION, SPANISH_INFINITIVE } from './lexicon';

export const taskCues: Cue[] = [
  [
    8,
    matchLabel('todo|to do|to-do|task|tarea|pendiente|reminder|recordatorio'),
    (text) => !(isPitch(text) && text.hasInvention),
  ],
  [
    6,
    matchWords(
      'remind(?:er|ed)?s?|to ?-?do list|(?:list of )?things to do|(?:chores?|task) list|my chores|(?:tell|alert|notify|nudge) me (?:later )?to|(?:make|leave) (?:me )?a note to',
    ),
  ],
  [
    6,
    matchWords('recuerdame|avisame|recordarme|acordarme|no (?:te )?olvid[a-z]+|que no se me'),
    (text) => !isMaxim(text),
  ],
  [
    4,
    matchWords("remember to|forget (?:to|the)|^(?:don'?t|do not) forget"),
    (text) => !text.isProse || text.wordCount < 9,
  ],
  [
    3,
    matchWords(
      'needs? to|needs (?:an?|[a-z]+ing)|(?:have|got) to|gotta|(?:tengo|hay|tenemos) q(?:ue)?|necesito|me toca|pendiente',
    ),
    (text) => !isMaxim(text),
  ],
  [3, matchOpening('must|need|should|i (?:must|need|should)|falta|faltan|toca|debo|deberia')],
  [
    3,
    matchOpening(
      "(?:we'?re |we |i'?m |i )?(?:ran |running |almost |nearly )?(?:out of|low on)|se (?:acabo|acabaron|ha acabado|termino)|no quedan?",
    ),
    (text) => !text.isProse && !text.hasAbstractNoun && text.wordCount <= 7,
  ],
  [
    3,
    matchOpening(
      '(?:compra|llama|saca|recoge|paga|lleva|manda|envia|pide|busca|revisa|limpia|reserva|trae) (?:al?|el|la|los|las|una?)',
    ),
    (text) => !text.isProse,
  ],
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

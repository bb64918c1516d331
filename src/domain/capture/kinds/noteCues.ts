import { matchLabel, matchOpening, matchPlain, matchWords, type Cue } from './cue';
import { NAMED_THING } from './lexicon';

export const noteCues: Cue[] = [
  [8, matchLabel('note|nota|fyi|apunte')],
  [8, matchPlain('^(?:https?://|www\\.)\\S+$')],
  [
    6,
    matchOpening(`(?:the|that|el|la|ese|esa) (?:[a-z]+ )?${NAMED_THING}`),
    matchWords('(?:is|was) called|se llama(?:ba)?'),
  ],
  [3, matchOpening('turns out|apparently|til|fyi|resulta que|ojo|al parecer|parece que')],
  // With a time, as in "yoga Mondays at 7", the plural is a schedule.
  [
    2.25,
    matchWords('[a-z]+days|weekends|los (?:lunes|martes|miercoles|jueves|viernes|sabados|domingos)'),
    matchPlain('^(?!.*(?:days|es|os) (?:at|a las?|\\d))'),
  ],
  // A log entry and where it happened: "Oil change booked. Kwik Fit", "Ruedas cambiadas - Norauto".
  [
    5,
    matchPlain(
      '^(?:[a-z]+ ){1,3}(?:[a-z]{2,}[^e ]ed|done|paid|[a-z]{2,}[ai]d[oa]s?|hech[oa]s?)(?:\\.| [–—-]) \\S',
    ),
    (text) => !text.opensWithAction && !text.opensWithFunctionWord && !text.hasStatementVerb,
  ],
  // A verdict and its subject: "Great coffee - Blue Bottle".
  [
    5,
    matchPlain(
      '^(?:very |muy )?(?:good|great|nice|lovely|best|buen[oa]?s?|ric[oa]s?|excelente)(?: [a-z]+){1,2} [–—-] ',
    ),
    (text) => !text.hasAbstractNoun,
  ],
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
  [1, (text) => text.isProse && text.hasEverydayNoun && !text.opensWithAction],
  [1.25, (text) => text.hasStatementVerb],
  [1.25, (text) => text.hasPastVerb],
  [1.75, (text) => text.isProse && text.opensInPast && !text.hasAbstractNoun],
  [1.25, matchOpening('the|our|my|el|la|los|las|mi|mis|me|nuestr[oa]')],
  [1, matchWords('today|yesterday|last (?:night|week|year)|this (?:morning|year)|hoy|ayer|anoche|este ano')],
];

import { isPitch, matchOpening, matchPlain, matchWords, type Cue } from './cue';
import { INVENTION, SOFTWARE_TERM } from './lexicon';

const opensWithMakingVerb = matchOpening('create|build|make|write|design|develop|implement|crear|montar');

export const ideaCues: Cue[] = [
  [
    1.5,
    matchOpening('an?|una?'),
    (text) => !text.hasStatementVerb && !text.hasDigit && !text.isProse && text.wordCount >= 5,
  ],
  [8, matchPlain('^(?:[a-z]+ ){0,2}ideas? ?(?:[:,–—-]|(?:for|para|de)\\b)|^idea\\b')],
  [6, matchOpening("what if|how about|what about|why not|why don'?t we|wouldn'?t it be|imagine (?:an?|if)")],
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
  [
    2,
    matchWords('that|which|where|for|about|(?<!tengo |tenemos |hay |de )que|para|donde|sobre'),
    (text) => text.hasInvention,
  ],
  [2.5, opensWithMakingVerb, (text) => text.hasInvention],
  [3, opensWithMakingVerb, matchPlain('^\\S+ (?:an?|your own) (?:\\S+ ){6}')],
  [4, matchWords('(?:the|this|a|your) (?:program|app|application|tool) (?:will|should|can|must|shall)')],
  [3, matchOpening('(?:implement|develop|simulate|generate|design) (?:an?|the|your own)')],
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
  [4, isPitch],
  [
    4,
    matchWords(SOFTWARE_TERM),
    (text) =>
      text.wordCount >= 7 &&
      !text.hasDate &&
      !text.hasEverydayNoun &&
      !text.hasAbstractNoun &&
      !text.hasPastVerb,
  ],
  // A noun phrase with a purpose describes something that does not exist yet.
  [
    2,
    matchWords('for|with|that|where|para|con|que|donde|sobre'),
    (text) => text.isFragment && text.wordCount >= 5 && !text.hasDate && !text.hasLaterName,
  ],
];
